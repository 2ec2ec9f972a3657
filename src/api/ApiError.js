/**
 * A failed request. `code` is an `ErrorCode` or a `ClientErrorCode`. Unlike an AxiosError, it holds
 * no URL, header or body, so it is safe to pass to the crash reporter.
 */
export default class ApiError extends Error {
  constructor(code, message) {
    super(message);
    this.name = "ApiError";
    this.code = code;
  }
}
