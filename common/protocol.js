export const SOCKET_PATH = "/ws";
export const SOCKET_SUBPROTOCOL = "roamcall.v1";
export const BEARER_SUBPROTOCOL_PREFIX = "bearer.";

/** Response header with the server's clock, in milliseconds since the Unix epoch. */
export const SERVER_TIME_HEADER = "x-server-time";

export const ClientEvent = Object.freeze({
  CHAT_SEND: "chat.send",
  LOCATION_FIX: "loc.fix",
  LOCATION_OFF: "loc.off",
  PTT_START: "ptt.start",
  PTT_END: "ptt.end",
  PING: "ping",
});

export const ServerEvent = Object.freeze({
  TRIP_SNAPSHOT: "trip.snapshot",
  TRIP_UPDATED: "trip.updated",
  TRIP_CLOSED: "trip.closed",
  CHAT_MESSAGE: "chat.message",
  CHAT_REJECTED: "chat.rejected",
  LOCATION_UPDATE: "loc.update",
  LOCATION_REMOVE: "loc.remove",
  MEMBER_UPDATED: "member.updated",
  MEMBER_REMOVED: "member.removed",
  PTT_SPEAKER: "ptt.speaker",
  PTT_BUSY: "ptt.busy",
  PONG: "pong",
  ERROR: "error",
});

/** WebSocket close codes after which a client does not reconnect automatically. */
export const CloseCode = Object.freeze({
  UNAUTHORIZED: 4401,
  MEMBERSHIP_INACTIVE: 4403,
  REPLACED: 4409,
  TRIP_CLOSED: 4410,
});

export const ErrorCode = Object.freeze({
  INVALID_REQUEST: "invalid_request",
  INVALID_RECEIPT: "invalid_receipt",
  UNAUTHORIZED: "unauthorized",
  ALLOWANCE_EXHAUSTED: "allowance_exhausted",
  MEMBER_BLOCKED: "member_blocked",
  OWNER_REQUIRED: "owner_required",
  CODE_NOT_FOUND: "code_not_found",
  MEMBER_NOT_FOUND: "member_not_found",
  TRIP_NOT_FOUND: "trip_not_found",
  ROUTE_NOT_FOUND: "route_not_found",
  TRIP_FULL: "trip_full",
  OWNER_CANNOT_LEAVE: "owner_cannot_leave",
  TRIP_CLOSED: "trip_closed",
  PAYLOAD_TOO_LARGE: "payload_too_large",
  RATE_LIMITED: "rate_limited",
  SERVICE_UNAVAILABLE: "service_unavailable",
});

export const ChatRejectionCode = Object.freeze({
  INVALID_TEXT: "invalid_text",
  RATE_LIMITED: "rate_limited",
  STORAGE_FAILED: "storage_failed",
});

export const MemberStatus = Object.freeze({
  ON_THE_WAY: "on_the_way",
  ARRIVED: "arrived",
  IDLE: "idle",
  OFFLINE: "offline",
});

export const TransmissionEndReason = Object.freeze({
  RELEASED: "released",
  DISCONNECTED: "disconnected",
  IDLE_TIMEOUT: "idle_timeout",
  MAX_DURATION: "max_duration",
});
