import {
  createMessageText,
  expectMessageTexts,
  getComposer,
  getMessage,
  getMessageList,
  scrollUpAndFindJumps,
  sendMessage,
  sendMessageRange,
  UNLIMITED_CHAT_LIMITS,
} from "./support/chat.js";
import { connectMember, openTab } from "./support/crew.js";
import expectNoSeriousViolations from "./support/expectNoSeriousViolations.js";
import { expect, test } from "./support/fixtures.js";

test.use({ serverLimits: UNLIMITED_CHAT_LIMITS });

const getNumberedMessage = (page, index) => getMessage(page, createMessageText(index));

test("the composer on a desktop: Enter, IME, growth and the limit", async ({
  server,
  joinInBrowser,
}) => {
  const { trip } = await server.createTrip();
  const { page, context } = await joinInBrowser(trip, { viewport: { width: 1000, height: 700 } });
  const composer = getComposer(page);
  const sendButton = page.getByRole("button", { name: "Send" });
  const getHeight = async () => (await composer.boundingBox()).height;
  await openTab(page, "Chat");
  await expect(page.getByText("No messages yet")).toBeVisible();
  const singleLineHeight = await getHeight();

  await composer.fill("   ");
  await expect(sendButton).toBeDisabled();
  await composer.fill("");
  await composer.pressSequentially("Line one");
  await composer.press("Shift+Enter");
  await composer.pressSequentially("two");
  expect(await getHeight()).toBeGreaterThan(singleLineHeight);
  await composer.press("Enter");
  await expectMessageTexts(page, ["Line one\ntwo"]);
  await expect(composer).toBeFocused();
  expect(await getHeight()).toBe(singleLineHeight);

  const session = await context.newCDPSession(page);
  await session.send("Input.imeSetComposition", {
    text: "うみ",
    selectionStart: 2,
    selectionEnd: 2,
  });
  await session.send("Input.dispatchKeyEvent", { type: "rawKeyDown", key: "Enter" });
  await session.send("Input.insertText", { text: "海" });
  await expect(composer).toHaveValue("海");
  await composer.press("Enter");
  await expectMessageTexts(page, ["Line one\ntwo", "海"]);

  await composer.fill("x".repeat(1001));
  await composer.press("Enter");
  await expect(page.getByText("Too long to send · 1001/1000")).toBeVisible();
  await expect(sendButton).toBeDisabled();
  await expectNoSeriousViolations(page);
  await composer.press("Backspace");
  await expect(page.getByText("1000/1000", { exact: true })).toBeVisible();
  await expect(sendButton).toBeEnabled();
});

test("on a small touch screen: markup stays text, links open and Enter adds a line", async ({
  server,
  joinInBrowser,
}) => {
  const { trip } = await server.createTrip();
  const socket = await connectMember(server.url, trip, "W".repeat(24));
  const url = `${server.url}/healthz?${"long".repeat(12)}`;
  const texts = ['<b>Bold</b> <img src="x"> **stars** &amp;', `Menu: ${url}.`];
  const { page, context } = await joinInBrowser(trip, {
    viewport: { width: 320, height: 640 },
    hasTouch: true,
    isMobile: true,
  });
  await openTab(page, "Chat");
  await expect(page.getByText("No messages yet")).toBeVisible();

  for (const text of texts) await socket.sendMessage(text);
  await expectMessageTexts(page, texts);
  await expect(page.getByText("Unread messages")).toHaveCount(0);
  await expect(page.getByText(texts[0])).toHaveCSS("user-select", "text");
  await expect(page.getByText(texts[1])).toBeInViewport({ ratio: 1 });
  await expectNoSeriousViolations(page);

  await getComposer(page).fill("Line");
  await getComposer(page).press("Enter");
  await expect(getComposer(page)).toHaveValue("Line\n");

  const popupPromise = context.waitForEvent("page");
  await page.getByRole("link", { name: url }).tap();
  await expect(await popupPromise).toHaveURL(url);
});

