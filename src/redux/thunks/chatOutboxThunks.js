import { v4 as createUuid } from "uuid";
import { messageTextSchema } from "@common/fieldSchemas";
import { StoragePrefix } from "@utils/storageKeyNames";
import {
  selectDraft,
  selectHistory,
  selectOutboxEntry,
  selectUnsentMessages,
} from "../selectors/chatSelectors";
import { selectTrip } from "../selectors/tripSelectors";
import {
  DeliveryState,
  draftChanged,
  getOutboxEntryId,
  messageQueued,
  messageRequeued,
  messagesFailed,
  messageStorageFailed,
  messageStored,
} from "../slices/chatSlice";
import {
  getServerTime,
  reconnectRequested,
  selectIsSocketReplaced,
} from "../slices/connectionSlice";
import { selectUserId } from "../slices/sessionSlice";
import { displayToast } from "../slices/toastSlice";

const STORAGE_ERROR_TEXT =
  "Couldn't save your message. Free up some storage space and send it again.";

/** The clock interleaves the queues of two tabs, and setting it back cannot reorder one queue. */
const getNextSortKey = (state, tripId) =>
  Math.max(Date.now(), (selectUnsentMessages(state, tripId).at(-1)?.sortKey ?? 0) + 1);

const reconnectIfReplaced = (tripId) => (dispatch, getState) => {
  if (selectIsSocketReplaced(getState(), tripId)) dispatch(reconnectRequested({ tripId }));
};

/** Shows `text` as pending at once. It becomes sendable when it has been written to storage. */
export const sendMessage =
  ({ tripId, text }) =>
  async (dispatch, getState, { storage, storageWriter, crashReporter }) => {
    const entry = {
      tripId,
      userId: selectUserId(getState()),
      clientId: createUuid(),
      text,
      deliveryState: DeliveryState.PENDING,
      sortKey: getNextSortKey(getState(), tripId),
      queuedAt: getServerTime(getState()),
      afterSeq: selectHistory(getState(), tripId)?.latestSeq ?? 0,
      isStored: true,
    };
    const storageKey = StoragePrefix.OUTBOX + getOutboxEntryId(entry);
    dispatch(messageQueued(entry));
    dispatch(reconnectIfReplaced(tripId));
    try {
      await storage.setItem(storageKey, JSON.stringify(entry));
    } catch (error) {
      crashReporter.captureException(error);
      if (!selectOutboxEntry(getState(), entry)) return;
      dispatch(messageStorageFailed(entry));
      // Writing the draft probably fails too, and its more general toast must not be the last.
      await storageWriter.flush();
      dispatch(displayToast({ text: STORAGE_ERROR_TEXT, tone: "error" }));
      return;
    }
    // The entry is gone if the session or the trip was discarded during the write.
    if (selectOutboxEntry(getState(), entry)) dispatch(messageStored(entry));
    else storageWriter.write(storageKey, null);
  };

/** Sends and clears the draft of `tripId`, unless it is blank or too long. */
export const sendDraft =
  ({ tripId }) =>
  async (dispatch, getState) => {
    const { success, data: text } = messageTextSchema.safeParse(selectDraft(getState(), tripId));
    if (!success) return;
    // The entry's write starts before the draft's removal, so that storage always holds the text.
    const sendPromise = dispatch(sendMessage({ tripId, text }));
    dispatch(draftChanged({ tripId, text: "" }));
    await sendPromise;
  };

/** Moves a failed message to the end of the queue. It keeps its `clientId`. */
export const retryMessage =
  ({ tripId, clientId }) =>
  (dispatch, getState) => {
    const entry = selectOutboxEntry(getState(), { tripId, clientId });
    if (entry?.deliveryState !== DeliveryState.FAILED) return;
    dispatch(messageRequeued({ tripId, clientId, sortKey: getNextSortKey(getState(), tripId) }));
    dispatch(reconnectIfReplaced(tripId));
  };

/** Marks `entries`, all of one trip, as not sent. The toast reaches a user on another screen. */
export const failMessages = (entries) => (dispatch, getState) => {
  if (entries.length === 0) return;
  const tripName = selectTrip(getState(), entries[0].tripId)?.name ?? "your crew";
  const text =
    entries.length === 1
      ? `A message to ${tripName} wasn't sent`
      : `${entries.length} messages to ${tripName} weren't sent`;
  dispatch(messagesFailed(entries));
  dispatch(displayToast({ text, tone: "error" }));
};
