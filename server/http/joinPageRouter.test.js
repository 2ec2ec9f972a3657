import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { ProtocolClient } from "../../test/support/ProtocolClient.js";
import { startTestServer } from "../../test/support/startTestServer.js";

const SCRIPT_PATH = "/assets/index-abc123.js";
// The router never decodes a file, so each variant can hold its own name.
const CONTENTS_BY_PATH = {
  "/index.html": '<meta property="og:image" content="/link-preview.png" />',
  "/link-preview.png": "image",
  [SCRIPT_PATH]: "identity",
  [`${SCRIPT_PATH}.br`]: "br",
  [`${SCRIPT_PATH}.gz`]: "gzip",
};

let webDirectory;
let server;

const startServer = async (environment) => {
  server = await startTestServer({ environment: { WEB_DIRECTORY: webDirectory, ...environment } });
};

const requestPath = (urlPath, headers) =>
  new ProtocolClient(server.url, { headers }).request("GET", urlPath);

const fetchPolicy = async () => {
  const { headers } = await requestPath("/");
  const directives = headers["content-security-policy"].split(";").map((text) => text.split(" "));
  return Object.fromEntries(directives.map(([name, ...sources]) => [name, sources]));
};

beforeAll(async () => {
  webDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "roamcall-web-"));
  await fs.mkdir(path.join(webDirectory, "assets"));
  for (const [filePath, contents] of Object.entries(CONTENTS_BY_PATH)) {
    await fs.writeFile(path.join(webDirectory, filePath), contents);
  }
});
afterEach(() => server.close());
afterAll(() => fs.rm(webDirectory, { recursive: true }));

test("serves one page for every code, and a GET joins nobody", async () => {
  await startServer();
  const owner = new ProtocolClient(server.url);
  const trip = await owner.createTrip();
  const rootResponse = await requestPath("/");
  expect(rootResponse).toMatchObject({
    status: 200,
    headers: { "content-type": "text/html; charset=utf-8", "cache-control": "no-cache" },
  });

  for (const urlPath of [
    `/j/${trip.code}`,
    `/J/${trip.code}/?ref=sms`,
    "/j/AAAAAA",
    "/j/%E0%",
    "/j",
    "/j/AAAAAA/)",
  ]) {
    expect(await requestPath(urlPath)).toEqual({
      ...rootResponse,
      headers: { ...rootResponse.headers, date: expect.any(String) },
    });
  }
  expect((await owner.call("GET", `/trips/${trip.id}`)).members).toHaveLength(1);
});

test("allows no inline script and no other origin, and keeps the code out of referrers", async () => {
  await startServer();
  expect(await fetchPolicy()).toEqual({
    "default-src": ["'none'"],
    "script-src": ["'self'", "'wasm-unsafe-eval'"],
    "style-src": ["'self'", expect.stringMatching(/^'sha256-/)],
    "font-src": ["'self'"],
    "img-src": ["'self'", "data:"],
    "connect-src": ["'self'"],
    "base-uri": ["'none'"],
    "form-action": ["'none'"],
    "frame-ancestors": ["'none'"],
  });
  expect((await requestPath("/j/AAAAAA")).headers["referrer-policy"]).toBe("strict-origin");
});

test("allows Google's tiles if GOOGLE_MAPS_WEB_API_KEY is set", async () => {
  await startServer({ GOOGLE_MAPS_WEB_API_KEY: "key" });
  expect(await fetchPolicy()).toMatchObject({
    "script-src": ["'self'", "'wasm-unsafe-eval'"],
    "img-src": ["'self'", "data:", "https://tile.googleapis.com"],
    "connect-src": ["'self'", "https://tile.googleapis.com"],
  });
});

test("gives the link preview's image the public origin, escaped", async () => {
  await startServer();
  const fetchImageTag = async (host) =>
    (await requestPath("/", { "x-forwarded-proto": "https", "x-forwarded-host": host })).body;
  expect(await fetchImageTag("trips.example")).toContain(
    '"https://trips.example/link-preview.png"',
  );
  expect(await fetchImageTag('a"><b')).toContain('"https://a%22%3E%3Cb/link-preview.png"');
  expect(await requestPath("/link-preview.png")).toMatchObject({
    status: 200,
    headers: {
      "cache-control": "public, max-age=86400",
      "cross-origin-resource-policy": "cross-origin",
    },
  });
});

test.each([
  ["gzip, deflate, br, zstd", "br"],
  ["gzip, deflate", "gzip"],
  ["identity", undefined],
])("answers Accept-Encoding %j with encoding %s, cached for a year", async (accepted, encoding) => {
  await startServer();
  const { headers, body } = await requestPath(SCRIPT_PATH, { "accept-encoding": accepted });
  expect(body).toBe(encoding ?? "identity");
  expect(headers["content-encoding"]).toBe(encoding);
  expect(headers).toMatchObject({
    "content-type": expect.stringContaining("javascript"),
    "cache-control": "public, max-age=31536000, immutable",
    vary: "Accept-Encoding",
  });
});

test("answers a chunk of an earlier release with a 404 that is not cached", async () => {
  await startServer();
  expect(await requestPath("/assets/index-000000.js")).toMatchObject({
    status: 404,
    headers: { "cache-control": "no-store" },
  });
});

test("names the build command if the page has not been built", async () => {
  await startServer({ WEB_DIRECTORY: path.join(webDirectory, "missing") });
  const { status, body } = await requestPath("/");
  expect(status).toBe(503);
  expect(body.error.message).toContain("npm run build");
});
