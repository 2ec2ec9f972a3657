import { connectMember, getCrewRow, openTab } from "./support/crew.js";
import expectNoSeriousViolations from "./support/expectNoSeriousViolations.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getHeading } from "./support/phoneScreens.js";

const DESTINATION = { name: "Mill Valley", lat: 37.90604, lon: -122.54498 };
const FIX = { lat: 37.8, lon: -122.46, speedMps: 17.2 };

/** Records `window.open` calls in `window.openedUrls`, so that no request leaves the machine. */
const recordOpenedUrls = ({ page }) =>
  page.addInitScript(() => {
    window.openedUrls = [];
    window.open = (url) => window.openedUrls.push(url);
  });

test("the owner opens member sheets, removes one member, and blocks and unblocks another", async ({
  server,
  openOwnerTrip,
}) => {
  const { page, trip } = await openOwnerTrip({
    trip: { destination: DESTINATION },
    locale: "de-DE",
  });
  const pressButton = (name) => getButton(page, name).click();
  const socket = await connectMember(server.url, trip, "Ria");
  socket.sendFix(FIX);

  await page.getByRole("button", { name: /^Ria, / }).click();
  const sheet = page.getByRole("dialog", { name: "Ria", exact: true });
  await expect(sheet).toContainText("14 km from Mill Valley");
  await expect(sheet.getByRole("group", { name: "Distance: 4,5 km" })).toBeInViewport();
  await expect(sheet.getByRole("group", { name: "Speed: 62 km/h" })).toBeVisible();
  await expectNoSeriousViolations(page);
  await sheet.getByRole("button", { name: "Dismiss" }).click({ position: { x: 20, y: 200 } });
  await expect(sheet).toHaveCount(0);

  const tomSocket = await connectMember(server.url, trip, "Tom");
  await openTab(page, "Crew");
  await getCrewRow(page, "Tom").click();
  await pressButton("Remove");
  await expect(getHeading(page, "Remove Tom?")).toBeVisible();
  expect(tomSocket.closeCode).toBeNull();
  await pressButton("Remove");
  expect(await tomSocket.closed).toBe(4403);
  await expect(getCrewRow(page, "Tom")).toHaveCount(0);
  await expect(getHeading(page, "Blocked")).toHaveCount(0);

  await getCrewRow(page, "Ria").click();
  await pressButton("Block");
  await expect(getHeading(page, "Block Ria?")).toBeVisible();
  await pressButton("Block");
  expect(await socket.closed).toBe(4403);
  await pressButton("New code");
  await expect(page.getByTestId("crew-list")).toContainText(
    new RegExp(`the code (?!${trip.code})`),
  );
  await expect(getHeading(page, "Blocked")).toBeVisible();
  await expectNoSeriousViolations(page);

  await pressButton("Unblock Ria");
  await expect(getHeading(page, "Blocked")).toHaveCount(0);
});

test("the join page uses miles in the US, and opens walking routes in Hike mode", async ({
  server,
  joinInBrowser,
}) => {
  const { owner, trip } = await server.createTrip({ mode: "hike" });
  (await owner.connect(trip.id)).sendFix(FIX);
  const { page } = await joinInBrowser(trip, { locale: "en-US", prepare: recordOpenedUrls });

  await openTab(page, "Crew");
  await expect(getCrewRow(page, "Jo")).toContainText("Owner · 2.8 mi away");
  await getCrewRow(page, "Jo").click();
  const buttons = page.getByTestId("member-details").getByRole("button");
  await expect(buttons).toHaveText(["Apple Maps", "Google Maps", "Waze"]);
  await expectNoSeriousViolations(page);
  for (const button of await buttons.all()) await button.click();
  expect(await page.evaluate(() => window.openedUrls)).toEqual([
    "https://maps.apple.com/?daddr=37.80000,-122.46000&dirflg=w",
    "https://www.google.com/maps/dir/?api=1&destination=37.80000%2C-122.46000&travelmode=walking&dir_action=navigate",
    "https://waze.com/ul?ll=37.80000,-122.46000&navigate=yes",
  ]);
});
