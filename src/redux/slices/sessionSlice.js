import { createSlice } from "@reduxjs/toolkit";
import { StorageKey } from "@utils/storageKeyNames";
import { restoreStoredState, sessionCleared } from "../lifecycleActions";

const sessionSlice = createSlice({
  name: "session",
  initialState: {
    /** "pending", "fulfilled" or "rejected" */
    restoreStatus: "pending",
    token: null,
    /** `{user, isSignedIn}`. A guest has a user and is not signed in. */
    account: null,
  },
  reducers: {
    sessionStarted(state, { payload: { token, user, isSignedIn } }) {
      state.token = token;
      state.account = { user, isSignedIn };
    },
    userUpdated(state, { payload: user }) {
      // A response can arrive after the session that requested it has ended.
      if (state.account?.user.id === user.id) state.account.user = user;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(restoreStoredState.pending, (state) => {
        state.restoreStatus = "pending";
      })
      .addCase(restoreStoredState.rejected, (state) => {
        state.restoreStatus = "rejected";
      })
      .addCase(restoreStoredState.fulfilled, (state, { payload: { entries, token } }) => {
        state.restoreStatus = "fulfilled";
        state.token = token;
        state.account = entries[StorageKey.SESSION] ?? null;
      })
      .addCase(sessionCleared, (state) => {
        state.token = null;
        state.account = null;
      }),
  selectors: {
    selectRestoreStatus: (state) => state.restoreStatus,
    selectToken: (state) => state.token,
    selectAccount: (state) => state.account,
    selectUser: (state) => state.account?.user ?? null,
    selectUserId: (state) => state.account?.user.id ?? null,
    selectIsSignedIn: (state) => state.account?.isSignedIn ?? false,
  },
});

export const { sessionStarted, userUpdated } = sessionSlice.actions;
export const {
  selectRestoreStatus,
  selectToken,
  selectAccount,
  selectUser,
  selectUserId,
  selectIsSignedIn,
} = sessionSlice.selectors;
export default sessionSlice.reducer;
