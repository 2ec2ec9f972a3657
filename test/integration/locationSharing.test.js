import { getDistance } from "geolib";
import { TRIP_DURATION_MS } from "@common/limits";
import { STALL_TIMEOUT_MS } from "@realtime/LocationReporter";
import { selectMember } from "@redux/selectors/memberSelectors";
import { selectTrip, selectTripPhase, TripPhase } from "@redux/selectors/tripSelectors";
import { selectIsSocketLive } from "@redux/slices/connectionSlice";
import {
  locationPauseChanged,
  selectFix,
  selectFixesByUserId,
  selectIsSharingLocation,
  selectIsWatchStalled,
  selectLocationPermission,
} from "@redux/slices/locationSlice";
import { selectUserId } from "@redux/slices/sessionSlice";
import { leaveRequested, liveTripSelected } from "@redux/slices/tripsSlice";
import { sendMessage } from "@redux/thunks/chatOutboxThunks";
import { deleteAccount, signIn, signOut } from "@redux/thunks/sessionThunks";
import createMemoryStorage from "../support/createMemoryStorage.js";
import createTestClient from "../support/createTestClient.js";
import moveNorth from "../support/moveNorth.js";
import { ProtocolClient } from "../support/ProtocolClient.js";
import { startTestServer } from "../support/startTestServer.js";
import { waitUntil } from "../support/waitUntil.js";

const DESTINATION = { name: "Mill Valley", lat: 37.90604, lon: -122.54498 };
const getRealTime = Date.now;

let server;
let clockOffsetMs = 0;

/** Advances the clock of the client and of the in-process server, without firing their timers. */
const advanceClocks = (durationMs) => {
  clockOffsetMs += durationMs;
};

beforeAll(async () => {
  Date.now = () => getRealTime() + clockOffsetMs;
  server = await startTestServer({ limits: { fixBroadcastIntervalMs: 5 } });
});
afterAll(async () => {
  await server.close();
  Date.now = getRealTime;
});

/** Creates a trip whose owner observes it through `socket`. */
const createObservedTrip = async () => {
  const owner = new ProtocolClient(server.url);
  const trip = await owner.createTrip({ destination: DESTINATION });
  const socket = await owner.connect(trip.id);
  return {
    ...trip,
    owner,
    socket,
    readSnapshot: async () => (await owner.connect(trip.id)).snapshot,
    waitForLocationEnabled: (isEnabled) =>
      socket.waitForEvent("member.updated", ({ member }) => member.locationEnabled === isEnabled),
    waitForFix: (distanceM) =>
      socket.waitForEvent(
        "loc.update",
        ({ fixes: [[, lat, lon]] }) =>
          Math.abs(getDistance(DESTINATION, { lat, lon }) - distanceM) <= 1,
      ),
  };
};

const emitPosition = (client, distanceM, fields) =>
  client.services.geolocation.emitPosition({ ...moveNorth(DESTINATION, distanceM), ...fields });

/** Emits a position `distanceM` from the destination after one interval, and waits for its fix. */
const reportPosition = async (client, trip, distanceM, fields) => {
  await client.waitForState(selectIsSharingLocation);
  advanceClocks(5000);
  emitPosition(client, distanceM, fields);
  await trip.waitForFix(distanceM);
};

/** `isFrameDropped(frame)` selects the client's frames that the network loses. */
const startSharing = async (isFrameDropped = () => false) => {
  const wrapSocket = (webSocket) => {
    const send = webSocket.send.bind(webSocket);
    return Object.assign(webSocket, { send: (frame) => isFrameDropped(frame) || send(frame) });
  };
  const trip = await createObservedTrip();
  const client = await createTestClient({ serverUrl: server.url, wrapSocket });
  await client.joinTrip(trip.code);
  await reportPosition(client, trip, 9000);
  return { trip, client, userId: client.select(selectUserId) };
};

