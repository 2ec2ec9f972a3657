import Geolocation from "@react-native-community/geolocation";
import { Platform } from "react-native";
import convertCoordinates from "@utils/convertCoordinates";

const CONFIGURATION = {
  skipPermissionRequests: true,
  authorizationLevel: "whenInUse",
  enableBackgroundLocationUpdates: true,
  locationProvider: "playServices",
};

const WATCH_OPTIONS = {
  // The alternative is 100 m on iOS and city level on Android, too coarse to detect an arrival.
  enableHighAccuracy: true,
  // The default of 100 m suppresses every position of a parked device.
  distanceFilter: 0,
  // Prevents Android from delivering a cached position first.
  maximumAge: 0,
};

export const RESTART_DELAY_MS = 10_000;

// iOS can deliver a cached position first. Its `timestamp` is on the device's clock.
const convertIosPosition = ({ coords, timestamp }) => ({
  ...convertCoordinates(coords),
  ageMs: Math.max(0, Math.round(Date.now() - timestamp)),
});

// Android's `timestamp` can be satellite time, and it reports an unknown speed and heading as 0.
const convertAndroidPosition = ({ coords }) => {
  const isSpeedUnknown = coords.speed === 0 && coords.heading === 0;
  return { ...convertCoordinates(isSpeedUnknown ? { ...coords, speed: null } : coords), ageMs: 0 };
};

/** The `geolocation` service. The library supports one set of watch options at a time. */
const geolocation = {
  watchPosition({ intervalMs: initialIntervalMs, onPosition, onDenied }) {
    const isAndroid = Platform.OS === "android";
    let intervalMs = initialIntervalMs;
    let watchId = null;
    let restartTimerId = null;
    let hasPosition = false;

    const handlePosition = (response) => {
      // iOS marks invalid coordinates with a negative accuracy.
      if (response.coords.accuracy < 0) return;
      hasPosition = true;
      clearTimeout(restartTimerId);
      onPosition(isAndroid ? convertAndroidPosition(response) : convertIosPosition(response));
    };

    const handleError = (error) => {
      if (error.code === error.PERMISSION_DENIED) {
        onDenied();
      } else if (isAndroid && !hasPosition) {
        // While the device's location switch is off, the library fails without registering a watch.
        clearTimeout(restartTimerId);
        restartTimerId = setTimeout(restartWatch, RESTART_DELAY_MS);
      }
    };

    const startWatch = () => {
      hasPosition = false;
      const options = { ...WATCH_OPTIONS, interval: intervalMs, fastestInterval: intervalMs };
      watchId = Geolocation.watchPosition(handlePosition, handleError, options);
    };
    const stopWatch = () => {
      clearTimeout(restartTimerId);
      Geolocation.clearWatch(watchId);
    };
    const restartWatch = () => {
      stopWatch();
      startWatch();
    };

    Geolocation.setRNConfiguration(CONFIGURATION);
    startWatch();

    return {
      setIntervalMs(value) {
        intervalMs = value;
        // iOS ignores `interval`, and a watch that restarts in the background gets no positions.
        if (isAndroid) restartWatch();
      },
      stop: stopWatch,
    };
  },
};

export default geolocation;
