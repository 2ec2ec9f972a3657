import { isAnyOf } from "@reduxjs/toolkit";
import { truncateHistory } from "@realtime/chatHistory";
import { StoragePrefix } from "@utils/storageKeyNames";
import { restoreStoredState, resyncRequested } from "../lifecycleActions";
import { persistRecords } from "../persistence";
import readStorageEntries from "../readStorageEntries";
import {
  selectDraftsByTripId,
  selectHistoriesByTripId,
  selectLastReadSeqsByTripId,
  selectOutboxEntriesById,
  selectUnsentMessageCount,
} from "../selectors/chatSelectors";
import { selectTrip } from "../selectors/tripSelectors";
import { snapshotReceived } from "../serverEvents";
import { deliveriesConfirmed, outboxEntriesImported } from "../slices/chatSlice";
import { selectUserId } from "../slices/sessionSlice";

/** Stores the recent history, read positions, drafts and outbox, which all tabs share. */
const registerChatStorageListeners = (context) => {
  const { dispatch, getState, services, onAction, observe } = context;
  const { storageWriter } = services;
  /** An outbox key that this store has held is never imported, even if removing it failed. */
  const knownOutboxKeys = new Set();

  persistRecords(context, StoragePrefix.CHAT, selectHistoriesByTripId, truncateHistory);
  persistRecords(context, StoragePrefix.LAST_READ_SEQ, selectLastReadSeqsByTripId);
  persistRecords(context, StoragePrefix.DRAFT, selectDraftsByTripId);

  // `sendMessage` makes an entry's first write, because sending depends on its result.
  observe(selectOutboxEntriesById, (entriesById, previousEntriesById) => {
    for (const id of Object.keys(entriesById)) knownOutboxKeys.add(StoragePrefix.OUTBOX + id);
    for (const [id, previousEntry] of Object.entries(previousEntriesById)) {
      if (previousEntry.isStored && entriesById[id] !== previousEntry) {
        storageWriter.write(StoragePrefix.OUTBOX + id, entriesById[id]);
      }
    }
  });

  // Takes over the messages that another tab queued, since that tab may have been closed.
  onAction(isAnyOf(resyncRequested, snapshotReceived), async () => {
    const isImportable = (key) => key.startsWith(StoragePrefix.OUTBOX) && !knownOutboxKeys.has(key);
    const entries = Object.entries(await readStorageEntries(services, isImportable))
      // An overlapping read may have imported a key meanwhile.
      .filter(([key]) => isImportable(key))
      .map(([, entry]) => entry)
      .filter(({ userId }) => userId === selectUserId(getState()))
      .filter(({ tripId }) => selectTrip(getState(), tripId));
    if (entries.length > 0) dispatch(outboxEntriesImported(entries));
  });

  // A stored entry is stale if its acknowledgement was cached before its key was removed.
  onAction(isAnyOf(restoreStoredState.fulfilled, outboxEntriesImported), () => {
    for (const [tripId, { messages }] of Object.entries(selectHistoriesByTripId(getState()))) {
      if (selectUnsentMessageCount(getState(), tripId) > 0) dispatch(deliveriesConfirmed(messages));
    }
  });
};

export default registerChatStorageListeners;
