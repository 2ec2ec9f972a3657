import { ChatRejectionCode, ClientEvent, CloseCode, ServerEvent } from "@common/protocol";
import { MAX_BACKOFF_MS } from "@realtime/backoff";
import { ACK_TIMEOUT_MS, MAX_ATTEMPT_COUNT } from "@realtime/ChatOutbox";
import { StoragePrefix } from "@utils/storageKeyNames";
import FakeChatServer, {
  OTHER_USER_ID,
  SECOND_TRIP_ID,
  TRIP_ID,
} from "../../../test/support/FakeChatServer";
import launchChatStore, { advanceTime } from "../../../test/support/launchChatStore";
import { deadlineCheckRequested } from "../lifecycleActions";
import { selectDraft, selectUnsentMessages } from "../selectors/chatSelectors";
import { selectTrip } from "../selectors/tripSelectors";
import { draftChanged, failedMessageDeleted } from "../slices/chatSlice";
import { selectLatestToast } from "../slices/toastSlice";
import { leaveRequested, liveTripSelected } from "../slices/tripsSlice";
import { retryMessage, sendDraft } from "../thunks/chatOutboxThunks";

const FAILURE_DELAY_MS = MAX_ATTEMPT_COUNT * ACK_TIMEOUT_MS;

let server;
let app;

const getAttempts = () => server.getReceivedEvents(ClientEvent.CHAT_SEND);
const getAttemptTexts = () => getAttempts().map(({ text }) => text);
const getServerTexts = () => server.getMessages().map(({ text }) => text);
const rejectText = (rejectedText, code, retryAfterMs = null) =>
  server.acceptMessages(({ text }) => (text === rejectedText ? { code, retryAfterMs } : null));

beforeEach(async () => {
  server = new FakeChatServer();
  app = await launchChatStore(server);
});

describe("sending", () => {
  test("keeps one message in flight", async () => {
    server.withholdAcknowledgements();
    await app.sendMessages("A", "B", "C");
    expect(getAttemptTexts()).toEqual(["A"]);

    server.broadcastMessage(server.messages[0]);
    expect(getAttemptTexts()).toEqual(["A", "B"]);
    expect(app.getLines()).toEqual(["A", "B (pending)", "C (pending)"]);
  });

  test("sends equal texts as separate messages", async () => {
    await app.sendMessages("ok", "ok");
    expect(app.getLines()).toEqual(["ok", "ok"]);
    expect(await app.getStorageKeys(StoragePrefix.OUTBOX)).toEqual([]);
  });

  test.each([
    { label: "padded", draft: " \n hello\nthere \n", expectedLines: ["hello\nthere"] },
    { label: "1,000-emoji", draft: "🚐".repeat(1000), expectedLines: ["🚐".repeat(1000)] },
    { label: "1,001-character", draft: "a".repeat(1001), expectedLines: [] },
    { label: "blank", draft: " \n\u00A0", expectedLines: [] },
  ])("a $label draft submitted twice is sent once or kept", async ({ draft, expectedLines }) => {
    await app.dispatch(draftChanged({ tripId: TRIP_ID, text: draft }));
    await Promise.all([1, 2].map(() => app.dispatch(sendDraft({ tripId: TRIP_ID }))));
    expect(app.getLines()).toEqual(expectedLines);
    expect(app.select(selectDraft)).toBe(expectedLines.length > 0 ? "" : draft);
  });

  test("another member's message with the same clientId is no acknowledgement", async () => {
    server.withholdAcknowledgements();
    await app.sendMessages("A");
    server.broadcastMessage({ ...server.messages[0], userId: OTHER_USER_ID, text: "B" });
    expect(app.getLines()).toEqual(["B", "A (pending)"]);
  });

  test("reopens a socket that the server replaced", async () => {
    server.closeSockets(CloseCode.REPLACED);
    await app.sendMessages("A");
    expect(app.getLines()).toEqual(["A"]);
  });
});

