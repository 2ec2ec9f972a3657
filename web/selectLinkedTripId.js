import {
  getTripPhase,
  selectLiveTrip,
  selectTripRecordsById,
  TripPhase,
} from "@redux/selectors/tripSelectors";

/** Returns the trip that a link with `code` opens directly, or null if it opens the Join form. */
const selectLinkedTripId = (state, code) => {
  const liveTrip = selectLiveTrip(state);
  if (liveTrip && (code === "" || code === liveTrip.code)) return liveTrip.id;
  const endedRecord = Object.values(selectTripRecordsById(state)).find(
    (record) => record.trip.code === code && getTripPhase(record) === TripPhase.ENDED,
  );
  return endedRecord?.trip.id ?? null;
};

export default selectLinkedTripId;
