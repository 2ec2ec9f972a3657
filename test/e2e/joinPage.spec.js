import { getComposer, getMessage, sendMessage } from "./support/chat.js";
import { getCrewRow, openTab } from "./support/crew.js";
import expectNoSeriousViolations from "./support/expectNoSeriousViolations.js";
import { expect, submitJoinForm, test } from "./support/fixtures.js";
import {
  getButton,
  getField,
  getHeading,
  getToast,
  selectTripMenuItem,
} from "./support/phoneScreens.js";

const WIDE_VIEWPORT = { width: 900, height: 700 };

const getBanner = (page) => page.getByText("Keep this tab open to stay visible.", { exact: true });

const fetchGuests = async (owner, trip) => {
  const { members } = await owner.call("GET", `/trips/${trip.id}`);
  return members.filter(({ role }) => role === "member");
};

const confirmLeave = (page) =>
  getButton(page.getByRole("dialog", { name: "Leave this trip?" }), "Leave").click();

/** Safari on iOS keeps the window's size under its keyboard, and changes only the visual viewport. */
const setVisualViewport = (page, bounds) =>
  page.evaluate((values) => {
    for (const [name, value] of Object.entries(values)) {
      Object.defineProperty(window.visualViewport, name, { value, configurable: true });
    }
    window.visualViewport.dispatchEvent(new Event("resize"));
  }, bounds);

test("a guest joins from a link, sets the tone, reloads as the same member and leaves", async ({
  server,
  openJoinPage,
}) => {
  const { owner, trip } = await server.createTrip();
  const ownerSocket = await owner.connect(trip.id);
  const { page } = await openJoinPage({ code: trip.code.toLowerCase() });

  await test.step("the page has a title, icons, a link preview and a link to the app", async () => {
    await expect(getField(page, "Trip code")).toHaveValue(trip.code);
    await expect(page).toHaveTitle("Join your crew · Roamcall");
    const imageUrls = await page
      .locator("link[rel$=icon], meta[property='og:image']")
      .evaluateAll((elements) => elements.map(({ href, content }) => href ?? content));
    const responses = await Promise.all(imageUrls.map((url) => page.request.get(url)));
    expect(responses.map((response) => response.headers()["content-type"])).toEqual([
      "image/png",
      "image/svg+xml",
      "image/png",
    ]);
    await expect(page.getByRole("link", { name: "Open in the app" })).toHaveAttribute(
      "href",
      `roamcall://j/${trip.code}`,
    );
    await expectNoSeriousViolations(page);
  });

  await test.step("the trip has the phone's tabs, and the title counts unread messages", async () => {
    await submitJoinForm(page, "Ria");
    await expect(getBanner(page)).toBeVisible();
    await expect(page.getByRole("tab")).toHaveText(["Map", "Crew", "Chat"]);
    await ownerSocket.waitForEvent("loc.update");
    await ownerSocket.sendMessage("Welcome");
    await expect(page).toHaveTitle("(1) Coast weekend · Roamcall");
    await expectNoSeriousViolations(page);
  });

  await test.step("a reload keeps the member and the tone setting, also after a new code", async () => {
    await selectTripMenuItem(page, "Turn on the incoming tone");
    await expect(getToast(page, "Incoming tone is on")).toBeVisible();
    const { code } = (await owner.call("POST", `/trips/${trip.id}/code`)).trip;
    await expect(page).toHaveURL(`/j/${code}`);
    await page.reload();
    await selectTripMenuItem(page, "Turn off the incoming tone");
    expect(await fetchGuests(owner, trip)).toMatchObject([{ displayName: "Ria", state: "active" }]);
  });

  await test.step("Leave returns to the form, and a reload does not rejoin", async () => {
    await selectTripMenuItem(page, "Leave");
    await confirmLeave(page);
    await ownerSocket.waitForEvent("member.removed");
    await page.reload();
    await expect(getField(page, "Your name")).toHaveValue("Ria");
    expect(await fetchGuests(owner, trip)).toMatchObject([{ state: "left" }]);
  });
});

