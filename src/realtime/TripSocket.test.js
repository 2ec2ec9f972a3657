import { ClientEvent, CloseCode, ServerEvent } from "@common/protocol";
import FakeSocketServer from "../../test/support/FakeSocketServer";
import { MAX_BACKOFF_MS } from "./backoff";
import TripSocket, {
  BACKGROUND_PING_INTERVAL_MS,
  CONNECT_TIMEOUT_MS,
  FOREGROUND_PING_INTERVAL_MS,
  MAX_FRAME_INTERVAL_MS,
  OFFLINE_DELAY_MS,
  PONG_TIMEOUT_MS,
  SNAPSHOT_TIMEOUT_MS,
  SocketState,
} from "./TripSocket";

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

const connectSocket = async ({ mode = "online", ...options } = {}) => {
  const server = new FakeSocketServer();
  server.mode = mode;
  const statuses = [];
  const connectTimes = [];
  const socket = new TripSocket({
    serverUrl: "https://roamcall.test",
    tripId: "trip-1",
    createSocket: (url, protocols) => {
      connectTimes.push(Date.now());
      return server.createSocket(url, protocols);
    },
    getToken: () => "secret",
    isAppActive: () => true,
    onEvent: () => {},
    onBinary: () => {},
    onStatusChange: (status) => statuses.push(status),
    ...options,
  });
  socket.connect();
  await advanceTime(0);
  const getReconnectDelaysMs = () =>
    connectTimes.slice(1).map((time, index) => time - connectTimes[index]);
  return { server, socket, statuses, getReconnectDelaysMs };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("connecting", () => {
  test("sends the token as a subprotocol and not in the URL", async () => {
    const { server } = await connectSocket();
    expect(server.latestSocket).toMatchObject({
      url: "wss://roamcall.test/ws?tripId=trip-1",
      protocols: ["roamcall.v1", "bearer.secret"],
    });
  });

  test("reports LIVE after delivering the snapshot", async () => {
    const callLog = [];
    await connectSocket({
      onEvent: ({ type }) => callLog.push(type),
      onStatusChange: ({ state }) => callLog.push(state),
    });
    expect(callLog).toEqual([SocketState.CONNECTING, ServerEvent.TRIP_SNAPSHOT, SocketState.LIVE]);
  });

  test("sends nothing before the snapshot", async () => {
    const { server, socket } = await connectSocket({ mode: "silent" });
    server.mode = "online";
    server.latestSocket.emitOpen();
    expect(socket.send({ type: ClientEvent.PTT_START })).toBe(false);
    expect(server.receivedEvents).toEqual([]);
  });

  test.each([
    { stage: "handshake", isOpen: false, timeoutMs: CONNECT_TIMEOUT_MS },
    { stage: "snapshot", isOpen: true, timeoutMs: SNAPSHOT_TIMEOUT_MS },
  ])("abandons a $stage after $timeoutMs ms", async ({ isOpen, timeoutMs }) => {
    const { server, socket } = await connectSocket({ mode: "silent" });
    if (isOpen) server.latestSocket.emitOpen();
    await advanceTime(timeoutMs - 1);
    expect(socket.state).toBe(SocketState.CONNECTING);
    await advanceTime(1);
    expect(socket.state).toBe(SocketState.BACKOFF);
    expect(server.openSockets).toEqual([]);
  });

  test("closes a discarded socket that opens later, and ignores its frames", async () => {
    const onEvent = jest.fn();
    const { server, socket } = await connectSocket({ mode: "silent", onEvent });
    const discardedSocket = server.latestSocket;
    socket.disconnect();
    discardedSocket.isClosed = false;
    discardedSocket.emitEvent({ type: ServerEvent.TRIP_SNAPSHOT });
    discardedSocket.emitOpen();
    expect(discardedSocket.isClosed).toBe(true);
    expect(onEvent).not.toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
  });

  test("stays IDLE if onEvent disconnects during the snapshot", async () => {
    const onEvent = jest.fn();
    const { server, socket } = await connectSocket({ mode: "silent", onEvent });
    onEvent.mockImplementation(() => socket.disconnect());
    server.broadcastEvent({ type: ServerEvent.TRIP_SNAPSHOT });
    expect(socket.state).toBe(SocketState.IDLE);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("frames", () => {
  test("passes binary frames in both directions", async () => {
    const onBinary = jest.fn();
    const { server, socket } = await connectSocket({ onBinary });
    const bytes = Uint8Array.of(1, 2, 3);
    server.latestSocket.emitFrame(bytes.buffer);
    socket.sendFrame(bytes);
    expect(onBinary).toHaveBeenCalledWith(bytes);
    expect(server.receivedChunks).toEqual([bytes]);
  });

  test.each(['{"type":"chat.mess', "null"])("reconnects after the frame %s", async (frame) => {
    const { server, socket } = await connectSocket();
    server.latestSocket.emitFrame(frame);
    await advanceTime(MAX_BACKOFF_MS);
    expect(server.sockets).toHaveLength(2);
    expect(socket.state).toBe(SocketState.LIVE);
  });
});

describe("heartbeat", () => {
  test.each([
    { isActive: true, intervalMs: FOREGROUND_PING_INTERVAL_MS },
    { isActive: false, intervalMs: BACKGROUND_PING_INTERVAL_MS },
  ])("pings every $intervalMs ms if isAppActive is $isActive", async ({ isActive, intervalMs }) => {
    const { server } = await connectSocket({ isAppActive: () => isActive });
    await advanceTime(4 * intervalMs - 1);
    expect(server.getReceivedEvents(ClientEvent.PING)).toHaveLength(3);
    expect(server.sockets).toHaveLength(1);
  });

  test("accepts any frame as the answer to a ping", async () => {
    const { server, socket } = await connectSocket();
    server.setHandler(ClientEvent.PING, (_, webSocket) => webSocket.emitFrame(new ArrayBuffer(1)));
    await advanceTime(60_000);
    expect(socket.state).toBe(SocketState.LIVE);
    expect(server.sockets).toHaveLength(1);
  });

  test("packets are dropped and the socket never closes: offline within 15 s, then recovery", async () => {
    const { server, statuses } = await connectSocket();
    server.mode = "silent";
    await advanceTime(15_000);
    expect(statuses.at(-1)).toMatchObject({ state: SocketState.BACKOFF, isOffline: true });

    await advanceTime(60_000);
    server.mode = "online";
    await advanceTime(CONNECT_TIMEOUT_MS + MAX_BACKOFF_MS);
    expect(statuses.at(-1)).toMatchObject({ state: SocketState.LIVE, isOffline: false });
    expect(server.openSockets).toHaveLength(1);
  });

  test("checkDeadlines runs the heartbeat while timers are stalled", async () => {
    const { server, socket } = await connectSocket();
    server.mode = "silent";
    for (const durationMs of [FOREGROUND_PING_INTERVAL_MS, PONG_TIMEOUT_MS, MAX_BACKOFF_MS]) {
      jest.setSystemTime(Date.now() + durationMs);
      socket.checkDeadlines();
    }
    expect(server.sockets).toHaveLength(2);
  });
});

describe("reconnecting", () => {
  test.each([
    { randomValue: 0, expectedDelaysMs: [250, 500, 1000, 2000, 2500, 2500] },
    { randomValue: 1, expectedDelaysMs: [500, 1000, 2000, 4000, 5000, 5000] },
  ])("backs off by $expectedDelaysMs", async ({ randomValue, expectedDelaysMs }) => {
    jest.spyOn(Math, "random").mockReturnValue(randomValue);
    const { getReconnectDelaysMs } = await connectSocket({ mode: "refusing" });
    await advanceTime(20_000);
    expect(getReconnectDelaysMs().slice(0, 6)).toEqual(expectedDelaysMs);
  });

  test("keeps backing off from a server that closes after each snapshot", async () => {
    jest.spyOn(Math, "random").mockReturnValue(1);
    const { server, getReconnectDelaysMs } = await connectSocket();
    for (const delayMs of [500, 1000, 2000]) {
      server.closeSockets(1008);
      await advanceTime(delayMs);
    }
    expect(getReconnectDelaysMs()).toEqual([500, 1000, 2000]);

    await advanceTime(FOREGROUND_PING_INTERVAL_MS);
    server.closeSockets();
    await advanceTime(500);
    expect(server.openSockets).toHaveLength(1);
  });

  test("does not report a short drop as offline", async () => {
    const { server, socket, statuses } = await connectSocket();
    server.closeSockets();
    await advanceTime(60_000);
    expect(socket.state).toBe(SocketState.LIVE);
    expect(statuses.filter(({ isOffline }) => isOffline)).toEqual([]);
  });

  test("reports a long drop as offline through every attempt", async () => {
    const { server, statuses } = await connectSocket();
    server.mode = "refusing";
    server.closeSockets();
    await advanceTime(OFFLINE_DELAY_MS);
    const offlineIndex = statuses.length - 1;
    await advanceTime(60_000);
    expect(statuses.slice(offlineIndex).every(({ isOffline }) => isOffline)).toBe(true);
  });

  test.each(["refusing", "silent"])("resume reconnects at once after mode %s", async (mode) => {
    const { server, socket } = await connectSocket({ mode });
    await advanceTime(30_000);
    server.mode = "online";
    socket.resume();
    await advanceTime(0);
    expect(socket.state).toBe(SocketState.LIVE);
    expect(server.openSockets).toHaveLength(1);
  });

  test("resume keeps a LIVE socket that answers", async () => {
    const { server, socket } = await connectSocket();
    socket.resume();
    await advanceTime(60_000);
    expect(server.sockets).toHaveLength(1);
  });

  test.each([
    { cause: "a network handover", suspendedMs: 0, expectedDelayMs: PONG_TIMEOUT_MS },
    { cause: "a suspension", suspendedMs: MAX_FRAME_INTERVAL_MS + 1, expectedDelayMs: 0 },
  ])(
    "resume replaces a socket lost to $cause in $expectedDelayMs ms, and never reports offline",
    async ({ suspendedMs, expectedDelayMs }) => {
      const { server, socket, statuses } = await connectSocket();
      server.latestSocket.isClosed = true;
      jest.setSystemTime(Date.now() + suspendedMs);
      socket.resume();
      await advanceTime(expectedDelayMs);
      expect(server.openSockets).toHaveLength(1);
      expect(socket.state).toBe(SocketState.LIVE);
      expect(statuses.filter(({ isOffline }) => isOffline)).toEqual([]);
    },
  );

  test("probe detects a dead LIVE socket within PONG_TIMEOUT_MS", async () => {
    const { server, socket } = await connectSocket();
    server.mode = "silent";
    socket.probe();
    await advanceTime(PONG_TIMEOUT_MS - 1);
    socket.probe();
    await advanceTime(1);
    expect(socket.state).toBe(SocketState.BACKOFF);
  });

  test("recovers from a wrong report of network loss", async () => {
    const { socket } = await connectSocket();
    socket.handleNetworkLoss();
    expect(socket.state).toBe(SocketState.BACKOFF);
    await advanceTime(MAX_BACKOFF_MS);
    expect(socket.state).toBe(SocketState.LIVE);
  });

  test.each(Object.values(CloseCode))("only connect follows close code %i", async (closeCode) => {
    const { server, socket, statuses } = await connectSocket();
    server.closeSockets(closeCode);
    socket.resume();
    await advanceTime(60_000);
    expect(statuses.at(-1)).toEqual({ state: SocketState.REFUSED, isOffline: false, closeCode });
    expect(server.sockets).toHaveLength(1);

    socket.connect();
    await advanceTime(0);
    expect(statuses.at(-1)).toEqual({ state: SocketState.LIVE, isOffline: false, closeCode: null });
  });
});
