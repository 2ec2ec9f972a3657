import { ErrorCode } from "../../common/protocol.js";
import { HttpError } from "./HttpError.js";

/** Express and its body parser set `status`. Their messages quote the input, so none is passed on. */
const toClientError = (error, { maxPayloadBytes }) => {
  if (error instanceof HttpError) return error;
  if (error.status === 413) {
    return new HttpError(
      ErrorCode.PAYLOAD_TOO_LARGE,
      `body must be at most ${maxPayloadBytes} bytes`,
    );
  }
  if (error.status >= 400 && error.status < 500) {
    const message = error.type ? "body must be a JSON object in UTF-8" : "The request is malformed";
    return new HttpError(ErrorCode.INVALID_REQUEST, message);
  }
  return null;
};

/** Express recognizes an error handler by its four parameters. */
export const createErrorHandler =
  ({ config, logger }) =>
  (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const clientError = toClientError(error, config.limits);
    if (!clientError) {
      logger.error({ error, method: request.method, route: request.route?.path }, "Request failed");
    }
    const { status, headers, code, message } =
      clientError ??
      new HttpError(ErrorCode.SERVICE_UNAVAILABLE, "The request failed on the server");
    response.status(status).set(headers).json({ error: { code, message } });
  };
