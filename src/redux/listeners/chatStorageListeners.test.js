import { ClientEvent } from "@common/protocol";
import { CACHED_MESSAGE_COUNT } from "@realtime/chatHistory";
import { StoragePrefix } from "@utils/storageKeyNames";
import FakeChatServer, { OTHER_USER_ID, TRIP_ID } from "../../../test/support/FakeChatServer";
import launchChatStore, { advanceTime } from "../../../test/support/launchChatStore";
import { tripDiscarded } from "../lifecycleActions";
import { selectDraft, selectUnreadCount } from "../selectors/chatSelectors";
import { draftChanged, messagesRead } from "../slices/chatSlice";
import { selectLatestToast } from "../slices/toastSlice";
import { fetchOlderMessages } from "../thunks/chatHistoryThunks";
import { sendDraft } from "../thunks/chatOutboxThunks";
import { clearSession } from "../thunks/sessionThunks";

let server;
let app;

const typeDraft = (text) => app.dispatch(draftChanged({ tripId: TRIP_ID, text }));
const receiveMessage = (text) =>
  server.broadcastMessage(server.storeMessage({ userId: OTHER_USER_ID, text }));

/** Suspends the next outbox write. Returns `finishWrite(error?)`. */
const suspendOutboxWrite = () => {
  const { setItem } = app.storage;
  let resumeWrite;
  app.storage.setItem = async (key, value) => {
    if (key.startsWith(StoragePrefix.OUTBOX) && !resumeWrite) {
      const error = await new Promise((resolve) => (resumeWrite = resolve));
      if (error) throw error;
    }
    await setItem(key, value);
  };
  return async (error) => {
    resumeWrite(error);
    await advanceTime();
  };
};

beforeEach(async () => {
  server = new FakeChatServer();
  app = await launchChatStore(server);
});

describe("cache", () => {
  test("a cold start with no network has the messages, queue, draft and unread count", async () => {
    ["A", "B"].forEach(receiveMessage);
    await app.dispatch(messagesRead({ tripId: TRIP_ID, seq: 1 }));
    await app.setOnline(false);
    await app.sendMessages("C");
    await typeDraft("half a thought");

    app = await app.relaunch();
    expect(app.getLines()).toEqual(["A", "B", "C (pending)"]);
    expect(app.select(selectDraft)).toBe("half a thought");
    expect(app.select(selectUnreadCount)).toBe(1);
  });

  test("holds only recent messages, and older ones load on demand", async () => {
    const texts = Array.from({ length: CACHED_MESSAGE_COUNT + 20 }, (_, index) => `M${index}`);
    texts.forEach(receiveMessage);
    await advanceTime();
    app = await app.relaunch();
    expect(app.getLines()).toEqual(texts.slice(20));
    await app.dispatch(fetchOlderMessages({ tripId: TRIP_ID }));
    expect(app.getLines()).toEqual(texts);
  });

  test.each([
    { cause: "sign-out or account deletion", action: clearSession() },
    { cause: "leaving the trip", action: tripDiscarded({ tripId: TRIP_ID }) },
  ])("$cause removes all chat text, even during a write", async ({ action }) => {
    receiveMessage("secret history");
    await app.setOnline(false);
    await app.sendMessages("secret stored");
    await typeDraft("secret draft");
    const finishWrite = suspendOutboxWrite();
    await app.sendMessages("secret in progress");

    await app.dispatch(action);
    await finishWrite();
    const storedValues = await app.storage.getMany(await app.storage.getAllKeys());
    expect(JSON.stringify([storedValues, app.store.getState()])).not.toContain("secret");
  });
});

