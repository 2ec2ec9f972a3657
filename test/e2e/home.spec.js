import expectNoSeriousViolations from "./support/expectNoSeriousViolations.js";
import { expect, test } from "./support/fixtures.js";
import {
  createAccountClient,
  createClosedTrip,
  getButton,
  getField,
  getHeading,
  getToast,
  signInFromHome,
  updateSimulation,
} from "./support/phoneScreens.js";

const CLOSED_TRIP_NAMES = Array.from({ length: 12 }, (_, index) => `Day ${index + 1} tour`);

test("Home lists active trips and the last 10 ended, also after an offline launch", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone();
  const account = await signInFromHome(page, server);
  await account.call("POST", "/entitlements", { receipt: "dev:monthly:1" });
  for (const name of CLOSED_TRIP_NAMES) {
    await createClosedTrip(account, { name });
    await server.advanceClock(1000);
  }
  await account.createTrip({ name: "Coast weekend" });

  const expectTripList = async () => {
    await expect(getButton(page, /^Day/)).toContainText(CLOSED_TRIP_NAMES.slice(2).reverse());
    await expect(getButton(page, /^Day/)).toHaveCount(10);
    await expect(getButton(page, /^Coast weekend/)).toBeVisible();
    await expect(page.getByText("Subscribed · Unlimited trips")).toBeVisible();
  };
  await getButton(page, "Back").click();
  await expectTripList();
  await expectNoSeriousViolations(page);

  await updateSimulation(page, { isOffline: true });
  await page.reload();
  await expect(page.getByRole("alert")).toContainText("No connection. Showing saved trips.");
  await expectTripList();

  await account.createTrip({ name: "Ridge loop" });
  await updateSimulation(page, { isOffline: false });
  await expect(page.getByRole("alert")).toHaveCount(0);
  await getButton(page, /^Ridge loop/).click();
  await expect(getHeading(page, "Ridge loop")).toBeVisible();

  await getButton(page, "Back").click();
  await getButton(page, /^Coast weekend/).click();
  await getButton(page.getByRole("dialog", { name: "Switch trips?" }), "Switch").click();
  await expect(getHeading(page, "Coast weekend")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, /No time limit/)).toHaveText([
    /^Coast weekend.*Sharing location/,
    /^Ridge loop/,
  ]);
});

test("a revoked token closes the open dialog and form, and returns to an empty Home", async ({
  server,
  openOwnerTrip,
}) => {
  const { page } = await openOwnerTrip();
  const account = await createAccountClient(page, server);
  await getButton(page, "Back").click();
  await getButton(page, "Create trip").click();
  await getField(page, "Trip name").fill("Ridge loop");
  await getButton(page, "Back").click();
  await expect(page.getByRole("dialog", { name: "Discard changes?" })).toBeVisible();

  await account.call("DELETE", "/auth/session");
  await expect(getToast(page, "You've been signed out.")).toBeVisible();
  await expect(getHeading(page, "No trips yet")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.getByRole("alert")).toHaveCount(0);
  await getButton(page, "Create trip").click();
  await expect(getButton(page, "Sign in")).toBeVisible();
});
