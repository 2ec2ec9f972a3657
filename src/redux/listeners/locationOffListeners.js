import { shallowEqual } from "react-redux";
import { ClientEvent } from "@common/protocol";
import { StoragePrefix } from "@utils/storageKeyNames";
import { persistRecords } from "../persistence";
import { selectIsTripConnectable } from "../selectors/tripSelectors";
import { memberUpdateReceived, snapshotReceived } from "../serverEvents";
import { selectIsSocketLive } from "../slices/connectionSlice";
import {
  selectIsEnabledOnServer,
  selectIsLocationOff,
  selectSharingByTripId,
  serverSharingChanged,
} from "../slices/locationSlice";
import { selectUserId } from "../slices/sessionSlice";
import { tripListLoaded } from "../slices/tripsSlice";

const selectPendingOffTripIds = (state) =>
  Object.keys(selectSharingByTripId(state)).filter(
    (tripId) =>
      selectIsEnabledOnServer(state, tripId) &&
      selectIsLocationOff(state, tripId) &&
      selectIsTripConnectable(state, tripId),
  );

const selectSendableOffTripIds = (state) =>
  selectPendingOffTripIds(state).filter((tripId) => selectIsSocketLive(state, tripId));

/**
 * Sends `loc.off` to each trip for which `selectIsLocationOff` is true, including one whose Leave is
 * still queued. It is repeated after each reconnect and relaunch until the server confirms it.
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
  // The server can hold a fix that this device has no record of, as after a reinstall.
  onAction(tripListLoaded, ({ payload: trips }) => {
    for (const { id, status, members } of trips) {
      if (status === "active") storeServerSharing(id, members);
    }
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
