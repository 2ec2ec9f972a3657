/** Failures for which no server response carries an `ErrorCode`. */
export const ClientErrorCode = Object.freeze({
  NETWORK_UNAVAILABLE: "network_unavailable",
  REQUEST_TIMEOUT: "request_timeout",
  STORE_FAILED: "store_failed",
  RECEIPT_UPLOAD_FAILED: "receipt_upload_failed",
});