describe("storage failures", () => {
  test("a message is pending at once, and nothing is sent before it is stored", async () => {
    const finishWrite = suspendOutboxWrite();
    await app.sendMessages("A", "B");
    expect(app.getLines()).toEqual(["A (pending)", "B (pending)"]);
    expect(server.getReceivedEvents(ClientEvent.CHAT_SEND)).toEqual([]);
    await finishWrite();
    expect(app.getLines()).toEqual(["A", "B"]);
  });

  test("a sent draft is written to the outbox before its own key is removed", async () => {
    await typeDraft("A");
    const setItem = jest.spyOn(app.storage, "setItem");
    const removeItem = jest.spyOn(app.storage, "removeItem");
    await app.dispatch(sendDraft({ tripId: TRIP_ID }));
    expect(setItem.mock.calls[0][0]).toContain(StoragePrefix.OUTBOX);
    expect(setItem.mock.invocationCallOrder[0]).toBeLessThan(
      removeItem.mock.invocationCallOrder[0],
    );
  });

  test("with full storage, the user is told and the text returns to the draft", async () => {
    const setItem = jest.spyOn(app.storage, "setItem").mockRejectedValue(new Error("Disk full"));
    await typeDraft("A");
    await app.dispatch(sendDraft({ tripId: TRIP_ID }));
    expect(app.select(selectLatestToast).text).toMatch(/^Couldn't save your message/);
    expect(app.select(selectDraft)).toBe("A");
    receiveMessage("B");
    expect(app.getLines()).toEqual(["B"]);

    setItem.mockRestore();
    await app.dispatch(sendDraft({ tripId: TRIP_ID }));
    expect(app.getLines()).toEqual(["B", "A"]);
  });

  test("a failed write keeps newer typing and unblocks the queue", async () => {
    const finishWrite = suspendOutboxWrite();
    await app.sendMessages("A", "B");
    await typeDraft("C");
    await finishWrite(new Error("Disk full"));
    expect(app.select(selectDraft)).toBe("A\nC");
    expect(app.getLines()).toEqual(["B"]);
  });

  test("a sent message whose key could not be removed shows once", async () => {
    const removeItem = jest.spyOn(app.storage, "removeItem").mockRejectedValue(new Error("I/O"));
    await app.sendMessages("A");
    await app.setOnline(false);
    removeItem.mockRestore();
    app = await app.relaunch();
    expect(app.getLines()).toEqual(["A"]);
    expect(await app.getStorageKeys(StoragePrefix.OUTBOX)).toEqual([]);
  });

  test("messages that could not be cached load again after a relaunch", async () => {
    const setItem = jest.spyOn(app.storage, "setItem").mockRejectedValue(new Error("Disk full"));
    const texts = Array.from({ length: 60 }, (_, index) => `M${index}`);
    texts.forEach(receiveMessage);
    await advanceTime();
    setItem.mockRestore();
    app = await app.relaunch();
    expect(app.getLines()).toEqual(texts);
  });

  test("the queue drains when storage cannot be read", async () => {
    await app.setOnline(false);
    await app.sendMessages("A");
    jest.spyOn(app.storage, "getAllKeys").mockRejectedValue(new Error("I/O"));
    await app.setOnline(true);
    expect(app.getLines()).toEqual(["A"]);
  });
});

describe("two tabs with one storage", () => {
  let secondTab;

  beforeEach(async () => {
    await app.setOnline(false);
    secondTab = await launchChatStore(server, { storage: app.storage });
    for (const [tab, text] of [
      [app, "A"],
      [secondTab, "B"],
      [app, "C"],
    ]) {
      await tab.sendMessages(text);
      await advanceTime(10);
    }
  });

  test("neither overwrites the other's queue", async () => {
    secondTab.store.dispose();
    app = await app.relaunch();
    expect(app.getLines()).toEqual(["A (pending)", "B (pending)", "C (pending)"]);
  });

  test("the remaining tab sends the queue of a closed one", async () => {
    app.store.dispose();
    secondTab.services.appState.setActive(true);
    await advanceTime();
    await secondTab.setOnline(true);
    expect(secondTab.getLines()).toEqual(["A", "B", "C"]);
  });

  test("a corrupt entry neither blocks the takeover nor puts its text in a crash report", async () => {
    app.store.dispose();
    await app.storage.setItem(`${StoragePrefix.OUTBOX}corrupt`, 'secret"}');
    await secondTab.setOnline(true);
    expect([...secondTab.getLines()].sort()).toEqual(["A", "B", "C"]);
    const reportedErrors = secondTab.services.crashReporter.captureException.mock.calls.flat();
    expect(new Set(reportedErrors.map(({ message }) => message))).toEqual(
      new Set(["Storage entry outbox:corrupt is not valid JSON"]),
    );
  });

  test("both drain at once, and each message is sent once", async () => {
    await Promise.all([app.setOnline(true), secondTab.setOnline(true)]);
    expect([...app.getLines()].sort()).toEqual(["A", "B", "C"]);
    expect(secondTab.getLines()).toEqual(app.getLines());
    expect(await app.getStorageKeys(StoragePrefix.OUTBOX)).toEqual([]);
  });
});
