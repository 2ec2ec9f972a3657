import { randomBytes, randomUUID } from "node:crypto";
import fc from "fast-check";
import { createDomainServices } from "../../../server/createDomainServices.js";
import { encodeDouble, getConnection, readDatabaseFiles } from "./support/database.js";
import { startServer } from "./support/startServer.js";

const TRIP_COUNT = 12;
const GUEST_COUNT = 99;
const ROUND_COUNT = 6;
const ERASED_LATITUDE = 12.34567;
const RETAINED_LATITUDE = 47.36667;

test("no copy of a deleted fix remains among the fixes of many other members", async () => {
  const server = await startServer();
  const {
    config,
    clock,
    instance: { database },
  } = server;
  const { users, trips, memberships, rooms, locations } = createDomainServices({
    config,
    clock,
    database,
    logger: console,
  });
  const createIdentity = () => ({ deviceKey: randomBytes(32).toString("hex"), displayName: "Jo" });
  const createCrew = () => {
    const { user } = users.signIn(createIdentity());
    const { id, code } = trips.createTrip(user.id, { clientId: randomUUID(), name: "Convoy" });
    for (let index = 0; index < GUEST_COUNT; index += 1)
      memberships.joinTrip({ code, ...createIdentity() });
    return rooms.findRoom(id).members;
  };
  const members = database
    .runTransaction(() => Array.from({ length: TRIP_COUNT }, createCrew))
    .flat();

  const fixArbitrary = fc.option(
    fc.record({
      speedMps: fc.constantFrom(null, 0.1, 17.3),
      headingDeg: fc.constantFrom(null, 91.5),
      accuracyM: fc.constantFrom(5, 7.5),
    }),
  );
  const isErased = (index) => index % 2 === 0;
  for (let seed = 0; seed < ROUND_COUNT; seed += 1) {
    fc.sample(fixArbitrary, { seed, numRuns: members.length }).forEach((fix, index) => {
      const lat = isErased(index) ? ERASED_LATITUDE : RETAINED_LATITUDE;
      if (fix) locations.receiveFix(members[index], { ...fix, lat, lon: 8.55 });
    });
    await locations.savePendingLocations();
  }
  members.filter((_, index) => isErased(index)).forEach(locations.disableLocation);
  for (const room of rooms.iterateRooms()) rooms.closeRoom(room, "owner");

  getConnection(server).pragma("wal_checkpoint(TRUNCATE)");
  const bytes = readDatabaseFiles(server);
  expect(bytes.includes(encodeDouble(RETAINED_LATITUDE))).toBe(true);
  expect(bytes.includes(encodeDouble(ERASED_LATITUDE))).toBe(false);
});
