import { createAction, createAsyncThunk } from "@reduxjs/toolkit";
import { SecureStorageKey, StorageKey } from "@utils/storageKeyNames";

/** Returns `[[key, value]]`, or `[]` if `json` is corrupt, so that one entry cannot block a launch. */
const parseEntry = ([key, json], crashReporter) => {
  try {
    return [[key, JSON.parse(json)]];
  } catch {
    // The SyntaxError quotes the stored text.
    crashReporter.captureException(new Error(`Storage entry ${key} is not valid JSON`));
    return [];
  }
};

/**
 * Reads device storage once, at launch. The payload is `{entries, token}`, where `entries` maps each
 * storage key to its parsed value.
 */
export const restoreStoredState = createAsyncThunk(
  "app/restoreStoredState",
  async (_, { extra }) => {
    const { storage, secureStorage, crashReporter } = extra;
    const [jsonByKey, token] = await Promise.all([
      storage.getAllKeys().then((keys) => storage.getMany(keys)),
      secureStorage.getItem(SecureStorageKey.TOKEN),
    ]);
    const entries = Object.fromEntries(
      Object.entries(jsonByKey)
        // `json` is null if another tab removed the key between the two reads.
        .filter(([, json]) => json !== null)
        .flatMap((entry) => parseEntry(entry, crashReporter)),
    );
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

/** The network or the app came back, or a push message arrived. */
export const resyncRequested = createAction("app/resyncRequested");

/** Dispatched on location events, which continue on devices that stall timers in the background. */
export const deadlineCheckRequested = createAction("app/deadlineCheckRequested");
