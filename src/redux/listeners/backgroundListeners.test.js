import { CloseCode, ServerEvent } from "@common/protocol";
import createFakeBilling from "../../../dev/fakes/createFakeBilling";
import createFakeForegroundService from "../../../dev/fakes/createFakeForegroundService";
import createFakeNotifications from "../../../dev/fakes/createFakeNotifications";
import createFakePush from "../../../dev/fakes/createFakePush";
import createMemoryStorage from "../../../test/support/createMemoryStorage";
import createTestServices from "../../../test/support/createTestServices";
import FakeSocketServer from "../../../test/support/FakeSocketServer";
import createPhoneStore from "../createPhoneStore";
import { selectLiveTripId } from "../selectors/tripSelectors";
import { messagesRead } from "../slices/chatSlice";
import { selectIsSharingLocation } from "../slices/locationSlice";
import { selectLatestToast } from "../slices/toastSlice";
import { leaveRequested, tripEntered } from "../slices/tripsSlice";
import { clearSession, startSession } from "../thunks/sessionThunks";

const TRIP_DURATION_MS = 120_000;
const MEMBERS = ["Jo", "Ria"].map((displayName, memberIndex) => ({
  userId: displayName.toLowerCase(),
  displayName,
  memberIndex,
  state: "active",
  joinedAt: 0,
}));

let trip;
let messages;
let server;
let services;
let store;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getNotice = () => services.foregroundService.getNotice();
const getActionTitles = () => getNotice().actions.map(({ title }) => title);

const launchApp = async ({ isActive = true, ...overrides } = {}) => {
  store?.dispose();
  services = createTestServices({
    createSocket: server.createSocket,
    httpAdapter: jest.fn(() => new Promise(() => {})),
    billing: createFakeBilling({ storage: createMemoryStorage() }),
    foregroundService: createFakeForegroundService(),
    notifications: { ...createFakeNotifications(), requestPermission: jest.fn(async () => {}) },
    push: createFakePush(),
    ...overrides,
  });
  services.appState.setActive(isActive);
  store = createPhoneStore(services);
  await advanceTime();
};

const relaunchApp = (options) =>
  launchApp({ storage: services.storage, secureStorage: services.secureStorage, ...options });

const enterTrip = async (userId = "ria") => {
  await store.dispatch(startSession({ token: "token", user: { id: userId }, isSignIn: false }));
  store.dispatch(tripEntered(trip));
  await advanceTime();
};

const setAppActive = async (isActive) => {
  services.appState.setActive(isActive);
  await advanceTime();
};

const storeMessage = (userId, text) => {
  const seq = messages.length + 1;
  const ids = { id: `message-${seq}`, clientId: `client-${seq}` };
  messages = [...messages, { ...ids, seq, tripId: trip.id, userId, text, sentAt: Date.now() }];
  return messages.at(-1);
};

const receiveMessage = async (userId, text) => {
  server.broadcastEvent({ type: ServerEvent.CHAT_MESSAGE, message: storeMessage(userId, text) });
  await advanceTime();
};

beforeEach(async () => {
  jest.useFakeTimers();
  trip = {
    id: "trip-1",
    ownerId: "jo",
    name: "Coast weekend",
    mode: "drive",
    status: "active",
    closesAt: Date.now() + TRIP_DURATION_MS,
  };
  messages = [];
  server = new FakeSocketServer({ getSnapshot: () => ({ trip, members: MEMBERS, messages }) });
  await launchApp();
});

afterEach(() => {
  store.dispose();
  jest.useRealTimers();
  expect(services.crashReporter.captureException).not.toHaveBeenCalled();
});

