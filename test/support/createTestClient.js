import { randomUUID } from "node:crypto";
import axios from "axios";
import { WebSocket } from "ws";
import createAppStore from "@redux/createAppStore";
import { selectIsSocketLive } from "@redux/slices/connectionSlice";
import { selectRestoreStatus } from "@redux/slices/sessionSlice";
import { signIn } from "@redux/thunks/sessionThunks";
import { createTrip, joinTrip } from "@redux/thunks/tripThunks";
import createTestServices from "./createTestServices.js";
import { waitUntil } from "./waitUntil.js";

const openClients = new Set();

afterEach(() => {
  const clients = [...openClients];
  openClients.clear();
  clients.forEach((client) => client.store.dispose());
  const reportedErrors = clients.flatMap(
    ({ services }) => services.crashReporter.captureException.mock.calls,
  );
  expect(reportedErrors).toEqual([]);
});

const createUnreachableSocket = () => {
  const socket = { send() {}, close() {} };
  setImmediate(() => socket.onclose?.({ code: 1006 }));
  return socket;
};

/**
 * Launches a real store against the server at `serverUrl`. It is disposed after the test, which
 * fails if the store reported a crash. `wrapSocket(webSocket)` lets a test intercept frames; other
 * options replace services.
 */
const createTestClient = async ({
  serverUrl,
  isOnline: isInitiallyOnline = true,
  wrapSocket = (webSocket) => webSocket,
  createStore = createAppStore,
  ...overrides
}) => {
  let isOnline = isInitiallyOnline;
  const services = createTestServices({
    serverUrl,
    createSocket: (url, protocols) =>
      isOnline ? wrapSocket(new WebSocket(url, protocols)) : createUnreachableSocket(),
    httpAdapter: (config) =>
      isOnline
        ? axios.getAdapter("http")({ ...config, proxy: false })
        : Promise.reject(new axios.AxiosError("The test client is offline", "ERR_NETWORK", config)),
    ...overrides,
  });
  const store = createStore(services);

  const select = (selector, ...parameters) => selector(store.getState(), ...parameters);
  const waitForState = (selector, ...parameters) => {
    const getValue = () => select(selector, ...parameters);
    getValue.toString = () => String(selector);
    return waitUntil(getValue);
  };
  const enterTrip = async (thunkAction) => {
    const trip = await store.dispatch(thunkAction).unwrap();
    await waitForState(selectIsSocketLive, trip.id);
    return trip;
  };

  const client = {
    store,
    services,
    dispatch: store.dispatch,
    select,
    waitForState,
    setOnline(value) {
      isOnline = value;
      services.network.setOnline(value);
    },
    /** Signs in and resolves to the new trip once its socket is live. */
    async createTrip(body) {
      await store.dispatch(signIn()).unwrap();
      const defaults = { clientId: randomUUID(), name: "Coast weekend", displayName: "Jo" };
      return enterTrip(createTrip({ ...defaults, ...body }));
    },
    joinTrip: (code, displayName = "Ria") => enterTrip(joinTrip({ code, displayName })),
    /** Terminates this store and resolves to a new client with the same device storage. */
    async relaunch(options) {
      await new Promise(setImmediate);
      store.dispose();
      const { storage, secureStorage } = services;
      return createTestClient({
        ...overrides,
        serverUrl,
        isOnline,
        wrapSocket,
        createStore,
        storage,
        secureStorage,
        ...options,
      });
    },
  };
  openClients.add(client);
  await waitUntil(() => select(selectRestoreStatus) !== "pending");
  return client;
};

export default createTestClient;
