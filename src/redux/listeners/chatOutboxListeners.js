import { shallowEqual } from "react-redux";
import ChatOutbox from "@realtime/ChatOutbox";
import { deadlineCheckRequested } from "../lifecycleActions";
import {
  selectOutboxEntriesById,
  selectPendingMessages,
  selectPendingTripIds,
} from "../selectors/chatSelectors";
import { selectIsTripConnectable } from "../selectors/tripSelectors";
import { chatRejectionReceived } from "../serverEvents";
import { selectIsSocketLive, socketStatusChanged } from "../slices/connectionSlice";
import { failMessages } from "../thunks/chatOutboxThunks";

const selectDrainableTripIds = (state) =>
  selectPendingTripIds(state).filter((tripId) => selectIsTripConnectable(state, tripId));

/** A message whose write is still in progress holds back the ones behind it. */
const selectSendableMessages = (state, tripId) => {
  const entries = selectPendingMessages(state, tripId);
  const unstoredIndex = entries.findIndex(({ isStored }) => !isStored);
  return unstoredIndex === -1 ? entries : entries.slice(0, unstoredIndex);
};

/** Connects every trip that has pending messages, and runs a ChatOutbox on each live socket. */
const registerChatOutboxListeners = (context) => {
  const { dispatch, getState, services, onAction, observe, onDispose } = context;
  const { socketPool } = services;
  const outboxesByTripId = new Map();

  const updateQueues = () =>
    outboxesByTripId.forEach((outbox, tripId) =>
      outbox.setQueue(selectSendableMessages(getState(), tripId)),
    );

  onAction(socketStatusChanged, ({ payload: { tripId } }) => {
    outboxesByTripId.get(tripId)?.dispose();
    outboxesByTripId.delete(tripId);
    const socket = socketPool.getSocket(tripId);
    if (!socket || !selectIsSocketLive(getState(), tripId)) return;
    const onFailure = (entry) => dispatch(failMessages([entry]));
    outboxesByTripId.set(tripId, new ChatOutbox({ socket, onFailure }));
    updateQueues();
  });

  observe(selectOutboxEntriesById, updateQueues);
  observe(
    selectDrainableTripIds,
    (tripIds) => socketPool.requireTrips("chat", tripIds),
    shallowEqual,
  );

  onAction(chatRejectionReceived, ({ payload }) =>
    outboxesByTripId.get(payload.tripId)?.handleRejection(payload),
  );
  onAction(deadlineCheckRequested, () =>
    outboxesByTripId.forEach((outbox) => outbox.checkDeadline()),
  );
  onDispose(() => outboxesByTripId.forEach((outbox) => outbox.dispose()));
};

export default registerChatOutboxListeners;
