import { createAsyncThunk } from "@reduxjs/toolkit";
import { MAX_MESSAGE_PAGE_SIZE } from "@common/limits";
import { ErrorCode } from "@common/protocol";
import { getOlderPageCursor } from "@realtime/chatHistory";
import {
  selectHasPendingMessages,
  selectHistory,
  selectPendingMessages,
} from "../selectors/chatSelectors";
import {
  selectIsTripConnectable,
  selectTrip,
  selectTripPhase,
  TripPhase,
} from "../selectors/tripSelectors";
import {
  deliveriesConfirmed,
  latestPageLoaded,
  missedPageLoaded,
  olderPageLoaded,
} from "../slices/chatSlice";
import { membershipRevoked, tripLoaded } from "../slices/tripsSlice";
import { failMessages } from "./chatOutboxThunks";

const listMessagesAfter = (api, tripId, afterSeq) =>
  api.listMessages(tripId, { afterSeq, limit: MAX_MESSAGE_PAGE_SIZE });

export const fetchOlderMessages = createAsyncThunk(
  "chat/fetchOlderMessages",
  async ({ tripId }, { dispatch, getState, extra: { api } }) => {
    const beforeSeq = getOlderPageCursor(selectHistory(getState(), tripId));
    const page = await api.listMessages(tripId, { beforeSeq });
    dispatch(olderPageLoaded({ ...page, tripId, beforeSeq }));
  },
  {
    condition: ({ tripId }, { getState }) =>
      selectHistory(getState(), tripId)?.hasOlderMessages === true,
  },
);

/** Loads what a snapshot would hold for a closed trip, which accepts no socket. */
export const fetchClosedTripMessages = createAsyncThunk(
  "chat/fetchClosedTripMessages",
  async ({ tripId }, { dispatch, getState, extra: { api } }) => {
    const { trip, members } = await api.getTrip(tripId);
    dispatch(tripLoaded({ trip, members }));
    // The client closes a trip by its own clock and cached `closesAt`, and either can be wrong.
    if (trip.status === "active") return;
    const page = await api.listMessages(tripId);
    if (selectTrip(getState(), tripId)) dispatch(latestPageLoaded({ ...page, tripId, members }));
  },
);

/** Loads the next page above `lastContiguousSeq`. */
export const fetchMissedMessages =
  (tripId) =>
  async (dispatch, getState, { api }) => {
    const { lastContiguousSeq: afterSeq, latestSeq: targetSeq } = selectHistory(getState(), tripId);
    try {
      const page = await listMessagesAfter(api, tripId, afterSeq);
      dispatch(missedPageLoaded({ ...page, tripId, afterSeq, targetSeq }));
    } catch (error) {
      // An ended trip has no socket to report that the membership was revoked.
      const isEnded = selectTripPhase(getState(), tripId) === TripPhase.ENDED;
      if (!isEnded || error.code !== ErrorCode.TRIP_NOT_FOUND) throw error;
      dispatch(membershipRevoked({ tripId }));
    }
  };

const confirmDeliveries =
  (tripId) =>
  async (dispatch, getState, { api }) => {
    await dispatch(fetchClosedTripMessages({ tripId })).unwrap();
    const entries = selectPendingMessages(getState(), tripId);
    let afterSeq = Math.min(...entries.map((entry) => entry.afterSeq));
    while (selectHasPendingMessages(getState(), tripId)) {
      const { messages, hasMore } = await listMessagesAfter(api, tripId, afterSeq);
      dispatch(deliveriesConfirmed(messages));
      if (!hasMore) return;
      afterSeq = messages.at(-1).seq;
    }
  };

/**
 * Resolves the pending messages of a trip that accepts no socket: those in its history were sent,
 * and the rest failed. Rejects, and leaves them pending, while the server is unreachable.
 */
export const resolvePendingMessages = (tripId) => async (dispatch, getState) => {
  if (selectTripPhase(getState(), tripId) !== TripPhase.REMOVED) {
    try {
      await dispatch(confirmDeliveries(tripId));
    } catch (error) {
      if (error.code !== ErrorCode.TRIP_NOT_FOUND) throw error;
    }
  }
  if (selectIsTripConnectable(getState(), tripId)) return;
  dispatch(failMessages(selectPendingMessages(getState(), tripId)));
};
