import { PNG } from "pngjs";
import { expect, test } from "./support/fixtures.js";
import { dragMap, getMarker } from "./support/map.js";

const WATER_COLOR = "146,201,230";
const LAND_COLOR = "233,240,221";
const UTAH_DESERT = { lat: 38.85, lon: -109.6 };

/** Runs in the page. Returns the "red,green,blue" of the basemap under the center of `element`. */
const readBasemapColor = (element) => {
  const { x, y, width, height } = element.getBoundingClientRect();
  for (const canvas of document.querySelectorAll("canvas.leaflet-tile-loaded")) {
    const bounds = canvas.getBoundingClientRect();
    const [left, top] = [x + width / 2 - bounds.x, y + height / 2 - bounds.y];
    if (Math.min(left, top) >= 0 && Math.max(left, top) < bounds.width) {
      return canvas.getContext("2d").getImageData(left, top, 1, 1).data.slice(0, 3).join();
    }
  }
  return null;
};

const expectBasemapColor = (page, name, expected) =>
  expect.poll(() => getMarker(page, name).evaluate(readBasemapColor)).toBe(expected);

test("the overview draws land and water, and loads the tiles that failed in a dead zone", async ({
  server,
  joinInBrowser,
}) => {
  const { owner, trip } = await server.createTrip();
  (await owner.connect(trip.id)).sendFix({ lat: 37.7, lon: -122.31 });
  const { page } = await joinInBrowser(trip, {
    position: { lat: 37.765, lon: -122.49 },
    prepare: ({ context }) => context.route("**/basemap/tiles/**", (route) => route.abort()),
  });
  await expect(page.getByText(/^Map unavailable/).first()).toBeVisible();
  await expect(getMarker(page, "Jo")).toBeInViewport();

  await page.context().unrouteAll();
  await expectBasemapColor(page, "Jo", WATER_COLOR);
  await expectBasemapColor(page, "You", LAND_COLOR);
  await expect(
    page.getByText("© OpenStreetMap · GeoNames · Natural Earth", { exact: true }),
  ).toBeVisible();
});

test("far from any town, the overview points to the nearest ones", async ({
  server,
  joinInBrowser,
}) => {
  const { trip } = await server.createTrip();
  const { page } = await joinInBrowser(trip, { position: UTAH_DESERT, locale: "en-US" });
  await expect(page.getByRole("img", { name: /^Moab, 1\d mi away$/ })).toBeInViewport();
});

test.describe("with a Google API key", () => {
  test.use({ serverEnvironment: { GOOGLE_MAPS_WEB_API_KEY: "test-key" } });

  const TILE_IMAGE = PNG.sync.write(new PNG({ width: 256, height: 256 }));

  /** Answers every request for the Map Tiles API inside this process. The first tile fails once. */
  const mockTileApi = (context, requests) =>
    context.route("https://tile.googleapis.com/**", (route) => {
      const { pathname, searchParams } = new URL(route.request().url());
      const [kind] = /createSession|2dtiles|viewport/.exec(pathname);
      const parameters = Object.fromEntries(searchParams);
      const requestCount = requests[kind].push({
        pathname,
        parameters,
        body: route.request().postDataJSON(),
      });
      const responses = {
        createSession: {
          json: {
            session: "session-token",
            expiry: String(Math.round(Date.now() / 1000) + 86_400),
          },
        },
        viewport: { json: { copyright: `Map data ©2026 Source ${requestCount}` } },
        "2dtiles":
          requestCount === 1 ? { status: 503 } : { contentType: "image/png", body: TILE_IMAGE },
      };
      return route.fulfill(responses[kind]);
    });

  test("the join page draws only Google's tiles, with one session and the view's copyright", async ({
    server,
    joinInBrowser,
  }) => {
    const requests = { createSession: [], "2dtiles": [], viewport: [] };
    const overviewUrls = [];
    const { trip } = await server.createTrip();
    const { page } = await joinInBrowser(trip, {
      prepare({ context }) {
        context.on(
          "request",
          (request) =>
            request.url().includes("/basemap/tiles/") && overviewUrls.push(request.url()),
        );
        return mockTileApi(context, requests);
      },
    });

    await expect(
      page.locator("img.leaflet-tile-loaded[src*='/2dtiles/16/10482/25331?']"),
    ).toBeVisible();
    await expect(page.locator("img.leaflet-tile:not(.leaflet-tile-loaded)")).toHaveCount(0);
    const viewportRequestCount = requests.viewport.length;
    await dragMap(page, { x: 0, y: 30 });
    await expect(async () => {
      expect(requests.viewport.length).toBeGreaterThan(viewportRequestCount);
      const expectedText = `Google Maps Map data ©2026 Source ${requests.viewport.length}`;
      expect(await page.getByText(expectedText, { exact: true }).isVisible()).toBe(true);
    }).toPass();

    const { zoom, west, east } = requests.viewport.at(-1).parameters;
    expect([zoom, west < -122.4194, east > -122.4194]).toEqual(["16", true, true]);
    expect(requests.createSession).toEqual([
      {
        pathname: "/v1/createSession",
        parameters: { key: "test-key" },
        body: { mapType: "roadmap", language: "en-GB", region: "GB" },
      },
    ]);
    for (const { parameters } of requests["2dtiles"]) {
      expect(parameters).toEqual({ session: "session-token", key: "test-key" });
    }
    expect(overviewUrls).toEqual([]);
  });
});
