import { parseServerUrl } from "./serverUrl.js";

const settingName = "SERVER_URL";

test("letter case, white space and a trailing slash are ignored", () => {
  expect(parseServerUrl(" HTTPS://Roamcall.Example:8443/ ", { settingName })).toEqual({
    origin: "https://roamcall.example:8443",
    hostname: "roamcall.example",
  });
});

test("http needs allowsHttp", () => {
  const url = "http://localhost:3000";
  expect(parseServerUrl(url, { settingName, allowsHttp: true }).origin).toBe(url);
  expect(() => parseServerUrl(url, { settingName })).toThrow("SERVER_URL must be an https URL");
});

test.each([
  undefined,
  "",
  "roamcall.example",
  "https://roamcall.example/api",
  "https://user@roamcall.example",
])("%j is refused", (value) => {
  expect(() => parseServerUrl(value, { settingName })).toThrow(settingName);
});
