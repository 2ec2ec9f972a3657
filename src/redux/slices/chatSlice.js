import { createSlice, freeze, original } from "@reduxjs/toolkit";
import {
  applyLatestPage,
  applyLiveMessage,
  applyMissedPage,
  applyOlderPage,
  removeMessages,
} from "@realtime/chatHistory";
import { StoragePrefix } from "@utils/storageKeyNames";
import { restoreStoredState, sessionCleared, tripDiscarded } from "../lifecycleActions";
import { readStoredRecords } from "../persistence";
import { chatMessageReceived, memberRemovalReceived, snapshotReceived } from "../serverEvents";
import { tripListLoaded, tripLoaded } from "./tripsSlice";

export const DeliveryState = Object.freeze({ PENDING: "pending", SENT: "sent", FAILED: "failed" });

const initialState = {
  /** The fields of a history are described in chatHistory.js. */
  historiesByTripId: {},
  lastReadSeqsByTripId: {},
  draftsByTripId: {},
  /**
   * The user's unacknowledged messages: `{tripId, userId, clientId, text, deliveryState, sortKey,
   * queuedAt, afterSeq, isStored}`. If the server holds one, its `seq` is above `afterSeq`.
   */
  outboxEntriesById: {},
};

export const getOutboxEntryId = ({ tripId, clientId }) => `${tripId}:${clientId}`;

const updateOutboxEntry = (state, message, changes) => {
  const entry = state.outboxEntriesById[getOutboxEntryId(message)];
  if (entry) Object.assign(entry, changes);
};

const removeDeliveredEntries = (state, messages) => {
  for (const message of messages) {
    const id = getOutboxEntryId(message);
    if (state.outboxEntriesById[id]?.userId === message.userId) delete state.outboxEntriesById[id];
  }
};

// Reading the original and freezing the result keep Immer from visiting every message.
const getHistory = (state, tripId) => original(state).historiesByTripId[tripId];

const updateHistory = (state, tripId, applyChange, change) => {
  const history = getHistory(state, tripId);
  if (history) state.historiesByTripId[tripId] = freeze(applyChange(history, change));
};

const removeDeletedAuthors = (history, members) => {
  const userIds = new Set(members.map(({ userId }) => userId));
  return removeMessages(history, ({ userId }) => !userIds.has(userId));
};

const storeLatestPage = (state, { tripId, members, messages, hasMore }) => {
  const history = applyLatestPage(getHistory(state, tripId), { messages, hasMore });
  state.historiesByTripId[tripId] = freeze(removeDeletedAuthors(history, members));
  // Messages before a device's first page count as read.
  const lastReadSeq = state.lastReadSeqsByTripId[tripId] ?? history.tailAfterSeq;
  state.lastReadSeqsByTripId[tripId] = Math.min(lastReadSeq, history.latestSeq);
  removeDeliveredEntries(state, messages);
};

const createPageReducer =
  (applyPage) =>
  (state, { payload }) => {
    updateHistory(state, payload.tripId, applyPage, payload);
    removeDeliveredEntries(state, payload.messages);
  };

