import { expect } from "@playwright/test";

const UNLIMITED_RATE = { count: 1_000_000, windowMs: 60_000 };

/** A value for the `serverLimits` option that lets one member write a long history. */
export const UNLIMITED_CHAT_LIMITS = { chatRate: UNLIMITED_RATE, frameRate: UNLIMITED_RATE };

export const getComposer = (page) => page.getByRole("textbox", { name: "Message the crew" });
export const getMessageList = (page) => page.getByRole("region", { name: "Messages" });
export const getMessage = (page, text) =>
  page.getByTestId("chat-message").filter({ has: page.getByText(text, { exact: true }) });
export const getDeliveryMark = (page, text, name) =>
  getMessage(page, text).getByRole("img", { name });

export const sendMessage = async (page, text) => {
  await getComposer(page).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
};

/** Returns the text of message number `index`. Texts differ in length, so rows differ in height. */
export const createMessageText = (index) =>
  `Message ${index}${" and a few more words".repeat((index * index) % 7)}`;

/** Sends the messages numbered `firstIndex` to `lastIndex` from `socket`, a ProtocolSocket. */
export const sendMessageRange = async (socket, firstIndex, lastIndex) => {
  const indexes = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => firstIndex + offset,
  );
  await Promise.all(indexes.map((index) => socket.sendMessage(createMessageText(index))));
};

export const expectMessageTexts = (page, expectedTexts) =>
  expect.poll(() => page.getByTestId("chat-message-text").allTextContents()).toEqual(expectedTexts);

/**
 * Scrolls the list up by `stepPx` per frame until `targetText` is in view. Resolves to the frames in
 * which the visible messages moved by a different distance than was scrolled.
 */
export const scrollUpAndFindJumps = (page, { stepPx, targetText }) =>
  getMessageList(page).evaluate(
    async (list, options) => {
      const waitForPaint = () =>
        new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      const readVisibleTops = () => {
        const { top, bottom } = list.getBoundingClientRect();
        const entries = [...list.querySelectorAll("[data-testid=chat-message-text]")]
          .map((element) => [element.textContent, element.getBoundingClientRect()])
          .filter(([, bounds]) => bounds.bottom > top && bounds.top < bottom)
          .map(([text, bounds]) => [text, bounds.top]);
        return new Map(entries);
      };

      const jumps = [];
      let topsByText = readVisibleTops();
      while (!topsByText.has(options.targetText)) {
        const scrolledPx = Math.min(options.stepPx, list.scrollTop);
        list.scrollTop -= scrolledPx;
        // A wheel or a finger changes the offset and fires the event in one task.
        list.dispatchEvent(new Event("scroll"));
        await waitForPaint();
        const previousTopsByText = topsByText;
        topsByText = readVisibleTops();
        const text = [...topsByText.keys()].find((key) => previousTopsByText.has(key));
        const movedPx = text ? topsByText.get(text) - previousTopsByText.get(text) : Infinity;
        if (Math.abs(movedPx - scrolledPx) > 2) jumps.push({ text, scrolledPx, movedPx });
      }
      return jumps;
    },
    { stepPx, targetText },
  );
