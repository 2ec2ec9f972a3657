import { MAX_TRIP_NAME_LENGTH, TRIP_DURATION_MS } from "../../common/limits.js";
import { connectMember } from "./support/crew.js";
import expectNoSeriousViolations from "./support/expectNoSeriousViolations.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getField, getHeading, selectTripMenuItem } from "./support/phoneScreens.js";

test("acceptance check 10: a blocked member who re-enters the code is refused", async ({
  server,
  joinOnPhone,
}) => {
  const { owner, trip } = await server.createTrip();
  const { page } = await joinOnPhone(trip);
  const { members } = await owner.call("GET", `/trips/${trip.id}`);
  const memberPath = `/trips/${trip.id}/members/${members[1].userId}`;

  await owner.call("POST", `${memberPath}/block`);
  await expect(getHeading(page, "You were removed")).toBeVisible();
  await expectNoSeriousViolations(page);
  await getButton(page, "Back to Home").click();
  await getButton(page, "Join trip").click();
  await getField(page, "Trip code").fill(trip.code);
  await getButton(page, "Join trip").click();
  await expect(page.getByText("You can't join this trip")).toBeVisible();

  await owner.call("POST", `${memberPath}/unblock`);
  await getButton(page, "Join trip").click();
  await expect(getHeading(page, trip.name)).toBeVisible();
});

test("acceptance check 11: a trip whose clock is moved past 24 h has ended and is closed", async ({
  server,
  openOwnerTrip,
  joinInBrowser,
}) => {
  const { page, trip } = await openOwnerTrip();
  const guest = await joinInBrowser(trip);
  await getButton(page, "Back").click();
  await guest.page.goto("about:blank");

  await server.advanceClock(TRIP_DURATION_MS);
  await expect(getHeading(page, "Ended")).toBeVisible();
  await getButton(page, /^Coast weekend/).click();
  await expect(page.getByText("Trip ended")).toBeVisible();
  await guest.page.goto(`/j/${trip.code}`);
  await expect(getHeading(guest.page, "Trip ended")).toBeVisible();
  await expect(guest.page.getByText("reached its time limit")).toBeVisible();
  await expect(connectMember(server.url, trip, "Sam")).rejects.toThrow("trip_closed");
});

test("the owner changes the mode, destination and code, and ends the trip", async ({
  server,
  openOwnerTrip,
}) => {
  const { page, trip } = await openOwnerTrip({ trip: { name: "W".repeat(MAX_TRIP_NAME_LENGTH) } });
  const socket = await connectMember(server.url, trip, "Ria");
  const waitForUpdatedTrip = async () => (await socket.waitForEvent("trip.updated")).trip;
  await socket.sendMessage("See you there");

  await getButton(page, "Trip mode: Drive").click();
  await expectNoSeriousViolations(page);
  await page.getByText("Hike", { exact: true }).click();
  expect((await waitForUpdatedTrip()).mode).toBe("hike");

  await selectTripMenuItem(page, "Set destination");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await getField(page, "Destination").fill("37.906, -122.545");
  await getButton(page, /^Meeting point/).click();
  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();
  await getButton(page, "Save destination").click();
  expect((await waitForUpdatedTrip()).destination).toMatchObject({ lat: 37.906, lon: -122.545 });
  await expect(page.getByText("Hike · 0 of 2 arrived")).toBeVisible();

  await selectTripMenuItem(page, "New code");
  await expect(getHeading(page, "Get a new code?")).toBeVisible();
  await getButton(page, "New code").click();
  const { code } = await waitForUpdatedTrip();
  await expect(page.getByText(`The new code is ${code}`)).toBeVisible();

  await selectTripMenuItem(page, "End trip");
  await expect(getHeading(page, "End this trip?")).toBeVisible();
  await getButton(page, "End trip").click();
  expect(await socket.closed).toBe(4410);
  await expect(getHeading(page, "Trip ended")).toBeVisible();
  await getButton(page, "Read the chat").click();
  await expect(page.getByText("See you there")).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await expectNoSeriousViolations(page);
});
