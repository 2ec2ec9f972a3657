import Clipboard from "@react-native-clipboard/clipboard";

/** The `clipboard` service. */
const clipboard = {
  copyText: async (text) => Clipboard.setString(text),
};

export default clipboard;
