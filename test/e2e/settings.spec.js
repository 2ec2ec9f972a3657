import expectNoSeriousViolations from "./support/expectNoSeriousViolations.js";
import { expect, test } from "./support/fixtures.js";
import {
  createAccountClient,
  fetchUser,
  getButton,
  getField,
  getHeading,
  getToast,
  signInFromHome,
  updateSimulation,
} from "./support/phoneScreens.js";

const openSettingsFromTrip = async (page) => {
  await getButton(page, "Back").click();
  await getButton(page, "Settings").click();
};

test("Settings keeps the tone, haptics and name, and shows the version and data credits", async ({
  server,
  openOwnerTrip,
}) => {
  const { page, trip } = await openOwnerTrip();
  const account = await createAccountClient(page, server);
  const toneSwitch = page.getByRole("switch", { name: "Incoming tone" });
  const hapticsSwitch = page.getByRole("switch", { name: "Haptics" });
  await openSettingsFromTrip(page);
  await expect(toneSwitch).not.toBeChecked();
  await expect(hapticsSwitch).toBeChecked();
  await toneSwitch.click();
  await page.getByText("Haptics", { exact: true }).click();

  await getField(page, "Display name").fill(" ");
  await getButton(page, "Save name").click();
  await expect(page.getByRole("alert")).toHaveText("Enter your name");
  await expectNoSeriousViolations(page);
  await getField(page, "Display name").fill(" Zoë ");
  await getButton(page, "Save name").click();
  await expect(getToast(page, "Name saved")).toBeVisible();
  await expect(getButton(page, "Save name")).toHaveCount(0);
  const { members } = await account.call("GET", `/trips/${trip.id}`);
  expect(members).toMatchObject([{ displayName: "Zoë" }]);

  await page.reload();
  await openSettingsFromTrip(page);
  await expect(toneSwitch).toBeChecked();
  await expect(hapticsSwitch).not.toBeChecked();
  await expect(getField(page, "Display name")).toHaveValue("Zoë");
  await expect(page.getByText(/^\d+\.\d+\.\d+$/)).toBeVisible();
  await getButton(page, "Data credits").click();
  await expect(page.getByRole("dialog")).toContainText(/OpenStreetMap contributors.*GeoNames/);
  await expectNoSeriousViolations(page);
});

test("signing out keeps the trips, and deleting the account removes them after a Retry", async ({
  server,
  openOwnerTrip,
}) => {
  const { page } = await openOwnerTrip();
  const dialog = page.getByRole("dialog");
  const firstSession = await createAccountClient(page, server);
  await openSettingsFromTrip(page);
  await getButton(page, "Sign out").click();
  await expect(dialog).toContainText("You'll stop sharing your location");
  await expectNoSeriousViolations(page);
  await getButton(dialog, "Sign out").click();
  await expect(getHeading(page, "No trips yet")).toBeVisible();
  await expect(fetchUser(firstSession)).rejects.toThrow("401");

  const secondSession = await signInFromHome(page, server);
  await getButton(page, "Back").click();
  await expect(getButton(page, /^Coast weekend/)).toBeVisible();

  await getButton(page, "Settings").click();
  await updateSimulation(page, { isOffline: true });
  await getButton(page, "Delete account").click();
  await getButton(dialog, "Delete account").click();
  await expect(dialog).toContainText("No connection");
  await updateSimulation(page, { isOffline: false });

  await page.route("**/account", async (route) => {
    if (route.request().method() === "DELETE") await dialog.getByRole("progressbar").waitFor();
    await route.continue();
  });
  await getButton(dialog, "Retry").click();
  await expect(getToast(page, "Account deleted")).toBeVisible();
  await expect(getHeading(page, "No trips yet")).toBeVisible();
  await expect(fetchUser(secondSession)).rejects.toThrow("401");

  const { user } = await signInFromHome(page, server);
  expect(user.id).not.toBe(secondSession.user.id);
  await expect(getField(page, "Your name")).toBeEmpty();
});
