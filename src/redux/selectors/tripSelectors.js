import { createSelector } from "@reduxjs/toolkit";
import { selectIsSocketLive } from "../slices/connectionSlice";
import { selectUserId } from "../slices/sessionSlice";
import { TripAccess } from "../slices/tripsSlice";

export const TripPhase = Object.freeze({
  ACTIVE: "active",
  ENDED: "ended",
  REMOVED: "removed",
  /** The user has left the trip, or it is not cached. */
  ABSENT: "absent",
});

export const selectTripRecordsById = (state) => state.trips.recordsById;
export const selectTripRecord = (state, tripId) => state.trips.recordsById[tripId];
export const selectTrip = (state, tripId) => selectTripRecord(state, tripId)?.trip;
export const selectLiveTripId = (state) => state.trips.liveTripId;
export const selectLiveTrip = (state) => selectTrip(state, selectLiveTripId(state));
export const selectIsLiveTripConnected = (state) =>
  selectIsSocketLive(state, selectLiveTripId(state));

export const getTripPhase = (record) => {
  if (!record || record.access === TripAccess.LEAVING) return TripPhase.ABSENT;
  if (record.access === TripAccess.REMOVED) return TripPhase.REMOVED;
  return record.trip.status === "active" ? TripPhase.ACTIVE : TripPhase.ENDED;
};

export const selectTripPhase = (state, tripId) => getTripPhase(selectTripRecord(state, tripId));

/** Whether the server is expected to accept a socket for `tripId`, as it does until a Leave is sent. */
export const selectIsTripConnectable = (state, tripId) => {
  const record = selectTripRecord(state, tripId);
  return record?.trip.status === "active" && record.access !== TripAccess.REMOVED;
};

export const selectIsTripOwner = (state, tripId) => {
  const ownerId = selectTrip(state, tripId)?.ownerId;
  return Boolean(ownerId) && ownerId === selectUserId(state);
};

export const selectActiveTrips = createSelector([selectTripRecordsById], (recordsById) =>
  Object.values(recordsById)
    .filter((record) => getTripPhase(record) === TripPhase.ACTIVE)
    .map(({ trip }) => trip)
    .sort((first, second) => second.startedAt - first.startedAt),
);