const listWatches = (client) => client.services.geolocation.getWatches();
/** Omits the observing owner, who sends no fix and whom the status job can mark as offline. */
const listStatuses = (trip) =>
  trip.socket
    .listEvents("member.updated")
    .filter(({ member }) => member.role !== "owner")
    .map(({ member }) => member.status);

describe("fixes", () => {
  test("another member's store follows a fix from the snapshot to the Leave", async () => {
    const { trip, client, userId } = await startSharing();
    const observer = await createTestClient({ serverUrl: server.url });
    await observer.joinTrip(trip.code, "Tom");
    expect(observer.select(selectFix, userId)).toMatchObject({
      lon: DESTINATION.lon,
      accuracyM: 5,
    });

    await reportPosition(client, trip, 8000, { speedMps: 17, headingDeg: 180 });
    await observer.waitForState((state) => selectFix(state, userId).speedMps === 17);
    client.dispatch(leaveRequested({ tripId: trip.id }));
    await observer.waitForState((state) => !selectFix(state, userId));
  });

  test("moving 5 km offline sends only the new position, at once on reconnect", async () => {
    const { trip, client, userId } = await startSharing();
    client.setOnline(false);
    for (const distanceM of [8000, 6000, 4000]) {
      emitPosition(client, distanceM);
      advanceClocks(30_000);
    }
    const ownFix = client.select(selectFix, userId);
    expect(ownFix).toMatchObject(moveNorth(DESTINATION, 4000));

    client.setOnline(true);
    const { fixes } = await trip.waitForFix(4000);
    expect(trip.socket.listEvents("loc.update")).toHaveLength(2);
    expect(Date.now() - fixes[0].at(-1)).toBeGreaterThanOrEqual(30_000);
  });

  test("the owner's mode change slows the watch", async () => {
    const { trip, client } = await startSharing();
    await trip.owner.call("PATCH", `/trips/${trip.id}`, { mode: "free" });
    await client.waitForState((state) => selectTrip(state, trip.id).mode === "free");
    expect(listWatches(client)).toMatchObject([{ intervalMs: 6000 }]);
  });

  test("a stalled watch is replaced, but only in the foreground", async () => {
    const { client } = await startSharing();
    const stallWatch = async () => {
      const [watch] = listWatches(client);
      emitPosition(client, 9000, { ageMs: STALL_TIMEOUT_MS - 1 });
      await client.waitForState(selectIsWatchStalled);
      return watch;
    };
    const foregroundWatch = await stallWatch();
    expect(listWatches(client)).not.toContain(foregroundWatch);

    client.services.appState.setActive(false);
    const backgroundWatch = await stallWatch();
    expect(listWatches(client)).toContain(backgroundWatch);
    client.services.appState.setActive(true);
    expect(listWatches(client)).toHaveLength(1);
    expect(listWatches(client)).not.toContain(backgroundWatch);
  });

  test("a relaunch resumes sharing, and no position was stored on the device", async () => {
    const { trip, client } = await startSharing();
    const relaunchedClient = await client.relaunch();
    await reportPosition(relaunchedClient, trip, 7000);

    const { storage } = client.services;
    const storedValues = await storage.getMany(await storage.getAllKeys());
    expect(JSON.stringify(storedValues)).not.toContain("accuracyM");
  });
});

describe("status", () => {
  test("a fix 100 m from the destination with 2,000 m accuracy is not Arrived", async () => {
    const { trip, client } = await startSharing();
    await reportPosition(client, trip, 100, { accuracyM: 2000 });
    expect(listStatuses(trip)).toEqual(["on_the_way"]);
    await reportPosition(client, trip, 100, { accuracyM: 20 });
    expect(listStatuses(trip)).toEqual(["on_the_way", "arrived"]);
  });

  test("fixes that alternate between 140 m and 165 m change the status once", async () => {
    const { trip, client } = await startSharing();
    for (const distanceM of [165, 140, 165, 140, 165, 140, 165]) {
      await reportPosition(client, trip, distanceM, { accuracyM: 25 });
    }
    expect(listStatuses(trip)).toEqual(["on_the_way", "arrived"]);
  });

  test.each([
    ["phone", 0],
    ["browser", null],
  ])("a %s parked for 6 minutes is Idle, and never Offline", async (_, speedMps) => {
    const { trip, client, userId } = await startSharing();
    for (let elapsedS = 0; elapsedS < 360; elapsedS += 5) {
      await reportPosition(client, trip, 9000, { speedMps });
    }
    expect(listStatuses(trip)).toEqual(["on_the_way", "idle"]);
    expect(client.select(selectMember, trip.id, userId).status).toBe("idle");
  });
});