describe("foreground service", () => {
  test("starts with the live trip, names it and offers Leave to a member", async () => {
    expect(getNotice()).toBeNull();
    await enterTrip();
    expect(getNotice()).toMatchObject({
      title: "Coast weekend",
      body: "Sharing location · Voice is on",
      usesLocation: true,
      usesMicrophone: true,
    });
    expect(getActionTitles()).toEqual(["Pause location", "Leave"]);
  });

  test("offers no Leave to the owner, whom the server would refuse", async () => {
    await enterTrip("jo");
    expect(getActionTitles()).toEqual(["Pause location"]);
  });

  test("runs without permissions, and gains a capability only in the foreground", async () => {
    services.permissions.setStatus("location", "denied");
    services.permissions.setStatus("microphone", "prompt");
    await enterTrip();
    const playbackOnly = { usesLocation: false, usesMicrophone: false };
    expect(getNotice()).toMatchObject({ ...playbackOnly, body: "Location off · Voice is on" });

    await setAppActive(false);
    services.permissions.setStatus("location", "granted");
    await advanceTime();
    expect(getNotice()).toMatchObject(playbackOnly);

    await setAppActive(true);
    expect(getNotice()).toMatchObject({ usesLocation: true, usesMicrophone: false });
    services.permissions.setStatus("microphone", "granted");
    await advanceTime();
    expect(getNotice().usesMicrophone).toBe(true);
  });

  test("resumes after a relaunch, once the app is visible", async () => {
    await enterTrip();
    await relaunchApp({ isActive: false });
    expect(getNotice()).toBeNull();
    await setAppActive(true);
    expect(getNotice().tripId).toBe(trip.id);
  });

  test.each([
    ["Leave", () => store.dispatch(leaveRequested({ tripId: trip.id }))],
    ["the notification's Leave", () => services.foregroundService.pressAction("leave")],
    ["removal", () => server.closeSockets(CloseCode.MEMBERSHIP_INACTIVE)],
    ["trip end", () => server.broadcastEvent({ type: ServerEvent.TRIP_CLOSED, reason: "owner" })],
    ["closesAt", () => advanceTime(TRIP_DURATION_MS)],
    ["sign-out", () => store.dispatch(clearSession())],
  ])("stops everything in the background on %s", async (_, endParticipation) => {
    await enterTrip();
    await setAppActive(false);
    await receiveMessage("jo", "Last call");
    await endParticipation();
    await advanceTime();

    expect(selectLiveTripId(store.getState())).toBeNull();
    expect(getNotice()).toBeNull();
    expect(services.notifications.getDisplayed()).toEqual([]);
    expect(server.openSockets).toEqual([]);
  });

  test("stops after a start that was still in progress", async () => {
    const { start } = services.foregroundService;
    services.foregroundService.start = (notice) =>
      new Promise((resolve) => setTimeout(resolve, 500)).then(() => start(notice));
    await enterTrip();
    store.dispatch(leaveRequested({ tripId: trip.id }));
    await advanceTime(2000);
    expect(getNotice()).toBeNull();
  });

  test("pauses and resumes location from the notification", async () => {
    await enterTrip();
    await setAppActive(false);
    services.foregroundService.pressAction("pause");
    await advanceTime();
    expect(selectIsSharingLocation(store.getState())).toBe(false);
    expect(getActionTitles()).toEqual(["Share location", "Leave"]);

    services.foregroundService.pressAction("resume");
    expect(selectIsSharingLocation(store.getState())).toBe(true);
  });

  test("reports a lost connection", async () => {
    await enterTrip();
    await setAppActive(false);
    server.mode = "refusing";
    server.closeSockets();
    await advanceTime(5000);
    expect(getNotice().body).toBe("No connection · Reconnecting…");
  });

  test("asks for notifications once, after the location prompt", async () => {
    services.permissions.setStatus("location", "prompt");
    services.permissions.request.mockReturnValue(new Promise(() => {}));
    await enterTrip();
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();

    services.permissions.setStatus("location", "granted");
    await setAppActive(true);
    await setAppActive(true);
    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe("chat notifications", () => {
  beforeEach(() => {
    trip = { ...trip, closesAt: null };
    return enterTrip();
  });

  test("shows the newest background message until the chat is read", async () => {
    await setAppActive(false);
    await receiveMessage("jo", "Fuel stop?");
    expect(services.notifications.getDisplayed()).toEqual([
      { tripId: trip.id, title: "Coast weekend", body: "Jo: Fuel stop?" },
    ]);
    await receiveMessage("jo", "Next exit");
    await setAppActive(true);
    expect(services.notifications.getDisplayed()).toEqual([
      { tripId: trip.id, title: "Coast weekend · 2 new messages", body: "Jo: Next exit" },
    ]);

    store.dispatch(messagesRead({ tripId: trip.id, seq: 2 }));
    await advanceTime();
    expect(services.notifications.getDisplayed()).toEqual([]);
  });

  test("shows nothing for a foreground, own or cached message", async () => {
    await receiveMessage("jo", "Seen on screen");
    await setAppActive(false);
    await receiveMessage("ria", "Sent from my outbox");
    expect(services.notifications.getDisplayed()).toEqual([]);

    await advanceTime(5000);
    await relaunchApp({ isActive: false });
    expect(services.notifications.getDisplayed()).toEqual([]);
  });

  test("shows a message that was sent during a disconnection, once", async () => {
    const display = jest.spyOn(services.notifications, "display");
    await setAppActive(false);
    server.closeSockets();
    storeMessage("jo", "After the tunnel");
    await advanceTime(5000);
    server.closeSockets();
    await advanceTime(5000);
    expect(display.mock.calls).toEqual([
      [expect.objectContaining({ body: "Jo: After the tunnel" })],
    ]);
  });
});

test("a background expiry warning is one notification, and a toast on returning", async () => {
  const displayWarning = jest.spyOn(services.notifications, "displayExpiryWarning");
  await setAppActive(false);
  await enterTrip();
  await advanceTime(TRIP_DURATION_MS / 2);
  services.push.deliverMessage();
  await advanceTime();
  expect(displayWarning).toHaveBeenCalledTimes(1);
  expect(services.notifications.getDisplayed()).toEqual([
    { title: "Coast weekend", body: "This trip ends in 2 minutes" },
  ]);
  expect(selectLatestToast(store.getState())).toBeNull();

  await setAppActive(true);
  expect(selectLatestToast(store.getState()).text).toBe("This trip ends in 1 minute");
  await advanceTime(TRIP_DURATION_MS / 2);
  expect(services.notifications.getDisplayed()).toEqual([]);
});

test("a push message reconnects the socket and reloads the account and trips", async () => {
  await enterTrip();
  await setAppActive(false);
  server.closeSockets();
  services.network.httpAdapter.mockClear();

  services.push.deliverMessage();
  await advanceTime();

  expect(server.openSockets).toHaveLength(1);
  const requestPaths = services.network.httpAdapter.mock.calls.map(([{ url }]) => url);
  expect(requestPaths).toEqual(expect.arrayContaining(["/account", "/trips"]));
});
