import { ProtocolClient } from "../support/ProtocolClient.js";
import expectNoSeriousViolations from "./support/expectNoSeriousViolations.js";
import { expect, test } from "./support/fixtures.js";
import {
  createAccountClient,
  createClosedTrip,
  getButton,
  getField,
  getHeading,
  updateSimulation,
} from "./support/phoneScreens.js";

// No generated code contains a zero.
const UNKNOWN_CODES = ["000000", "00000A"];

test.use({
  serverLimits: {
    maxActiveMembers: 2,
    unknownCodeRate: { count: UNKNOWN_CODES.length, windowMs: 600_000 },
  },
});

const expectRefusal = async (page, code, expectedText) => {
  await getField(page, "Trip code").fill(code);
  await getButton(page, "Join trip").click();
  await expect(page.getByRole("alert")).toHaveText(expectedText);
};

test("Join takes a code as people type or paste it, and explains each refusal", async ({
  server,
  openPhone,
}) => {
  const { owner, trip } = await server.createTrip();
  const closedTrip = await createClosedTrip(owner);
  const fullTrip = await owner.createTrip();
  await new ProtocolClient(server.url).joinTrip(fullTrip.code);

  const { page } = await openPhone();
  await getButton(page, "Join trip").click();
  await expect(page.getByText("Only this crew sees it")).toBeVisible();
  await getField(page, "Your name").fill("  Ria ");
  await expectRefusal(page, "K7M", "Enter the 6-character code");
  await expectRefusal(page, UNKNOWN_CODES[0], "Code not found");
  await expect(getField(page, "Trip code")).toBeFocused();
  await expectNoSeriousViolations(page);
  await expectRefusal(page, closedTrip.code, "Trip has ended");
  await expectRefusal(page, fullTrip.code, /^This trip is full/);

  const codeField = getField(page, "Trip code");
  await codeField.click();
  await page.keyboard.insertText(`Come along: ${server.url}/j/${trip.code}?source=chat`);
  await expect(codeField).toHaveValue(trip.code);
  await codeField.clear();
  await codeField.pressSequentially(
    ` ${trip.code.slice(0, 3)} - ${trip.code.slice(3)} `.toLowerCase(),
  );
  await expect(codeField).toHaveValue(trip.code);

  await updateSimulation(page, { isOffline: true });
  await getField(page, "Your name").press("Enter");
  await expect(page.getByRole("alert")).toContainText("No connection");
  await updateSimulation(page, { isOffline: false });
  await getButton(page, "Retry").click();
  await expect(getHeading(page, trip.name)).toBeVisible();
  const { user } = await createAccountClient(page, server);
  expect(user).toMatchObject({ authKind: "guest", displayName: "Ria" });

  await owner.call("POST", `/trips/${trip.id}/members/${user.id}/block`);
  await getButton(page, "Back to Home").click();
  await getButton(page, "Join trip").click();
  await expect(getField(page, "Your name")).toHaveValue("Ria");
  await expectRefusal(page, trip.code, "You can't join this trip");
  await expectRefusal(page, UNKNOWN_CODES[1], "Code not found");
  await expectRefusal(page, closedTrip.code, /^Too many attempts/);
});
