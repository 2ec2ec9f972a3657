import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { ErrorCode } from "../../common/protocol.js";
import { DEFAULT_TRIP_MODE } from "../../common/tripModes.js";
import { HttpError } from "../http/HttpError.js";
import { saveActiveMembership } from "./membershipQueries.js";
import {
  assertTripOpen,
  calculateClosure,
  calculateDeadline,
  generateJoinCode,
  isTripUnlimited,
  toDestinationColumns,
} from "./tripRules.js";

const EXPIRY_SLICE_TRIP_COUNT = 4;
/** Lets the closing handshakes of one slice finish, so that they do not accumulate. */
const EXPIRY_SLICE_INTERVAL_MS = 8;

/** The life cycle of a trip. Methods take and return rows of the trips table. */
export const createTripService = ({ clock, database, queries, rooms, chat, users, locations }) => {
  const generateUnusedCode = () => {
    const code = generateJoinCode();
    return queries.selectTripByCode.get({ code }) ? generateUnusedCode() : code;
  };

  const saveTrip = (trip, changes) => {
    const changedTrip = { ...trip, ...changes };
    queries.updateTrip.run(changedTrip);
    return changedTrip;
  };

  /** Applies a committed change of `trip` to its room and sockets. */
  const publishTrip = (trip) => {
    const room = rooms.findRoom(trip.id);
    if (!room) return;
    if (trip.closedAt === null) room.updateTrip(trip);
    else rooms.closeRoom(room, trip.closedReason);
  };

  const createTrip = (userId, { clientId, name, mode, destination, displayName }) => {
    const user = users.requireSignedInUser(userId);
    const existingTrip = queries.selectTripByClientId.get({ ownerId: userId, clientId });
    if (existingTrip) return existingTrip;
    if (!displayName && user.displayName === null) {
      throw new HttpError(ErrorCode.INVALID_REQUEST, "displayName is required: the user has none");
    }

    const now = clock.now();
    const trip = {
      id: randomUUID(),
      ownerId: userId,
      clientId,
      name,
      code: generateUnusedCode(),
      mode: mode ?? DEFAULT_TRIP_MODE,
      ...toDestinationColumns(destination),
      startedAt: now,
      ...calculateDeadline(user.subscribedUntil, now),
      closedAt: null,
      closedReason: null,
    };
    database.runTransaction(() => {
      users.spendAllowance(user, now);
      users.setNameIfMissing(user, displayName);
      queries.insertTrip.run(trip);
      saveActiveMembership(queries, {
        tripId: trip.id,
        userId,
        displayName: displayName ?? user.displayName,
        role: "owner",
        joinedAt: now,
      });
    });
    return trip;
  };

  const updateTrip = (trip, { mode, destination }) => {
    assertTripOpen(trip, clock.now());
    const room = rooms.loadRoom(trip);
    const changedTrip = saveTrip(trip, {
      mode: mode ?? trip.mode,
      ...(destination !== undefined && toDestinationColumns(destination)),
    });
    publishTrip(changedTrip);
    const hasDestinationMoved =
      changedTrip.destinationLat !== trip.destinationLat ||
      changedTrip.destinationLon !== trip.destinationLon;
    if (hasDestinationMoved) locations.resetArrivals(room);
    return changedTrip;
  };

  const replaceCode = (trip) => {
    assertTripOpen(trip, clock.now());
    const changedTrip = saveTrip(trip, { code: generateUnusedCode() });
    publishTrip(changedTrip);
    return changedTrip;
  };

  /** Runs inside a transaction. Pass the result to `publishTrip` after the commit. */
  const saveClosure = (trip) => {
    queries.eraseLocationsOfTrip.run({ tripId: trip.id });
    return saveTrip(trip, calculateClosure(trip, clock.now()));
  };

  const closeTrips = (trips) => {
    chat.commitPendingMessages();
    const closedTrips = database.runTransaction(() => trips.map(saveClosure));
    closedTrips.forEach(publishTrip);
    database.purgeDeletedRows();
    return closedTrips;
  };

  const closeTrip = (trip) => (trip.closedAt === null ? closeTrips([trip])[0] : trip);

  /**
   * Aligns the owner's open trips with their subscription, and returns those that changed. Runs
   * inside a transaction. Pass each result to `publishTrip` after the commit.
   */
  const saveDeadlinesOfOwner = (userId) => {
    const now = clock.now();
    const deadline = calculateDeadline(queries.selectUser.get({ id: userId }).subscribedUntil, now);
    const isOutdated = (trip) =>
      (isTripUnlimited(trip, now) ? trip.unlimitedUntil : null) !== deadline.unlimitedUntil;
    return queries.selectOpenTripsOfUser
      .all({ userId, now })
      .filter(({ trip }) => trip.ownerId === userId && isOutdated(trip))
      .map(({ trip }) => saveTrip(trip, deadline));
  };

  /** Tells connected clients the `closesAt` that a lapsed subscription has revealed. */
  const publishLapses = (trips) =>
    database
      .runTransaction(() => trips.map((trip) => saveTrip(trip, { unlimitedUntil: null })))
      .forEach(publishTrip);

  /** `processTrips` must change each trip so that `query` no longer selects it. */
  const drainQuery = async (query, processTrips) => {
    const selectSlice = () => query.all({ now: clock.now(), limit: EXPIRY_SLICE_TRIP_COUNT });
    for (let trips = selectSlice(); trips.length > 0; trips = selectSlice()) {
      processTrips(trips);
      await delay(EXPIRY_SLICE_INTERVAL_MS);
    }
  };

  const expireTrips = async () => {
    await drainQuery(queries.selectExpiredTrips, closeTrips);
    await drainQuery(queries.selectLapsedTrips, publishLapses);
  };

  return {
    createTrip,
    updateTrip,
    replaceCode,
    closeTrip,
    saveClosure,
    saveDeadlinesOfOwner,
    publishTrip,
    expireTrips,
  };
};