describe("without a connection", () => {
  test("a message stays pending for as long as it takes", async () => {
    await app.setOnline(false);
    await app.sendMessages("A");
    await advanceTime(5 * 60_000);
    expect(app.getLines()).toEqual(["A (pending)"]);
    await app.setOnline(true);
    expect(app.getLines()).toEqual(["A"]);
  });

  test("attempts on connections that silently died do not fail a message", async () => {
    server.withholdAcknowledgements();
    await app.sendMessages("A");
    for (const liveDurationMs of [0, ACK_TIMEOUT_MS + 1, 2 * ACK_TIMEOUT_MS - 1, 0]) {
      await app.setOnline(true);
      await advanceTime(liveDurationMs);
      server.mode = "silent";
      await advanceTime(30_000);
      expect(app.getLines()).toEqual(["A (pending)"]);
      server.messages = [];
    }
  });

  test("the queue keeps its order when the clock is set back, and across a relaunch", async () => {
    await app.setOnline(false);
    for (const text of ["A", "B", "C"]) {
      await app.sendMessages(text);
      jest.setSystemTime(Date.now() - 10 * 60_000);
      app = await app.relaunch();
    }
    await app.setOnline(true);
    expect(getServerTexts()).toEqual(["A", "B", "C"]);
  });

  test("the queue drains on launch while another trip is live", async () => {
    await app.setOnline(false);
    await app.sendMessages("A", "B");
    await app.dispatch(liveTripSelected({ tripId: SECOND_TRIP_ID }));
    server.mode = "online";
    app = await app.relaunch();
    expect(getServerTexts()).toEqual(["A", "B"]);
  });

  test("a launch with a queue for the live trip opens one socket", async () => {
    await app.setOnline(false);
    await app.sendMessages("A");
    server.mode = "online";
    server.sockets = [];
    app = await app.relaunch();
    expect(app.getLines()).toEqual(["A"]);
    expect(server.sockets).toHaveLength(1);
  });

  test("the queue drains before a stored Leave is sent", async () => {
    await app.setOnline(false);
    await app.sendMessages("A", "B");
    await app.dispatch(leaveRequested({ tripId: TRIP_ID }));
    server.withholdAcknowledgements();
    const httpAdapter = jest.spyOn(server, "httpAdapter");
    const leaveRequest = expect.objectContaining({ url: `/trips/${TRIP_ID}/leave` });
    await app.setOnline(true);
    expect(httpAdapter).not.toHaveBeenCalledWith(leaveRequest);

    server.acceptMessages();
    await advanceTime(ACK_TIMEOUT_MS);
    expect(getServerTexts()).toEqual(["A", "B"]);
    expect(httpAdapter).toHaveBeenCalledWith(leaveRequest);
    expect(app.select(selectTrip)).toBeUndefined();
  });
});

