import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";

const getServiceName = (key) => `app.roamcall.${key}`;

/** The `secureStorage` service, on the iOS keychain and the Android keystore. */
const secureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: getServiceName(key) });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: getServiceName(key),
      // Usable while the screen is locked. An encrypted backup carries the account to a new iPhone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};

export default secureStorage;
