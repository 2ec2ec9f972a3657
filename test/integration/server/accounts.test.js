import { randomUUID } from "node:crypto";
import { ProtocolClient } from "../../support/ProtocolClient.js";
import selectStoredLocations from "../../support/selectStoredLocations.js";
import {
  addGuest,
  DAY_MS,
  POSITION,
  requestJoin,
  startCrew,
  submitFix,
  takeFloor,
} from "./support/crew.js";
import { selectRows } from "./support/database.js";
import { expectError } from "./support/expectError.js";
import { startServer } from "./support/startServer.js";

const startOwner = async () => {
  const server = await startServer();
  const owner = new ProtocolClient(server.url);
  await owner.signIn("Jo");
  return { server, owner };
};

const redeemReceipt = async (client, receipt) =>
  (await client.call("POST", "/entitlements", { receipt })).user;

const requestTrip = (client, clientId = randomUUID()) =>
  client.request("POST", "/trips", { clientId, name: "Coast weekend" });

describe("sessions", () => {
  test("one device key is one user, in any letter case", async () => {
    const server = await startServer();
    const client = new ProtocolClient(server.url);
    const { user } = await client.signIn();
    expect(user).toEqual({
      id: expect.any(String),
      authKind: "owner",
      displayName: null,
      freeTripsUsed: 0,
      tripPasses: 0,
      isSubscriber: false,
    });

    const sameDevice = new ProtocolClient(server.url, {
      deviceKey: client.deviceKey.toUpperCase(),
    });
    await sameDevice.signIn("  Zoë ");
    await sameDevice.signIn(null);
    expect(await client.call("GET", "/account")).toEqual({ user: { ...user, displayName: "Zoë" } });
  });

  test("a guest who signs in keeps their id and trips", async () => {
    const { ria, trip } = await startCrew();
    const guestUser = ria.user;
    expect(guestUser).toMatchObject({ authKind: "guest", displayName: "Ria" });
    expect((await ria.signIn()).user).toEqual({ ...guestUser, authKind: "owner" });
    expect((await ria.call("GET", "/trips")).activeTrips).toMatchObject([{ id: trip.id }]);
  });

  test("sign-out revokes the token permanently, deletes the fix and keeps the membership", async () => {
    const { server, trip, owner, ria } = await startCrew();
    await submitFix(ria.socket);
    await ria.call("DELETE", "/auth/session");
    expect(await ria.socket.closed).toBe(4401);
    expect(await owner.socket.waitForEvent("loc.remove")).toMatchObject({ userId: ria.user.id });

    const sameDevice = new ProtocolClient(server.url, ria);
    await sameDevice.signIn();
    await expectError(ria.request("GET", "/account"), 401, "unauthorized");
    expect((await sameDevice.connect(trip.id)).snapshot.fixes).toEqual([]);
  });

  test("a join renames nobody, and PATCH /account renames in active trips only", async () => {
    const { server, owner, ria, fetchMember } = await startCrew();
    server.clock.advance(DAY_MS / 2);
    const laterTrip = await owner.createTrip();
    await ria.joinTrip(laterTrip.code, "Maria");
    expect((await fetchMember(ria)).displayName).toBe("Ria");

    const socket = await owner.connect(laterTrip.id);
    server.clock.advance(DAY_MS / 2);
    expect((await ria.call("PATCH", "/account", { displayName: "Mia" })).user.displayName).toBe(
      "Mia",
    );
    expect((await socket.waitForEvent("member.updated")).member.displayName).toBe("Mia");
    expect((await fetchMember(ria)).displayName).toBe("Ria");
  });
});

describe("allowance", () => {
  test("is spent in the order subscription, free trip, pass", async () => {
    const { server, owner } = await startOwner();
    await redeemReceipt(owner, "dev:pass:1");
    await redeemReceipt(owner, "dev:monthly:2");
    expect((await owner.createTrip()).closesAt).toBeNull();
    expect(owner.user).toMatchObject({ freeTripsUsed: 0, tripPasses: 1, isSubscriber: true });

    await server.advanceClock(30 * DAY_MS);
    for (const [freeTripsUsed, tripPasses] of [
      [1, 1],
      [2, 1],
      [3, 1],
      [3, 0],
    ]) {
      const trip = await owner.createTrip();
      expect(trip.closesAt).toBe(trip.startedAt + DAY_MS);
      expect(owner.user).toMatchObject({ freeTripsUsed, tripPasses, isSubscriber: false });
    }
    await expectError(requestTrip(owner), 402, "allowance_exhausted");
  });

  test("a repeated clientId spends once, and concurrent requests cannot overspend", async () => {
    const { owner } = await startOwner();
    const clientId = randomUUID();
    const [first, second] = await Promise.all([
      requestTrip(owner, clientId),
      requestTrip(owner, clientId),
    ]);
    expect(second.body).toEqual(first.body);
    expect(second.body.user.freeTripsUsed).toBe(1);

    const responses = await Promise.all(Array.from({ length: 4 }, () => requestTrip(owner)));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 402, 402]);
    expect((await requestTrip(owner, clientId)).body.trip).toEqual(first.body.trip);
  });
});