describe("the watch stops", () => {
  test("join, leave, join another trip: one watch, and no fix for the first trip", async () => {
    const { trip, client } = await startSharing();
    const nextTrip = await createObservedTrip();
    client.dispatch(leaveRequested({ tripId: trip.id }));
    expect(listWatches(client)).toEqual([]);
    expect(client.select(selectFixesByUserId)).toEqual({});

    await client.joinTrip(nextTrip.code);
    await reportPosition(client, nextTrip, 5000);
    expect(listWatches(client)).toHaveLength(1);
    expect((await trip.readSnapshot()).fixes).toEqual([]);
    expect(trip.socket.listEvents("loc.update")).toHaveLength(1);
  });

  test("on an offline Leave, and the last position is never sent", async () => {
    const { trip, client } = await startSharing();
    client.setOnline(false);
    emitPosition(client, 5000);
    client.dispatch(leaveRequested({ tripId: trip.id }));
    expect(listWatches(client)).toEqual([]);

    client.setOnline(true);
    await trip.socket.waitForEvent("member.removed");
    expect(trip.socket.listEvents("loc.update")).toHaveLength(1);
  });

  test("when closesAt passes offline, even if timers are stalled", async () => {
    const { trip, client } = await startSharing();
    client.setOnline(false);
    advanceClocks(TRIP_DURATION_MS);
    emitPosition(client, 5000);
    expect(listWatches(client)).toEqual([]);
    expect(client.select(selectTripPhase, trip.id)).toBe(TripPhase.ENDED);
    expect(client.select(selectFixesByUserId)).toEqual({});
  });

  test.each([
    [
      "removal",
      ({ trip, userId }) => trip.owner.call("POST", `/trips/${trip.id}/members/${userId}/remove`),
    ],
    [
      "a block",
      ({ trip, userId }) => trip.owner.call("POST", `/trips/${trip.id}/members/${userId}/block`),
    ],
    ["account deletion", ({ client }) => client.dispatch(deleteAccount())],
    ["the trip's end", ({ trip }) => trip.owner.call("POST", `/trips/${trip.id}/close`)],
    ["sign-out", ({ client }) => client.dispatch(signOut())],
  ])("on %s", async (_, endMembership) => {
    const sharing = await startSharing();
    await endMembership(sharing);
    await waitUntil(() => listWatches(sharing.client).length === 0);
    expect(sharing.client.select(selectFixesByUserId)).toEqual({});
  });
});