test("a wide window has a side panel, and screens for a removal and the trip's end", async ({
  server,
  joinInBrowser,
}) => {
  const { owner, trip } = await server.createTrip();
  const { page } = await joinInBrowser(trip, { viewport: WIDE_VIEWPORT });
  await expect(page.getByRole("tab")).toHaveText(["Crew", "Chat"]);
  await getCrewRow(page, "Jo").click();
  await getButton(page.getByRole("dialog", { name: "Member details" }), "Close").click();

  await (await owner.connect(trip.id)).sendMessage("Welcome");
  await page.getByRole("tab", { name: "Chat, 1 unread" }).click();
  await expect(getMessage(page, "Welcome")).toBeVisible();
  await expect(getBanner(page)).toBeVisible();
  await expectNoSeriousViolations(page);

  await test.step("the tab and the draft survive a change of layout", async () => {
    await getComposer(page).fill("Half a thought");
    await page.setViewportSize({ ...WIDE_VIEWPORT, width: WIDE_VIEWPORT.width - 1 });
    await expect(page.getByRole("tab")).toHaveText(["Map", "Crew", "Chat"]);
    await expect(getComposer(page)).toHaveValue("Half a thought");
    await page.setViewportSize(WIDE_VIEWPORT);
  });

  await test.step("a removed guest can rejoin from the empty form", async () => {
    const [{ userId }] = await fetchGuests(owner, trip);
    await owner.call("POST", `/trips/${trip.id}/members/${userId}/remove`);
    await expect(getHeading(page, "You were removed")).toBeVisible();
    await getButton(page, "Join another trip").click();
    await expect(page).toHaveURL("/");
    await expect(getField(page, "Trip code")).toHaveValue("");
    await getField(page, "Trip code").fill(trip.code);
    await submitJoinForm(page, "Ria");
    await expect(getCrewRow(page, "Jo")).toBeVisible();
  });

  await test.step("an ended trip keeps its chat through a reload", async () => {
    await owner.call("POST", `/trips/${trip.id}/close`);
    await expect(getHeading(page, "Trip ended")).toBeVisible();
    await expectNoSeriousViolations(page);
    await page.reload();
    await getButton(page, "Read the chat").click();
    await expect(getMessage(page, "Welcome")).toBeVisible();
  });
});

test("a link to another trip opens its Join form, and the menu opens the app", async ({
  server,
  joinInBrowser,
}) => {
  const { trip } = await server.createTrip();
  const { trip: otherTrip } = await server.createTrip({ name: "Ridge loop" });
  const { page, context } = await joinInBrowser(trip);

  await page.goto(`/j/${otherTrip.code}`);
  await expect(getField(page, "Trip code")).toHaveValue(otherTrip.code);
  await page.getByRole("button", { name: "Back to Coast weekend" }).click();
  await expect(getHeading(page, "Coast weekend")).toBeVisible();
  await expect(page).toHaveURL(`/j/${trip.code}`);

  await page.goto(`/j/${otherTrip.code}`);
  await getButton(page, "Join trip").click();
  await getButton(page, "Switch").click();
  await expect(getHeading(page, "Ridge loop")).toBeVisible();

  // A link to an app makes no request, so only the DevTools protocol reports it.
  const session = await context.newCDPSession(page);
  const requestedUrls = [];
  session.on("Page.frameRequestedNavigation", ({ url }) => requestedUrls.push(url));
  await session.send("Page.enable");
  await selectTripMenuItem(page, "Open in the app");
  await expect.poll(() => requestedUrls).toEqual([`roamcall://j/${otherTrip.code}`]);
  await expect(getBanner(page)).toBeVisible();
});

test("one tab is active at a time, and both are the same member", async ({
  server,
  joinInBrowser,
}) => {
  const { owner, trip } = await server.createTrip();
  const { page: firstTab, context } = await joinInBrowser(trip);
  const secondTab = await context.newPage();
  const socketPromise = secondTab.waitForEvent("websocket");
  await secondTab.goto("/");
  await openTab(secondTab, "Chat");
  await sendMessage(secondTab, "From the second tab");
  const secondTabSocket = await socketPromise;

  await getButton(firstTab, "Use this tab").click();
  await expect(getHeading(secondTab, "Already open in another tab")).toBeVisible();
  await expect.poll(() => secondTabSocket.isClosed()).toBe(true);
  await openTab(firstTab, "Chat");
  await expect(getMessage(firstTab, "From the second tab")).toBeVisible();

  await firstTab.close();
  await expect(getBanner(secondTab)).toBeVisible();
  expect(await fetchGuests(owner, trip)).toHaveLength(1);
});

