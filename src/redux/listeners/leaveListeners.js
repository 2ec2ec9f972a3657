import { shallowEqual } from "react-redux";
import { ErrorCode } from "@common/protocol";
import { getBackoffDelayMs } from "@realtime/backoff";
import Deadline from "@realtime/Deadline";
import { resyncRequested, tripDiscarded } from "../lifecycleActions";
import { selectHasPendingMessages } from "../selectors/chatSelectors";
import { selectTripRecordsById } from "../selectors/tripSelectors";
import { TripAccess } from "../slices/tripsSlice";

const selectSendableLeaveTripIds = (state) =>
  Object.values(selectTripRecordsById(state))
    .filter(({ access }) => access === TripAccess.LEAVING)
    .map(({ trip }) => trip.id)
    .filter((tripId) => !selectHasPendingMessages(state, tripId));

/** Sends each stored Leave once its trip's outbox has drained, and retries until it is accepted. */
const registerLeaveListeners = ({ dispatch, getState, services, onAction, observe, onDispose }) => {
  const retryDeadline = new Deadline();
  let failureCount = 0;
  let isSending = false;
  let isDisposed = false;

  // Runs in the membership queue, so a join that finishes first cancels the Leave.
  const sendNextLeave = async () => {
    const [tripId] = selectSendableLeaveTripIds(getState());
    if (!tripId) return;
    try {
      await services.api.leaveTrip(tripId);
    } catch (error) {
      if (error.code !== ErrorCode.TRIP_NOT_FOUND) throw error;
    }
    dispatch(tripDiscarded({ tripId }));
  };

  const sendStoredLeaves = async () => {
    if (isSending) return;
    isSending = true;
    retryDeadline.cancel();
    try {
      while (!isDisposed && selectSendableLeaveTripIds(getState()).length > 0) {
        await services.enqueueMembershipChange(sendNextLeave);
      }
      failureCount = 0;
    } catch {
      if (!isDisposed) retryDeadline.start(getBackoffDelayMs(failureCount), sendStoredLeaves);
      failureCount += 1;
    }
    isSending = false;
  };

  observe(selectSendableLeaveTripIds, sendStoredLeaves, shallowEqual);
  onAction(resyncRequested, sendStoredLeaves);
  onDispose(() => {
    isDisposed = true;
    retryDeadline.cancel();
  });
};

export default registerLeaveListeners;
