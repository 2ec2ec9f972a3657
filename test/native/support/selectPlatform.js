const PLATFORM_MODULE_PATHS = [
  "react-native/Libraries/Utilities/Platform",
  "react-native/Libraries/Utilities/BackHandler",
  "react-native/Libraries/Network/RCTNetworking",
];

/**
 * Makes the modules that are required from now on run as `os`, "ios" or "android". A second Jest
 * project would do this through its resolver, but would also transform every file a second time.
 */
const selectPlatform = (os) => {
  for (const modulePath of PLATFORM_MODULE_PATHS) {
    jest.doMock(modulePath, () => jest.requireActual(`${modulePath}.${os}`));
  }
  const { PlatformConstants } = require("react-native").NativeModules;
  const constants = { ...PlatformConstants.getConstants(), Version: 36, osVersion: "26.0" };
  PlatformConstants.getConstants = () => constants;
};

export default selectPlatform;
