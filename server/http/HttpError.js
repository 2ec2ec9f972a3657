import { ErrorCode } from "../../common/protocol.js";

const STATUS_BY_CODE = {
  [ErrorCode.INVALID_REQUEST]: 400,
  [ErrorCode.INVALID_RECEIPT]: 400,
  [ErrorCode.UNAUTHORIZED]: 401,
  [ErrorCode.ALLOWANCE_EXHAUSTED]: 402,
  [ErrorCode.MEMBER_BLOCKED]: 403,
  [ErrorCode.OWNER_REQUIRED]: 403,
  [ErrorCode.CODE_NOT_FOUND]: 404,
  [ErrorCode.MEMBER_NOT_FOUND]: 404,
  [ErrorCode.TRIP_NOT_FOUND]: 404,
  [ErrorCode.ROUTE_NOT_FOUND]: 404,
  [ErrorCode.TRIP_FULL]: 409,
  [ErrorCode.OWNER_CANNOT_LEAVE]: 409,
  [ErrorCode.TRIP_CLOSED]: 410,
  [ErrorCode.PAYLOAD_TOO_LARGE]: 413,
  [ErrorCode.RATE_LIMITED]: 429,
  [ErrorCode.SERVICE_UNAVAILABLE]: 503,
};

/** A protocol error. `code` is an `ErrorCode`, and determines the HTTP status. */
export class HttpError extends Error {
  constructor(code, message, headers = {}) {
    super(message);
    this.name = "HttpError";
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.headers = headers;
  }
}
