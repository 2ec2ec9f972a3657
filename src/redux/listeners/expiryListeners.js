import Deadline from "@realtime/Deadline";
import { deadlineCheckRequested, expiryWarningIssued, resyncRequested } from "../lifecycleActions";
import { selectActiveTrips, selectLiveTripId } from "../selectors/tripSelectors";
import { getServerTime, selectServerTimeOffsetMs } from "../slices/connectionSlice";
import { displayToast } from "../slices/toastSlice";
import { tripClosed } from "../slices/tripsSlice";

const MINUTE_MS = 60_000;
/** Remaining times at which the live trip's crew is warned, ascending. */
const WARNING_THRESHOLDS_MS = [10 * MINUTE_MS, 60 * MINUTE_MS];

/** Warns before `closesAt` and closes the trip at `closesAt`, with or without a connection. */
const registerExpiryListeners = (context) => {
  const { dispatch, getState, services, onAction, observe, onDispose } = context;
  const deadline = new Deadline();
  let lastToastKey = null;
  let lastBackgroundKey = null;

  const getRemainingMs = (trip) => trip.closesAt - getServerTime(getState());
  const getExpiringTrips = () =>
    selectActiveTrips(getState()).filter((trip) => trip.closesAt !== null);

  const warnIfDue = (trip) => {
    const remainingMs = getRemainingMs(trip);
    const thresholdMs = WARNING_THRESHOLDS_MS.find((candidateMs) => remainingMs <= candidateMs);
    const warningKey = `${trip.id}:${trip.closesAt}:${thresholdMs}`;
    if (!thresholdMs || warningKey === lastToastKey) return;
    const minuteCount = Math.ceil(remainingMs / MINUTE_MS);
    const text = `This trip ends in ${minuteCount} ${minuteCount === 1 ? "minute" : "minutes"}`;

    // A toast would time out unseen in the background, so it is deferred until the app is active.
    if (services.appState.isActive()) {
      lastToastKey = warningKey;
      dispatch(displayToast({ text, tone: "warning" }));
    } else if (warningKey !== lastBackgroundKey) {
      lastBackgroundKey = warningKey;
      dispatch(expiryWarningIssued({ title: trip.name, body: text }));
    }
  };

  const checkExpiry = () => {
    for (const trip of getExpiringTrips()) {
      if (getRemainingMs(trip) <= 0) {
        dispatch(tripClosed({ tripId: trip.id, closedAt: trip.closesAt, closedReason: "expired" }));
      } else if (trip.id === selectLiveTripId(getState())) {
        warnIfDue(trip);
      }
    }
    const delaysMs = getExpiringTrips().map((trip) => {
      const remainingMs = getRemainingMs(trip);
      const futureThresholdsMs = WARNING_THRESHOLDS_MS.filter((valueMs) => valueMs < remainingMs);
      return remainingMs - Math.max(0, ...futureThresholdsMs);
    });
    if (delaysMs.length > 0) deadline.start(Math.min(...delaysMs), checkExpiry);
    else deadline.cancel();
  };

  observe(selectActiveTrips, checkExpiry);
  observe(selectLiveTripId, checkExpiry);
  observe(selectServerTimeOffsetMs, checkExpiry);
  onAction(resyncRequested, checkExpiry);
  onAction(deadlineCheckRequested, () => deadline.fireIfDue());
  onDispose(() => deadline.cancel());
};

export default registerExpiryListeners;
