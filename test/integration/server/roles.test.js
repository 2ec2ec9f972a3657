import { randomUUID } from "node:crypto";
import { ProtocolClient } from "../../support/ProtocolClient.js";
import { ProtocolSocket } from "../../support/ProtocolSocket.js";
import { startTestServer } from "../../support/startTestServer.js";
import selectStoredLocations from "../../support/selectStoredLocations.js";
import { createChunk, createCrew, DAY_MS, MINUTE_MS, POSITION } from "./support/crew.js";
import { getConnection } from "./support/database.js";

let server;

beforeAll(async () => {
  server = await startTestServer({ limits: { newUserRate: { count: 1e6, windowMs: MINUTE_MS } } });
});

afterAll(() => server.close());

/** Each function resolves to a ProtocolClient with that role in the crew's trip. */
const ROLES = {
  anonymous: async () => new ProtocolClient(server.url),
  "non-member": async () => {
    const otherOwner = new ProtocolClient(server.url);
    await otherOwner.createTrip();
    return otherOwner;
  },
  left: ({ ria, tripPath }) => ria.call("POST", `${tripPath}/leave`).then(() => ria),
  removed: ({ ria, manageMember }) => manageMember(ria, "remove").then(() => ria),
  blocked: ({ ria, manageMember }) => manageMember(ria, "block").then(() => ria),
  member: async ({ ria }) => ria,
  owner: async ({ owner }) => owner,
};

const TRIP_STATES = {
  active: () => {},
  closed: ({ owner, tripPath }) => owner.call("POST", `${tripPath}/close`),
  expired: () => server.clock.advance(DAY_MS),
};

// The route, then the status for each of ROLES on an active trip and on a closed or expired one.
// prettier-ignore
const ROUTE_TABLE = [
  //                                        anon non  left rem  blk  mem  own    anon non  left rem  blk  mem  own
  ["GET /healthz",                         [200, 200, 200, 200, 200, 200, 200], [200, 200, 200, 200, 200, 200, 200]],
  ["GET /account",                         [401, 200, 200, 200, 200, 200, 200], [401, 200, 200, 200, 200, 200, 200]],
  ["PATCH /account",                       [401, 200, 200, 200, 200, 200, 200], [401, 200, 200, 200, 200, 200, 200]],
  ["GET /places?q=lisbon",                 [401, 200, 200, 200, 200, 200, 200], [401, 200, 200, 200, 200, 200, 200]],
  ["POST /entitlements",                   [401, 200, 403, 403, 403, 403, 200], [401, 200, 403, 403, 403, 403, 200]],
  ["POST /trips",                          [401, 201, 403, 403, 403, 403, 201], [401, 201, 403, 403, 403, 403, 201]],
  ["GET /trips",                           [401, 200, 200, 200, 200, 200, 200], [401, 200, 200, 200, 200, 200, 200]],
  ["GET /trips/:id",                       [401, 404, 404, 404, 404, 200, 200], [401, 404, 404, 404, 404, 200, 200]],
  ["GET /trips/:id/messages",              [401, 404, 404, 404, 404, 200, 200], [401, 404, 404, 404, 404, 200, 200]],
  ["PATCH /trips/:id",                     [401, 404, 404, 404, 404, 403, 200], [401, 404, 404, 404, 404, 403, 410]],
  ["POST /trips/:id/code",                 [401, 404, 404, 404, 404, 403, 200], [401, 404, 404, 404, 404, 403, 410]],
  ["POST /trips/:id/members/:uid/remove",  [401, 404, 404, 404, 404, 403, 204], [401, 404, 404, 404, 404, 403, 410]],
  ["POST /trips/:id/members/:uid/block",   [401, 404, 404, 404, 404, 403, 204], [401, 404, 404, 404, 404, 403, 410]],
  ["POST /trips/:id/members/:uid/unblock", [401, 404, 404, 404, 404, 403, 204], [401, 404, 404, 404, 404, 403, 410]],
  ["POST /trips/:id/close",                [401, 404, 404, 404, 404, 403, 200], [401, 404, 404, 404, 404, 403, 200]],
  ["DELETE /auth/session",                 [401, 204, 204, 204, 204, 204, 204], [401, 204, 204, 204, 204, 204, 204]],
];
// These change the caller's role, so they run on a second trip.
// prettier-ignore
const MEMBERSHIP_ROUTE_TABLE = [
  ["POST /trips/:id/leave",                [401, 404, 204, 204, 204, 204, 409], [401, 404, 204, 204, 204, 204, 204]],
  ["POST /trips/join",                     [200, 200, 200, 200, 403, 200, 200], [410, 410, 410, 410, 410, 410, 410]],
  ["POST /auth/session",                   [200, 200, 200, 200, 200, 200, 200], [200, 200, 200, 200, 200, 200, 200]],
  ["DELETE /account",                      [401, 204, 204, 204, 204, 204, 204], [401, 204, 204, 204, 204, 204, 204]],
];

