import { Platform } from "react-native";
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from "react-native-permissions";
import appState from "@utils/appState";
import createEmitter from "@utils/createEmitter";
import { enqueuePermissionRequest } from "./permissionRequestQueue";

const getSystemPermissions = (name) => {
  const { IOS, ANDROID } = PERMISSIONS;
  const permissionsByName =
    Platform.OS === "ios"
      ? { location: [IOS.LOCATION_WHEN_IN_USE], microphone: [IOS.MICROPHONE] }
      : {
          // Android 12 and later require both in one request, and may grant only the coarse one.
          location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
          microphone: [ANDROID.RECORD_AUDIO],
        };
  return permissionsByName[name];
};

const requestEmitter = createEmitter();
/** On Android, a check returns DENIED both before the first request and after a refusal. */
const refusedNames = new Set();

const includesResult = (resultsByPermission, result) =>
  Object.values(resultsByPermission).includes(result);

/** The `permissions` service. */
const permissions = {
  openSettings: () => openSettings("application"),

  async check(name) {
    const results = await checkMultiple(getSystemPermissions(name));
    if (includesResult(results, RESULTS.GRANTED)) return "granted";
    return includesResult(results, RESULTS.DENIED) && !refusedNames.has(name) ? "prompt" : "denied";
  },

  async request(name) {
    const results = await enqueuePermissionRequest(() =>
      requestMultiple(getSystemPermissions(name)),
    );
    const isGranted = includesResult(results, RESULTS.GRANTED);
    if (!isGranted && Platform.OS === "android") refusedNames.add(name);
    requestEmitter.emit();
    return isGranted ? "granted" : "denied";
  },

  /** Fires after each request and on return to the foreground, as from Settings. */
  subscribe(listener) {
    const unsubscribeFromRequests = requestEmitter.subscribe(listener);
    const unsubscribeFromAppState = appState.subscribe((isActive) => {
      if (isActive) listener();
    });
    return () => {
      unsubscribeFromRequests();
      unsubscribeFromAppState();
    };
  },
};

export default permissions;
