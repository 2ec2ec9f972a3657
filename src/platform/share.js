import Share from "react-native-share";

/** The `share` service. */
const share = {
  async shareLink({ title, message, url }) {
    await Share.open({ title, subject: title, message, url, failOnCancel: false });
  },
};

export default share;