/** The close code of a socket for each of ROLES. With null, the socket is accepted. */
const ACTIVE_TRIP_CLOSE_CODES = [4401, 4403, 4403, 4403, 4403, null, null];

const CASES = Object.keys(TRIP_STATES).flatMap((tripState) =>
  Object.keys(ROLES).map((role, roleIndex) => ({ tripState, role, roleIndex })),
);

const countRowsOfTrip = (tableName, trip) =>
  getConnection(server)
    .prepare(
      `select count(*) from ${tableName}
       where membership_id in (select id from memberships where trip_id = ?)`,
    )
    .pluck()
    .get(trip.id);

describe.each(CASES)("role $role, trip $tripState", ({ tripState, role, roleIndex }) => {
  const isActive = tripState === "active";
  const startScenario = async () => {
    const crew = await createCrew(server);
    const client = await ROLES[role](crew);
    await crew.sam.socket.drainEvents();
    await TRIP_STATES[tripState](crew);
    return { ...crew, client };
  };

  const expectStatuses = async ({ client, trip, sam }, table) => {
    // Routes ignore unknown fields, so one body serves them all.
    const body = {
      clientId: randomUUID(),
      name: "Second trip",
      mode: "hike",
      displayName: "Kim",
      receipt: "dev:pass:1",
      code: trip.code,
      deviceKey: client.deviceKey,
    };
    for (const [route, activeStatuses, closedStatuses] of table) {
      const [method, path] = route.replace(":id", trip.id).replace(":uid", sam.user.id).split(" ");
      const { status } = await client.request(method, path, method === "GET" ? undefined : body);
      expect([route, status]).toEqual([
        route,
        (isActive ? activeStatuses : closedStatuses)[roleIndex],
      ]);
    }
  };

  test("routes", async () => {
    await expectStatuses(await startScenario(), ROUTE_TABLE);
  });

  test("events, then membership routes", async () => {
    const scenario = await startScenario();
    const { client, trip, sam } = scenario;
    const socket = client.openSocket(trip.id);
    socket.webSocket.on("open", () => {
      socket.sendFix(POSITION);
      socket.send("loc.off");
      socket.send("ptt.start");
      socket.webSocket.send(createChunk(0));
      socket.send("ptt.end");
      socket.send("chat.send", { clientId: randomUUID(), text: "Hello" });
      socket.send("ping");
    });

    const expectedCloseCode = ACTIVE_TRIP_CLOSE_CODES[roleIndex] ?? (isActive ? null : 4410);
    if (expectedCloseCode) {
      expect(await socket.closed).toBe(expectedCloseCode);
      expect(socket.events).toEqual([]);
      for (const tableName of ["messages", "transmissions"]) {
        expect(countRowsOfTrip(tableName, trip)).toBe(0);
      }
      expect(selectStoredLocations(server).map(({ tripId }) => tripId)).not.toContain(trip.id);
      if (isActive) expect(await sam.socket.drainEvents()).toEqual([]);
    } else {
      await Promise.all([socket.waitForEvent("pong"), socket.waitForEvent("chat.message")]);
      expect((await sam.socket.drainEvents()).map(({ type }) => type).join(" ")).toBe(
        "loc.update loc.remove member.updated ptt.speaker ptt.chunk ptt.speaker chat.message",
      );
    }
    await expectStatuses(scenario, MEMBERSHIP_ROUTE_TABLE);
  });
});

test("the handshake takes the token from a subprotocol or a header, never from the URL", async () => {
  const { trip, tripPath, ria } = await createCrew(server);
  expect(ria.socket.webSocket.protocol).toBe("roamcall.v1");
  const url = `${server.url}/ws?tripId=${trip.id}`;
  const headers = { authorization: `Bearer ${ria.token}` };
  const socket = new ProtocolSocket(url, ["roamcall.v1"], { headers });
  expect(await socket.waitForEvent("trip.snapshot")).toEqual({
    type: "trip.snapshot",
    serverTime: expect.any(Number),
    ...(await ria.call("GET", tripPath)),
    fixes: [],
    speaker: null,
    messages: [],
    hasMoreMessages: false,
  });
  expect(await new ProtocolSocket(`${url}&token=${ria.token}`, ["roamcall.v1"]).closed).toBe(4401);
  expect(await new ProtocolSocket(`${server.url}/ws`, ["roamcall.v1"], { headers }).closed).toBe(
    4403,
  );
});