describe("entitlements", () => {
  test("a pass is credited once, to any account, even after account deletion", async () => {
    const { server, owner } = await startOwner();
    await redeemReceipt(owner, "dev:pass:1");
    expect((await redeemReceipt(owner, "dev:pass:1")).tripPasses).toBe(1);
    await owner.call("DELETE", "/account");

    for (const client of [owner, new ProtocolClient(server.url)]) {
      await client.signIn();
      expect((await redeemReceipt(client, "dev:pass:1")).tripPasses).toBe(0);
    }
    const response = owner.request("POST", "/entitlements", { receipt: "dev:lifetime:2" });
    await expectError(response, 400, "invalid_receipt");
  });

  test.each([
    ["monthly", 30],
    ["yearly", 365],
  ])(
    "a %s plan clears closesAt for %i days, and a replay extends nothing",
    async (kind, dayCount) => {
      const { server, owner, ria } = await startCrew();
      await redeemReceipt(owner, `dev:${kind}:1`);
      const [{ active_until: activeUntil }] = selectRows(server, "entitlements");
      expect((await ria.socket.waitForEvent("trip.updated")).trip.closesAt).toBeNull();

      await server.advanceClock((dayCount - 1) * DAY_MS);
      expect((await redeemReceipt(owner, `dev:${kind}:1`)).isSubscriber).toBe(true);
      await server.advanceClock(DAY_MS);
      expect((await owner.call("GET", "/account")).user.isSubscriber).toBe(false);
      expect((await ria.socket.waitForEvent("trip.updated")).trip.closesAt).toBe(
        activeUntil + DAY_MS,
      );

      await server.advanceClock(DAY_MS);
      expect((await ria.socket.waitForEvent("trip.closed")).reason).toBe("expired");
    },
  );

  test("a renewal keeps the trip unlimited past the first period", async () => {
    const { server, owner, tripPath } = await startCrew();
    await redeemReceipt(owner, "dev:monthly:1");
    await server.advanceClock(29 * DAY_MS);
    await redeemReceipt(owner, "dev:monthly:2");
    await server.advanceClock(10 * DAY_MS);
    expect((await owner.call("GET", tripPath)).trip).toMatchObject({
      status: "active",
      closesAt: null,
    });
  });

  test("a subscription moves to the account that last presented it", async () => {
    const { server, owner, ria, tripPath } = await startCrew();
    await redeemReceipt(owner, "dev:yearly:1");
    await server.advanceClock(5 * DAY_MS);
    await ria.signIn();
    const movedAt = server.clock.now();
    expect((await redeemReceipt(ria, "dev:yearly:1")).isSubscriber).toBe(true);

    expect((await owner.call("GET", "/account")).user.isSubscriber).toBe(false);
    const { closesAt } = (await owner.call("GET", tripPath)).trip;
    expect(closesAt).toBeGreaterThanOrEqual(movedAt + DAY_MS);
    expect(closesAt).toBeLessThanOrEqual(server.clock.now() + DAY_MS);
  });
});

describe("account deletion", () => {
  test("removes a speaking member's data, and reuses neither seq nor memberIndex", async () => {
    const { server, trip, owner, sam } = await startCrew();
    await owner.socket.sendMessage("First");
    await sam.socket.sendMessage("Second");
    await submitFix(sam.socket);
    await takeFloor(sam.socket);
    sam.socket.send("ptt.end");
    await takeFloor(sam.socket);
    await server.instance.runJobs();

    await sam.call("DELETE", "/account");
    expect(await sam.socket.closed).toBe(4401);
    expect(await owner.socket.waitForEvent("member.removed")).toMatchObject({
      userId: sam.user.id,
      reason: "deleted",
    });
    await expectError(sam.request("GET", "/account"), 401, "unauthorized");
    expect(selectRows(server, "transmissions")).toHaveLength(0);
    expect(selectStoredLocations(server)).toHaveLength(0);

    await server.restart();
    const socket = await (await addGuest(server, trip, "Kim")).connect(trip.id);
    expect(socket.snapshot.members.map(({ memberIndex }) => memberIndex)).toEqual([0, 1, 3]);
    expect(socket.snapshot.messages).toMatchObject([{ text: "First" }]);
    expect((await socket.sendMessage("Third")).seq).toBe(3);
  });

  test("closes the owner's trips, which the crew can still read", async () => {
    const { owner, ria, tripPath } = await startCrew();
    await ria.socket.sendMessage("See you there");
    await owner.call("DELETE", "/account");
    expect(await ria.socket.closed).toBe(4410);
    expect(await ria.call("GET", tripPath)).toMatchObject({
      trip: { ownerId: null, status: "closed", closedReason: "owner" },
      members: [{ displayName: "Ria" }, { displayName: "Sam" }],
    });
    expect((await ria.call("GET", `${tripPath}/messages`)).messages).toHaveLength(1);
  });

  test("resets neither the free trips nor a block", async () => {
    const { trip, owner, ria, manageMember } = await startCrew();
    await manageMember(ria, "block");
    await ria.call("DELETE", "/account");
    await expectError(requestJoin(ria, trip.code), 403, "member_blocked");

    const deletedUserId = owner.user.id;
    await owner.call("DELETE", "/account");
    const { user } = await owner.signIn();
    expect(user).toMatchObject({ displayName: null, freeTripsUsed: 1 });
    expect(user.id).not.toBe(deletedUserId);
  });

  test("reaches a trip that has expired before the expiry job runs", async () => {
    const { server, owner, ria, tripPath } = await startCrew();
    await submitFix(owner.socket, POSITION);
    server.clock.advance(DAY_MS);
    await owner.call("DELETE", "/account");
    expect((await ria.call("GET", tripPath)).trip).toMatchObject({
      ownerId: null,
      closedReason: "expired",
    });
    await server.stop();
    expect(server.logRecords.filter(({ error }) => error)).toEqual([]);
  });
});
