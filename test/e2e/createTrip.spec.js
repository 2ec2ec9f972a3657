import decodeQrCode from "jsqr";
import { PNG } from "pngjs";
import expectNoSeriousViolations from "./support/expectNoSeriousViolations.js";
import { expect, test } from "./support/fixtures.js";
import {
  fetchUser,
  getButton,
  getField,
  getHeading,
  getToast,
  signInFromHome,
} from "./support/phoneScreens.js";

const readQrCode = async (page) => {
  const screenshot = await page.getByRole("img", { name: "QR code of the join link" }).screenshot();
  const { data, width, height } = PNG.sync.read(screenshot);
  return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data;
};

test("acceptance check 1: a first trip shows a 6-character code and leaves 2 of 3 free trips", async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await expect(getHeading(page, "No trips yet")).toBeVisible();
  await expectNoSeriousViolations(page);

  await getButton(page, "Create trip").click();
  await expect(getButton(page, "Sign in")).toBeVisible();
  await expectNoSeriousViolations(page);
  await getButton(page, "Sign in").click();

  await getField(page, "Trip name").fill("x".repeat(41));
  await getButton(page, "Start trip").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Use 40 characters or fewer",
    "Enter your name",
  ]);
  await expect(getField(page, "Trip name")).toBeFocused();
  await expect(page.getByRole("radio", { name: /^Drive/ })).toBeChecked();
  await expectNoSeriousViolations(page);

  await getField(page, "Trip name").fill("Coast weekend");
  await getField(page, "Your name").fill("Jo");
  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();
  // The request is held, so that both taps land on the form.
  const heldRoutes = [];
  await page.route("**/trips", (route) => heldRoutes.push(route), { times: 1 });
  await getButton(page, "Start trip").dblclick();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();
  await expect(page.getByTestId("trip-code")).toHaveText(/^[A-Z2-9]{6}$/);

  await getButton(page, "Open the map").click();
  await getButton(page, "Back").click();
  await expect(page.getByText("2 of 3 free trips left")).toBeVisible();
  await expect(getButton(page, /^Coast weekend/)).toHaveCount(1);

  await getButton(page, "Create trip").click();
  await expect(getField(page, "Trip name")).toBeEmpty();
  await expect(getField(page, "Your name")).toHaveCount(0);
});

test("a lost response times out with Retry, which spends one free trip and keeps later edits", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone();
  const account = await signInFromHome(page, server);
  await getField(page, "Trip name").fill("Ridge loop");
  await getField(page, "Your name").fill("Jo");

  // The server receives the request, and its response is never delivered.
  await page.route("**/trips", (route) => route.fetch(), { times: 1 });
  await getButton(page, "Start trip").click();
  await expect(getButton(page, "Start trip")).toHaveAttribute("aria-busy", "true");
  await expect(page.getByRole("alert")).toContainText("This is taking too long", {
    timeout: 30_000,
  });
  expect(await fetchUser(account)).toMatchObject({ freeTripsUsed: 1 });

  await page.getByRole("radio", { name: /^Hike/ }).click();
  await getButton(page, "Retry").click();
  const code = await page.getByTestId("trip-code").innerText();
  const { activeTrips } = await account.call("GET", "/trips");
  expect(activeTrips).toMatchObject([{ name: "Ridge loop", mode: "hike", code }]);
  expect(await fetchUser(account)).toMatchObject({ freeTripsUsed: 1 });
});

test("Share reopens from the trip, and its QR code, Copy and Share carry the join link", async ({
  server,
  openOwnerTrip,
}) => {
  const { page, trip } = await openOwnerTrip({
    permissions: ["geolocation", "clipboard-read", "clipboard-write"],
  });
  const link = `${server.url}/j/${trip.code}`;
  await getButton(page, "Invite").click();
  await expect(page.getByTestId("trip-code")).toHaveText(trip.code);
  expect(await readQrCode(page)).toBe(link);

  await getButton(page, "Copy").click();
  await expect(getToast(page, "Link copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link);
  await expectNoSeriousViolations(page);

  // Chromium on Linux has no share sheet.
  await page.evaluate(() => {
    navigator.share = async (shareData) => Object.assign(window, { shareData });
  });
  await getButton(page, "Share").click();
  expect(await page.evaluate(() => window.shareData)).toEqual({
    title: trip.name,
    text: expect.stringContaining(trip.code),
    url: link,
  });

  await getButton(page, "Close").click();
  await expect(page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
});
