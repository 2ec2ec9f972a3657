/** Text limits, in Unicode code points. */
export const MAX_DISPLAY_NAME_LENGTH = 24;
export const MAX_TRIP_NAME_LENGTH = 40;
export const MAX_DESTINATION_NAME_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 1000;
export const MIN_PLACE_QUERY_LENGTH = 3;
export const MAX_PLACE_QUERY_LENGTH = 100;

export const FREE_TRIP_COUNT = 3;
export const TRIP_DURATION_MS = 24 * 60 * 60 * 1000;
export const CLOSED_TRIP_LIST_LENGTH = 10;

export const DEFAULT_MESSAGE_PAGE_SIZE = 50;
export const MAX_MESSAGE_PAGE_SIZE = 200;

/** A member whose newest fix is older than this is offline, and such a fix is ignored. */
export const MAX_FIX_AGE_MS = 3 * 60 * 1000;

export const MAX_TRANSMISSION_MS = 60_000;
export const FLOOR_IDLE_TIMEOUT_MS = 3000;
