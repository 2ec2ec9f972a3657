import { createAsyncThunk } from "@reduxjs/toolkit";
import { ErrorCode } from "@common/protocol";
import { SecureStorageKey, StorageKey } from "@utils/storageKeyNames";
import { sessionCleared } from "../lifecycleActions";
import { selectIsSignedIn, selectToken, sessionStarted, userUpdated } from "../slices/sessionSlice";

const DEVICE_KEY_BYTE_COUNT = 32;

/** Options for a thunk that does nothing without a session. */
export const SESSION_REQUIRED = {
  condition: (_, { getState }) => selectToken(getState()) !== null,
};

/** The key is generated once, and kept through sign-out and account deletion. */
export const getOrCreateDeviceKey = async (secureStorage) => {
  const storedKey = await secureStorage.getItem(SecureStorageKey.DEVICE_KEY);
  if (storedKey) return storedKey;
  const bytes = crypto.getRandomValues(new Uint8Array(DEVICE_KEY_BYTE_COUNT));
  const deviceKey = Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  await secureStorage.setItem(SecureStorageKey.DEVICE_KEY, deviceKey);
  return deviceKey;
};

/** Removes the token and all user data from the store and the device. Settings remain. */
export const clearSession = () => async (dispatch, getState, services) => {
  const { storage, storageWriter, secureStorage } = services;
  dispatch(sessionCleared());
  await Promise.all([secureStorage.removeItem(SecureStorageKey.TOKEN), storageWriter.flush()]);
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter((key) => key !== StorageKey.SETTINGS));
};

/** Adopts the `token` and `user` of a sign-in or join response. */
export const startSession =
  ({ token, user, isSignIn }) =>
  async (dispatch, getState, { storage, secureStorage }) => {
    // A backup restored on a new phone holds another user's data, which the store has not loaded.
    const storedAccountJson = await storage.getItem(StorageKey.SESSION);
    if (storedAccountJson && !storedAccountJson.includes(user.id)) await dispatch(clearSession());
    await secureStorage.setItem(SecureStorageKey.TOKEN, token);
    dispatch(sessionStarted({ token, user, isSignedIn: isSignIn || selectIsSignedIn(getState()) }));
  };

export const signIn = createAsyncThunk("session/signIn", async (_, { dispatch, extra }) => {
  const deviceKey = await getOrCreateDeviceKey(extra.secureStorage);
  const { token, user } = await extra.api.createSession({ deviceKey });
  await dispatch(startSession({ token, user, isSignIn: true }));
});

const createSessionEndThunk = (typePrefix, apiMethodName) =>
  createAsyncThunk(typePrefix, async (_, { dispatch, extra }) => {
    try {
      await extra.api[apiMethodName]();
    } catch (error) {
      // A retry is unauthorized if the first attempt succeeded and its response was lost.
      if (error.code !== ErrorCode.UNAUTHORIZED) throw error;
    }
    await dispatch(clearSession());
  });

export const signOut = createSessionEndThunk("session/signOut", "deleteSession");
export const deleteAccount = createSessionEndThunk("session/deleteAccount", "deleteAccount");

export const fetchAccount = createAsyncThunk(
  "session/fetchAccount",
  async (_, { dispatch, extra }) => {
    dispatch(userUpdated((await extra.api.getAccount()).user));
  },
  SESSION_REQUIRED,
);

export const renameUser = createAsyncThunk(
  "session/renameUser",
  async ({ displayName }, { dispatch, extra }) => {
    dispatch(userUpdated((await extra.api.updateAccount({ displayName })).user));
  },
);
