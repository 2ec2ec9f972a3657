import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { decodeFix } from "@common/fix";
import { StoragePrefix } from "@utils/storageKeyNames";
import { restoreStoredState, sessionCleared, tripDiscarded } from "../lifecycleActions";
import { readStoredRecords } from "../persistence";
import { selectLiveTripId } from "../selectors/tripSelectors";
import {
  locationRemovalReceived,
  locationUpdateReceived,
  memberRemovalReceived,
  memberUpdateReceived,
  snapshotReceived,
} from "../serverEvents";

/** Fixes belong to the live trip and are never written to device storage. */
const initialFixState = {
  fixesByUserId: {},
  userIdsByMemberIndex: {},
  /** The user whose fix comes from this device's watch, which is newer than the server's copy. */
  localUserId: null,
};

const initialState = {
  ...initialFixState,
  /** "granted", "denied" or "prompt"; null before the first check. */
  permission: null,
  isWatchStalled: false,
  /** `{isPaused, isEnabledOnServer}`. The latter is true until the server confirms a `loc.off`. */
  sharingByTripId: {},
};

const storeServerFixes = (state, encodedFixes) => {
  for (const encodedFix of encodedFixes) {
    const { memberIndex, ...fix } = decodeFix(encodedFix);
    const userId = state.userIdsByMemberIndex[memberIndex];
    if (userId && userId !== state.localUserId) state.fixesByUserId[userId] = fix;
  }
};

const removeServerFix = (state, userId) => {
  if (userId !== state.localUserId) delete state.fixesByUserId[userId];
};

const updateSharing = (state, { payload: { tripId, ...changes } }) => {
  state.sharingByTripId[tripId] ??= { isPaused: false, isEnabledOnServer: false };
  Object.assign(state.sharingByTripId[tripId], changes);
};

const locationSlice = createSlice({
  name: "location",
  initialState,
  reducers: {
    /** The payload is `{tripId, isPaused}`. */
    locationPauseChanged: updateSharing,
    /** The payload is `{tripId, isEnabledOnServer}`. */
    serverSharingChanged: updateSharing,
    locationPermissionChanged(state, { payload: permission }) {
      state.permission = permission;
    },
    localFixObtained(state, { payload: { userId, fix } }) {
      state.localUserId = userId;
      state.fixesByUserId[userId] = fix;
      state.isWatchStalled = false;
    },
    watchStalled(state) {
      state.isWatchStalled = true;
    },
    watchStopped(state) {
      delete state.fixesByUserId[state.localUserId];
      state.localUserId = null;
      state.isWatchStalled = false;
    },
    fixesCleared: (state) => ({ ...state, ...initialFixState }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(restoreStoredState.fulfilled, (state, { payload: { entries } }) => {
        state.sharingByTripId = readStoredRecords(entries, StoragePrefix.LOCATION_SHARING);
      })
      .addCase(sessionCleared, ({ permission }) => ({ ...initialState, permission }))
      .addCase(tripDiscarded, (state, { payload: { tripId } }) => {
        delete state.sharingByTripId[tripId];
      })
      .addCase(snapshotReceived, (state, { payload: { isLiveTrip, members, fixes } }) => {
        if (!isLiveTrip) return;
        state.userIdsByMemberIndex = Object.fromEntries(
          members.map(({ memberIndex, userId }) => [memberIndex, userId]),
        );
        for (const userId of Object.keys(state.fixesByUserId)) removeServerFix(state, userId);
        storeServerFixes(state, fixes);
      })
      .addCase(memberUpdateReceived, (state, { payload: { isLiveTrip, member } }) => {
        if (isLiveTrip) state.userIdsByMemberIndex[member.memberIndex] = member.userId;
      })
      .addCase(locationUpdateReceived, (state, { payload: { isLiveTrip, fixes } }) => {
        if (isLiveTrip) storeServerFixes(state, fixes);
      })
      .addMatcher(isAnyOf(locationRemovalReceived, memberRemovalReceived), (state, { payload }) => {
        if (payload.isLiveTrip) removeServerFix(state, payload.userId);
      }),
  selectors: {
    /** Each fix is `{lat, lon, accuracyM, speedMps, headingDeg, at}`, with `at` in server time. */
    selectFixesByUserId: (state) => state.fixesByUserId,
    selectFix: (state, userId) => state.fixesByUserId[userId],
    selectLocationPermission: (state) => state.permission,
    selectIsWatchStalled: (state) => state.isWatchStalled,
    selectSharingByTripId: (state) => state.sharingByTripId,
    selectIsLocationPaused: (state, tripId) => state.sharingByTripId[tripId]?.isPaused ?? false,
    selectIsEnabledOnServer: (state, tripId) =>
      state.sharingByTripId[tripId]?.isEnabledOnServer ?? false,
  },
});

export const {
  locationPauseChanged,
  serverSharingChanged,
  locationPermissionChanged,
  localFixObtained,
  watchStalled,
  watchStopped,
  fixesCleared,
} = locationSlice.actions;
export const {
  selectFixesByUserId,
  selectFix,
  selectLocationPermission,
  selectIsWatchStalled,
  selectSharingByTripId,
  selectIsLocationPaused,
  selectIsEnabledOnServer,
} = locationSlice.selectors;

/** Whether there is a live trip in which the user has not paused their location. */
const selectIsLocationRequired = (state) => {
  const tripId = selectLiveTripId(state);
  return tripId !== null && !selectIsLocationPaused(state, tripId);
};

export const selectIsSharingLocation = (state) =>
  selectIsLocationRequired(state) && selectLocationPermission(state) === "granted";

/** Whether the system's location prompt is open, or may be about to open. */
export const selectIsLocationPermissionPending = (state) =>
  selectIsLocationRequired(state) && (selectLocationPermission(state) ?? "prompt") === "prompt";

/** Whether this device withholds its location from `tripId`: not live, paused or not permitted. */
export const selectIsLocationOff = (state, tripId) =>
  tripId !== selectLiveTripId(state) ||
  selectIsLocationPaused(state, tripId) ||
  (selectLocationPermission(state) ?? "granted") !== "granted";

export default locationSlice.reducer;
