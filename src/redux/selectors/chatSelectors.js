import { createSelector } from "@reduxjs/toolkit";
import { DeliveryState, getOutboxEntryId } from "../slices/chatSlice";
import { selectUserId } from "../slices/sessionSlice";
import { selectMember } from "./memberSelectors";

export const selectHistoriesByTripId = (state) => state.chat.historiesByTripId;
export const selectLastReadSeqsByTripId = (state) => state.chat.lastReadSeqsByTripId;
export const selectDraftsByTripId = (state) => state.chat.draftsByTripId;
export const selectOutboxEntriesById = (state) => state.chat.outboxEntriesById;

/** Undefined until the trip's first snapshot or page has loaded. */
export const selectHistory = (state, tripId) => selectHistoriesByTripId(state)[tripId];
export const selectDraft = (state, tripId) => selectDraftsByTripId(state)[tripId] ?? "";
export const selectOutboxEntry = (state, message) =>
  selectOutboxEntriesById(state)[getOutboxEntryId(message)];

/** The pending and failed messages of `tripId`, or of every trip without it, in queue order. */
export const selectUnsentMessages = createSelector(
  [selectOutboxEntriesById, (_, tripId) => tripId],
  (entriesById, tripId) =>
    Object.values(entriesById)
      .filter((entry) => tripId === undefined || entry.tripId === tripId)
      .sort((first, second) => first.sortKey - second.sortKey),
);

export const selectPendingMessages = createSelector([selectUnsentMessages], (entries) =>
  entries.filter(({ deliveryState }) => deliveryState === DeliveryState.PENDING),
);

export const selectPendingTripIds = createSelector(
  [(state) => selectPendingMessages(state)],
  (entries) => [...new Set(entries.map(({ tripId }) => tripId))],
);

export const selectUnsentMessageCount = (state, tripId) =>
  selectUnsentMessages(state, tripId).length;

export const selectHasPendingMessages = (state, tripId) =>
  selectPendingMessages(state, tripId).length > 0;

export const selectHasMessages = (state, tripId) => {
  const { messages = [], hasOlderMessages = false } = selectHistory(state, tripId) ?? {};
  return messages.length > 0 || hasOlderMessages || selectUnsentMessageCount(state, tripId) > 0;
};

const selectLastReadSeq = (state, tripId) => selectLastReadSeqsByTripId(state)[tripId] ?? 0;
const selectJoinedAt = (state, tripId) =>
  selectMember(state, tripId, selectUserId(state))?.joinedAt;

/** The other members' messages above the read position that were sent since the user joined. */
export const selectUnreadMessages = createSelector(
  [
    (state, tripId) => selectHistory(state, tripId)?.messages,
    selectLastReadSeq,
    selectJoinedAt,
    selectUserId,
  ],
  (messages = [], lastReadSeq, joinedAt, ownUserId) =>
    messages.filter(
      ({ seq, userId, sentAt }) => seq > lastReadSeq && userId !== ownUserId && sentAt >= joinedAt,
    ),
);

export const selectUnreadCount = (state, tripId) => selectUnreadMessages(state, tripId).length;

/** The `seq` that the unread messages follow, including any not loaded yet, or null with none. */
export const selectUnreadAfterSeq = (state, tripId) =>
  selectUnreadCount(state, tripId) > 0 ? selectLastReadSeq(state, tripId) : null;

/** The highest read position that skips no unread message that has yet to be loaded. */
export const selectMaxReadableSeq = (state, tripId) => {
  const {
    messages = [],
    hasOlderMessages,
    lastContiguousSeq = 0,
  } = selectHistory(state, tripId) ?? {};
  const lastReadSeq = selectLastReadSeq(state, tripId);
  const hasOlderUnreadMessages =
    hasOlderMessages &&
    messages[0]?.seq > lastReadSeq + 1 &&
    messages[0].sentAt >= selectJoinedAt(state, tripId);
  return hasOlderUnreadMessages ? lastReadSeq : lastContiguousSeq;
};
