import { createSlice } from "@reduxjs/toolkit";
import { StorageKey, StoragePrefix } from "@utils/storageKeyNames";
import { restoreStoredState, sessionCleared, tripDiscarded } from "../lifecycleActions";
import { readStoredRecords } from "../persistence";
import {
  memberRemovalReceived,
  memberUpdateReceived,
  snapshotReceived,
  tripUpdateReceived,
} from "../serverEvents";

export const TripAccess = Object.freeze({
  MEMBER: "member",
  /** The user has left, and the server has not yet confirmed it. */
  LEAVING: "leaving",
  REMOVED: "removed",
});

const initialState = {
  /** The one trip in which this device shares its location and plays voice. */
  liveTripId: null,
  /** `{trip, membersById, access}` for each cached trip. */
  recordsById: {},
};

const clearLiveTrip = (state, tripId) => {
  if (state.liveTripId === tripId) state.liveTripId = null;
};

const storeTrip = (state, { trip, members }) => {
  state.recordsById[trip.id] ??= { membersById: {}, access: TripAccess.MEMBER };
  const record = state.recordsById[trip.id];
  record.trip = trip;
  if (members) {
    record.membersById = Object.fromEntries(members.map((member) => [member.userId, member]));
  }
  if (trip.status === "closed") clearLiveTrip(state, trip.id);
};

const revokeAccess = (state, tripId, access) => {
  if (state.recordsById[tripId]) state.recordsById[tripId].access = access;
  clearLiveTrip(state, tripId);
};

const updateCachedTrip = (state, { payload }) => {
  if (state.recordsById[payload.trip.id]) storeTrip(state, payload);
};

const tripsSlice = createSlice({
  name: "trips",
  initialState,
  reducers: {
    /** The user created or joined `payload`, a trip. This cancels a stored Leave. */
    tripEntered(state, { payload: trip }) {
      state.liveTripId = trip.id;
      storeTrip(state, { trip });
      state.recordsById[trip.id].access = TripAccess.MEMBER;
    },
    liveTripSelected(state, { payload: { tripId } }) {
      const record = state.recordsById[tripId];
      const isActive = record?.access === TripAccess.MEMBER && record.trip.status === "active";
      if (isActive) state.liveTripId = tripId;
    },
    /** The payload is `{trip, members?}`. */
    tripLoaded: updateCachedTrip,
    tripListLoaded(state, { payload: tripsWithMembers }) {
      for (const { members, ...trip } of tripsWithMembers) {
        storeTrip(state, { trip, members });
        const record = state.recordsById[trip.id];
        if (record.access === TripAccess.REMOVED) record.access = TripAccess.MEMBER;
      }
    },
    tripClosed(state, { payload: { tripId, closedAt, closedReason } }) {
      const trip = state.recordsById[tripId]?.trip;
      if (trip?.status !== "active") return;
      Object.assign(trip, { status: "closed", closedAt, closedReason });
      clearLiveTrip(state, tripId);
    },
    /** Works offline: the request is stored, and sent after the trip's queued messages. */
    leaveRequested(state, { payload: { tripId } }) {
      revokeAccess(state, tripId, TripAccess.LEAVING);
    },
    membershipRevoked(state, { payload: { tripId } }) {
      revokeAccess(state, tripId, TripAccess.REMOVED);
    },
    transmissionEnded(state, { payload: { tripId, userId, endedAt } }) {
      const member = state.recordsById[tripId]?.membersById[userId];
      if (member) member.lastSpokeAt = endedAt;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(restoreStoredState.fulfilled, (state, { payload: { entries } }) => {
        state.recordsById = readStoredRecords(entries, StoragePrefix.TRIP);
        const tripId = entries[StorageKey.LIVE_TRIP_ID];
        tripsSlice.caseReducers.liveTripSelected(state, { payload: { tripId } });
      })
      .addCase(sessionCleared, () => initialState)
      .addCase(tripDiscarded, (state, { payload: { tripId } }) => {
        delete state.recordsById[tripId];
        clearLiveTrip(state, tripId);
      })
      .addCase(snapshotReceived, updateCachedTrip)
      .addCase(tripUpdateReceived, updateCachedTrip)
      .addCase(memberUpdateReceived, (state, { payload: { tripId, member } }) => {
        const record = state.recordsById[tripId];
        if (record) record.membersById[member.userId] = member;
      })
      .addCase(memberRemovalReceived, (state, { payload: { tripId, userId, reason } }) => {
        const membersById = state.recordsById[tripId]?.membersById;
        if (!membersById?.[userId]) return;
        if (reason === "deleted") delete membersById[userId];
        else membersById[userId].state = reason;
      }),
});

export const {
  tripEntered,
  liveTripSelected,
  tripLoaded,
  tripListLoaded,
  tripClosed,
  leaveRequested,
  membershipRevoked,
  transmissionEnded,
} = tripsSlice.actions;
export default tripsSlice.reducer;
