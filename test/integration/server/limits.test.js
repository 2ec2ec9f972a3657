import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { ProtocolClient } from "../../support/ProtocolClient.js";
import { waitUntil } from "../../support/waitUntil.js";
import {
  addGuest,
  createChunk,
  MINUTE_MS,
  requestJoin,
  startCrew,
  submitFix,
  takeFloor,
} from "./support/crew.js";
import { expectError } from "./support/expectError.js";

const UNLIMITED_RATE = { count: Infinity, windowMs: 1000 };

/** The client connects over loopback, as a proxy does, and names `address` in X-Forwarded-For. */
const createProxiedClient = (server, address) =>
  new ProtocolClient(server.url, { headers: { "x-forwarded-for": address } });

const padJson = (value, byteCount) => JSON.stringify(value).padEnd(byteCount);

test("a body or a frame can have 16 KiB", async () => {
  const { ria } = await startCrew();
  const sendBody = (byteCount) =>
    ria.request("PATCH", "/account", Buffer.from(padJson({ displayName: "Ria" }, byteCount)));
  expect((await sendBody(16_384)).status).toBe(200);
  await expectError(sendBody(16_385), 413, "payload_too_large");

  ria.socket.webSocket.send(padJson({ type: "ping" }, 16_384));
  await ria.socket.waitForEvent("pong");
  ria.socket.webSocket.send(padJson({ type: "ping" }, 16_385));
  expect(await ria.socket.closed).toBe(1009);
});

test("a trip can have 100 active members, and an address 200 new users per hour", async () => {
  const { server, trip, tripPath, owner, ria, sam } = await startCrew();
  await Promise.all(Array.from({ length: 96 }, () => addGuest(server, trip)));
  const joinAsNewUser = () => requestJoin(new ProtocolClient(server.url), trip.code);
  const responses = await Promise.all([joinAsNewUser(), joinAsNewUser()]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  await expectError(joinAsNewUser(), 409, "trip_full");
  await ria.joinTrip(trip.code);

  await Promise.all(Array.from({ length: 100 }, () => new ProtocolClient(server.url).signIn()));
  await sam.call("POST", `${tripPath}/leave`);
  await expectError(joinAsNewUser(), 429, "rate_limited");
  await expect(new ProtocolClient(server.url).signIn()).rejects.toThrow("429");
  await owner.signIn();
  await createProxiedClient(server, "192.0.2.1").joinTrip(trip.code);
});

describe("unknown codes", () => {
  test("after 20, every join from that address is refused for 10 minutes", async () => {
    const { server, trip } = await startCrew();
    const client = createProxiedClient(server, "192.0.2.1");
    const responses = await Promise.all(
      Array.from({ length: 25 }, () => requestJoin(client, "000000")),
    );
    expect(responses.filter(({ status }) => status === 404)).toHaveLength(20);

    const response = await requestJoin(client, trip.code);
    await expectError(response, 429, "rate_limited");
    expect(Math.ceil(response.headers["retry-after"] / 60)).toBe(10);
    await createProxiedClient(server, "192.0.2.2").joinTrip(trip.code);
  });

  test.each([
    ["an IPv6 /64 is one address", {}, "2001:db8::1", "2001:db8::2"],
    ["only the proxy's own entry counts", {}, "192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9"],
    ["TRUST_PROXY=false ignores the header", { TRUST_PROXY: "false" }, "192.0.2.1", "192.0.2.2"],
  ])("%s", async (_name, environment, firstAddress, secondAddress) => {
    const limits = { unknownCodeRate: { count: 1, windowMs: MINUTE_MS } };
    const { server, trip } = await startCrew({ environment, limits });
    await requestJoin(createProxiedClient(server, firstAddress), "000000");
    await expectError(
      requestJoin(createProxiedClient(server, secondAddress), trip.code),
      429,
      "rate_limited",
    );
  });
});

describe("chat rate", () => {
  test("a member can send 120 messages per minute on all sockets, and duplicates are free", async () => {
    const { server, trip, owner, ria, sam } = await startCrew();
    const message = await ria.socket.sendMessage("First");
    await ria.socket.sendMessage("First", message.clientId);
    await Promise.all(Array.from({ length: 119 }, () => ria.socket.sendMessage("More")));
    await Promise.all([owner, ria, sam].map(({ socket }) => socket.close()));
    await waitUntil(() => server.instance.rooms.findRoom(trip.id).sockets.length === 0);
    await server.advanceClock(MINUTE_MS);

    const socket = await ria.connect(trip.id);
    socket.send("chat.send", { clientId: randomUUID(), text: "One too many" });
    const { code, retryAfterMs } = await socket.waitForEvent("chat.rejected");
    expect([code, Math.ceil(retryAfterMs / MINUTE_MS)]).toEqual(["rate_limited", 1]);
    expect(await socket.sendMessage("First", message.clientId)).toEqual(message);
    expect((await (await sam.connect(trip.id)).sendMessage("Another member")).seq).toBe(121);
  });
});

test("a socket can send 500 frames per 10 s", async () => {
  const { owner, ria } = await startCrew();
  for (let index = 0; index < 600; index += 1) ria.socket.send("ping");
  expect(await ria.socket.closed).toBe(1008);
  expect(ria.socket.listEvents("pong")).toHaveLength(500);
  expect(await owner.socket.drainEvents()).toEqual([]);
});

test("a member's fifth socket replaces the oldest", async () => {
  const { trip, ria } = await startCrew();
  const sockets = await Promise.all(Array.from({ length: 4 }, () => ria.connect(trip.id)));
  expect(await ria.socket.closed).toBe(4409);
  for (const socket of sockets) expect(await socket.drainEvents()).toEqual([]);
});

describe("real-time deadlines, on fake timers", () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] }));
  afterEach(() => jest.useRealTimers());

  test("a socket is terminated after 60 s without a frame, and a pong counts as one", async () => {
    const { trip, owner, ria } = await startCrew();
    const silentSocket = await ria.connect(trip.id, { autoPong: false });
    for (let pingIndex = 0; pingIndex < 2; pingIndex += 1) {
      jest.advanceTimersByTime(25_000);
      await Promise.all(
        [owner.socket, silentSocket].map(({ webSocket }) => once(webSocket, "ping")),
      );
      await owner.call("GET", "/healthz");
    }
    jest.advanceTimersByTime(10_000);
    expect(await silentSocket.closed).toBe(1006);
    expect(await owner.socket.drainEvents()).toEqual([]);
  });

  test.each([
    ["idle_timeout", 2, 2 * 2999 + 3000],
    ["max_duration", 20, 60_000],
  ])(
    "the floor ends with %s after %i chunks and %i ms",
    async (endReason, chunkCount, durationMs) => {
      const { ria } = await startCrew();
      const grant = await takeFloor(ria.socket);
      for (let seq = 0; seq < chunkCount; seq += 1) {
        jest.advanceTimersByTime(2999);
        ria.socket.webSocket.send(createChunk(seq));
        expect(await ria.socket.drainEvents()).toEqual([]);
      }
      jest.advanceTimersByTime(3000);
      expect(await ria.socket.drainEvents()).toMatchObject([
        { endReason, changedAt: grant.changedAt + durationMs },
      ]);
    },
  );

  test("a socket gets a ping every 25 s, even while it sends frames", async () => {
    const { ria } = await startCrew();
    const handlePing = jest.fn();
    ria.socket.webSocket.on("ping", handlePing);
    for (let index = 0; index < 12; index += 1) {
      jest.advanceTimersByTime(9000);
      await ria.socket.drainEvents();
    }
    expect(handlePing).toHaveBeenCalledTimes(4);
  });

  test("a rate-limited message is accepted after retryAfterMs", async () => {
    const { ria } = await startCrew({ limits: { chatRate: { count: 1, windowMs: 5000 } } });
    await ria.socket.sendMessage("First");
    const clientId = randomUUID();
    ria.socket.send("chat.send", { clientId, text: "Second" });
    jest.advanceTimersByTime((await ria.socket.waitForEvent("chat.rejected")).retryAfterMs);
    expect((await ria.socket.sendMessage("Second", clientId)).seq).toBe(2);
  });
});

