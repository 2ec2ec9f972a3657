import { isAnyOf } from "@reduxjs/toolkit";
import { CloseCode } from "@common/protocol";
import { StorageKey, StoragePrefix } from "@utils/storageKeyNames";
import { restoreStoredState, resyncRequested, tripDiscarded } from "../lifecycleActions";
import { persistRecords, persistValue } from "../persistence";
import { selectPendingMessages } from "../selectors/chatSelectors";
import { selectMember, selectMemberName } from "../selectors/memberSelectors";
import {
  selectLiveTripId,
  selectTripRecord,
  selectTripRecordsById,
} from "../selectors/tripSelectors";
import { memberRemovalReceived, memberUpdateReceived, tripClosureReceived } from "../serverEvents";
import { getServerTime, socketStatusChanged } from "../slices/connectionSlice";
import { selectUserId } from "../slices/sessionSlice";
import { selectSettings, settingsChanged } from "../slices/settingsSlice";
import { displayToast } from "../slices/toastSlice";
import { membershipRevoked, TripAccess, tripClosed } from "../slices/tripsSlice";
import { failMessages } from "../thunks/chatOutboxThunks";
import { signIn } from "../thunks/sessionThunks";
import { fetchTrip, fetchTrips } from "../thunks/tripThunks";

/** Caches trips, and applies closures and membership changes that the server reports. */
const registerTripListeners = (context) => {
  const { dispatch, getState, onAction, observe } = context;

  persistRecords(context, StoragePrefix.TRIP, selectTripRecordsById);
  persistValue(context, StorageKey.LIVE_TRIP_ID, selectLiveTripId);

  const markTripClosed = (tripId, closedReason) =>
    dispatch(tripClosed({ tripId, closedReason, closedAt: getServerTime(getState()) }));

  const endOwnMembership = (tripId, hasLeft) => {
    const isLeaving = selectTripRecord(getState(), tripId)?.access === TripAccess.LEAVING;
    if (hasLeft || isLeaving) {
      dispatch(failMessages(selectPendingMessages(getState(), tripId)));
      dispatch(tripDiscarded({ tripId }));
    } else {
      dispatch(membershipRevoked({ tripId }));
    }
  };

  onAction(isAnyOf(restoreStoredState.fulfilled, signIn.fulfilled, resyncRequested), () =>
    dispatch(fetchTrips()),
  );

  // Glove mode survives a relaunch, but the next trip must open on its map.
  observe(selectLiveTripId, (_, previousTripId) => {
    if (previousTripId && selectSettings(getState()).gloveMode) {
      dispatch(settingsChanged({ gloveMode: false }));
    }
  });

  onAction(tripClosureReceived, ({ payload }) => markTripClosed(payload.tripId, payload.reason));

  onAction(socketStatusChanged, ({ payload: { tripId, status } }) => {
    if (status.closeCode === CloseCode.MEMBERSHIP_INACTIVE) endOwnMembership(tripId, false);
    if (status.closeCode === CloseCode.TRIP_CLOSED) {
      markTripClosed(tripId, null);
      // The close code carries neither `closedAt` nor `closedReason`.
      dispatch(fetchTrip({ tripId }));
    }
  });

  onAction(memberUpdateReceived, ({ payload: { tripId, isLiveTrip, member } }, previousState) => {
    const wasActive = selectMember(previousState, tripId, member.userId)?.state === "active";
    if (!isLiveTrip || wasActive || member.state !== "active") return;
    dispatch(
      displayToast({ text: `${selectMemberName(getState(), tripId, member.userId)} joined` }),
    );
  });

  onAction(memberRemovalReceived, ({ payload }, previousState) => {
    const { tripId, isLiveTrip, userId, reason } = payload;
    const hasLeft = reason === "left" || reason === "deleted";
    if (userId === selectUserId(previousState)) {
      endOwnMembership(tripId, hasLeft);
    } else if (isLiveTrip && selectMember(previousState, tripId, userId)?.state === "active") {
      const name = selectMemberName(previousState, tripId, userId);
      dispatch(displayToast({ text: hasLeft ? `${name} left` : `${name} was removed` }));
    }
  });
};

export default registerTripListeners;
