import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { VectorTile } from "@mapbox/vector-tile";
import Pbf from "pbf";
import { getWorldSize, projectPosition } from "../../common/mercator.js";
import { ProtocolClient } from "../../test/support/ProtocolClient.js";
import { startTestServer } from "../../test/support/startTestServer.js";

let server;
let client;

const startServer = async (environment) => {
  server = await startTestServer({ environment });
  client = new ProtocolClient(server.url);
  await client.signIn("Jo");
};
const requestPlaces = (query) => client.request("GET", `/places?q=${encodeURIComponent(query)}`);

const fetchTile = (position, zoom) => {
  const { x, y } = projectPosition(position, zoom);
  const [tileX, tileY] = [x, y].map((value) => Math.floor(value / getWorldSize(0)));
  return fetch(`${server.url}/basemap/tiles/${zoom}/${tileX}/${tileY}`);
};

describe("with the generated file", () => {
  beforeAll(() => startServer());
  afterAll(() => server.close());

  test("GET /places returns at most 8 places, best first", async () => {
    const { status, body } = await requestPlaces("mun");
    expect(status).toBe(200);
    expect(body).toHaveLength(8);
    expect(body[0]).toEqual({
      name: "Munich",
      region: "Bavaria, Germany",
      lat: 48.13743,
      lon: 11.57549,
    });
  });

  test("GET /places requires a token", async () => {
    const { status } = await new ProtocolClient(server.url).request("GET", "/places?q=mun");
    expect(status).toBe(401);
  });

  test("no log record holds the query", async () => {
    await requestPlaces("zermatt");
    expect(JSON.stringify(server.logRecords)).not.toMatch(/zermatt/i);
  });

  test.each([
    "/places",
    "/places?q=mu",
    "/places?q=%20mu%20",
    `/places?q=${"m".repeat(101)}`,
    "/places?q=munich&q=berlin",
    "/basemap/tiles/9/0/0",
    "/basemap/tiles/2/4/0",
    "/basemap/tiles/2/0/-1",
    "/basemap/tiles/2/0/1.5",
  ])("GET %s is invalid", async (requestPath) => {
    expect(await client.request("GET", requestPath)).toMatchObject({
      status: 400,
      body: { error: { code: "invalid_request" } },
    });
  });

  test("GET /basemap names the overview and its version", async () => {
    expect(await (await fetch(`${server.url}/basemap`)).json()).toEqual({
      provider: "overview",
      version: expect.stringMatching(/^[0-9a-f]{12}$/),
      maxZoom: 8,
    });
  });

  test("a tile is public and cacheable, and has land, borders and towns", async () => {
    const response = await fetchTile({ lat: 47.56, lon: 7.59 }, 8);
    expect(response.headers.get("cache-control")).toContain("immutable");
    const { layers } = new VectorTile(new Pbf(new Uint8Array(await response.arrayBuffer())));
    expect(Object.keys(layers)).toEqual(["land", "borders", "towns"]);
    const townNames = Array.from(
      layers.towns,
      (_, index) => layers.towns.feature(index).properties.name,
    );
    expect(townNames).toContain("Basel");
  });

  test("a tile of open sea is empty", async () => {
    expect((await fetchTile({ lat: 30, lon: -40 }, 8)).status).toBe(204);
  });
});

describe("without the generated file", () => {
  let directory;
  let geodataPath;

  beforeEach(async () => {
    directory = await fs.mkdtemp(path.join(os.tmpdir(), "roamcall-geodata-"));
    geodataPath = path.join(directory, "geodata.sqlite");
  });
  afterEach(async () => {
    await server.close();
    await fs.rm(directory, { recursive: true });
  });

  test("its routes answer 503 until the file exists, and trips still work", async () => {
    await startServer({ GEODATA_PATH: geodataPath });
    for (const requestPath of ["/places?q=mun", "/basemap", "/basemap/tiles/0/0/0"]) {
      const { status, headers, body } = await client.request("GET", requestPath);
      expect([status, body.error.code]).toEqual([503, "service_unavailable"]);
      expect(String(headers["cache-control"])).not.toContain("immutable");
    }
    expect(await fs.readdir(directory)).toEqual([]);
    expect(await client.createTrip()).toMatchObject({ status: "active" });

    await fs.symlink(path.resolve("data/geodata.sqlite"), geodataPath);
    expect((await requestPlaces("mun")).status).toBe(200);
  });

  test("GET /basemap names Google when a key is set", async () => {
    await startServer({ GEODATA_PATH: geodataPath, GOOGLE_MAPS_WEB_API_KEY: "test-key" });
    expect(await client.call("GET", "/basemap")).toEqual({
      provider: "google",
      apiKey: "test-key",
    });
  });
});
