import installNativeModules from "./installNativeModules";
import selectPlatform from "./selectPlatform";

/** Starts a new module registry on the platform `os`, and returns its `NativeModules`. */
const resetNativeEnvironment = (os, settings) => {
  jest.resetModules();
  selectPlatform(os);
  return installNativeModules(settings);
};

export default resetNativeEnvironment;