test("an insecure origin says that location and voice need HTTPS, and chat works", async ({
  server,
  joinInBrowser,
}) => {
  const { owner, trip } = await server.createTrip();
  const ownerSocket = await owner.connect(trip.id);
  const { page } = await joinInBrowser(trip, {
    baseURL: server.url.replace("127.0.0.1", "roamcall.test"),
  });
  const notice = page.getByText("Location and voice need HTTPS");
  await expect(notice).toBeVisible();
  await ownerSocket.waitForEvent("member.updated", ({ member }) => !member.locationEnabled);

  await openTab(page, "Chat");
  await sendMessage(page, "No HTTPS here");
  expect((await ownerSocket.waitForEvent("chat.message")).message.text).toBe("No HTTPS here");

  await page.goto("/j/AAAAAA");
  await expect(getField(page, "Trip code")).toBeVisible();
  await expect(notice).toBeVisible();
});

test("the on-screen keyboard never covers the composer", async ({ server, joinInBrowser }) => {
  const { trip } = await server.createTrip();
  const { page } = await joinInBrowser(trip, { isMobile: true, hasTouch: true });
  const tabBar = page.getByRole("tablist");
  await openTab(page, "Chat");
  await getComposer(page).tap();

  await test.step("Safari shrinks and pans the visual viewport", async () => {
    await setVisualViewport(page, { offsetTop: 120, height: 400 });
    await expect(tabBar).toBeHidden();
    const { y, height } = await getComposer(page).boundingBox();
    expect(y + height).toBeLessThanOrEqual(120 + 400);
    expect((await getHeading(page, trip.name).boundingBox()).y).toBeGreaterThanOrEqual(120);
    await setVisualViewport(page, { offsetTop: 0, height: 844 });
    await expect(tabBar).toBeVisible();
  });

  await test.step("Chrome resizes a landscape window, and the composer keeps the focus", async () => {
    await page.setViewportSize({ width: 844, height: 390 });
    await page.reload();
    await openTab(page, "Chat");
    await getComposer(page).tap();
    await page.setViewportSize({ width: 844, height: 160 });
    await expect(tabBar).toBeHidden();
    await expect(getComposer(page)).toBeInViewport({ ratio: 1 });
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(tabBar).toBeVisible();
    await expect(getComposer(page)).toBeFocused();
  });
});

test("the page recovers from chunks that failed to download, once the server is reachable", async ({
  server,
  openJoinPage,
}) => {
  const { trip } = await server.createTrip();
  const failingNames = new Set(["TripView", "SheetModal", "LeafletMapView", "healthz"]);
  const isFailingUrl = ({ pathname }) => [...failingNames].some((name) => pathname.includes(name));
  const { page } = await openJoinPage({
    code: trip.code,
    prepare: (client) => client.page.route(isFailingUrl, (route) => route.abort()),
  });
  await submitJoinForm(page, "Ria");
  await expect(getHeading(page, "The trip didn't load")).toBeVisible();
  await getButton(page, "Leave").click();
  await confirmLeave(page);
  await submitJoinForm(page, "Ria");
  await expect(getHeading(page, "The trip didn't load")).toBeVisible();
  failingNames.delete("SheetModal");

  const restoreChunk = async (name) => {
    const reloadPromise = page.waitForRequest((request) => request.isNavigationRequest());
    failingNames.delete(name);
    failingNames.delete("healthz");
    await reloadPromise;
    failingNames.add("healthz");
  };

  await restoreChunk("TripView");
  await expect(getHeading(page, "The map didn't load")).toBeVisible();
  await openTab(page, "Crew");
  await expect(getCrewRow(page, "Jo")).toBeVisible();

  await restoreChunk("LeafletMapView");
  await expect(page.getByRole("link", { name: "OpenStreetMap" })).toBeVisible();
});
