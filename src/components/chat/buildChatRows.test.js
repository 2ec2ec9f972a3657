import { applyLatestPage } from "@realtime/chatHistory";
import buildChatRows, { MAX_GROUP_INTERVAL_MS } from "./buildChatRows";

const NOON = new Date(2027, 0, 7, 12).getTime();
const DAY_MS = 24 * 60 * 60_000;

const createMessage = (seq, userId, sentAt = NOON) => ({
  seq,
  userId,
  sentAt,
  clientId: `client-${seq}`,
  text: `M${seq}`,
});

const createUnsentMessage = (text, deliveryState, queuedAt = NOON) => ({
  userId: "ria",
  clientId: text,
  text,
  deliveryState,
  queuedAt,
});

const buildRows = (messages, { hasMore = false, ...options } = {}) =>
  buildChatRows({
    history: applyLatestPage(undefined, { messages, hasMore }),
    unsentMessages: [],
    membersById: { jo: { color: "#0F766E" }, ria: { color: "#C2410C", joinedAt: NOON } },
    namesById: { jo: "Jo", ria: "Ria" },
    ownUserId: "ria",
    unreadAfterSeq: null,
    ...options,
  });

/** A group of messages is in parentheses. */
const describeRows = (rows) =>
  rows
    .map(({ type, text, name, isGroupStart, isGroupEnd }) =>
      text ? `${isGroupStart ? "(" : ""}${text}${isGroupEnd ? ")" : ""}` : (name ?? type),
    )
    .join(" ");

test("a group ends at another sender, a pause or midnight", () => {
  const midnight = NOON + DAY_MS / 2;
  const rows = buildRows([
    createMessage(1, "jo"),
    createMessage(2, "jo", NOON + MAX_GROUP_INTERVAL_MS),
    createMessage(3, "jo", NOON + 2 * MAX_GROUP_INTERVAL_MS + 1),
    createMessage(4, "jo", midnight - 2),
    createMessage(5, "ria", midnight - 1),
    createMessage(6, "ria", midnight),
  ]);
  expect(describeRows(rows)).toBe("start day Jo (M1 M2) Jo (M3) Jo (M4) (M5) day (M6)");
});

test("unsent messages come last, and one queued on an earlier day adds no separator", () => {
  const unsentMessages = [
    createUnsentMessage("A", "failed", NOON - DAY_MS),
    createUnsentMessage("B", "pending"),
    createUnsentMessage("C", "pending"),
  ];
  expect(describeRows(buildRows([createMessage(1, "jo")], { unsentMessages }))).toBe(
    "start day Jo (M1) (A) (B C)",
  );
  expect(describeRows(buildRows([], { history: undefined, unsentMessages }))).toBe(
    "day (A) day (B C)",
  );
});

test("a message keeps its key when it is acknowledged", () => {
  const unsentMessages = [createUnsentMessage("client-1", "pending")];
  const sentRow = buildRows([createMessage(1, "ria")]).at(-1);
  expect(buildRows([], { unsentMessages }).at(-1).key).toBe(sentRow.key);
});

test("the unread divider precedes the first incoming message above unreadAfterSeq", () => {
  const messages = ["jo", "ria", "jo", "jo"].map((userId, index) =>
    createMessage(index + 1, userId),
  );
  expect(describeRows(buildRows(messages, { unreadAfterSeq: 1 }))).toBe(
    "start day Jo (M1) (M2) unread Jo (M3 M4)",
  );
});

test("the unread divider follows the messages from before the user joined", () => {
  const messages = [createMessage(1, "jo", NOON - 1), createMessage(2, "jo")];
  expect(describeRows(buildRows(messages, { unreadAfterSeq: 0 }))).toBe(
    "start day Jo (M1) unread Jo (M2)",
  );
});

test("a gap row marks missed messages, and a hole in seq does not", () => {
  const cachedMessages = [createMessage(1, "jo"), createMessage(4, "jo")];
  const cachedHistory = applyLatestPage(undefined, { messages: cachedMessages, hasMore: false });
  const history = applyLatestPage(cachedHistory, {
    messages: [createMessage(90, "jo")],
    hasMore: true,
  });
  expect(describeRows(buildRows([], { history }))).toBe("start day Jo (M1 M4) gap Jo (M90)");
});

test("a message whose author is not a member is hidden", () => {
  expect(describeRows(buildRows([createMessage(1, "deleted"), createMessage(2, "jo")]))).toBe(
    "start day Jo (M2)",
  );
});

test("an older page only adds rows above the loaded ones", () => {
  const messages = [1, 2, 3, 4].map((seq) => createMessage(seq, "jo"));
  const getLayoutFields = (rows) => rows.map(({ key, isGroupEnd }) => ({ key, isGroupEnd }));
  const loadedRows = getLayoutFields(buildRows(messages.slice(2), { hasMore: true }));
  expect(getLayoutFields(buildRows(messages)).slice(-loadedRows.length)).toEqual(loadedRows);
});
