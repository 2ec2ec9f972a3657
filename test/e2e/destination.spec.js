import { connectMember } from "./support/crew.js";
import expectNoSeriousViolations from "./support/expectNoSeriousViolations.js";
import { expect, test } from "./support/fixtures.js";
import { dragMap, getMarker } from "./support/map.js";
import { getButton, getField, signInFromHome } from "./support/phoneScreens.js";

const MILL_VALLEY = { lat: 37.90604, lon: -122.54498 };

const fetchDestination = async (account) =>
  (await account.call("GET", "/trips")).activeTrips[0]?.destination;

test("the owner searches for a town after a failed search, and moves its pin", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({ reducedMotion: "reduce" });
  const account = await signInFromHome(page, server);
  const field = getField(page, "Destination (optional)");
  await getField(page, "Trip name").fill("Coast weekend");
  await getField(page, "Your name").fill("Jo");

  await field.fill("qqqzzz");
  await expect(page.getByText("No places found")).toBeVisible();
  await page.route("**/places?*", (route) => route.abort(), { times: 1 });
  await field.fill("MILL val");
  await expect(page.getByText("Search unavailable")).toBeVisible();
  await getButton(page, "Retry").click();
  const result = page.getByRole("button", { name: /^Mill Valley California/ });
  await expect(result).toBeInViewport();
  await getButton(page, "Start trip").click();
  await expect(page.getByText("Choose a place from the list, or clear this field.")).toBeVisible();
  await expectNoSeriousViolations(page);
  await result.click();

  await getButton(page, "Move the pin").click();
  const picker = page.getByRole("dialog", { name: "Set the pin" });
  await expect(picker).toContainText("37.9060° N, 122.5450° W");
  await expect(picker.getByRole("img", { name: "Scale: 2 mi" })).toBeVisible();
  await expectNoSeriousViolations(page);
  await dragMap(page, { x: 100, y: 0 });
  await getButton(page, "Use this spot").click();
  await getButton(page, "Start trip").click();

  // At zoom level 11, 100 pixels are 0.0687 degrees of longitude.
  await expect
    .poll(() => fetchDestination(account))
    .toEqual({
      name: "Mill Valley",
      lat: expect.closeTo(MILL_VALLEY.lat),
      lon: expect.closeTo(MILL_VALLEY.lon - 0.0687),
    });
});

test("a trip starts without a destination while the search is unavailable", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({ reducedMotion: "reduce" });
  const account = await signInFromHome(page, server);
  await page.route("**/places?*", (route) => route.abort());
  await getField(page, "Trip name").fill("Coast weekend");
  await getField(page, "Your name").fill("Jo");
  await getField(page, "Destination (optional)").fill("mill val");
  await expect(page.getByText("Search unavailable")).toBeVisible();
  await getButton(page, "Start trip").click();
  await expect.poll(() => fetchDestination(account)).toBeNull();
});

test("during a trip, the owner pastes a destination and then removes it", async ({
  server,
  openOwnerTrip,
}) => {
  const { page, trip } = await openOwnerTrip({ reducedMotion: "reduce" });
  (await connectMember(server.url, trip, "Ria")).sendFix(MILL_VALLEY);
  const field = getField(page, "Destination");
  const pin = page.getByRole("img", { name: "Destination: Meeting point" });
  const openDestinationScreen = async () => {
    await getButton(page, "Trip menu").click();
    await page.getByRole("button", { name: /^(Set|Change) destination/ }).click();
    // The menu holds the focus until it has closed.
    await expect(page.getByRole("dialog")).toHaveCount(0);
  };

  await openDestinationScreen();
  await field.fill("https://maps.example.test/Ab12Cd");
  await expect(page.getByText("We can't read this link.")).toBeVisible();
  await field.fill("-122.545, 37.906");
  await expect(page.getByText("latitude first")).toBeVisible();
  await field.fill(`37°54'21.6"N 122°32'42.0"W`);
  await getButton(page, "Save destination").click();
  await expect(pin).toBeInViewport();
  await expect(getMarker(page, "Ria")).toHaveAccessibleName(/Arrived/);

  await openDestinationScreen();
  await getButton(page, "Clear destination").click();
  await getButton(page, "Remove destination").click();
  await expect(getMarker(page, "Ria")).toHaveAccessibleName(/On the way/);
  await expect(pin).toHaveCount(0);
});
