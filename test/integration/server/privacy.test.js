import { randomUUID } from "node:crypto";
import v8 from "node:v8";
import vm from "node:vm";
import { waitUntil } from "../../support/waitUntil.js";
import {
  createChunk,
  DAY_MS,
  POSITION,
  requestJoin,
  startCrew,
  submitFix,
  takeFloor,
} from "./support/crew.js";
import { encodeDouble, getConnection, readDatabaseFiles } from "./support/database.js";

const waitForPurge = (server, bytes) => waitUntil(() => !readDatabaseFiles(server).includes(bytes));

describe("the database files", () => {
  const limits = { purgeIntervalMs: 20 };

  test("hold no device key, token or voice", async () => {
    const { server, owner, ria } = await startCrew();
    const chunk = createChunk(7);
    await takeFloor(ria.socket);
    ria.socket.webSocket.send(chunk);
    ria.socket.send("ptt.end");
    await ria.socket.drainEvents();
    const bytes = readDatabaseFiles(server);
    expect(bytes.includes(ria.user.id)).toBe(true);
    for (const secret of [owner.deviceKey, owner.token, ria.deviceKey, ria.token, chunk]) {
      expect(bytes.includes(secret)).toBe(false);
    }
  });

  test("lose a fix, whatever deletes it", async () => {
    const deletions = [
      ({ ria }) => ria.socket.send("loc.off"),
      ({ ria, tripPath }) => ria.call("POST", `${tripPath}/leave`),
      ({ ria, manageMember }) => manageMember(ria, "remove"),
      ({ ria, manageMember }) => manageMember(ria, "block"),
      ({ ria }) => ria.call("DELETE", "/auth/session"),
      ({ ria }) => ria.call("DELETE", "/account"),
      ({ owner, tripPath }) => owner.call("POST", `${tripPath}/close`),
      ({ server }) => server.advanceClock(DAY_MS),
    ];
    const latitudeBytes = encodeDouble(POSITION.lat);
    await Promise.all(
      deletions.map(async (deleteFix) => {
        const crew = await startCrew({ limits });
        await submitFix(crew.ria.socket);
        await crew.server.instance.runJobs();
        expect(readDatabaseFiles(crew.server).includes(latitudeBytes)).toBe(true);
        await deleteFix(crew);
        await waitForPurge(crew.server, latitudeBytes);
      }),
    );
  });

  test("lose a deleted account's messages, name and id, among the crew's messages", async () => {
    const { server, ria, sam } = await startCrew({ limits });
    await ria.call("PATCH", "/account", { displayName: "Private name" });
    for (let index = 1; index <= 120; index += 1) {
      await Promise.all([
        ria.socket.sendMessage("Private text ".repeat(1 + (index % 70))),
        index % 3 === 0 && sam.socket.sendMessage("Retained text"),
      ]);
    }
    await ria.call("DELETE", "/account");
    for (const text of ["Private text", "Private name", ria.user.id])
      await waitForPurge(server, text);
    expect(readDatabaseFiles(server).includes("Retained text")).toBe(true);

    await sam.call("DELETE", "/account");
    await waitForPurge(server, "Retained text");
  });
});

test("logs at debug level hold no token, key, code, coordinate, search text or chat text", async () => {
  const { server, trip, tripPath, owner, ria } = await startCrew();
  const text = "Meet at the lighthouse";
  const sendUserData = async () => {
    await requestJoin(ria, trip.code);
    await ria.request("GET", `/j/${trip.code}`);
    await ria.request("GET", `/unknown/${trip.code}`);
    await ria.request("GET", "/places?q=Lisbon");
    await ria.request("GET", "/basemap/tiles/8/40/99");
    await ria.request("POST", "/trips/join", Buffer.from(`{"deviceKey":"${ria.deviceKey}",`));
    await owner.request("PATCH", tripPath, { destination: { name: "Lisbon", ...POSITION } });
    ria.socket.send("chat.send", { clientId: randomUUID(), text });
    ria.socket.webSocket.send(`{${text}`);
    await submitFix(ria.socket);
    await ria.connect(trip.id);
    await server.instance.runJobs();
  };
  await sendUserData();
  getConnection(server).pragma("query_only = ON");
  await sendUserData();

  expect(server.logRecords.map(({ msg }) => msg)).toEqual(
    expect.arrayContaining([
      "Request",
      "Request failed",
      "Chat commit failed",
      "Location write failed",
    ]),
  );
  const log = JSON.stringify(server.logRecords);
  const secrets = [
    ria.token,
    owner.token,
    ria.deviceKey,
    trip.code,
    ...Object.values(POSITION),
    "8/40/99",
    "Lisbon",
    text,
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test.each([
  ["the owner closes it", ({ owner, tripPath }) => owner.call("POST", `${tripPath}/close`)],
  ["it expires", ({ server }) => server.advanceClock(DAY_MS)],
  [
    "nobody is connected",
    ({ owner, ria, sam }) => [owner, ria, sam].forEach(({ socket }) => socket.close()),
  ],
])("a trip's memory is freed when %s", async (_name, releaseTrip) => {
  v8.setFlagsFromString("--expose-gc");
  const collectGarbage = vm.runInNewContext("gc");
  const crew = await startCrew({
    limits: { chatRate: { count: 1, windowMs: 1 }, fixBroadcastIntervalMs: DAY_MS },
  });
  const { server, trip, ria } = crew;
  const roomReference = new WeakRef(server.instance.rooms.findRoom(trip.id));
  await ria.socket.sendMessage("Hello");
  await submitFix(ria.socket);
  await submitFix(ria.socket);
  await takeFloor(ria.socket);

  await releaseTrip(crew);
  await ria.socket.closed;
  await waitUntil(async () => {
    await server.instance.runJobs();
    return !server.instance.rooms.findRoom(trip.id);
  });
  await waitUntil(() => {
    collectGarbage();
    return !roomReference.deref();
  });
  expect([...server.instance.rooms.iterateRooms()]).toEqual([]);
});
