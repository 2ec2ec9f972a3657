import { randomUUID } from "node:crypto";
import Database from "better-sqlite3";
import { ProtocolClient } from "../../support/ProtocolClient.js";
import selectStoredLocations from "../../support/selectStoredLocations.js";
import { createChunk, POSITION, requestJoin, startCrew, takeFloor } from "./support/crew.js";
import { getConnection } from "./support/database.js";
import { expectError } from "./support/expectError.js";

// Each of these makes writes fail, and returns a function that ends the failure.

const makeReadOnly = (server) => {
  getConnection(server).pragma("query_only = ON");
  return () => getConnection(server).pragma("query_only = OFF");
};

const holdWriteLock = (server) => {
  const connection = new Database(server.config.databasePath).exec("begin immediate");
  return () => connection.close();
};

/** SQLite raises the limit to the current size, and then reports SQLITE_FULL as on a full disk. */
const limitFileSize = (server) => {
  getConnection(server).pragma("max_page_count = 1");
  return () => getConnection(server).pragma("max_page_count = 100000");
};

test.each([
  ["SQLITE_FULL", limitFileSize],
  ["SQLITE_READONLY", makeReadOnly],
  ["SQLITE_BUSY", holdWriteLock],
])(
  "with %s no message is acknowledged, and a retry is stored once",
  async (errorCode, startFailure) => {
    const { server, tripPath, owner, ria } = await startCrew();
    const first = await ria.socket.sendMessage("Before ".repeat(100));
    await owner.socket.drainEvents();
    const endFailure = startFailure(server);
    // The first fits in a full file, so it is inserted and then rolled back with its batch.
    const drafts = ["Short", "🚗".repeat(1000)].map((text) => ({ clientId: randomUUID(), text }));
    for (const draft of drafts) ria.socket.send("chat.send", draft);
    for (const { clientId } of drafts) {
      expect(await ria.socket.waitForEvent("chat.rejected")).toMatchObject({
        clientId,
        code: "storage_failed",
        retryAfterMs: 1000,
      });
    }
    expect(await owner.socket.drainEvents()).toEqual([]);
    expect(server.logRecords.map(({ error }) => error?.code)).toContain(errorCode);

    endFailure();
    const retried = await Promise.all(
      drafts.map(({ text, clientId }) => ria.socket.sendMessage(text, clientId)),
    );
    expect(retried.map(({ seq }) => seq)).toEqual([2, 3]);
    await server.restart();
    expect((await owner.call("GET", `${tripPath}/messages`)).messages).toEqual([first, ...retried]);
  },
);

test("a failed write gets 503 and changes nothing, and succeeds after recovery", async () => {
  const { server, trip, tripPath, owner, ria, sam } = await startCrew();
  const newcomer = new ProtocolClient(server.url);
  const writes = [
    () => requestJoin(newcomer, trip.code),
    () => newcomer.request("POST", "/auth/session", { deviceKey: newcomer.deviceKey }),
    () => owner.request("PATCH", "/account", { displayName: "Joanna" }),
    () => owner.request("POST", "/trips", { clientId: randomUUID(), name: "Second" }),
    () => owner.request("POST", "/entitlements", { receipt: "dev:monthly:1" }),
    () => owner.request("PATCH", tripPath, { mode: "hike" }),
    () => owner.request("POST", `${tripPath}/code`),
    () => owner.request("POST", `${tripPath}/members/${ria.user.id}/block`),
    () => sam.request("POST", `${tripPath}/leave`),
    () => sam.request("DELETE", "/auth/session"),
    () => owner.request("POST", `${tripPath}/close`),
    () => owner.request("DELETE", "/account"),
  ];
  const readState = () => Promise.all([owner.call("GET", "/account"), owner.call("GET", "/trips")]);
  const initialState = await readState();

  const endFailure = makeReadOnly(server);
  for (const write of writes) await expectError(write(), 503, "service_unavailable");
  expect(await readState()).toEqual(initialState);
  for (const { socket } of [owner, ria, sam]) expect(await socket.drainEvents()).toEqual([]);

  endFailure();
  for (const write of writes) expect((await write()).status).toBeLessThan(300);
});

test("the map and voice continue during a failure, and their writes follow afterwards", async () => {
  const { server, owner, ria, sam } = await startCrew({ limits: { fixBroadcastIntervalMs: 20 } });
  sam.socket.sendFix({ lat: 1, lon: 1 });
  await owner.socket.waitForEvent("loc.update");
  await server.instance.runJobs();

  const endFailure = makeReadOnly(server);
  sam.socket.send("loc.off");
  ria.socket.sendFix(POSITION);
  await takeFloor(ria.socket);
  ria.socket.webSocket.send(createChunk(0));
  ria.socket.send("ptt.end");
  for (const type of ["loc.remove", "loc.update", "ptt.speaker", "ptt.chunk", "ptt.speaker"]) {
    await owner.socket.waitForEvent(type);
  }
  const listStoredLatitudes = async () => {
    await server.instance.runJobs();
    return selectStoredLocations(server).map(({ lat }) => lat);
  };
  expect(await listStoredLatitudes()).toEqual([1]);
  endFailure();
  expect(await listStoredLatitudes()).toEqual([POSITION.lat, null]);
});

test("a failed read closes a new socket with a code that lets the client reconnect", async () => {
  const { server, trip, ria } = await startCrew();
  getConnection(server).exec("alter table messages rename to unavailable");
  expect(await ria.openSocket(trip.id).closed).toBe(1011);
  getConnection(server).exec("alter table unavailable rename to messages");
  expect((await ria.connect(trip.id)).snapshot.trip).toEqual(trip);
});
