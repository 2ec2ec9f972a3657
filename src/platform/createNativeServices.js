import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import Config from "react-native-config";
import { getVersion } from "react-native-device-info";
import appState from "@utils/appState";
import audio from "./audio";
import billing from "./billing";
import clipboard from "./clipboard";
import createCrashReporter from "./createCrashReporter";
import foregroundService from "./foregroundService";
import geolocation from "./geolocation";
import GoogleMapView from "./GoogleMapView";
import haptics from "./haptics";
import network from "./network";
import notifications from "./notifications";
import opusCodec from "./opusCodec";
import permissions from "./permissions";
import push from "./push";
import routeApps from "./routeApps";
import secureStorage from "./secureStorage";
import share from "./share";
import talkKey from "./talkKey";
import wakeLock from "./wakeLock";

/** Returns the `services` object of the phone app, and starts the crash reporter. */
const createNativeServices = (serverUrl) => ({
  crashReporter: createCrashReporter(Config.SENTRY_DSN),
  serverUrl,
  appVersion: getVersion(),
  hasHardwareKeyboard: false,
  storage: createAsyncStorage("roamcall"),
  MapView: GoogleMapView,
  appState,
  audio,
  billing,
  clipboard,
  foregroundService,
  geolocation,
  haptics,
  network,
  notifications,
  opusCodec,
  permissions,
  push,
  routeApps,
  secureStorage,
  share,
  talkKey,
  wakeLock,
});

export default createNativeServices;
