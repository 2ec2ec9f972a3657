import { getDistance } from "geolib";
import { connectMember } from "../e2e/support/crew.js";
import expectNoSeriousViolations from "../e2e/support/expectNoSeriousViolations.js";
import { expect, test } from "../e2e/support/fixtures.js";
import {
  createAccountClient,
  getButton,
  getHeading,
  spendFreeTrips,
} from "../e2e/support/phoneScreens.js";

const MUNICH = { lat: 48.1374, lon: 11.5755 };
const DACHAU = { name: "Dachau", lat: 48.26, lon: 11.434 };

const getPhoneFrame = (page) => page.frame({ url: /phone\.html$/ });
const selectOption = (page, name) => page.getByRole("radio", { name }).click();

test("each control of the development panel acts on the phone", async ({
  demoServer,
  openPage,
}) => {
  const { page } = await openPage("/dev/", {
    viewport: { width: 1280, height: 900 },
    position: MUNICH,
  });
  // The panel appears once the phone has loaded.
  await getButton(page, "Open the demo trip").waitFor();
  const phone = getPhoneFrame(page);
  expect(await page.locator("iframe").boundingBox()).toMatchObject({ width: 390, height: 844 });
  await expectNoSeriousViolations(page);

  const trip = await phone.evaluate((body) => window.preview.createAndOpenTrip(body), {
    name: "Day out",
    displayName: "Jo",
    destination: DACHAU,
  });
  const socket = await connectMember(demoServer.url, trip, "Nia");
  const waitForOwner = (isMatch) =>
    socket.waitForEvent(
      "member.updated",
      ({ member }) => member.role === "owner" && isMatch(member),
    );
  const getOwnerDistanceM = () => {
    const fixes = socket.events.flatMap((event) => event.fixes ?? []);
    const [, lat, lon] = fixes.at(-1) ?? [0, 0, 0];
    return getDistance(MUNICH, { lat, lon }, 50);
  };

  await test.step("location", async () => {
    await expect.poll(getOwnerDistanceM).toBe(0);
    await expect(phone.getByText("You", { exact: true })).toBeVisible();
    await getButton(page, "Move 1 km north").click();
    await expect.poll(getOwnerDistanceM).toBe(1000);
    await selectOption(page, "Denied");
    await waitForOwner(({ locationEnabled }) => !locationEnabled);
    await getButton(page, "Arrive").click();
    await waitForOwner(({ status }) => status === "arrived");
  });

  await test.step("Space talks, although the last click was in the panel", async () => {
    await page.keyboard.down("Space");
    await socket.waitForEvent("ptt.speaker", ({ speaker }) => speaker?.userId === trip.ownerId);
    await page.keyboard.up("Space");
  });

  await test.step("network and push", async () => {
    await selectOption(page, "Offline");
    await expect(phone.getByTestId("connection-banner")).toBeVisible();
    await selectOption(page, "Online");
    await expect(phone.getByTestId("connection-banner")).toBeHidden();

    const resyncPromise = page.waitForRequest("/trips");
    await getButton(page, "Send a push message").click();
    await resyncPromise;
  });

  await test.step("demo crew and clock", async () => {
    await getButton(page, "Add the demo crew").click();
    await expect(phone.getByText(/of 7 arrived/)).toBeVisible();
    await spendFreeTrips(await createAccountClient(phone, demoServer));
    await getButton(page, "+24 h").click();
    await expect(getHeading(phone, "Trip ended")).toBeVisible();
  });

  await test.step("billing", async () => {
    await getButton(phone, "Back to Home").click();
    await expect(phone.getByText(/^(0 of 3|No) free trips left$/)).toBeVisible();
    await getButton(phone, "Create trip").click();
    await selectOption(page, "Fails");
    await getButton(phone, "Continue").click();
    await expect(phone.getByRole("alert")).toBeVisible();
    await selectOption(page, "Succeeds");
    await getButton(phone, "Continue").click();
    await expect(getHeading(phone, "Create trip")).toBeVisible();
  });
});

test("in a narrow window the phone is full-screen, and the panel opens over it", async ({
  openPage,
}) => {
  const viewport = { width: 430, height: 800 };
  const { page } = await openPage("/dev/", { viewport });
  expect(await page.locator("iframe").boundingBox()).toEqual({ x: 0, y: 0, ...viewport });

  await getButton(page, "Development panel").click();
  await expect(page.getByRole("link", { name: "Open the join page" })).toBeInViewport();
  await getButton(page, "Close the panel").click();
  await getButton(getPhoneFrame(page), "Join trip").click();
  await expect(getHeading(getPhoneFrame(page), "Join your crew")).toBeVisible();
});
