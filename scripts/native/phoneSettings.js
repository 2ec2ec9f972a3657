import { parse } from "dotenv";
import { parseServerUrl } from "../../common/serverUrl.js";

const SETTING_NAMES = ["SERVER_URL", "GOOGLE_MAPS_API_KEY", "SENTRY_DSN", "DEV_SERVER_URL"];

/** Matches an assignment with trailing text, which react-native-config would add to the value. */
const TRAILING_TEXT_PATTERN = /^(?:export +)?(\w+) *=.*(?: #.*|[ \t])$/m;

/**
 * Validates `dotenvText`, the content of the phone app's .env, and returns the host of its join
 * links. A debug build needs no SERVER_URL, and then uses "localhost".
 */
export const resolveAppLinkHost = (dotenvText, { isRelease }) => {
  const settings = parse(dotenvText);
  const unknownNames = Object.keys(settings).filter((name) => !SETTING_NAMES.includes(name));
  if (unknownNames.length > 0) {
    throw new Error(
      `${unknownNames.join(", ")} would be compiled into the app. ` +
        `The allowed keys are ${SETTING_NAMES.join(", ")}`,
    );
  }
  const [, malformedName] = TRAILING_TEXT_PATTERN.exec(dotenvText) ?? [];
  if (malformedName) throw new Error(`${malformedName} has a trailing comment or white space`);

  if (!isRelease && !settings.SERVER_URL) return "localhost";
  const options = { settingName: "SERVER_URL", allowsHttp: !isRelease };
  return parseServerUrl(settings.SERVER_URL, options).hostname;
};