describe("loc.off", () => {
  test("a pause survives a reconnect and a relaunch, and resuming recovers", async () => {
    const { trip, client } = await startSharing();
    client.dispatch(locationPauseChanged({ tripId: trip.id, isPaused: true }));
    await trip.waitForLocationEnabled(false);

    client.setOnline(false);
    client.setOnline(true);
    await client.waitForState(selectIsSocketLive, trip.id);
    expect(listWatches(client)).toEqual([]);

    const relaunchedClient = await client.relaunch();
    await relaunchedClient.waitForState(selectIsSocketLive, trip.id);
    expect(listWatches(relaunchedClient)).toEqual([]);
    expect((await trip.readSnapshot()).fixes).toEqual([]);

    relaunchedClient.dispatch(locationPauseChanged({ tripId: trip.id, isPaused: false }));
    await reportPosition(relaunchedClient, trip, 5000);
    expect((await trip.readSnapshot()).members[1].locationEnabled).toBe(true);
  });

  test("one that the network drops is repeated on the next connection", async () => {
    let isDropping = false;
    const { trip, client } = await startSharing(() => isDropping);

    isDropping = true;
    client.dispatch(locationPauseChanged({ tripId: trip.id, isPaused: true }));
    client.setOnline(false);
    expect((await trip.readSnapshot()).fixes).toHaveLength(1);
    isDropping = false;
    client.setOnline(true);
    await trip.socket.waitForEvent("loc.remove");
  });

  test("a Leave that waits for an unsent message deletes the fix at once", async () => {
    const { trip, client } = await startSharing((frame) => frame.includes("chat.send"));
    await client.dispatch(sendMessage({ tripId: trip.id, text: "Bye" }));
    client.dispatch(leaveRequested({ tripId: trip.id }));

    await trip.socket.waitForEvent("loc.remove");
    expect(await trip.readSnapshot()).toMatchObject({
      fixes: [],
      members: [{}, { state: "active" }],
    });
  });

  test("signing in after a reinstall deletes the fix from before it", async () => {
    const { trip, client } = await startSharing();
    const reinstalledClient = await client.relaunch({ storage: createMemoryStorage() });
    await reinstalledClient.dispatch(signIn()).unwrap();

    await trip.waitForLocationEnabled(false);
    expect((await trip.readSnapshot()).fixes).toEqual([]);
    expect(listWatches(reinstalledClient)).toEqual([]);
  });

  test("switching trips turns the previous one off, also after an offline relaunch", async () => {
    const { trip, client } = await startSharing();
    const nextTrip = await createObservedTrip();
    await client.joinTrip(nextTrip.code);
    await trip.waitForLocationEnabled(false);
    await client.waitForState((state) => !selectIsSocketLive(state, trip.id));
    await reportPosition(client, nextTrip, 5000);

    client.setOnline(false);
    client.dispatch(liveTripSelected({ tripId: trip.id }));
    const relaunchedClient = await client.relaunch();
    expect((await nextTrip.readSnapshot()).fixes).toHaveLength(1);
    relaunchedClient.setOnline(true);
    await nextTrip.waitForLocationEnabled(false);

    await reportPosition(relaunchedClient, trip, 3000);
    expect(listWatches(relaunchedClient)).toHaveLength(1);
    expect((await nextTrip.readSnapshot()).fixes).toEqual([]);
  });
});

describe("permission", () => {
  test("it is requested once, in the foreground; a denial is Location off until it is granted", async () => {
    const trip = await createObservedTrip();
    const client = await createTestClient({ serverUrl: server.url });
    const { permissions, appState } = client.services;
    permissions.request.mockResolvedValue("denied");
    permissions.setStatus("location", "prompt");
    appState.setActive(false);
    await client.joinTrip(trip.code);
    expect(permissions.request).not.toHaveBeenCalled();

    appState.setActive(true);
    await trip.waitForLocationEnabled(false);
    expect(listWatches(client)).toEqual([]);

    permissions.setStatus("location", "granted");
    await reportPosition(client, trip, 5000);
    expect(permissions.request.mock.calls).toEqual([["location"]]);
  });

  test("resetting it deletes the fix while the new prompt is unanswered", async () => {
    const { trip, client } = await startSharing();
    client.services.permissions.request.mockReturnValue(new Promise(() => {}));
    client.services.permissions.setStatus("location", "prompt");
    await trip.socket.waitForEvent("loc.remove");
    expect(listWatches(client)).toEqual([]);
  });

  test("a denial during the watch deletes the fix", async () => {
    const { trip, client } = await startSharing();
    client.services.geolocation.emitDenial();
    await trip.socket.waitForEvent("loc.remove");
    expect(client.select(selectLocationPermission)).toBe("denied");
    expect(listWatches(client)).toEqual([]);
  });
});
