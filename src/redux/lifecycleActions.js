import { createAction, createAsyncThunk } from "@reduxjs/toolkit";
import { SecureStorageKey, StorageKey } from "@utils/storageKeyNames";
import readStorageEntries from "./readStorageEntries";

/**
 * Reads device storage once, at launch. The payload is `{entries, token}`, where `entries` maps each
 * storage key to its parsed value.
 */
export const restoreStoredState = createAsyncThunk(
  "app/restoreStoredState",
  async (_, { extra }) => {
    const [entries, token] = await Promise.all([
      readStorageEntries(extra),
      extra.secureStorage.getItem(SecureStorageKey.TOKEN),
    ]);
    // The iOS keychain outlives an uninstall, and a restored backup has cached data but no token.
    if (token && entries[StorageKey.SESSION]) return { entries, token };
    return { entries: { [StorageKey.SETTINGS]: entries[StorageKey.SETTINGS] }, token: null };
  },
);

/** The server refused the current token, on a request or a socket. */
export const tokenRejected = createAction("app/tokenRejected");

/** Sign-out, account deletion or a revoked token. Each slice with user data resets itself. */
export const sessionCleared = createAction("app/sessionCleared");

/** Each slice drops its data for `payload.tripId`. */
export const tripDiscarded = createAction("app/tripDiscarded");

/** The live trip neared `closesAt` while the app was in the background. The payload is `{title, body}`. */
export const expiryWarningIssued = createAction("app/expiryWarningIssued");

/** The network or the app came back, or a push message arrived. */
export const resyncRequested = createAction("app/resyncRequested");

/** Dispatched on location events, which continue on devices that stall timers in the background. */
export const deadlineCheckRequested = createAction("app/deadlineCheckRequested");
