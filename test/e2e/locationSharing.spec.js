import { TRIP_DURATION_MS } from "../../common/limits.js";
import moveNorth from "../support/moveNorth.js";
import selectStoredLocations from "../support/selectStoredLocations.js";
import { getCrewRow, openTab } from "./support/crew.js";
import expectNoSeriousViolations from "./support/expectNoSeriousViolations.js";
import { expect, test } from "./support/fixtures.js";
import { getMarker } from "./support/map.js";
import { getButton, getHeading, getToast, selectTripMenuItem } from "./support/phoneScreens.js";

const DESTINATION = { name: "Mill Valley", lat: 37.90604, lon: -122.54498 };
const START_POSITION = moveNorth(DESTINATION, 6000);

const pressDialogButton = (page, name) =>
  page.getByRole("dialog").getByRole("button", { name }).click();

const listStoredLongitudes = (server) => selectStoredLocations(server).map(({ lon }) => lon);

/** Installs a controllable clock, and counts the page's requests to the Geolocation API. */
const instrumentPage = async ({ page }) => {
  await page.clock.install();
  await page.addInitScript(() => {
    const getCurrentPosition = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    window.positionRequestCount = 0;
    navigator.geolocation.getCurrentPosition = (...parameters) => {
      window.positionRequestCount += 1;
      getCurrentPosition(...parameters);
    };
  });
};

const expectWatchStopped = async (page) => {
  const readRequestCount = () => page.evaluate(() => window.positionRequestCount);
  const requestCount = await readRequestCount();
  expect(requestCount).toBeGreaterThan(0);
  await page.clock.fastForward(60_000);
  expect(await readRequestCount()).toBe(requestCount);
};

test("acceptance check 5: within 100 m of the destination, a member is Arrived on all devices", async ({
  openOwnerTrip,
  joinInBrowser,
}) => {
  const owner = await openOwnerTrip({ trip: { destination: DESTINATION } });
  const ria = await joinInBrowser(owner.trip, { position: START_POSITION });
  await expect(getMarker(owner.page, "Ria")).toHaveAccessibleName("Ria, On the way");

  await ria.setPosition(moveNorth(DESTINATION, 100));
  await expect(getMarker(owner.page, "Ria")).toHaveAccessibleName("Ria, Arrived");
  await expect(owner.page.getByText("1 of 2 arrived").filter({ visible: true })).toBeVisible();
  await openTab(ria.page, "Crew");
  await expect(getCrewRow(ria.page, "Ria (you)")).toContainText("Arrived");

  await test.step("a phone on the Home screen keeps sharing", async () => {
    await getButton(owner.page, "Back").click();
    await expect(owner.page.getByText("Sharing location")).toBeVisible();
    await owner.setPosition(DESTINATION);
    await expect(getCrewRow(ria.page, "Jo")).toContainText("Arrived");
  });
});

test.describe(() => {
  test.use({ serverLimits: { fixBroadcastIntervalMs: 5, fixWriteIntervalMs: 50 } });

  test("acceptance check 9: Leave removes the marker, and no further fix is stored", async ({
    server,
    joinInBrowser,
  }) => {
    const { trip } = await server.createTrip();
    const tom = await joinInBrowser(trip, { displayName: "Tom" });
    const ria = await joinInBrowser(trip, { position: START_POSITION, prepare: instrumentPage });
    await expect(getMarker(tom.page, "Ria")).toBeVisible();
    await expect.poll(() => listStoredLongitudes(server)).toContain(START_POSITION.lon);

    await selectTripMenuItem(ria.page, "Leave");
    await expect(getHeading(ria.page, "Leave this trip?")).toBeVisible();
    await pressDialogButton(ria.page, "Leave");
    await expect(getMarker(tom.page, "Ria")).toHaveCount(0);
    await expect(getToast(tom.page, "Ria left")).toBeVisible();
    await expectWatchStopped(ria.page);
    // A shutdown writes every pending fix.
    await server.restart();
    expect(listStoredLongitudes(server)).not.toContain(START_POSITION.lon);
  });

  test("denied location is Location off until it is granted, and a pause survives a reload", async ({
    server,
    joinInBrowser,
  }) => {
    const { owner, trip } = await server.createTrip();
    const socket = await owner.connect(trip.id);
    const { page, setPermissions } = await joinInBrowser(trip, { permissions: ["microphone"] });
    const notice = page.getByTestId("location-notice").filter({ visible: true });

    await expect(notice).toContainText("Location off");
    await socket.waitForEvent("member.updated", ({ member }) => !member.locationEnabled);
    await notice.getByRole("button", { name: "Turn on" }).click();
    await expect(page.getByRole("dialog")).toContainText("set Location to Allow");
    await pressDialogButton(page, "Try again");
    await expect(page.getByText("Location is still blocked").first()).toBeVisible();

    await openTab(page, "Chat");
    await page.getByRole("textbox", { name: "Message the crew" }).fill("Still here");
    await page.getByRole("button", { name: "Send" }).click();
    await socket.waitForEvent("chat.message");
    await openTab(page, "Crew");
    await expect(getCrewRow(page, "Ria (you)")).toContainText("Location off");
    await expect(page.getByRole("button", { name: /Hold/ })).toBeEnabled();
    await expectNoSeriousViolations(page);

    await setPermissions(["geolocation", "microphone"]);
    await socket.waitForEvent("loc.update");
    await expect(notice).toHaveCount(0);

    await selectTripMenuItem(page, "Pause my location");
    await socket.waitForEvent("loc.remove");
    await socket.drainEvents();
    await page.reload();
    await expect(notice).toContainText("Location paused");
    socket.sendFix(DESTINATION);
    await expect(getMarker(page, "Jo")).toBeVisible();
    expect((await owner.connect(trip.id)).snapshot.fixes).toHaveLength(1);

    await notice.getByRole("button", { name: "Resume" }).click();
    await socket.waitForEvent("member.updated", ({ member }) => member.locationEnabled);
    await expect(getMarker(page, "You")).toBeVisible();
  });

  test("a parked browser is Idle after 6 minutes, and its watch stops at closesAt while offline", async ({
    server,
    joinInBrowser,
  }) => {
    const { owner, trip } = await server.createTrip();
    const socket = await owner.connect(trip.id);
    const { page, proxy } = await joinInBrowser(trip, { hasProxy: true, prepare: instrumentPage });
    await socket.waitForEvent("loc.update");

    for (let minuteCount = 0; minuteCount < 6; minuteCount += 1) {
      await server.advanceClock(60_000);
      const minFixTime = server.clock.now() - 30_000;
      await page.clock.fastForward(5000);
      await socket.waitForEvent("loc.update", ({ fixes }) => fixes[0].at(-1) > minFixTime);
    }
    await expect(getMarker(page, "You")).toHaveAccessibleName("You, Idle");
    const statuses = socket
      .listEvents("member.updated")
      .filter(({ member }) => member.displayName === "Ria")
      .map(({ member }) => member.status);
    expect(statuses).toEqual(["on_the_way", "idle"]);

    proxy.cut();
    await page.clock.fastForward(TRIP_DURATION_MS);
    await expect(page.getByRole("heading", { name: "Trip ended" })).toBeVisible();
    await expectWatchStopped(page);
  });
});
