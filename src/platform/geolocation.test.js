import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

// Only the native module is replaced, so the library's own JavaScript runs.
const nativeModule = {
  setConfiguration: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCGeolocation = nativeModule;
const { default: geolocation, RESTART_DELAY_MS } = require("./geolocation");
const { default: LocationReporter } = require("@realtime/LocationReporter");

const COORDINATES = {
  latitude: 37.8,
  longitude: -122.4,
  accuracy: 4.2,
  speed: 17.256,
  heading: 90,
};

const emitPosition = (coords, timestamp = Date.now()) =>
  DeviceEventEmitter.emit("geolocationDidChange", {
    coords: { ...COORDINATES, ...coords },
    timestamp,
  });
const emitError = (code) =>
  DeviceEventEmitter.emit("geolocationError", {
    code,
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
  });

const onPosition = jest.fn();
const onDenied = jest.fn();
let watch = null;

const startWatch = (platformName) => {
  jest.replaceProperty(Platform, "OS", platformName);
  watch = geolocation.watchPosition({ intervalMs: 1000, onPosition, onDenied });
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => {
  watch.stop();
  jest.useRealTimers();
});

test("watches in the background, with no distance filter and no prompt of its own", () => {
  startWatch("android");
  expect(nativeModule.setConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    authorizationLevel: "whenInUse",
    enableBackgroundLocationUpdates: true,
    locationProvider: "playServices",
  });
  expect(nativeModule.startObserving).toHaveBeenCalledWith({
    enableHighAccuracy: true,
    distanceFilter: 0,
    maximumAge: 0,
    interval: 1000,
    fastestInterval: 1000,
  });

  watch.stop();
  emitPosition();
  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
  expect(onPosition).not.toHaveBeenCalled();
});

test("iOS: a cached position keeps its age, -1 means unknown, and invalid coordinates are dropped", () => {
  startWatch("ios");
  emitPosition({ accuracy: -1 });
  emitPosition({ speed: -1, heading: -1 }, Date.now() - 90_000);
  expect(onPosition.mock.calls).toEqual([
    [{ lat: 37.8, lon: -122.4, accuracyM: 5, speedMps: null, headingDeg: null, ageMs: 90_000 }],
  ]);
});

test("Android: the age ignores the device's clock, and zero speed and heading mean unknown", () => {
  startWatch("android");
  emitPosition({}, Date.now() - 600_000);
  emitPosition({ speed: 0, heading: 0 });
  emitPosition({ speed: 0.1 });
  expect(onPosition.mock.calls.flat()).toMatchObject([
    { speedMps: 17.26, headingDeg: 90, ageMs: 0 },
    { speedMps: null, headingDeg: null },
    { speedMps: 0.1, headingDeg: null },
  ]);
});

test.each([
  ["android", [1000, 6000]],
  ["ios", [1000]],
])(
  "%s: changing the interval starts watches with the intervals %j",
  (platformName, intervalsMs) => {
    startWatch(platformName);
    watch.setIntervalMs(6000);
    emitPosition();
    expect(nativeModule.startObserving.mock.calls.map(([{ interval }]) => interval)).toEqual(
      intervalsMs,
    );
    expect(onPosition).toHaveBeenCalledTimes(1);
  },
);

test("Android: a watch that fails before its first position is restarted", () => {
  startWatch("android");
  emitError(2);
  jest.advanceTimersByTime(RESTART_DELAY_MS);
  expect(nativeModule.startObserving).toHaveBeenCalledTimes(2);

  emitPosition();
  emitError(2);
  jest.advanceTimersByTime(RESTART_DELAY_MS);
  expect(nativeModule.startObserving).toHaveBeenCalledTimes(2);
  expect(onDenied).not.toHaveBeenCalled();
});

test("reports a revoked permission", () => {
  startWatch("ios");
  emitError(1);
  expect(onDenied).toHaveBeenCalledTimes(1);
});

test.each(["ios", "android"])(
  "%s: a phone parked for 6 minutes sends a fix every 5 s",
  (platformName) => {
    jest.replaceProperty(Platform, "OS", platformName);
    const send = jest.fn(() => true);
    watch = new LocationReporter({
      geolocation,
      mode: "drive",
      send,
      onPosition,
      onStall: jest.fn(),
    });
    watch.start();
    for (let elapsedS = 0; elapsedS < 360; elapsedS += 1) {
      emitPosition({ speed: 0, heading: 0 });
      jest.advanceTimersByTime(1000);
    }
    expect(send).toHaveBeenCalledTimes(1 + 360 / 5);
  },
);
