import expectNoSeriousViolations from "./support/expectNoSeriousViolations.js";
import { expect, test as base } from "./support/fixtures.js";
import {
  fetchUser,
  getButton,
  getField,
  getHeading,
  getToast,
  signInFromHome,
  spendFreeTrips,
  updateSimulation,
} from "./support/phoneScreens.js";

const PAYWALL_TITLE = "Keep travelling together";

const test = base.extend({
  /** A phone on Create trip that does not know yet that its `account` has no allowance left. */
  owner: async ({ server, openPhone }, use) => {
    const { page } = await openPhone();
    const account = await signInFromHome(page, server);
    await spendFreeTrips(account);
    await use({ page, account });
  },
});

const openPaywallFromHome = async (page) => {
  await getButton(page, "Back").click();
  await expect(page.getByText("0 of 3 free trips left")).toBeVisible();
  await getButton(page, "Create trip").click();
  await expect(getHeading(page, PAYWALL_TITLE)).toBeVisible();
};

const purchaseProduct = async (page, name) => {
  await page.getByRole("radio", { name }).click();
  await getButton(page, "Continue").click();
};

test("acceptance check 2: with no allowance the Paywall opens, and stays open without a purchase", async ({
  owner: { page, account },
}) => {
  await openPaywallFromHome(page);
  await expect(page.getByRole("radio")).toHaveText([
    /^Single-trip pass.*\$1\.99/,
    /^Monthly.*\$3\.99/,
    /^Yearly.*\$23\.99/,
  ]);

  await updateSimulation(page, { billingOutcome: "failure" });
  await purchaseProduct(page, "Monthly");
  await expect(page.getByRole("alert")).toContainText("There was a problem with the store.");
  await expect(page.getByText("$3.99 per month. Renews until you cancel.")).toBeVisible();
  await expectNoSeriousViolations(page);

  await updateSimulation(page, { billingOutcome: "cancel" });
  await getButton(page, "Retry").click();
  await expect(getButton(page, "Continue")).toBeEnabled();
  await expect(page.getByRole("alert")).toHaveCount(0);

  await getButton(page, "Restore").click();
  await expect(getToast(page, "No purchases to restore")).toBeVisible();
  await expect(getHeading(page, PAYWALL_TITLE)).toBeVisible();
  expect(await fetchUser(account)).toMatchObject({ tripPasses: 0, isSubscriber: false });
});

test("acceptance check 3: a purchased pass starts a trip, and tripPasses returns to 0", async ({
  owner: { page, account },
}) => {
  await getField(page, "Trip name").fill("Ridge loop");
  await getField(page, "Your name").fill("Jo");
  await page.getByRole("radio", { name: /^Hike/ }).click();
  await getButton(page, "Start trip").click();
  await purchaseProduct(page, "Single-trip pass");

  await expect(getField(page, "Trip name")).toHaveValue("Ridge loop");
  await expect(page.getByRole("radio", { name: /^Hike/ })).toBeChecked();
  await expect(page.getByText("Uses 1 trip pass")).toBeVisible();
  expect(await fetchUser(account)).toMatchObject({ tripPasses: 1 });

  await getButton(page, "Start trip").click();
  await expect(page.getByTestId("trip-code")).toBeVisible();
  expect(await fetchUser(account)).toMatchObject({ tripPasses: 0 });
});

test("Restore credits a subscription from another phone, and Home shows its badge", async ({
  owner: { page },
}) => {
  await openPaywallFromHome(page);
  await page.evaluate(() => window.preview.services.billing.purchase("dev.yearly"));
  await getButton(page, "Restore").click();
  await expect(page.getByText("Included in your subscription")).toBeVisible();

  await getButton(page, "Back").click();
  await expect(page.getByText("Subscribed · Unlimited trips")).toBeVisible();
  await expect(page.getByText("free trips left")).toHaveCount(0);
});

test("a receipt whose upload failed is posted at the next launch", async ({
  owner: { page, account },
}) => {
  await openPaywallFromHome(page);
  await page.route("**/entitlements", (route) => route.abort());
  await purchaseProduct(page, "Single-trip pass");
  await expect(page.getByRole("alert")).toContainText("Retrying won't charge you again.");
  expect(await fetchUser(account)).toMatchObject({ tripPasses: 0 });

  await page.unroute("**/entitlements");
  await page.reload();
  await expect(page.getByText("1 trip pass", { exact: true })).toBeVisible();
});

test("without a store the Paywall says so and leads to Join", async ({ owner: { page } }) => {
  await page.evaluate(() => {
    window.preview.services.billing.products = async () => [];
  });
  await openPaywallFromHome(page);
  await expect(page.getByText("Purchases are unavailable")).toBeVisible();
  await expect(getButton(page, /^(Continue|Restore)$/)).toHaveCount(0);
  await getButton(page, "Join trip").click();
  await expect(getHeading(page, "Join your crew")).toBeVisible();
});
