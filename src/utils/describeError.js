import { ErrorCode } from "@common/protocol";
import { ClientErrorCode } from "./clientErrorCodes";

const ERROR_TEXTS = {
  [ClientErrorCode.NETWORK_UNAVAILABLE]: "No connection. Check your signal and try again.",
  [ClientErrorCode.REQUEST_TIMEOUT]: "This is taking too long. Check your signal and try again.",
  [ClientErrorCode.STORE_FAILED]: "There was a problem with the store.",
  [ClientErrorCode.RECEIPT_UPLOAD_FAILED]:
    "Your purchase isn't on your account yet. Retrying won't charge you again.",
  [ErrorCode.SERVICE_UNAVAILABLE]: "Roamcall is unavailable right now. Try again in a moment.",
  [ErrorCode.CODE_NOT_FOUND]: "Code not found",
  [ErrorCode.TRIP_CLOSED]: "Trip has ended",
  [ErrorCode.MEMBER_BLOCKED]: "You can't join this trip",
  [ErrorCode.TRIP_FULL]: "This trip is full. Ask the owner to make room.",
  [ErrorCode.RATE_LIMITED]: "Too many attempts. Wait a few minutes and try again.",
  [ErrorCode.UNAUTHORIZED]: "You've been signed out.",
  [ErrorCode.ALLOWANCE_EXHAUSTED]: "You've used your free trips.",
  [ErrorCode.INVALID_RECEIPT]: "We couldn't confirm this purchase. Try Restore.",
  [ErrorCode.OWNER_REQUIRED]: "Only the trip's owner can do that.",
  [ErrorCode.OWNER_CANNOT_LEAVE]: "You own this trip. End it instead.",
  [ErrorCode.MEMBER_NOT_FOUND]: "That person is no longer in this trip.",
  [ErrorCode.TRIP_NOT_FOUND]: "You're no longer in this trip.",
};

/** Returns the text that users see for `error.code`. */
const describeError = (error) => ERROR_TEXTS[error.code] ?? "Something went wrong. Try again.";

export default describeError;
