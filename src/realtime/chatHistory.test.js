import fc from "fast-check";
import { getMessagePage } from "../../test/support/FakeChatServer";
import {
  applyLatestPage,
  applyLiveMessage,
  applyMissedPage,
  applyOlderPage,
  getOlderPageCursor,
  hasMissedMessages,
  removeMessages,
  truncateHistory,
} from "./chatHistory";

const PAGE_SIZE = 30;

const createMessages = (firstSeq, lastSeq, fields) =>
  Array.from({ length: lastSeq - firstSeq + 1 }, (_, index) => ({
    seq: firstSeq + index,
    ...fields,
  }));
const getSeqs = (messages) => messages.map(({ seq }) => seq);

/** A server and one client. A page is read at its request and applied in any later order. */
class HistoryModel {
  serverMessages = [];
  history;
  #lastSeq = 0;
  #isLive = false;
  #responses = [];
  #deletedSeqs = new Set();

  postMessages(value) {
    const messages = createMessages(this.#lastSeq + 1, this.#lastSeq + value, {
      userId: value % 3,
    });
    this.#lastSeq += value;
    this.serverMessages.push(...messages);
    if (this.#isLive) this.history = messages.reduce(applyLiveMessage, this.history);
  }

  repeatMessage(value) {
    const message = this.serverMessages.at(-value);
    if (this.#isLive && message) this.history = applyLiveMessage(this.history, message);
  }

  deleteAccount(value) {
    for (const { seq, userId } of this.serverMessages) {
      if (userId === value % 3) this.#deletedSeqs.add(seq);
    }
    this.serverMessages = this.serverMessages.filter(({ seq }) => !this.#deletedSeqs.has(seq));
    if (this.#isLive) this.#removeDeletedMessages();
  }

  connectSocket() {
    const page = getMessagePage(this.serverMessages, { limit: PAGE_SIZE });
    this.history = applyLatestPage(this.history, page);
    this.#removeDeletedMessages();
    this.#isLive = true;
  }

  disconnectSocket() {
    this.#isLive = false;
  }

  relaunchClient() {
    this.#isLive = false;
    this.#responses = [];
    this.history &&= truncateHistory(this.history);
  }

  requestMissedPage() {
    if (!this.history || !hasMissedMessages(this.history)) return;
    const { lastContiguousSeq: afterSeq, latestSeq: targetSeq } = this.history;
    this.#requestPage(applyMissedPage, { afterSeq, targetSeq });
  }

  requestOlderPage() {
    if (!this.history?.hasOlderMessages) return;
    this.#requestPage(applyOlderPage, { beforeSeq: getOlderPageCursor(this.history) });
  }

  deliverResponse(value) {
    const [applyResponse] = this.#responses.splice(value % this.#responses.length, 1);
    applyResponse?.();
  }

  loadEverything() {
    while (this.#responses.length > 0) this.deliverResponse(0);
    this.connectSocket();
    while (hasMissedMessages(this.history) || this.history.hasOlderMessages) {
      if (hasMissedMessages(this.history)) this.requestMissedPage();
      else this.requestOlderPage();
      this.deliverResponse(0);
    }
  }

  #requestPage(applyPage, params) {
    const page = getMessagePage(this.serverMessages, { ...params, limit: PAGE_SIZE });
    this.#responses.push(() => (this.history = applyPage(this.history, { ...params, ...page })));
  }

  #removeDeletedMessages() {
    this.history = removeMessages(this.history, ({ seq }) => this.#deletedSeqs.has(seq));
  }
}

test("any order of events, pages, deletions and relaunches ends with the server's list", () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom(
      "postMessages",
      "postMessages",
      "repeatMessage",
      "deleteAccount",
      "connectSocket",
      "disconnectSocket",
      "relaunchClient",
      "requestMissedPage",
      "requestOlderPage",
      "deliverResponse",
    ),
    fc.integer({ min: 1, max: 130 }),
  );
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 40, size: "max" }), (steps) => {
      const model = new HistoryModel();
      for (const [methodName, value] of steps) model[methodName](value);
      model.loadEverything();
      expect(getSeqs(model.history.messages).join()).toBe(getSeqs(model.serverMessages).join());
    }),
    { seed: 20_270_107, numRuns: 500 },
  );
});

test("a snapshot from a server restored from a backup replaces the messages that it lost", () => {
  const history = applyLatestPage(undefined, { messages: createMessages(1, 5), hasMore: false });
  const restoredHistory = applyLatestPage(history, {
    messages: createMessages(1, 2),
    hasMore: false,
  });
  const { messages } = applyLiveMessage(restoredHistory, { seq: 3, text: "new" });
  expect(messages).toEqual([{ seq: 1 }, { seq: 2 }, { seq: 3, text: "new" }]);
});

test("pages requested for a discarded history leave no gap in the next one", () => {
  const history = applyLatestPage(undefined, { messages: createMessages(90, 99), hasMore: true });
  const page = { messages: createMessages(11, 20), hasMore: true };
  expect(applyOlderPage(history, { ...page, beforeSeq: 21 })).toBe(history);
  expect(applyMissedPage(history, { ...page, afterSeq: 10, targetSeq: 50 })).toBe(history);
});