const chatSlice = createSlice({
  name: "chat",
  initialState,
  reducers: {
    draftChanged(state, { payload: { tripId, text } }) {
      if (text) state.draftsByTripId[tripId] = text;
      else delete state.draftsByTripId[tripId];
    },
    messageQueued(state, { payload: entry }) {
      state.outboxEntriesById[getOutboxEntryId(entry)] = { ...entry, isStored: false };
    },
    messageStored(state, { payload: entry }) {
      updateOutboxEntry(state, entry, { isStored: true });
    },
    /** Moves the text back into the draft, ahead of anything typed since. */
    messageStorageFailed(state, { payload: entry }) {
      delete state.outboxEntriesById[getOutboxEntryId(entry)];
      const draft = state.draftsByTripId[entry.tripId];
      state.draftsByTripId[entry.tripId] = draft ? `${entry.text}\n${draft}` : entry.text;
    },
    messagesFailed(state, { payload: entries }) {
      for (const entry of entries) {
        updateOutboxEntry(state, entry, { deliveryState: DeliveryState.FAILED });
      }
    },
    messageRequeued(state, { payload: { sortKey, ...entry } }) {
      updateOutboxEntry(state, entry, { deliveryState: DeliveryState.PENDING, sortKey });
    },
    failedMessageDeleted(state, { payload: entry }) {
      const id = getOutboxEntryId(entry);
      const isFailed = state.outboxEntriesById[id]?.deliveryState === DeliveryState.FAILED;
      if (isFailed) delete state.outboxEntriesById[id];
    },
    /** `payload` is a list of entries that another tab stored. */
    outboxEntriesImported(state, { payload: entries }) {
      for (const entry of entries) state.outboxEntriesById[getOutboxEntryId(entry)] = entry;
    },
    /** `payload` is a list of messages that the server holds. */
    deliveriesConfirmed(state, { payload: messages }) {
      removeDeliveredEntries(state, messages);
    },
    latestPageLoaded(state, { payload }) {
      storeLatestPage(state, payload);
    },
    missedPageLoaded: createPageReducer(applyMissedPage),
    olderPageLoaded: createPageReducer(applyOlderPage),
    messagesRead(state, { payload: { tripId, seq } }) {
      if (seq > (state.lastReadSeqsByTripId[tripId] ?? 0)) state.lastReadSeqsByTripId[tripId] = seq;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(restoreStoredState.fulfilled, (_, { payload: { entries } }) => ({
        historiesByTripId: readStoredRecords(entries, StoragePrefix.CHAT),
        lastReadSeqsByTripId: readStoredRecords(entries, StoragePrefix.LAST_READ_SEQ),
        draftsByTripId: readStoredRecords(entries, StoragePrefix.DRAFT),
        outboxEntriesById: readStoredRecords(entries, StoragePrefix.OUTBOX),
      }))
      .addCase(sessionCleared, () => initialState)
      .addCase(tripDiscarded, (state, { payload: { tripId } }) => {
        delete state.historiesByTripId[tripId];
        delete state.lastReadSeqsByTripId[tripId];
        delete state.draftsByTripId[tripId];
        for (const [id, entry] of Object.entries(state.outboxEntriesById)) {
          if (entry.tripId === tripId) delete state.outboxEntriesById[id];
        }
      })
      .addCase(snapshotReceived, (state, { payload }) => {
        storeLatestPage(state, { ...payload, hasMore: payload.hasMoreMessages });
      })
      .addCase(chatMessageReceived, (state, { payload: { tripId, message } }) => {
        updateHistory(state, tripId, applyLiveMessage, message);
        removeDeliveredEntries(state, [message]);
      })
      .addCase(memberRemovalReceived, (state, { payload: { tripId, userId, reason } }) => {
        if (reason !== "deleted") return;
        updateHistory(state, tripId, removeMessages, (message) => message.userId === userId);
      })
      .addCase(tripListLoaded, (state, { payload: trips }) => {
        for (const { id, members } of trips) {
          updateHistory(state, id, removeDeletedAuthors, members);
        }
      })
      .addCase(tripLoaded, (state, { payload: { trip, members } }) => {
        // An active trip's socket can introduce an author who joined after the response was built.
        if (members && trip.status === "closed") {
          updateHistory(state, trip.id, removeDeletedAuthors, members);
        }
      }),
});

export const {
  draftChanged,
  messageQueued,
  messageStored,
  messageStorageFailed,
  messagesFailed,
  messageRequeued,
  failedMessageDeleted,
  outboxEntriesImported,
  deliveriesConfirmed,
  latestPageLoaded,
  missedPageLoaded,
  olderPageLoaded,
  messagesRead,
} = chatSlice.actions;
export default chatSlice.reducer;
