import pino from "pino";

/** Other properties of an error can hold user data, such as a request body or query parameters. */
const serializeError = ({ name, code, stack }) => ({ name, code, stack });

export const createLogger = (level, destination) =>
  pino({ level, serializers: { error: serializeError } }, destination);
