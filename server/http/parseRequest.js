import { ErrorCode } from "../../common/protocol.js";
import { describeIssues } from "../describeIssues.js";
import { HttpError } from "./HttpError.js";

/** Returns `input`, a request's body or query, as parsed by `schema`, or throws `invalid_request`. */
export const parseRequest = (schema, input) => {
  const { success, data, error } = schema.safeParse(input);
  if (!success) throw new HttpError(ErrorCode.INVALID_REQUEST, describeIssues(error, "body"));
  return data;
};
