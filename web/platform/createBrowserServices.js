import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import appState from "@utils/appState";
import { version as appVersion } from "../../package.json";
import MapLoadFailure from "../components/MapLoadFailure";
import createLazyComponent from "../createLazyComponent";
import audio from "./audio";
import clipboard from "./clipboard";
import geolocation from "./geolocation";
import haptics from "./haptics";
import network from "./network";
import opusCodec from "./opusCodec";
import permissions from "./permissions";
import routeApps from "./routeApps";
import share from "./share";
import talkKey from "./talkKey";
import wakeLock from "./wakeLock";

const MapView = createLazyComponent(() => import("./LeafletMapView"), MapLoadFailure);

/** Pages of one origin that pass different values of `storageName` are different users. */
const createBrowserServices = (storageName) => ({
  serverUrl: window.location.origin,
  appVersion,
  storage: createAsyncStorage(storageName),
  secureStorage: createAsyncStorage(`${storageName}-credentials`),
  crashReporter: { captureException: (error) => reportError(error) },
  hasHardwareKeyboard: window.matchMedia("(hover: hover) and (pointer: fine)").matches,
  appState,
  audio,
  clipboard,
  geolocation,
  haptics,
  MapView,
  network,
  opusCodec,
  permissions,
  routeApps,
  share,
  talkKey,
  wakeLock,
});

export default createBrowserServices;
