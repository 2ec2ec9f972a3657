/** Every value in `services.storage` is JSON. Renaming a key or changing its value needs a migration. */
export const StorageKey = Object.freeze({
  SETTINGS: "settings",
  SESSION: "session",
  LIVE_TRIP_ID: "liveTripId",
  SERVER_TIME_OFFSET: "serverTimeOffsetMs",
});

/** Each prefix is followed by a trip id; OUTBOX by `<tripId>:<clientId>`. */
export const StoragePrefix = Object.freeze({
  TRIP: "trip:",
  CHAT: "chat:",
  DRAFT: "draft:",
  LAST_READ_SEQ: "lastReadSeq:",
  OUTBOX: "outbox:",
  LOCATION_SHARING: "locationSharing:",
});

export const SecureStorageKey = Object.freeze({
  DEVICE_KEY: "deviceKey",
  TOKEN: "token",
});