describe("a stalled listener", () => {
  /** Sam stops reading, and the owner speaks until the kernel's buffers and 64 KiB more are full. */
  const startStalledCrew = async () => {
    const crew = await startCrew({
      limits: {
        frameRate: UNLIMITED_RATE,
        chatRate: UNLIMITED_RATE,
        floorIdleTimeoutMs: MINUTE_MS,
        fixBroadcastIntervalMs: 20,
      },
    });
    const { server, trip, owner, ria, sam } = crew;
    const serverSocket = server.instance.rooms.findRoom(trip.id).sockets.at(-1);
    const relayChunk = async () => {
      owner.socket.webSocket.send(createChunk(0, 16_000));
      await ria.socket.waitForEvent("ptt.chunk");
    };
    sam.socket.webSocket.pause();
    await takeFloor(owner.socket);
    while (serverSocket.bufferedAmount <= 64 * 1024) await relayChunk();
    return { ...crew, serverSocket, relayChunk };
  };

  test("misses voice and fixes but no chat, delays nobody, and gets the fixes once it drains", async () => {
    const { owner, ria, sam, serverSocket, relayChunk } = await startStalledCrew();
    for (let index = 0; index < 100; index += 1) await relayChunk();
    expect(serverSocket.bufferedAmount).toBeLessThan(64 * 1024 + 16_384);
    await submitFix(owner.socket);
    const locationUpdate = await ria.socket.waitForEvent("loc.update");
    const message = await ria.socket.sendMessage("Still there?");

    sam.socket.webSocket.resume();
    expect(await sam.socket.waitForEvent("loc.update")).toEqual(locationUpdate);
    expect((await sam.socket.waitForEvent("chat.message")).message).toEqual(message);
    expect(sam.socket.listEvents("ptt.chunk").length).toBeLessThan(
      ria.socket.listEvents("ptt.chunk").length,
    );
  });

  test("is terminated at 1 MiB of unsent bytes", async () => {
    const { ria, sam, serverSocket } = await startStalledCrew();
    let maxBufferedBytes = 0;
    while (serverSocket.readyState === serverSocket.OPEN) {
      maxBufferedBytes = serverSocket.bufferedAmount;
      await Promise.all(
        Array.from({ length: 10 }, () => ria.socket.sendMessage("🚗".repeat(1000))),
      );
    }
    expect(maxBufferedBytes / 2 ** 20).toBeCloseTo(1, 1);
    sam.socket.webSocket.resume();
    expect(await sam.socket.closed).toBe(1006);
  });
});
