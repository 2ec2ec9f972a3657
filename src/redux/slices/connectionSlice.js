import { createAction, createSlice } from "@reduxjs/toolkit";
import { CloseCode } from "@common/protocol";
import { SocketState } from "@realtime/TripSocket";
import { StorageKey } from "@utils/storageKeyNames";
import { restoreStoredState } from "../lifecycleActions";

const connectionSlice = createSlice({
  name: "connection",
  initialState: {
    /** The server's clock minus the device's clock. */
    serverTimeOffsetMs: 0,
    /** The status of each TripSocket: `{state, isOffline, closeCode}`. */
    socketStatusByTripId: {},
  },
  reducers: {
    serverTimeOffsetChanged(state, { payload: offsetMs }) {
      state.serverTimeOffsetMs = offsetMs;
    },
    socketStatusChanged(state, { payload: { tripId, status } }) {
      if (status.state === SocketState.IDLE) delete state.socketStatusByTripId[tripId];
      else state.socketStatusByTripId[tripId] = status;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(restoreStoredState.fulfilled, (state, { payload: { entries } }) => {
      state.serverTimeOffsetMs = entries[StorageKey.SERVER_TIME_OFFSET] ?? 0;
    }),
  selectors: {
    selectServerTimeOffsetMs: (state) => state.serverTimeOffsetMs,
    selectIsSocketLive: (state, tripId) =>
      state.socketStatusByTripId[tripId]?.state === SocketState.LIVE,
    /** False during a short drop. */
    selectIsSocketOffline: (state, tripId) =>
      state.socketStatusByTripId[tripId]?.isOffline ?? false,
    selectIsSocketReplaced: (state, tripId) =>
      state.socketStatusByTripId[tripId]?.closeCode === CloseCode.REPLACED,
  },
});

/** The user asked to reopen the socket of `payload.tripId`, which another tab had replaced. */
export const reconnectRequested = createAction("connection/reconnectRequested");

export const { serverTimeOffsetChanged, socketStatusChanged } = connectionSlice.actions;
export const {
  selectServerTimeOffsetMs,
  selectIsSocketLive,
  selectIsSocketOffline,
  selectIsSocketReplaced,
} = connectionSlice.selectors;

export const getServerTime = (state) => Date.now() + selectServerTimeOffsetMs(state);

export default connectionSlice.reducer;
