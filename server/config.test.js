import { loadDevConfig } from "../dev/createDevServer.js";
import { loadConfig } from "./config.js";

const options = { rootDirectory: "/srv/roamcall" };

test("no variable is required, and an empty one counts as unset", () => {
  expect(loadConfig({ PORT: "", DATABASE_PATH: "" }, options)).toMatchObject({
    port: 3000,
    host: "127.0.0.1",
    trustProxy: "loopback",
    databasePath: "/srv/roamcall/data/roamcall.sqlite",
    googleMapsWebApiKey: null,
  });
});

test("development has its own database file", () => {
  expect(loadDevConfig({}, options).databasePath).toBe("/srv/roamcall/data/development.sqlite");
});

test.each([
  ["false", false],
  ["2", 2],
  ["loopback, 10.0.0.0/8", "loopback, 10.0.0.0/8"],
])("TRUST_PROXY=%s", (text, expectedValue) => {
  expect(loadConfig({ TRUST_PROXY: text }, options).trustProxy).toBe(expectedValue);
});

test.each([
  ["PORT", "http"],
  ["PORT", "65536"],
  ["TRUST_PROXY", "my proxy"],
  ["LOG_LEVEL", "verbose"],
  ["GOOGLE_MAPS_WEB_API_KEY", "two words"],
  ["APPLE_APP_ID", "app.roamcall"],
  ["ANDROID_CERTIFICATE_FINGERPRINTS", "AB:CD"],
])("%s=%s is refused by name", (name, value) => {
  expect(() => loadConfig({ [name]: value }, options)).toThrow(new RegExp(`^${name} must`));
});
