import { ErrorCode } from "../../common/protocol.js";
import { describeIssues } from "../describeIssues.js";
import { HttpError } from "./HttpError.js";

/** Returns `input`, a request's body or query, as parsed by `schema`, or throws `invalid_request`. */
export const parseRequest = (schema, input) => {
  // express.json leaves the body undefined if it is absent or has another media type.
  if (input === undefined) {
    const message = "body must be a JSON object, sent with Content-Type: application/json";
    throw new HttpError(ErrorCode.INVALID_REQUEST, message);
  }
  const { success, data, error } = schema.safeParse(input);
  if (!success) throw new HttpError(ErrorCode.INVALID_REQUEST, describeIssues(error, "body"));
  return data;
};
