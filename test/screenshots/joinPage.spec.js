import { DEMO_OWNER_POSITION, DEMO_TRIP } from "../../dev/demo/demoTrip.js";
import { sendMessage } from "../e2e/support/chat.js";
import { getCrewRow, openTab } from "../e2e/support/crew.js";
import { submitJoinForm } from "../e2e/support/fixtures.js";
import { getButton, getField, getHeading } from "../e2e/support/phoneScreens.js";
import addDemoCrew from "./addDemoCrew.js";
import { test } from "./fixtures.js";

test("the join page", async ({ demoServer, openJoinPage, device, names, captureScreen }) => {
  const { owner, trip } = await demoServer.createTrip({
    ...DEMO_TRIP,
    name: names.tripName,
    displayName: names.ownerName,
  });
  (await owner.connect(trip.id)).sendFix(DEMO_OWNER_POSITION);
  const { page } = await openJoinPage({ ...device, code: trip.code });
  await getField(page, "Your name").waitFor();
  await captureScreen(page, "browser-join");

  await submitJoinForm(page, names.guestName);
  await addDemoCrew(demoServer, trip);
  await page
    .getByText(/1 of 7 arrived/)
    .first()
    .waitFor({ timeout: 90_000 });
  await page
    .getByText(/is speaking$/)
    .first()
    .waitFor({ timeout: 90_000 });
  await captureScreen(page, "browser-map");
  await openTab(page, "Chat");
  await sendMessage(page, "Thanks, we're 15 minutes out");
  await captureScreen(page, "browser-chat");
  await openTab(page, "Crew");
  await captureScreen(page, "browser-crew");
  await getCrewRow(page, "Ria").click();
  await captureScreen(page, "browser-member");
  await page.keyboard.press("Escape");
  await getButton(page, "Trip menu").click();
  await captureScreen(page, "browser-menu");
  await page.keyboard.press("Escape");

  await owner.call("POST", `/trips/${trip.id}/close`);
  await getHeading(page, "Trip ended").waitFor();
  await captureScreen(page, "browser-trip-ended");
});

test("the join page's notices", async ({
  server,
  openJoinPage,
  joinInBrowser,
  device,
  names,
  captureScreen,
}) => {
  const { trip } = await server.createTrip({ name: names.tripName });
  const { page, context } = await joinInBrowser(trip, { ...device, displayName: names.guestName });
  await page.goto("/j/K7M2QX");
  await captureScreen(page, "browser-other-trip");
  await getButton(page, "Join trip").click();
  await captureScreen(page, "browser-switch-confirmation");
  await (await context.newPage()).goto("/");
  await getButton(page, "Use this tab").waitFor();
  await page.bringToFront();
  await captureScreen(page, "browser-inactive-tab");

  const baseURL = server.url.replace("127.0.0.1", "roamcall.test");
  const { page: insecurePage } = await openJoinPage({ ...device, baseURL, code: trip.code });
  await captureScreen(insecurePage, "browser-insecure-origin");
});
