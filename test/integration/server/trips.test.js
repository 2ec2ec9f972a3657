import { randomUUID } from "node:crypto";
import { ProtocolClient } from "../../support/ProtocolClient.js";
import selectStoredLocations from "../../support/selectStoredLocations.js";
import {
  addGuest,
  DAY_MS,
  DESTINATION,
  MINUTE_MS,
  POSITION,
  requestJoin,
  startCrew,
  submitFix,
} from "./support/crew.js";
import { selectRows } from "./support/database.js";
import { expectError } from "./support/expectError.js";
import { startServer } from "./support/startServer.js";

describe("trips", () => {
  test("a new trip has the protocol's fields and defaults", async () => {
    const owner = new ProtocolClient((await startServer()).url);
    const trip = await owner.createTrip({
      name: "  Coast <b>weekend</b> ",
      mode: null,
      destination: null,
    });
    expect(trip).toEqual({
      id: expect.any(String),
      ownerId: owner.user.id,
      name: "Coast <b>weekend</b>",
      code: expect.stringMatching(/^[ABCDEFGHJKMNPQRSTUVWXYZ23456789]{6}$/),
      mode: "drive",
      destination: null,
      status: "active",
      startedAt: expect.any(Number),
      closesAt: trip.startedAt + DAY_MS,
      closedAt: null,
      closedReason: null,
    });
    expect(await owner.call("GET", `/trips/${trip.id}`)).toEqual({
      trip,
      members: [
        {
          userId: owner.user.id,
          memberIndex: 0,
          displayName: "Jo",
          role: "owner",
          state: "active",
          color: expect.stringMatching(/^#[0-9A-F]{6}$/),
          joinedAt: trip.startedAt,
          lastSpokeAt: null,
          status: "on_the_way",
          locationEnabled: true,
        },
      ],
    });
  });

  test("an invalid field is named and spends nothing, and lengths count code points", async () => {
    const owner = new ProtocolClient((await startServer()).url);
    await owner.signIn();
    const validBody = {
      clientId: randomUUID(),
      name: "🚗".repeat(40),
      displayName: "🙂".repeat(24),
      destination: { ...DESTINATION, name: "🏖".repeat(120) },
    };
    for (const [parameterName, fields] of [
      ["clientId", { clientId: "1" }],
      ["name", { name: "   " }],
      ["name", { name: "x".repeat(41) }],
      ["mode", { mode: "fly" }],
      ["displayName", { displayName: null }],
      ["displayName", { displayName: "x".repeat(25) }],
      ["destination.name", { destination: { ...DESTINATION, name: "x".repeat(121) } }],
      ["destination.lat", { destination: { ...DESTINATION, lat: 90.1 } }],
      ["destination.lon", { destination: { ...DESTINATION, lon: "8" } }],
    ]) {
      const response = owner.request("POST", "/trips", { ...validBody, ...fields });
      await expectError(response, 400, "invalid_request", parameterName);
    }
    expect(await owner.createTrip(validBody)).toMatchObject({
      name: validBody.name,
      destination: validBody.destination,
    });
    expect(owner.user).toMatchObject({ displayName: validBody.displayName, freeTripsUsed: 1 });
  });

  test("PATCH tells an absent destination from null, and the crew gets each change", async () => {
    const { owner, ria, tripPath } = await startCrew({ tripFields: { destination: DESTINATION } });
    for (const [body, expectedFields] of [
      [{ mode: "hike" }, { mode: "hike", destination: DESTINATION }],
      [{ destination: null }, { mode: "hike", destination: null }],
    ]) {
      const { trip } = await owner.call("PATCH", tripPath, body);
      expect(trip).toMatchObject(expectedFields);
      expect(await ria.socket.drainEvents()).toEqual([{ type: "trip.updated", trip }]);
    }
  });

  test("a new code replaces the old one", async () => {
    const { server, trip, owner, ria, tripPath } = await startCrew();
    const { code } = (await owner.call("POST", `${tripPath}/code`)).trip;
    expect((await ria.socket.waitForEvent("trip.updated")).trip.code).toBe(code);
    const guest = new ProtocolClient(server.url);
    await expectError(requestJoin(guest, trip.code), 404, "code_not_found");
    expect((await guest.joinTrip(code)).id).toBe(trip.id);
  });

  test("closing tells the crew, deletes the fixes and can be repeated", async () => {
    const { server, owner, ria, tripPath } = await startCrew();
    await submitFix(ria.socket);
    await server.instance.runJobs();
    const response = await owner.call("POST", `${tripPath}/close`);
    expect(response.trip).toMatchObject({
      status: "closed",
      closedReason: "owner",
      closedAt: expect.any(Number),
    });
    expect(await ria.socket.closed).toBe(4410);
    expect(ria.socket.events.at(-1)).toEqual({ type: "trip.closed", reason: "owner" });

    await server.advanceClock(2 * DAY_MS);
    expect(await owner.call("POST", `${tripPath}/close`)).toEqual(response);
    expect(selectStoredLocations(server)).toHaveLength(0);
  });

  test("the expiry job closes a trip at 24 hours and no earlier", async () => {
    const { server, trip, ria } = await startCrew();
    await server.advanceClock(DAY_MS - MINUTE_MS);
    await submitFix(ria.socket);
    await server.advanceClock(MINUTE_MS);
    expect(await ria.socket.closed).toBe(4410);
    expect(ria.socket.events.at(-1)).toEqual({ type: "trip.closed", reason: "expired" });
    expect(selectRows(server, "trips")[0].closed_at).toBe(trip.closesAt);
    expect(selectStoredLocations(server)).toHaveLength(0);
  });

  test("a trip is closed from closesAt on, before the expiry job runs", async () => {
    const { server, trip, ria } = await startCrew();
    server.clock.advance(DAY_MS);
    expect(await ria.call("GET", "/trips")).toMatchObject({
      activeTrips: [],
      closedTrips: [{ status: "closed", closedAt: trip.closesAt, closedReason: "expired" }],
    });
    ria.socket.send("chat.send", { clientId: randomUUID(), text: "Too late" });
    expect(await ria.socket.closed).toBe(4410);
    expect(selectRows(server, "messages")).toHaveLength(0);
  });

  test("GET /trips lists the newest first, and the last 10 closed", async () => {
    const owner = new ProtocolClient((await startServer()).url);
    await owner.signIn("Jo");
    await owner.call("POST", "/entitlements", { receipt: "dev:monthly:1" });
    for (let index = 1; index <= 14; index += 1) {
      const { id } = await owner.createTrip({ name: String(index) });
      if (index <= 12) await owner.call("POST", `/trips/${id}/close`);
    }
    const { activeTrips, closedTrips } = await owner.call("GET", "/trips");
    const members = [{ displayName: "Jo" }];
    expect(activeTrips).toMatchObject([
      { name: "14", members },
      { name: "13", members },
    ]);
    expect(closedTrips.map(({ name }) => name).join()).toBe("12,11,10,9,8,7,6,5,4,3");
    expect(closedTrips[0].members).toMatchObject(members);
  });
});

describe("memberships", () => {
  test("a join ignores case, spaces and hyphens, and repeating it changes nothing", async () => {
    const { server, trip, owner, fetchMember } = await startCrew();
    const code = ` ${trip.code.slice(0, 3)} - ${trip.code.slice(3)} `.toLowerCase();
    const guest = await addGuest(server, { code }, " Kim ");
    const { member } = await owner.socket.waitForEvent("member.updated");
    expect(member).toMatchObject({
      userId: guest.user.id,
      memberIndex: 3,
      displayName: "Kim",
      role: "member",
    });

    await guest.joinTrip(trip.code, "Kimberly");
    await owner.joinTrip(trip.code, "Joanna");
    expect(await owner.socket.drainEvents()).toEqual([]);
    expect(await fetchMember(guest)).toEqual(member);
    expect((await fetchMember(owner)).role).toBe("owner");
  });

  test.each([
    ["left", ({ ria, tripPath }) => ria.call("POST", `${tripPath}/leave`)],
    ["removed", ({ ria, manageMember }) => manageMember(ria, "remove")],
  ])(
    "state %s stops sharing, and a rejoin keeps memberIndex and color",
    async (state, endMembership) => {
      const crew = await startCrew();
      const { server, trip, ria, sam, fetchMember } = crew;
      const member = await fetchMember(ria);
      const { userId } = member;
      await submitFix(ria.socket);
      await server.instance.runJobs();
      await sam.socket.drainEvents();

      await endMembership(crew);
      ria.socket.sendFix(POSITION);
      await endMembership(crew);
      const removal = { type: "member.removed", userId, reason: state };
      expect(await sam.socket.drainEvents()).toEqual([{ type: "loc.remove", userId }, removal]);
      expect(await ria.socket.closed).toBe(4403);
      expect(ria.socket.events.at(-1)).toEqual(removal);
      expect((await fetchMember(ria)).state).toBe(state);
      await server.advanceClock(10 * MINUTE_MS);
      expect(selectStoredLocations(server)).toHaveLength(0);

      await ria.joinTrip(trip.code, "Maria");
      const rejoinedMember = await fetchMember(ria);
      expect(rejoinedMember).toEqual({
        ...member,
        displayName: "Maria",
        joinedAt: expect.any(Number),
      });
      expect(rejoinedMember.joinedAt).toBeGreaterThanOrEqual(member.joinedAt + 10 * MINUTE_MS);
    },
  );

  test("only the owner can tell a block from a removal", async () => {
    const { trip, tripPath, owner, ria, sam, manageMember, fetchMember } = await startCrew();
    await manageMember(ria, "block");
    const expectedStates = [
      [owner, "blocked"],
      [sam, "removed"],
    ];
    expect((await ria.socket.waitForEvent("member.removed")).reason).toBe("removed");
    for (const [viewer, state] of expectedStates) {
      expect((await viewer.socket.waitForEvent("member.removed")).reason).toBe(state);
      expect((await viewer.connect(trip.id)).snapshot.members[1].state).toBe(state);
      expect((await viewer.call("GET", "/trips")).activeTrips[0].members[1].state).toBe(state);
    }
    await owner.call("POST", `${tripPath}/close`);
    for (const [viewer, state] of expectedStates) {
      expect((await fetchMember(ria, viewer)).state).toBe(state);
    }
  });

  test("only unblock clears a block, and it does not re-add the member", async () => {
    const { trip, tripPath, owner, ria, sam, manageMember } = await startCrew();
    await manageMember(ria, "block");
    await Promise.all([owner.socket.drainEvents(), sam.socket.drainEvents()]);
    await manageMember(ria, "block");
    await manageMember(ria, "remove");
    await ria.call("POST", `${tripPath}/leave`);
    await ria.signIn();
    await expectError(requestJoin(ria, trip.code), 403, "member_blocked");

    await manageMember(ria, "unblock");
    await manageMember(ria, "unblock");
    await manageMember(sam, "unblock");
    expect(await owner.socket.drainEvents()).toMatchObject([
      { type: "member.updated", member: { userId: ria.user.id, state: "removed" } },
    ]);
    expect(await sam.socket.drainEvents()).toEqual([]);
    await expectError(ria.request("GET", tripPath), 404, "trip_not_found");
    expect((await ria.joinTrip(trip.code)).id).toBe(trip.id);
  });

  test("the owner cannot remove or block themselves or a non-member", async () => {
    const { owner, tripPath } = await startCrew();
    for (const action of ["remove", "block"]) {
      const requestAction = (userId) =>
        owner.request("POST", `${tripPath}/members/${userId}/${action}`);
      await expectError(requestAction(owner.user.id), 409, "owner_cannot_leave");
      await expectError(requestAction(randomUUID()), 404, "member_not_found");
    }
  });
});
