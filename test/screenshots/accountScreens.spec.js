import {
  createClosedTrip,
  getButton,
  getField,
  getHeading,
  getToast,
  signInFromHome,
  updateSimulation,
} from "../e2e/support/phoneScreens.js";
import { test } from "./fixtures.js";

test("Home, Sign in, Create trip, Share, Paywall and Settings", async ({
  server,
  openPhone,
  device,
  names,
  captureScreen,
}) => {
  const { page, proxy } = await openPhone(device);
  const pressButton = (name) => getButton(page, name).click();
  await getHeading(page, "No trips yet").waitFor();
  await captureScreen(page, "home-empty");
  await pressButton("Create trip");
  await captureScreen(page, "sign-in");
  await pressButton("Back");

  const account = await signInFromHome(page, server);
  await pressButton("Start trip");
  await captureScreen(page, "create-errors");
  await getField(page, "Trip name").fill(names.tripName);
  await getField(page, "Your name").fill(names.ownerName);
  await getField(page, /^Destination/).fill("mill val");
  const firstPlace = getButton(page, /^Mill Valley/).first();
  await firstPlace.scrollIntoViewIfNeeded();
  await captureScreen(page, "create-search");
  await firstPlace.click();
  await pressButton("Move the pin");
  await captureScreen(page, "create-pin");
  await page.keyboard.press("Escape");
  await captureScreen(page, "create");
  await pressButton("Back");
  await captureScreen(page, "create-discard");
  await pressButton("Keep editing");
  await pressButton("Start trip");
  await page.getByTestId("trip-code").waitFor();
  await captureScreen(page, "share");

  await createClosedTrip(account, { name: "Ridge loop", mode: "hike", displayName: null });
  await createClosedTrip(account, { name: "Lake festival", mode: "free", displayName: null });
  await pressButton("Open the map");
  await pressButton("Back");
  await getHeading(page, "Ended").waitFor();
  await captureScreen(page, "home");

  await page.evaluate(() => {
    const { billing } = window.preview.services;
    const { products } = billing;
    billing.products = async () => {
      billing.products = products;
      return [];
    };
  });
  await pressButton("Create trip");
  await captureScreen(page, "paywall-unavailable");
  await pressButton("Close");

  await pressButton("Create trip");
  await captureScreen(page, "paywall");
  await updateSimulation(page, { billingOutcome: "failure" });
  await pressButton("Continue");
  await captureScreen(page, "paywall-failure");
  await updateSimulation(page, { billingOutcome: "success" });
  await pressButton("Retry");
  await getToast(page, "Purchase complete").waitFor();
  await pressButton("Back");
  await captureScreen(page, "home-subscriber");

  await pressButton("Settings");
  await captureScreen(page, "settings");
  await pressButton("Data credits");
  await captureScreen(page, "settings-data-credits");
  await pressButton("Close");
  await pressButton(/^Delete account/);
  await captureScreen(page, "settings-delete-account");
  proxy.dropPackets();
  await getButton(page.getByRole("dialog"), "Delete account").click();
  await captureScreen(page, "request-pending");
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "request-timeout");
  await pressButton("Cancel");
  proxy.cut();
  await pressButton("Back");
  await captureScreen(page, "home-offline");
});

test("Join", async ({ openPhone, device, names, captureScreen }) => {
  const { page, proxy } = await openPhone(device);
  await getButton(page, "Join trip").click();
  await captureScreen(page, "join");
  await getField(page, "Trip code").fill("K7M2QX");
  await getField(page, "Your name").fill(names.guestName);
  await getButton(page, "Join trip").click();
  await captureScreen(page, "join-code-not-found");
  proxy.dropPackets();
  await getButton(page, "Join trip").click();
  await captureScreen(page, "join-pending");
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "join-timeout");
});