describe("failures", () => {
  test("A is rejected and B is queued behind it: B is sent", async () => {
    rejectText("A", ChatRejectionCode.INVALID_TEXT);
    await app.sendMessages("A", "B");
    expect(app.getLines()).toEqual(["B", "A (failed)"]);
    expect(app.select(selectLatestToast).text).toBe("A message to Coast weekend wasn't sent");

    app = await app.relaunch();
    expect(app.getLines()).toEqual(["B", "A (failed)"]);
    expect(getAttemptTexts()).toEqual(["A", "B"]);
  });

  test("three unanswered attempts on a live connection fail a message", async () => {
    server.withholdAcknowledgements();
    await app.sendMessages("A", "B");
    await advanceTime(FAILURE_DELAY_MS - 1);
    expect(app.getLines()).toEqual(["A (pending)", "B (pending)"]);
    await advanceTime(1);
    expect(app.getLines()).toEqual(["A (failed)", "B (pending)"]);
    expect(getAttemptTexts()).toEqual(["A", "A", "A", "B"]);
  });

  test("the acknowledgement arrives after a failure and two retries: one row, marked sent", async () => {
    server.withholdAcknowledgements();
    await app.sendMessages("A");
    await advanceTime(FAILURE_DELAY_MS);
    for (let retryCount = 0; retryCount < 2; retryCount += 1) {
      await app.dispatch(retryMessage(app.select(selectUnsentMessages)[0]));
      expect(app.getLines()).toEqual(["A (pending)"]);
      await advanceTime(FAILURE_DELAY_MS);
      expect(app.getLines()).toEqual(["A (failed)"]);
    }
    expect(getAttempts()).toEqual(Array(9).fill(getAttempts()[0]));

    getAttempts().forEach(() => server.broadcastMessage(server.messages[0]));
    await advanceTime();
    expect(app.getLines()).toEqual(["A"]);
    expect(await app.getStorageKeys(StoragePrefix.OUTBOX)).toEqual([]);
  });

  test("a late acknowledgement takes its position in server order", async () => {
    server.withholdAcknowledgements();
    await app.sendMessages("A");
    server.broadcastMessage(server.storeMessage({ userId: OTHER_USER_ID, text: "B" }));
    server.acceptMessages();
    await advanceTime(ACK_TIMEOUT_MS);
    expect(app.getLines()).toEqual(["A", "B"]);
  });

  test("a rate limit only delays the queue", async () => {
    rejectText("A", ChatRejectionCode.RATE_LIMITED, 30_000);
    await app.sendMessages("A", "B");
    await advanceTime(5 * 30_000 - 1);
    expect(getAttemptTexts()).toEqual(["A", "A", "A", "A", "A"]);
    server.acceptMessages();
    await advanceTime(1);
    expect(app.getLines()).toEqual(["A", "B"]);
  });

  test("a server storage failure is retried, and fails the message on the third attempt", async () => {
    rejectText("A", ChatRejectionCode.STORAGE_FAILED);
    await app.sendMessages("A", "B");
    rejectText("B", ChatRejectionCode.STORAGE_FAILED);
    await advanceTime(MAX_BACKOFF_MS);
    expect(getAttemptTexts()).toEqual(["A", "A", "B", "B", "B"]);
    expect(app.getLines()).toEqual(["A", "B (failed)"]);
  });

  test("a late rejection does not affect the next message", async () => {
    await app.sendMessages("A");
    server.withholdAcknowledgements();
    await app.sendMessages("B");
    server.broadcastEvent({
      type: ServerEvent.CHAT_REJECTED,
      clientId: server.messages[0].clientId,
      code: ChatRejectionCode.INVALID_TEXT,
    });
    expect(app.getLines()).toEqual(["A", "B (pending)"]);
  });

  test("a retry joins the end of the queue", async () => {
    rejectText("A", ChatRejectionCode.INVALID_TEXT);
    await app.sendMessages("A");
    await app.setOnline(false);
    await app.sendMessages("B");
    await app.dispatch(retryMessage(app.select(selectUnsentMessages)[0]));
    server.acceptMessages();
    await app.setOnline(true);
    expect(app.getLines()).toEqual(["B", "A"]);
  });

  test("a deleted message stays deleted", async () => {
    rejectText("A", ChatRejectionCode.INVALID_TEXT);
    await app.sendMessages("A");
    await app.dispatch(failedMessageDeleted(app.select(selectUnsentMessages)[0]));
    app = await app.relaunch();
    expect(app.getLines()).toEqual([]);
  });

  test("a deadline check repeats an attempt while timers are stalled", async () => {
    server.withholdAcknowledgements();
    await app.sendMessages("A");
    jest.setSystemTime(Date.now() + ACK_TIMEOUT_MS);
    await app.dispatch(deadlineCheckRequested());
    expect(getAttemptTexts()).toEqual(["A", "A"]);
  });
});
