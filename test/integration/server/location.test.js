import moveNorth from "../../support/moveNorth.js";
import selectStoredLocations from "../../support/selectStoredLocations.js";
import { waitUntil } from "../../support/waitUntil.js";
import { DESTINATION, MINUTE_MS, POSITION, startCrew, submitFix } from "./support/crew.js";

const fetchFixes = async ({ owner, trip }) => {
  const socket = await owner.connect(trip.id);
  await socket.close();
  return socket.snapshot.fixes;
};

const drainStatuses = async (socket, { user }) =>
  (await socket.drainEvents())
    .filter(({ member }) => member?.userId === user.id)
    .map(({ member }) => member.status);

test("a fix is rounded, dated by ageMs, and ignored when it is over 3 minutes old", async () => {
  const crew = await startCrew();
  const { server, owner, ria } = crew;
  const now = server.clock.now();
  jest.spyOn(server.clock, "now").mockReturnValue(now);

  ria.socket.sendFix({
    lat: 37.123456,
    lon: -122.654321,
    speedMps: 12.5,
    headingDeg: 90,
    ageMs: 2000,
  });
  expect((await owner.socket.waitForEvent("loc.update")).fixes).toEqual([
    [1, 37.12346, -122.65432, 5, 12.5, 90, now - 2000],
  ]);

  await submitFix(ria.socket, { lat: 1, lon: 2, speedMps: -1, headingDeg: -1, ageMs: -500 });
  await submitFix(ria.socket, { lat: 3, lon: 4, ageMs: 3 * MINUTE_MS + 1 });
  expect(await fetchFixes(crew)).toEqual([[1, 1, 2, 5, null, null, now]]);
});

test("an invalid fix gets an error that names the field", async () => {
  const crew = await startCrew();
  for (const fields of [
    { lat: 91 },
    { lon: -181 },
    { lat: "1" },
    { accuracyM: -1 },
    { headingDeg: 361 },
  ]) {
    crew.ria.socket.sendFix({ ...POSITION, ...fields });
    expect(await crew.ria.socket.drainEvents()).toEqual([
      {
        type: "error",
        code: "invalid_request",
        message: expect.stringContaining(Object.keys(fields)[0]),
      },
    ]);
  }
  expect(await fetchFixes(crew)).toEqual([]);
});

describe("loc.update, on fake timers", () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] }));
  afterEach(() => jest.useRealTimers());

  /** Advances the timers, and resolves to the latitudes in each `loc.update` since the last call. */
  const drainLatitudes = async (socket, durationMs) => {
    jest.advanceTimersByTime(durationMs);
    return (await socket.drainEvents()).map(({ fixes }) => fixes.map(([, lat]) => lat));
  };

  test("is sent at most once per second, with the newest fix of each sender", async () => {
    const { owner, ria, sam } = await startCrew();
    for (let lat = 1; lat <= 20; lat += 1) await submitFix(ria.socket, { lat, lon: 0 });
    await submitFix(sam.socket, { lat: 50, lon: 0 });
    expect(await drainLatitudes(owner.socket, 0)).toEqual([[1]]);
    expect(await drainLatitudes(owner.socket, 999)).toEqual([]);
    expect(await drainLatitudes(owner.socket, 1)).toEqual([[20, 50]]);
    expect(await drainLatitudes(owner.socket, 5000)).toEqual([]);
  });

  test("waits a fifth of the time since the sender's previous fix, and at most 1 s", async () => {
    const { owner, ria } = await startCrew();
    await submitFix(ria.socket, { lat: 1, lon: 0 });
    expect(await drainLatitudes(owner.socket, 2000)).toEqual([[1]]);
    await submitFix(ria.socket, { lat: 2, lon: 0 });
    expect(await drainLatitudes(owner.socket, 399)).toEqual([]);
    expect(await drainLatitudes(owner.socket, 1)).toEqual([[2]]);

    jest.advanceTimersByTime(15_000);
    await submitFix(ria.socket, { lat: 3, lon: 0 });
    expect(await drainLatitudes(owner.socket, 1000)).toEqual([[3]]);
  });
});

test("loc.off deletes the fix with its pending broadcast and write, until the next fix", async () => {
  const crew = await startCrew({ limits: { fixBroadcastIntervalMs: 200 } });
  const { server, trip, owner, ria, sam, fetchMember } = crew;
  ria.socket.sendFix({ lat: 1, lon: 1 });
  ria.socket.sendFix({ lat: 2, lon: 2 });
  ria.socket.send("loc.off");
  await ria.socket.drainEvents();
  expect((await owner.socket.drainEvents()).slice(-2)).toMatchObject([
    { type: "loc.remove", userId: ria.user.id },
    { type: "member.updated", member: { locationEnabled: false } },
  ]);
  sam.socket.sendFix(POSITION);
  const { fixes } = await owner.socket.waitForEvent("loc.update");
  expect(fixes.map(([memberIndex]) => memberIndex)).toEqual([2]);

  await server.restart();
  expect(await fetchFixes(crew)).toEqual(fixes);
  expect((await fetchMember(ria)).locationEnabled).toBe(false);
  const socket = await ria.connect(trip.id);
  socket.sendFix(POSITION);
  expect((await socket.waitForEvent("member.updated")).member.locationEnabled).toBe(true);
});

test("a rejoin resets locationEnabled", async () => {
  const { trip, ria, manageMember, fetchMember } = await startCrew();
  ria.socket.send("loc.off");
  await ria.socket.waitForEvent("member.updated");
  await manageMember(ria, "remove");
  await ria.joinTrip(trip.code);
  expect((await fetchMember(ria)).locationEnabled).toBe(true);
});

test("write-behind stores the last fix and no history", async () => {
  const { server, ria } = await startCrew({ limits: { fixWriteIntervalMs: 20 } });
  for (const lat of [1, 2]) {
    ria.socket.sendFix({ lat, lon: 0 });
    await waitUntil(() => selectStoredLocations(server).some((row) => row.lat === lat));
  }
  expect(selectStoredLocations(server)).toHaveLength(1);
});

test("status is derived on a fix, on a destination change and by the job", async () => {
  const { server, tripPath, owner, ria } = await startCrew({
    tripFields: { destination: DESTINATION },
  });
  const parkedFix = { ...moveNorth(DESTINATION, 100), speedMps: 0 };
  await submitFix(ria.socket, parkedFix);
  await submitFix(ria.socket, parkedFix);
  expect(await drainStatuses(owner.socket, ria)).toEqual(["arrived"]);

  for (const destination of [null, DESTINATION, { ...DESTINATION, ...POSITION }]) {
    await owner.call("PATCH", tripPath, { destination });
  }
  expect(await drainStatuses(owner.socket, ria)).toEqual(["on_the_way", "arrived", "on_the_way"]);

  await server.advanceClock(2.5 * MINUTE_MS);
  await submitFix(ria.socket, parkedFix);
  await server.advanceClock(2.5 * MINUTE_MS);
  await server.advanceClock(MINUTE_MS);
  await submitFix(ria.socket, { ...parkedFix, speedMps: 10 });
  expect(await drainStatuses(owner.socket, ria)).toEqual(["idle", "offline", "on_the_way"]);
});

test("arrival inside the departure margin survives a restart", async () => {
  const { server, ria, fetchMember } = await startCrew({
    tripFields: { destination: DESTINATION },
  });
  await submitFix(ria.socket, moveNorth(DESTINATION, 100));
  await submitFix(ria.socket, { ...moveNorth(DESTINATION, 180), accuracyM: 50 });
  await server.restart();
  expect((await fetchMember(ria)).status).toBe("arrived");
});
