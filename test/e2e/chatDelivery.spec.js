import { ChatRejectionCode, ClientEvent, ServerEvent } from "../../common/protocol.js";
import {
  expectMessageTexts,
  getComposer,
  getDeliveryMark,
  getMessage,
  sendMessage,
} from "./support/chat.js";
import { openTab } from "./support/crew.js";
import expectNoSeriousViolations from "./support/expectNoSeriousViolations.js";
import { expect, test } from "./support/fixtures.js";
import { getButton } from "./support/phoneScreens.js";

const relaunchIntoChat = async (page) => {
  await page.reload();
  await openTab(page, "Chat");
};

/** Withholds from the server each `chat.send` for which `intercept(event, route)` returns true. */
const interceptSends = (target, intercept) =>
  target.routeWebSocket(/\/ws\?/, (route) => {
    const serverRoute = route.connectToServer();
    route.onMessage((frame) => {
      const event = JSON.parse(frame);
      if (event.type !== ClientEvent.CHAT_SEND || !intercept(event, route)) serverRoute.send(frame);
    });
  });

const listStoredTexts = async (owner, trip) =>
  (await owner.call("GET", `/trips/${trip.id}/messages`)).messages.map(({ text }) => text);

test("acceptance check 8: messages sent offline go from pending to sent, appear once and persist", async ({
  openOwnerTrip,
  joinInBrowser,
}) => {
  const { page, proxy, trip } = await openOwnerTrip({ hasProxy: true });
  // Ria's clock is 10 minutes fast, and her message must still precede the later ones.
  const ria = await joinInBrowser(trip, {
    prepare: (client) => client.page.clock.setSystemTime(Date.now() + 10 * 60_000),
  });
  const queuedTexts = ["In the tunnel", "Nearly through", "Out again"];
  const allTexts = ["Where are you?", ...queuedTexts];
  await openTab(ria.page, "Chat");
  await sendMessage(ria.page, "Where are you?");
  await page.getByRole("tab", { name: "Chat, 1 unread" }).click();

  proxy.cut();
  for (const text of queuedTexts) await sendMessage(page, text);
  await getComposer(page).fill("Unfinished draft");
  await expect(page.getByRole("img", { name: "Pending" })).toHaveCount(3);
  await expect(page.getByText("Waiting for connection")).toBeVisible();
  await expectNoSeriousViolations(page);

  await relaunchIntoChat(page);
  await expectMessageTexts(page, allTexts);
  await expect(page.getByRole("img", { name: "Pending" })).toHaveCount(3);
  await expect(getComposer(page)).toHaveValue("Unfinished draft");
  await expectMessageTexts(ria.page, ["Where are you?"]);

  proxy.restore();
  await expect(page.getByRole("img", { name: "Sent" })).toHaveCount(3);
  await expectMessageTexts(page, allTexts);
  await expectMessageTexts(ria.page, allTexts);

  await relaunchIntoChat(page);
  await expect(page.getByRole("img", { name: "Sent" })).toHaveCount(3);
  await expectMessageTexts(page, allTexts);
  await expectMessageTexts(ria.page, allTexts);
});

