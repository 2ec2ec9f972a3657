import { shallowEqual } from "react-redux";
import { ErrorCode } from "@common/protocol";
import TripTaskRunner from "@realtime/TripTaskRunner";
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
  const sendLeave = async (tripId) => {
    // A join that was earlier in the membership queue has cancelled the Leave.
    if (!selectSendableLeaveTripIds(getState()).includes(tripId)) return;
    try {
      await services.api.leaveTrip(tripId);
    } catch (error) {
      if (error.code !== ErrorCode.TRIP_NOT_FOUND) throw error;
    }
    dispatch(tripDiscarded({ tripId }));
  };
  const taskRunner = new TripTaskRunner((tripId) =>
    services.enqueueMembershipChange(() => sendLeave(tripId)),
  );

  observe(selectSendableLeaveTripIds, (tripIds) => taskRunner.setTripIds(tripIds), shallowEqual);
  onAction(resyncRequested, () => taskRunner.runWithoutBackoff());
  onDispose(() => taskRunner.dispose());
};

export default registerLeaveListeners;
