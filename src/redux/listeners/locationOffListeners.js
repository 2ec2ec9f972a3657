import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { ClientEvent } from "@common/protocol";
import { StoragePrefix } from "@utils/storageKeyNames";
import { persistRecords } from "../persistence";
import { selectActiveTrips } from "../selectors/tripSelectors";
import { memberUpdateReceived, snapshotReceived } from "../serverEvents";
import { selectIsSocketLive } from "../slices/connectionSlice";
import {
  locationPauseChanged,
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
  const { socketPool, storage, storageWriter } = services;

  persistRecords(context, StoragePrefix.LOCATION_SHARING, selectSharingByTripId);

  /** Adopts a pause from another browser tab, which shares this tab's storage. */
  const adoptStoredPause = async (tripId) => {
    const sharing = selectSharingByTripId(getState())[tripId];
    await storageWriter.flush();
    const storedSharing = JSON.parse(
      await storage.getItem(StoragePrefix.LOCATION_SHARING + tripId),
    );
    if (storedSharing?.isPaused && sharing === selectSharingByTripId(getState())[tripId]) {
      dispatch(locationPauseChanged({ tripId, isPaused: true }));
    }
  };

  const storeServerSharing = ({ tripId, isLiveTrip }, { locationEnabled }) => {
    // In another trip, only another tab can have enabled the location, and that tab turns it off.
    if (locationEnabled && !isLiveTrip) return;
    dispatch(serverSharingChanged({ tripId, isEnabledOnServer: locationEnabled }));
  };
  const isOwnMember = (member) => member.userId === selectUserId(getState());

  onAction(snapshotReceived, ({ payload }) => {
    const ownMember = payload.members.find(isOwnMember);
    if (ownMember) storeServerSharing(payload, ownMember);
  });
  onAction(memberUpdateReceived, async ({ payload }) => {
    const { tripId, member } = payload;
    if (!isOwnMember(member)) return;
    const isOffUnexpected = !member.locationEnabled && !selectIsLocationOff(getState(), tripId);
    if (!isOffUnexpected) storeServerSharing(payload, member);
    else await adoptStoredPause(tripId);
  });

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
