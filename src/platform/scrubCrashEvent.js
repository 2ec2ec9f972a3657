import { ErrorCode } from "@common/protocol";
import { ClientErrorCode } from "@utils/clientErrorCodes";

const ALLOWED_EVENT_KEYS = [
  "debug_meta",
  "dist",
  "environment",
  "event_id",
  "level",
  "platform",
  "release",
  "sdk",
  "timestamp",
];
const ALLOWED_CONTEXT_KEYS = ["app", "device", "os"];
const KNOWN_ERROR_CODES = Object.values({ ...ErrorCode, ...ClientErrorCode });

const pickProperties = (object, keys) =>
  Object.fromEntries(Object.entries(object).filter(([key]) => keys.includes(key)));

/** A stack begins with its message, and Sentry parses a message line that has a URL as a frame. */
const isParsedFromMessage = ({ filename }, message) =>
  filename !== undefined && message.includes(filename.split("/").pop());

const scrubException = ({ type, value: message = "", mechanism, stacktrace }, description) => ({
  type,
  value: description,
  mechanism,
  stacktrace: stacktrace?.frames && {
    frames: stacktrace.frames.filter((frame) => !isParsedFromMessage(frame, message)),
  },
});

/**
 * Sentry's `beforeSend`. No pattern recognizes chat text, so the event is rebuilt from an allowlist:
 * the build, the device, and each error's type and stack. A known error code replaces the message.
 */
const scrubCrashEvent = (event, { originalException }) => {
  const code = originalException?.code;
  const description = KNOWN_ERROR_CODES.includes(code) ? code : "[message removed]";
  return {
    ...pickProperties(event, ALLOWED_EVENT_KEYS),
    contexts: pickProperties(event.contexts ?? {}, ALLOWED_CONTEXT_KEYS),
    exception: {
      values: (event.exception?.values ?? []).map((exception) =>
        scrubException(exception, description),
      ),
    },
  };
};

export default scrubCrashEvent;
