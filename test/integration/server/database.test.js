import fs from "node:fs";
import Database from "better-sqlite3";
import { ProtocolClient } from "../../support/ProtocolClient.js";
import expected from "./fixtures/database-1.0.0.json";
import { requestJoin } from "./support/crew.js";
import { getConnection, selectRows } from "./support/database.js";
import { expectError } from "./support/expectError.js";
import { startServer } from "./support/startServer.js";

// A dump of a database that version 1.0.0 wrote. Migrations must keep it readable: never edit it.
const FIXTURE_PATH = "test/integration/server/fixtures/database-1.0.0.sql";

test("a database of version 1.0.0 opens whole", async () => {
  const server = await startServer();
  await server.stop();
  fs.rmSync(server.config.databasePath);
  new Database(server.config.databasePath).exec(fs.readFileSync(FIXTURE_PATH, "utf8")).close();
  jest.spyOn(server.clock, "now").mockReturnValue(expected.snapshot.serverTime);
  await server.start();

  expect(getConnection(server).pragma("foreign_key_check")).toHaveLength(0);
  for (const [tableName, rowCount] of Object.entries(expected.rowCounts)) {
    expect([tableName, selectRows(server, tableName).length]).toEqual([tableName, rowCount]);
  }

  const createClient = (hexDigit) =>
    new ProtocolClient(server.url, { deviceKey: hexDigit.repeat(64) });
  const owner = createClient("1");
  const { trip } = expected.snapshot;
  expect(await owner.signIn()).toMatchObject(expected.session);
  expect((await owner.call("GET", "/trips")).closedTrips).toMatchObject(expected.closedTrips);
  const socket = await owner.connect(trip.id);
  expect(socket.snapshot).toMatchObject(expected.snapshot);

  // The deleted account was blocked, and had memberIndex 4 and the message with seq 3.
  await expectError(requestJoin(createClient("5"), trip.code), 403, "member_blocked");
  expect((await socket.sendMessage("After the upgrade")).seq).toBe(4);
  await createClient("6").joinTrip(trip.code);
  expect((await socket.waitForEvent("member.updated")).member.memberIndex).toBe(5);
  expect(
    (await owner.call("POST", "/entitlements", { receipt: "dev:pass:1" })).user.tripPasses,
  ).toBe(1);
});

test("no statement scans a table, so none slows down with unrelated data", async () => {
  const prepareSpy = jest.spyOn(Database.prototype, "prepare");
  const server = await startServer();
  const statements = prepareSpy.mock.calls
    .map(([sql]) => sql)
    .filter((sql) => /^(select|insert|update|delete)/.test(sql));
  prepareSpy.mockRestore();

  const hasScan = (sql) =>
    getConnection(server)
      .prepare(`explain query plan ${sql}`)
      .all(...(sql.match(/\?/g) ?? []).map(() => 1))
      .some(({ detail }) => detail.startsWith("SCAN"));
  expect(statements.length).toBeGreaterThan(30);
  expect(statements.filter(hasScan)).toEqual([]);
});
