/** Failures for which no server response carries an `ErrorCode`. */
export const ClientErrorCode = Object.freeze({
  NETWORK_UNAVAILABLE: "network_unavailable",
  REQUEST_TIMEOUT: "request_timeout",
});
