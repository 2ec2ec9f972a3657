import { resyncRequested } from "@redux/lifecycleActions";
import {
  selectLiveTripId,
  selectTrip,
  selectTripPhase,
  selectTripRecord,
  TripPhase,
} from "@redux/selectors/tripSelectors";
import { selectUserId } from "@redux/slices/sessionSlice";
import { selectSettings, settingsChanged } from "@redux/slices/settingsSlice";
import { selectLatestToast } from "@redux/slices/toastSlice";
import { leaveRequested } from "@redux/slices/tripsSlice";
import { fetchTrips } from "@redux/thunks/tripThunks";
import createTestClient from "../support/createTestClient.js";
import { ProtocolClient } from "../support/ProtocolClient.js";
import { startTestServer } from "../support/startTestServer.js";
import waitForEqual from "../support/waitForEqual.js";

const MINUTE_MS = 60_000;

let server;
let owner;
let trip;
let client;

beforeEach(async () => {
  server = await startTestServer();
  owner = new ProtocolClient(server.url);
  trip = await owner.createTrip();
  client = await createTestClient({ serverUrl: server.url });
  await client.joinTrip(trip.code);
});
afterEach(() => server.close());

const waitForToast = (text) => waitForEqual(() => client.select(selectLatestToast)?.text, text);
const waitForPhase = (phase) => waitForEqual(() => client.select(selectTripPhase, trip.id), phase);
const removeMember = (userId) => owner.call("POST", `/trips/${trip.id}/members/${userId}/remove`);
const getMemberStates = async () =>
  (await owner.call("GET", `/trips/${trip.id}`)).members.map(({ state }) => state);

test("toasts name who joined, left and was removed, and tell equal names apart", async () => {
  const namesake = new ProtocolClient(server.url);
  await namesake.joinTrip(trip.code, "Ria");
  await waitForToast("Ria (2) joined");
  await namesake.call("POST", `/trips/${trip.id}/leave`);
  await waitForToast("Ria (2) left");
  await namesake.joinTrip(trip.code, "Sam");
  await waitForToast("Sam joined");
  await removeMember(namesake.user.id);
  await waitForToast("Sam was removed");
});

test("warns 60 and 10 minutes before closesAt, by the server's clock", async () => {
  const advanceMinutes = async (minuteCount) => {
    await server.advanceClock(minuteCount * MINUTE_MS);
    client.dispatch(resyncRequested());
  };

  await advanceMinutes(23 * 60 + 0.5);
  await waitForToast("This trip ends in 60 minutes");
  await advanceMinutes(50);
  await waitForToast("This trip ends in 10 minutes");
  await advanceMinutes(10);
  await waitForPhase(TripPhase.ENDED);
  expect(client.select(selectTrip, trip.id).closedReason).toBe("expired");
});

test("Glove mode survives a relaunch, and ends with the trip", async () => {
  client.dispatch(settingsChanged({ gloveMode: true }));
  client = await client.relaunch();
  expect(client.select(selectSettings).gloveMode).toBe(true);

  await owner.call("POST", `/trips/${trip.id}/close`);
  await waitForPhase(TripPhase.ENDED);
  expect(client.select(selectSettings).gloveMode).toBe(false);
});

test("an offline Leave survives a relaunch and is sent on reconnecting", async () => {
  client.setOnline(false);
  client.dispatch(leaveRequested({ tripId: trip.id }));
  client = await client.relaunch();
  expect(client.select(selectTripPhase, trip.id)).toBe(TripPhase.ABSENT);
  expect(await getMemberStates()).toEqual(["active", "active"]);

  client.setOnline(true);
  await client.waitForState((state) => !selectTripRecord(state, trip.id));
  expect(await getMemberStates()).toEqual(["active", "left"]);
});

test("a rejoin directly after Leave keeps the membership", async () => {
  client.dispatch(leaveRequested({ tripId: trip.id }));
  await client.joinTrip(trip.code);

  client = await client.relaunch();
  await client.dispatch(fetchTrips()).unwrap();
  expect(client.select(selectLiveTripId)).toBe(trip.id);
  expect(await getMemberStates()).toEqual(["active", "active"]);
});

describe.each([
  ["online", true],
  ["offline", false],
])("while the member is %s", (_, isOnline) => {
  beforeEach(() => client.setOnline(isOnline));

  test("the owner ends the trip", async () => {
    await owner.call("POST", `/trips/${trip.id}/close`);
    client.setOnline(true);

    await waitForEqual(() => client.select(selectTrip, trip.id).closedReason, "owner");
    expect(client.select(selectTripPhase, trip.id)).toBe(TripPhase.ENDED);
    expect(client.select(selectLiveTripId)).toBeNull();
  });

  test("the owner removes them, and they can rejoin", async () => {
    await removeMember(client.select(selectUserId));
    client.setOnline(true);
    await waitForPhase(TripPhase.REMOVED);
    expect(client.select(selectLiveTripId)).toBeNull();

    await client.joinTrip(trip.code);
    expect(client.select(selectTripPhase, trip.id)).toBe(TripPhase.ACTIVE);
  });
});

test("a refresh drops a trip that is not live once the server no longer lists it", async () => {
  const liveTrip = await client.createTrip();
  await removeMember(client.select(selectUserId));

  client = await client.relaunch();
  await client.waitForState((state) => selectTripPhase(state, trip.id) !== TripPhase.ACTIVE);
  expect(client.select(selectLiveTripId)).toBe(liveTrip.id);
});
