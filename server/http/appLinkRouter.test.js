import { startTestServer } from "../../test/support/startTestServer.js";

const APPLE_PATH = "/.well-known/apple-app-site-association";
const ANDROID_PATH = "/.well-known/assetlinks.json";
const APPLE_APP_ID = "ABCDE12345.app.roamcall";
const FINGERPRINTS = ["AB", "0F"].map((byte) => Array(32).fill(byte).join(":"));

let server;

const requestFile = (filePath) => fetch(server.url + filePath, { redirect: "manual" });

afterEach(() => server.close());

test("serves both association files as JSON, without a token or a redirect", async () => {
  server = await startTestServer({
    environment: { APPLE_APP_ID, ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINTS.join(",") },
  });
  const responses = await Promise.all([APPLE_PATH, ANDROID_PATH].map(requestFile));
  for (const response of responses) {
    expect(response.status).toBe(200);
    expect(response.headers.get("content-type")).toMatch(/^application\/json/);
  }
  expect(await responses[0].json()).toEqual({
    applinks: { details: [{ appIDs: [APPLE_APP_ID], components: [{ "/": "/j/*" }] }] },
  });
  expect(await responses[1].json()).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "app.roamcall",
        sha256_cert_fingerprints: FINGERPRINTS,
      },
    },
  ]);
});

test("answers 404 for a platform that is not configured", async () => {
  server = await startTestServer();
  expect((await requestFile(APPLE_PATH)).status).toBe(404);
  expect((await requestFile(ANDROID_PATH)).status).toBe(404);
});
