import { createAction, createAsyncThunk } from "@reduxjs/toolkit";
import { SecureStorageKey, StorageKey } from "@utils/storageKeyNames";

/**
 * Reads device storage once, at launch. The payload is `{entries, token}`, where `entries` maps each
 * storage key to its parsed value.
 */
export const restoreStoredState = createAsyncThunk(
  "app/restoreStoredState",
  async (_, { extra }) => {
    const { storage, secureStorage } = extra;
    const [jsonByKey, token] = await Promise.all([
      storage.getAllKeys().then((keys) => storage.getMany(keys)),
      secureStorage.getItem(SecureStorageKey.TOKEN),
    ]);
    // The iOS keychain outlives an uninstall, and a restored backup has cached data but no token.
    const hasSession = Boolean(token && jsonByKey[StorageKey.SESSION]);
    const entries = Object.entries(jsonByKey)
      // `json` is null if another tab removed the key between the two reads.
      .filter(([key, json]) => json !== null && (hasSession || key === StorageKey.SETTINGS))
      .map(([key, json]) => [key, JSON.parse(json)]);
    return { entries: Object.fromEntries(entries), token: hasSession ? token : null };
  },
);

/** The server refused the current token, on a request or a socket. */
export const tokenRejected = createAction("app/tokenRejected");

/** Sign-out, account deletion or a revoked token. Each slice with user data resets itself. */
export const sessionCleared = createAction("app/sessionCleared");

/** Each slice drops its data for `payload.tripId`. */
export const tripDiscarded = createAction("app/tripDiscarded");

/** The network or the app came back, or a push message arrived. */
export const resyncRequested = createAction("app/resyncRequested");

/** Dispatched on location events, which continue on devices that stall timers in the background. */
export const deadlineCheckRequested = createAction("app/deadlineCheckRequested");
