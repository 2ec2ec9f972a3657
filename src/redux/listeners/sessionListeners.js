import { isAsyncThunkAction } from "@reduxjs/toolkit";
import { StorageKey } from "@utils/storageKeyNames";
import { restoreStoredState, resyncRequested, tokenRejected } from "../lifecycleActions";
import { persistValue } from "../persistence";
import { selectAccount, selectToken } from "../slices/sessionSlice";
import { selectSettings } from "../slices/settingsSlice";
import { displayToast } from "../slices/toastSlice";
import { clearSession, deleteAccount, fetchAccount, signOut } from "../thunks/sessionThunks";

const registerSessionListeners = (context) => {
  const { dispatch, getState, onAction } = context;
  let isEndingSession = false;

  persistValue(context, StorageKey.SESSION, selectAccount);
  persistValue(context, StorageKey.SETTINGS, selectSettings);

  onAction(restoreStoredState.fulfilled, () => dispatch(fetchAccount()));
  onAction(resyncRequested, () => dispatch(fetchAccount()));

  onAction(isAsyncThunkAction(signOut, deleteAccount), ({ meta }) => {
    isEndingSession = meta.requestStatus === "pending";
  });

  onAction(tokenRejected, async () => {
    if (!selectToken(getState())) return;
    if (!isEndingSession) dispatch(displayToast({ text: "You've been signed out." }));
    await dispatch(clearSession());
  });
};

export default registerSessionListeners;
