export const TalkState = Object.freeze({
  IDLE: "idle",
  /** The permission, the microphone or the floor is outstanding. */
  STARTING: "starting",
  SPEAKING: "speaking",
});

/** The reasons for which a press ends other than by its release. */
export const TalkFailure = Object.freeze({
  FLOOR_BUSY: "floor_busy",
  FLOOR_REVOKED: "floor_revoked",
  MAX_DURATION: "max_duration",
  NO_CONNECTION: "no_connection",
  CONNECTION_LOST: "connection_lost",
  MICROPHONE_DENIED: "microphone_denied",
  MICROPHONE_UNAVAILABLE: "microphone_unavailable",
  MICROPHONE_INTERRUPTED: "microphone_interrupted",
});

/** The speaker is warned this long before MAX_TRANSMISSION_MS. */
export const DURATION_WARNING_MS = 10_000;
