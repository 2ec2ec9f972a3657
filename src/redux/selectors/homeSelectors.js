import { createSelector } from "@reduxjs/toolkit";
import { CLOSED_TRIP_LIST_LENGTH } from "@common/limits";
import {
  getTripPhase,
  selectActiveTrips,
  selectLiveTripId,
  selectTripRecordsById,
  TripPhase,
} from "./tripSelectors";

const getSortTime = (trip) => trip.closedAt ?? trip.startedAt;

export const selectActiveTripsLiveFirst = createSelector(
  [selectActiveTrips, selectLiveTripId],
  (trips, liveTripId) =>
    [...trips].sort((first, second) => (second.id === liveTripId) - (first.id === liveTripId)),
);

/** The most recent trips that have ended or from which the user was removed, newest first. */
export const selectPastTrips = createSelector([selectTripRecordsById], (recordsById) =>
  Object.values(recordsById)
    .filter((record) => [TripPhase.ENDED, TripPhase.REMOVED].includes(getTripPhase(record)))
    .map(({ trip }) => trip)
    .sort((first, second) => getSortTime(second) - getSortTime(first))
    .slice(0, CLOSED_TRIP_LIST_LENGTH),
);
