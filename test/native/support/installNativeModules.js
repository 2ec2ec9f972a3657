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

/** The user grants each permission that the app requests. */
const createPermissionsModule = () => {
  const grantedNames = new Set();
  return {
    check: async (name) => (grantedNames.has(name) ? "granted" : "denied"),
    async request(name) {
      grantedNames.add(name);
      return "granted";
    },
  };
};

/**
 * Stands in for the native side of the libraries, whose JavaScript and argument validation then run
 * unchanged. `settings` is the content of .env. Returns React Native's `NativeModules`.
 */
const installNativeModules = (settings = {}) =>
  Object.assign(require("react-native").NativeModules, {
    DeviceEventManager: { invokeDefaultBackPressHandler: jest.fn() },
    HeadlessJsTaskSupport: { notifyTaskFinished: jest.fn() },
    NotifeeApiModule: createNotifeeModule(),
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