test("older pages and new messages never move a reader who has scrolled up", async ({
  server,
  joinInBrowser,
}) => {
  const { owner, trip } = await server.createTrip();
  const socket = await owner.connect(trip.id);
  await sendMessageRange(socket, 1, 160);
  const { page } = await joinInBrowser(trip);
  const getTop = async (index) => (await getNumberedMessage(page, index).boundingBox()).y;
  const retryButton = page.getByRole("button", { name: /Couldn't load more/ });
  await openTab(page, "Chat");
  await expect(getNumberedMessage(page, 160)).toBeInViewport();

  // A failed request holds each page back until the list rests at `scrollTop`.
  for (const [oldestIndex, scrollTop] of [
    [111, 0],
    [61, 100],
  ]) {
    await page.route(/beforeSeq/, (route) => route.abort(), { times: 1 });
    await expect(async () => {
      await getMessageList(page).evaluate((list, offset) => (list.scrollTop = offset), scrollTop);
      await expect(retryButton).toBeAttached({ timeout: 500 });
      await expect(getNumberedMessage(page, oldestIndex)).toBeInViewport({ timeout: 500 });
    }).toPass();
    const previousTop = await getTop(oldestIndex);
    await retryButton.dispatchEvent("click");
    await expect(getNumberedMessage(page, oldestIndex - 1)).toBeAttached();
    expect(Math.abs((await getTop(oldestIndex)) - previousTop)).toBeLessThan(2);
  }

  const targetText = createMessageText(1);
  expect(await scrollUpAndFindJumps(page, { stepPx: 80, targetText })).toEqual([]);
  const textsInDomOrder = await page.getByTestId("chat-message-text").allTextContents();
  expect(textsInDomOrder.slice(0, 8)).toEqual([1, 2, 3, 4, 5, 6, 7, 8].map(createMessageText));

  const firstTop = await getTop(1);
  await sendMessageRange(socket, 161, 163);
  const newMessagesButton = page.getByRole("button", { name: "3 new messages" });
  await expect(newMessagesButton).toBeVisible();
  expect(await getTop(1)).toBe(firstTop);

  await newMessagesButton.click();
  await expect(getNumberedMessage(page, 163)).toBeInViewport();
  await expect(page.getByText("Unread messages")).toBeInViewport();
  await sendMessageRange(socket, 164, 180);
  await expect(getNumberedMessage(page, 180)).toBeInViewport();
  await expect(page.getByTestId("unread-badge")).toBeHidden();
});

test("the chat opens at the unread divider, and reading lowers the badge", async ({
  server,
  joinInBrowser,
}) => {
  const { owner, trip } = await server.createTrip();
  const socket = await owner.connect(trip.id);
  await sendMessageRange(socket, 1, 20);
  const { page } = await joinInBrowser(trip);
  const badge = page.getByTestId("unread-badge");
  await sendMessageRange(socket, 21, 60);
  await expect(badge).toHaveText("40");

  await openTab(page, "Chat");
  await expect(page.getByText("Unread messages")).toBeInViewport();
  await expect(getNumberedMessage(page, 21)).toBeInViewport();
  await expect(badge).toHaveText(/^3\d$/);

  await openTab(page, "Crew");
  const firstUnreadIndex = 61 - Number(await badge.textContent());
  await openTab(page, "Chat");
  await expect(getNumberedMessage(page, firstUnreadIndex)).toBeInViewport();
  await expect(getNumberedMessage(page, 21)).not.toBeInViewport();

  await sendMessage(page, "Caught up");
  await expect(getMessage(page, "Caught up")).toBeInViewport();
  await expect(badge).toBeHidden();

  // With little more than a screen unread, a scroll past the divider would reach the end.
  await openTab(page, "Crew");
  await sendMessageRange(socket, 61, 72);
  await expect(badge).toHaveText("12");
  await openTab(page, "Chat");
  await expect(badge).toHaveText(/^[3-6]$/);
  await expect(getNumberedMessage(page, 61)).toBeInViewport();
});
