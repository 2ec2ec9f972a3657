import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { ClientEvent } from "@common/protocol";
import { StoragePrefix } from "@utils/storageKeyNames";
import { persistRecords } from "../persistence";
import { selectActiveTrips } from "../selectors/tripSelectors";
import { memberUpdateReceived, snapshotReceived } from "../serverEvents";
import { selectIsSocketLive } from "../slices/connectionSlice";
import {
  selectIsLocationOff,
  selectSharingByTripId,
  serverSharingChanged,
} from "../slices/locationSlice";
import { selectUserId } from "../slices/sessionSlice";

const selectEnabledTripIds = createSelector(
  [selectActiveTrips, selectSharingByTripId],
  (trips, sharingByTripId) =>
    trips.map(({ id }) => id).filter((tripId) => sharingByTripId[tripId]?.isEnabledOnServer),
);

const selectPendingOffTripIds = (state) =>
  selectEnabledTripIds(state).filter((tripId) => selectIsLocationOff(state, tripId));

const selectSendableOffTripIds = (state) =>
  selectPendingOffTripIds(state).filter((tripId) => selectIsSocketLive(state, tripId));

/**
 * Sends `loc.off` to each trip in which the location is paused or denied, or that is no longer the
 * live trip. It is repeated after each reconnect and relaunch until the server confirms it.
 */
const registerLocationOffListeners = (context) => {
  const { dispatch, getState, services, onAction, observe } = context;
  const { socketPool } = services;

  persistRecords(context, StoragePrefix.LOCATION_SHARING, selectSharingByTripId);

  const storeServerSharing = (tripId, members) => {
    const ownMember = members.find(({ userId }) => userId === selectUserId(getState()));
    if (!ownMember) return;
    dispatch(serverSharingChanged({ tripId, isEnabledOnServer: ownMember.locationEnabled }));
  };
  onAction(snapshotReceived, ({ payload }) => storeServerSharing(payload.tripId, payload.members));
  onAction(memberUpdateReceived, ({ payload }) =>
    storeServerSharing(payload.tripId, [payload.member]),
  );

  observe(
    selectPendingOffTripIds,
    (tripIds) => socketPool.requireTrips("location", tripIds),
    shallowEqual,
  );
  observe(
    selectSendableOffTripIds,
    (tripIds, previousTripIds) => {
      for (const tripId of tripIds.filter((id) => !previousTripIds.includes(id))) {
        socketPool.send(tripId, { type: ClientEvent.LOCATION_OFF });
      }
    },
    shallowEqual,
  );
};

export default registerLocationOffListeners;