test("a failed message can be retried, copied or deleted, and outlasts the trip", async ({
  server,
  joinOnPhone,
}) => {
  const { owner, trip } = await server.createTrip();
  const rejectedTexts = new Set(["Retried", "Deleted", "Kept"]);
  const rejectMessage = ({ clientId, text }, route) => {
    if (!rejectedTexts.delete(text)) return false;
    const code = ChatRejectionCode.INVALID_TEXT;
    route.send(JSON.stringify({ type: ServerEvent.CHAT_REJECTED, clientId, code }));
    return true;
  };
  const { page } = await joinOnPhone(trip, {
    permissions: ["geolocation", "clipboard-read", "clipboard-write"],
    prepare: ({ context }) => interceptSends(context, rejectMessage),
  });
  const chooseOption = async (text, name) => {
    await getMessage(page, text).getByRole("button", { name: "Copy or delete" }).click();
    await page.getByRole("dialog").getByText(name).click();
  };
  await openTab(page, "Chat");
  for (const text of ["Retried", "Deleted", "Kept", "Accepted"]) await sendMessage(page, text);
  await expect(getDeliveryMark(page, "Accepted", "Sent")).toBeVisible();
  await expect(page.getByText("Not sent · Tap to retry")).toHaveCount(3);
  await expectNoSeriousViolations(page);

  await getMessage(page, "Retried").getByText("Not sent · Tap to retry").click();
  await expect(getDeliveryMark(page, "Retried", "Sent")).toBeVisible();
  await chooseOption("Deleted", "Copy text");
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("Deleted");
  await chooseOption("Deleted", "Delete message");
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expectMessageTexts(page, ["Accepted", "Retried", "Kept"]);
  expect(await listStoredTexts(owner, trip)).toEqual(["Accepted", "Retried"]);

  await getButton(page, "Trip menu").click();
  await getButton(page, /^Leave/).click();
  await expect(page.getByText("1 unsent message will be lost.")).toBeVisible();
  await getButton(page, "Cancel").click();

  await owner.call("POST", `/trips/${trip.id}/close`);
  await page.getByRole("button", { name: "Back to Home" }).click();
  await page.getByRole("button", { name: /Coast weekend/ }).click();
  await expectMessageTexts(page, ["Accepted", "Retried", "Kept"]);
  await expect(getMessage(page, "Kept").getByText("Not sent", { exact: true })).toBeVisible();
  await expect(page.getByText("Trip ended. The chat is read-only.")).toBeVisible();
  await expect(getComposer(page)).toHaveCount(0);
});

test("packets are dropped and the socket never closes: No connection within 15 s, then recovery", async ({
  server,
  joinInBrowser,
}) => {
  const { owner, trip } = await server.createTrip();
  const { page, proxy } = await joinInBrowser(trip, {
    hasProxy: true,
    prepare: (client) => client.page.clock.install(),
  });
  const banner = page.getByRole("alert").filter({ hasText: "No connection" });
  await openTab(page, "Chat");
  await sendMessage(page, "Before");
  await expect(getDeliveryMark(page, "Before", "Sent")).toBeVisible();

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  proxy.dropPackets();
  await sendMessage(page, "During");
  await page.clock.runFor(15_000);
  await expect(banner).toBeVisible();
  await expect(getDeliveryMark(page, "During", "Pending")).toBeVisible();

  proxy.restore();
  await page.clock.resume();
  await expect(getDeliveryMark(page, "During", "Sent")).toBeVisible();
  await expect(banner).toBeHidden();
  expect(await listStoredTexts(owner, trip)).toEqual(["Before", "During"]);
});

test("a second tab takes over the queue and the draft", async ({ server, joinInBrowser }) => {
  const { owner, trip } = await server.createTrip();
  const withheldEvents = [];
  const { page, context } = await joinInBrowser(trip, {
    prepare: (client) => interceptSends(client.page, (event) => withheldEvents.push(event) > 0),
  });
  await openTab(page, "Chat");
  await sendMessage(page, "From the first tab");
  await getComposer(page).fill("From the second tab");
  await expect.poll(() => withheldEvents.length).toBeGreaterThan(0);

  const secondPage = await context.newPage();
  await secondPage.goto(page.url());
  await openTab(secondPage, "Chat");
  await getComposer(secondPage).press("Enter");
  await expect(secondPage.getByRole("img", { name: "Sent" })).toHaveCount(2);

  await secondPage.close();
  await openTab(page, "Chat");
  const expectedTexts = ["From the first tab", "From the second tab"];
  await expectMessageTexts(page, expectedTexts);
  expect(await listStoredTexts(owner, trip)).toEqual(expectedTexts);
});
