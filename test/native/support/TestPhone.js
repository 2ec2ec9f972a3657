import createNetworkModules from "./createNetworkModules";
import emitNotifeeEvent from "./emitNotifeeEvent";
import resetNativeEnvironment from "./resetNativeEnvironment";

export const RELEASE_ORIGIN = "https://roamcall.test";

const SETTINGS = { SERVER_URL: RELEASE_ORIGIN, GOOGLE_MAPS_API_KEY: "test-key" };
const STORAGE_PACKAGE_NAME = "@react-native-async-storage/async-storage";
const WAIT_TIMEOUT_MS = 15_000;

jest.unmock("react-native/Libraries/AppState/AppState");
jest.unmock("react-native/Libraries/Linking/Linking");
jest.mock("react-native-audio-api", () => require("../../support/audioApiMock"));
jest.mock("react-native-maps", () => require("../../support/reactNativeMapsMock"));

const getTestingLibrary = () => require("@testing-library/react-native/pure");

/** A phone throws for a string outside a Text, but neither a browser nor the test renderer does. */
const hasUnwrappedText = ({ type, children }) =>
  typeof type === "string" &&
  type !== "Text" &&
  children.some((child) => typeof child === "string");

const acceptsPointerEvents = ({ props, parent }) =>
  require("react-native").StyleSheet.flatten(props.style)?.pointerEvents !== "none" &&
  (!parent || acceptsPointerEvents(parent));

const createLaunchModules = (initialUrl) => {
  const emitterMethods = { addListener() {}, removeListeners() {} };
  const linkingModule = {
    ...emitterMethods,
    getInitialURL: async () => initialUrl,
    canOpenURL: async () => true,
  };
  return {
    AppState: {
      ...emitterMethods,
      getConstants: () => ({ initialAppState: "active" }),
      getCurrentAppState() {},
    },
    IntentAndroid: linkingModule,
    LinkingManager: linkingModule,
  };
};

/** Replaces Node's globals with those of React Native. */
const installGlobals = () => {
  globalThis.WebSocket = require("react-native/Libraries/WebSocket/WebSocket").default;
  globalThis.XMLHttpRequest = require("react-native/Libraries/Network/XMLHttpRequest").default;
  delete globalThis.crypto;
  // Without it, libraries assume a remote debugger and bypass their native modules.
  globalThis.nativeCallSyncHook = () => {};
};

/**
 * Runs an entry point of the app as `os`, against the server at `serverUrl`. Each launch has a new
 * module registry. Storage, the keychain, permissions and notifications persist between launches.
 */
export default class TestPhone {
  #os;
  #serverUrl;
  #storagePackage = null;
  #persistentModules = {};
  #Root = null;

  constructor(os, serverUrl) {
    this.#os = os;
    this.#serverUrl = serverUrl;
  }

  /** The queries of the mounted tree. */
  get screen() {
    return getTestingLibrary().screen;
  }

  /** `publicOrigin` is the only address at which the app can reach the server. */
  launch({ entryPoint = "index.js", publicOrigin = RELEASE_ORIGIN, initialUrl = null } = {}) {
    const os = this.#os;
    this.nativeModules = Object.assign(
      resetNativeEnvironment(os, SETTINGS),
      createLaunchModules(initialUrl),
      createNetworkModules({ os, publicOrigin, serverUrl: this.#serverUrl }),
      this.#persistentModules,
    );
    const { NotifeeApiModule, RNKeychainManager, RNPermissions } = this.nativeModules;
    this.#persistentModules = { NotifeeApiModule, RNKeychainManager, RNPermissions };
    this.#storagePackage ??= require(`${STORAGE_PACKAGE_NAME}/jest`);
    jest.doMock(STORAGE_PACKAGE_NAME, () => this.#storagePackage);
    installGlobals();

    const registerComponent = jest.spyOn(require("react-native").AppRegistry, "registerComponent");
    require(`../../../${entryPoint}`);
    const [, getRoot] = registerComponent.mock.calls.find(([name]) => name === "Roamcall");
    this.#Root = getRoot();
    this.audioApi = require("react-native-audio-api");

    const { configure, render } = getTestingLibrary();
    configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });
    // The server's events update the tree at times that no `act` call can enclose.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    render(require("react").createElement(this.#Root));
  }

  /** Ends the app's process. */
  terminate() {
    getTestingLibrary().cleanup();
    this.#Root().props.store.dispose();
  }

  fireEvent(element, eventName, ...eventArguments) {
    expect(this.screen.UNSAFE_root.findAll(hasUnwrappedText)).toHaveLength(0);
    getTestingLibrary().fireEvent(element, eventName, ...eventArguments);
  }

  async pressControl(name, role = "button") {
    const control = await getTestingLibrary().waitFor(() => {
      const element = this.screen.getByRole(role, { name, disabled: false });
      expect(acceptsPointerEvents(element)).toBe(true);
      return element;
    });
    this.fireEvent(control, "press");
  }

  async enterText(label, text) {
    this.fireEvent(await this.screen.findByLabelText(label), "changeText", text);
  }

  emitNativeEvent(eventName, payload) {
    const { DeviceEventEmitter } = require("react-native");
    getTestingLibrary().act(() => DeviceEventEmitter.emit(eventName, payload));
  }

  setAppState(state) {
    this.emitNativeEvent("appStateDidChange", { app_state: state });
  }

  emitPosition({ lat, lon }) {
    const coords = { latitude: lat, longitude: lon, accuracy: 5, speed: 12, heading: 90 };
    this.emitNativeEvent("geolocationDidChange", { coords, timestamp: Date.now() });
  }

  getNotification(id) {
    return this.nativeModules.NotifeeApiModule.notificationsById.get(id);
  }

  /** Presses the notification `id`, or its action `actionId`, while the app is in the background. */
  pressNotification(id, actionId) {
    const { EventType } = require("@notifee/react-native");
    const event = {
      type: actionId ? EventType.ACTION_PRESS : EventType.PRESS,
      detail: {
        notification: this.getNotification(id),
        pressAction: { id: actionId ?? "default" },
      },
    };
    emitNotifeeEvent(event, { isAppActive: false });
  }
}
