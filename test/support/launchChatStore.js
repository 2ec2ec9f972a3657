import createAppStore from "@redux/createAppStore";
import { sendMessage } from "@redux/thunks/chatOutboxThunks";
import { SecureStorageKey, StorageKey, StoragePrefix } from "@utils/storageKeyNames";
import createMemoryStorage from "./createMemoryStorage.js";
import createTestServices from "./createTestServices.js";
import { OWN_USER_ID, SECOND_TRIP_ID, TRIP_ID } from "./FakeChatServer.js";
import selectChatLines from "./selectChatLines.js";

const openStores = [];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  openStores.splice(0).forEach((store) => store.dispose());
  jest.useRealTimers();
});

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

const createMemberStorage = (server) => {
  const membersById = Object.fromEntries(server.members.map((member) => [member.userId, member]));
  const entries = [
    [StorageKey.SESSION, { user: { id: OWN_USER_ID }, isSignedIn: false }],
    [StorageKey.LIVE_TRIP_ID, TRIP_ID],
    ...[TRIP_ID, SECOND_TRIP_ID].map((tripId) => [
      StoragePrefix.TRIP + tripId,
      { trip: server.getTrip(tripId), membersById, access: "member" },
    ]),
  ];
  return createMemoryStorage(
    Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)])),
  );
};

/** Launches a real store on fake timers, as a member of the trips of `server`, a FakeChatServer. */
const launchChatStore = async (server, { storage = createMemberStorage(server) } = {}) => {
  const services = createTestServices({
    storage,
    secureStorage: createMemoryStorage({ [SecureStorageKey.TOKEN]: "token" }),
    createSocket: server.createSocket,
    httpAdapter: (config) => server.httpAdapter(config),
  });
  const store = createAppStore(services);
  openStores.push(store);
  await advanceTime();

  return {
    store,
    services,
    storage,
    select: (selector, tripId = TRIP_ID) => selector(store.getState(), tripId),
    getLines: (tripId = TRIP_ID) => selectChatLines(store.getState(), tripId),
    getStorageKeys: async (prefix) =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)),
    async dispatch(action) {
      store.dispatch(action);
      await advanceTime();
    },
    async sendMessages(...texts) {
      for (const text of texts) store.dispatch(sendMessage({ tripId: TRIP_ID, text }));
      await advanceTime();
    },
    async setOnline(isOnline) {
      server.mode = isOnline ? "online" : "refusing";
      services.network.setOnline(isOnline);
      await advanceTime();
    },
    relaunch() {
      store.dispose();
      return launchChatStore(server, { storage });
    },
  };
};

export default launchChatStore;
