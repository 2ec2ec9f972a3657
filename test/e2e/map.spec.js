import { connectMember, openTab } from "./support/crew.js";
import expectNoSeriousViolations from "./support/expectNoSeriousViolations.js";
import { expect, test } from "./support/fixtures.js";
import { dragMap, getMarker } from "./support/map.js";
import { getButton } from "./support/phoneScreens.js";
import startProtocolSpeech from "./support/startProtocolSpeech.js";

const DESTINATION = { name: "Mill Valley", lat: 37.90604, lon: -122.54498 };
const AT_DESTINATION = { lat: DESTINATION.lat, lon: DESTINATION.lon };
const SACRAMENTO = { lat: 38.58, lon: -121.49 };
const LOS_ANGELES = { lat: 34.05, lon: -118.24 };

test("the map shows each member's state, and its camera fits the crew until the owner pans", async ({
  server,
  openOwnerTrip,
}) => {
  const { page, trip } = await openOwnerTrip({ trip: { destination: DESTINATION } });
  const ria = await connectMember(server.url, trip, "Ria");
  const tom = await connectMember(server.url, trip, "<b>Tom</b>");
  const pin = page.getByRole("img", { name: "Destination: Mill Valley" });

  ria.sendFix({ ...SACRAMENTO, ageMs: 60_000 });
  tom.sendFix(AT_DESTINATION);
  await expect(getMarker(page, "Ria")).toContainText("1 min ago");
  await expect(getMarker(page, "<b>Tom</b>")).toHaveAccessibleName(/Arrived/);
  await expect(getMarker(page, "<b>Tom</b>")).toContainText("<b>Tom</b>");
  await expect(page.getByText("Drive · 1 of 3 arrived").last()).toBeVisible();
  for (const marker of [getMarker(page, "Ria"), getMarker(page, "You"), pin]) {
    await expect(marker).toBeInViewport({ ratio: 1 });
  }

  const endSpeech = await startProtocolSpeech(ria);
  await expect(getMarker(page, "Ria").getByTestId("speaker-pulse")).toBeVisible();
  await expectNoSeriousViolations(page);
  endSpeech();
  await expect(page.getByTestId("speaker-pulse")).toHaveCount(0);

  await dragMap(page, { x: 0, y: 30 });
  ria.sendFix({ ...LOS_ANGELES, speedMps: 25, headingDeg: 140 });
  await expect(getMarker(page, "Ria").getByTestId("heading-arrow")).toBeAttached();
  await expect(getMarker(page, "Ria")).not.toBeInViewport();
  await getButton(page, "Show everyone").click();
  await expect(getMarker(page, "Ria")).toBeInViewport();

  await getButton(page, "Follow me").click();
  await expect(getButton(page, "Follow me, on")).toBeVisible();
  await expect(getMarker(page, "Ria")).not.toBeInViewport();
  await openTab(page, "Crew");
  await openTab(page, "Map");
  await expect(getMarker(page, "You")).toBeInViewport();
  await dragMap(page, { x: 0, y: 30 });
  await expect(getButton(page, "Follow me")).toBeVisible();

  await getButton(page, "Trip mode: Drive").click();
  await page.getByRole("radio", { name: /^Hike/ }).click();
  expect((await ria.waitForEvent("trip.updated")).trip.mode).toBe("hike");
});

test("each of 30 members at one position can be selected, also with the keyboard", async ({
  server,
  joinInBrowser,
}) => {
  const { trip } = await server.createTrip({ destination: DESTINATION });
  for (let index = 1; index < 30; index += 1) {
    (await connectMember(server.url, trip, `Rider ${index}`)).sendFix(AT_DESTINATION);
  }
  const { page } = await joinInBrowser(trip, { position: AT_DESTINATION, reducedMotion: "reduce" });
  const details = page.getByTestId("member-details");
  const groupMarker = page.getByRole("button", { name: /^\d+ more here/ });
  await expect(getMarker(page, "You")).toBeVisible();

  const markers = getMarker(page, ".+");
  const countMembers = async () =>
    (await markers.count()) + parseInt(await groupMarker.getAttribute("aria-label"), 10);
  await expect.poll(countMembers).toBe(30);
  // A trial click fails if another element covers the marker.
  for (const marker of await markers.all()) await marker.click({ trial: true });

  await getMarker(page, "Rider 2").press("Enter");
  await expect(details).toContainText("Rider 2");
  await page.keyboard.press("Escape");
  await groupMarker.click();
  await page.getByRole("button", { name: /^Rider 29/ }).click();
  await expect(details).toContainText("Rider 29");
});

test("a crew on both sides of the antimeridian is shown together", async ({
  server,
  joinInBrowser,
}) => {
  const { owner, trip } = await server.createTrip();
  (await owner.connect(trip.id)).sendFix({ lat: -16.7, lon: -179.88 });
  const { page } = await joinInBrowser(trip, {
    position: { lat: -16.95, lon: 179.92 },
    locale: "de-DE",
  });
  await expect(getMarker(page, "You")).toBeInViewport();
  await expect(getMarker(page, "Jo")).toBeInViewport();
  await expect(page.getByRole("img", { name: "Scale: 5 km" })).toBeVisible();
});

test("a map that loads behind another screen fits the crew once it is shown or resized", async ({
  openOwnerTrip,
}) => {
  const heldRoutes = [];
  const { page } = await openOwnerTrip({
    trip: { destination: DESTINATION },
    prepare: ({ context }) =>
      context.route("**/LeafletMapView-*.js", (route) => heldRoutes.push(route)),
  });
  const pin = page.getByRole("img", { name: "Destination: Mill Valley", includeHidden: true });
  await expect.poll(() => heldRoutes.length).toBe(1);
  await expect(page.getByRole("progressbar", { name: "Loading the map" })).toBeVisible();
  await getButton(page, "Invite").click();
  await expect(page.getByTestId("map-container")).toBeHidden();
  await heldRoutes[0].continue();
  await expect(pin).toBeAttached();

  await page.evaluate(() => window.preview.navigationRef.goBack());
  await expect(pin).toBeInViewport();
  await page.setViewportSize({ width: 320, height: 480 });
  await expect(getMarker(page, "You")).toBeInViewport();
});
