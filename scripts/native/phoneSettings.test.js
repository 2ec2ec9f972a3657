import { readFileSync } from "node:fs";
import { resolveAppLinkHost } from "./phoneSettings.js";

const DEBUG = { isRelease: false };
const RELEASE = { isRelease: true };

test("a debug build needs no .env, and accepts .env.example unchanged", () => {
  expect(resolveAppLinkHost("", DEBUG)).toBe("localhost");
  expect(resolveAppLinkHost(readFileSync(".env.example", "utf8"), DEBUG)).toBe("localhost");
});

test.each([
  "SERVER_URL=https://go.example.com",
  'export SERVER_URL = "HTTPS://Go.Example.com:8443/"\n',
  "# Production # 2\r\nSERVER_URL=https://go.example.com\r\nSENTRY_DSN=\r\n",
])("a release build takes the link host from %j", (dotenvText) => {
  expect(resolveAppLinkHost(dotenvText, RELEASE)).toBe("go.example.com");
});

test.each(["", "http://go.example.com", "go.example.com", "https://go.example.com/api"])(
  "a release build refuses the SERVER_URL %j",
  (serverUrl) => {
    expect(() => resolveAppLinkHost(`SERVER_URL=${serverUrl}`, RELEASE)).toThrow(
      `SERVER_URL must be an https URL with no path, but is "${serverUrl}"`,
    );
  },
);

test("every build refuses a key that is not an app setting, without printing its value", () => {
  expect(() => resolveAppLinkHost("SENTRY_AUTH_TOKEN=hunter2", DEBUG)).toThrow(
    /^SENTRY_AUTH_TOKEN would be compiled into the app(?!.*hunter2)/,
  );
});

test.each(["GOOGLE_MAPS_API_KEY=abc # iOS", "GOOGLE_MAPS_API_KEY=abc \n", "GOOGLE_MAPS_API_KEY= "])(
  "every build refuses the trailing text in %j",
  (dotenvText) => {
    expect(() => resolveAppLinkHost(dotenvText, DEBUG)).toThrow(
      "GOOGLE_MAPS_API_KEY has a trailing",
    );
  },
);
