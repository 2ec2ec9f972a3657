import { ErrorCode } from "@common/protocol";

const TRANSIENT_CODES = [ErrorCode.SERVICE_UNAVAILABLE, ErrorCode.RATE_LIMITED];

/** Returns false if the server would refuse the same request again. */
const isRetryableError = ({ code }) =>
  TRANSIENT_CODES.includes(code) || !Object.values(ErrorCode).includes(code);

export default isRetryableError;
