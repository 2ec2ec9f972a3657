import createEmitter from "@utils/createEmitter";
import createFakeGeolocation from "./createFakeGeolocation.js";
import createFakeVoiceServices from "./createFakeVoiceServices.js";
import createMemoryStorage from "./createMemoryStorage.js";

const createFakeAppState = () => {
  const { subscribe, emit } = createEmitter();
  let isActive = true;
  return {
    subscribe,
    isActive: () => isActive,
    setActive(value) {
      isActive = value;
      emit(value);
    },
  };
};

const createFakePermissions = () => {
  const { subscribe, emit } = createEmitter();
  const statusByName = { location: "granted", microphone: "granted" };
  return {
    subscribe,
    check: jest.fn(async (name) => statusByName[name]),
    request: jest.fn(async (name) => statusByName[name]),
    openSettings: jest.fn(),
    setStatus(name, status) {
      statusByName[name] = status;
      emit();
    },
  };
};

/**
 * Returns fake services for a real store. Tests control them with `network.setOnline`,
 * `appState.setActive` and `permissions.setStatus`. `createSocket` and `httpAdapter` go into
 * `network`; every other option replaces the service of that name.
 */
const createTestServices = ({ createSocket, httpAdapter, ...overrides } = {}) => {
  const { subscribe, emit } = createEmitter();
  return {
    serverUrl: "http://127.0.0.1",
    appVersion: "1.0.0",
    hasHardwareKeyboard: false,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: {
      subscribe,
      setOnline: emit,
      createSocket: createSocket ?? (() => ({ send() {}, close() {} })),
      httpAdapter: httpAdapter ?? (() => Promise.reject(new Error("httpAdapter is not set"))),
    },
    appState: createFakeAppState(),
    permissions: createFakePermissions(),
    geolocation: createFakeGeolocation(),
    crashReporter: { captureException: jest.fn() },
    ...createFakeVoiceServices(),
    ...overrides,
  };
};

export default createTestServices;
