import { randomBytes } from "node:crypto";

const INT8_SCALE = 127;

/** Returns a native module with the methods that NativeEventEmitter requires. */
const createModule = (members) => ({ addListener() {}, removeListeners() {}, ...members });

const createKeychainModule = () => {
  const credentialsByService = new Map();
  return {
    getGenericPasswordForOptions: async ({ service }) => credentialsByService.get(service) ?? false,
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      credentialsByService.set(service, { service, username, password });
      return { service };
    }),
    resetGenericPasswordForOptions: async ({ service }) => credentialsByService.delete(service),
  };
};

/** `notificationsById` is the notification tray. */
const createNotifeeModule = () => {
  const notificationsById = new Map();
  return createModule({
    ANDROID_API_LEVEL: 36,
    notificationsById,
    createChannel: jest.fn(async () => {}),
    displayNotification: async (notification) =>
      notificationsById.set(notification.id, notification),
    cancelDisplayedNotification: async (id) => notificationsById.delete(id),
    cancelAllNotificationsWithIds: async ([id]) => notificationsById.delete(id),
    async stopForegroundService() {
      for (const { id, android } of notificationsById.values()) {
        if (android.asForegroundService) notificationsById.delete(id);
      }
    },
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 0 })),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
  });
};

/** The user grants each requested permission, unless `isRefused(name)` returns true. */
const createPermissionsModule = () => {
  const resultsByName = new Map();
  const isRefused = jest.fn(() => false);
  const check = async (name) => resultsByName.get(name) ?? "denied";
  const request = (name) => {
    resultsByName.set(name, isRefused(name) ? "blocked" : "granted");
    return check(name);
  };
  return { isRefused, check, request };
};

/** A packet is its frame as 8-bit PCM. `npm run check:opus` tests the real codec. */
const createOpusModule = () => ({
  resetEncoder() {},
  resetDecoder() {},
  encodeFrame: (buffer) =>
    Int8Array.from(new Float32Array(buffer), (sample) => sample * INT8_SCALE).buffer,
  decodePacket: (buffer) =>
    Float32Array.from(new Int8Array(buffer), (byte) => byte / INT8_SCALE).buffer,
});

/**
 * Stands in for the native side of the libraries, whose JavaScript and argument validation then run
 * unchanged. `settings` is the content of .env. Returns React Native's `NativeModules`.
 */
const installNativeModules = (settings = {}) =>
  Object.assign(require("react-native").NativeModules, {
    DeviceEventManager: { invokeDefaultBackPressHandler: jest.fn() },
    HeadlessJsTaskSupport: { notifyTaskFinished: jest.fn() },
    NotifeeApiModule: createNotifeeModule(),
    OpusCodec: createOpusModule(),
    ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    RNCClipboard: createModule({ setString: jest.fn() }),
    RNCConfigModule: { getConfig: () => ({ config: settings }) },
    RNCGeolocation: createModule({
      setConfiguration: jest.fn(),
      startObserving: jest.fn(),
      stopObserving: jest.fn(),
    }),
    RNCNetInfo: createModule({
      configure() {},
      getCurrentState: async () => ({ type: "wifi", isConnected: true }),
    }),
    RNDeviceInfo: createModule({ appVersion: "1.0.0" }),
    RNGetRandomValues: {
      getRandomBase64: (byteCount) => randomBytes(byteCount).toString("base64"),
    },
    RNHapticFeedback: { trigger: jest.fn() },
    RNKeychainManager: createKeychainModule(),
    RNPermissions: createPermissionsModule(),
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      open: jest.fn(async () => ({ success: true })),
    },
  });

export default installNativeModules;
