import { isAnyOf } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { hasMissedMessages } from "@realtime/chatHistory";
import TripTaskRunner from "@realtime/TripTaskRunner";
import { resyncRequested } from "../lifecycleActions";
import { selectHistoriesByTripId, selectPendingTripIds } from "../selectors/chatSelectors";
import { selectIsTripConnectable, selectTripPhase, TripPhase } from "../selectors/tripSelectors";
import { snapshotReceived } from "../serverEvents";
import { selectIsSocketLive } from "../slices/connectionSlice";
import { fetchMissedMessages, resolvePendingMessages } from "../thunks/chatHistoryThunks";

const selectCatchUpTripIds = (state) =>
  Object.entries(selectHistoriesByTripId(state))
    .filter(([, history]) => hasMissedMessages(history))
    .map(([tripId]) => tripId)
    .filter(
      (tripId) =>
        selectIsSocketLive(state, tripId) || selectTripPhase(state, tripId) === TripPhase.ENDED,
    );

const selectUndrainableTripIds = (state) =>
  selectPendingTripIds(state).filter((tripId) => !selectIsTripConnectable(state, tripId));

/** Loads missed messages, and resolves pending messages that can no longer be sent. */
const registerChatHistoryListeners = ({ dispatch, onAction, observe, onDispose }) => {
  const runForTrips = (selectTripIds, thunk) => {
    const runner = new TripTaskRunner((tripId) => dispatch(thunk(tripId)));
    observe(selectTripIds, (tripIds) => runner.setTripIds(tripIds), shallowEqual);
    onAction(isAnyOf(resyncRequested, snapshotReceived), () => runner.runWithoutBackoff());
    onDispose(() => runner.dispose());
  };

  runForTrips(selectCatchUpTripIds, fetchMissedMessages);
  runForTrips(selectUndrainableTripIds, resolvePendingMessages);
};

export default registerChatHistoryListeners;
