const INITIAL_BACKOFF_MS = 500;
export const MAX_BACKOFF_MS = 5000;

/** Returns an exponential delay for `failureCount` earlier failures, with its upper half jittered. */
export const getBackoffDelayMs = (failureCount) =>
  Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) * (0.5 + Math.random() / 2);
