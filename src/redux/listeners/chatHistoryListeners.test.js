import { CloseCode, ServerEvent } from "@common/protocol";
import { MAX_BACKOFF_MS } from "@realtime/backoff";
import { CACHED_MESSAGE_COUNT } from "@realtime/chatHistory";
import { StoragePrefix } from "@utils/storageKeyNames";
import FakeChatServer, {
  OTHER_USER_ID,
  SECOND_TRIP_ID,
  TRIP_ID,
} from "../../../test/support/FakeChatServer";
import launchChatStore, { advanceTime } from "../../../test/support/launchChatStore";
import { deadlineCheckRequested } from "../lifecycleActions";
import {
  selectHistory,
  selectMaxReadableSeq,
  selectUnreadAfterSeq,
  selectUnreadCount,
  selectUnsentMessages,
} from "../selectors/chatSelectors";
import { selectTrip, selectTripPhase, TripPhase } from "../selectors/tripSelectors";
import { messagesRead } from "../slices/chatSlice";
import { selectLatestToast } from "../slices/toastSlice";
import { leaveRequested, liveTripSelected, tripEntered } from "../slices/tripsSlice";
import { fetchClosedTripMessages, fetchOlderMessages } from "../thunks/chatHistoryThunks";
import { retryMessage } from "../thunks/chatOutboxThunks";
import { fetchTrips } from "../thunks/tripThunks";

let server;
let app;

const getServerTexts = () => server.getMessages().map(({ text }) => text);
const storeMessages = (count) =>
  Array.from({ length: count }, () =>
    server.storeMessage({ userId: OTHER_USER_ID, text: `M${server.messages.length + 1}` }),
  );
const receiveMessages = (count) =>
  storeMessages(count).forEach((message) => server.broadcastMessage(message));

const closeTrip = async () => {
  server.tripChanges = { status: "closed" };
  server.closeSockets(CloseCode.TRIP_CLOSED);
  await advanceTime();
};

/** Runs `interceptPage(params)` before each page of messages. It fails the request by throwing. */
const interceptPages = (interceptPage) => {
  const { httpAdapter } = server;
  return jest.spyOn(server, "httpAdapter").mockImplementation(async (config) => {
    if (config.url.endsWith("/messages")) interceptPage(config.params);
    return httpAdapter(config);
  });
};

const failPages = () =>
  interceptPages(() => {
    throw new Error("Connection reset");
  });

beforeEach(async () => {
  server = new FakeChatServer();
  app = await launchChatStore(server);
});

describe("catch-up", () => {
  test("300 are missed, one arrives during catch-up, and catch-up is interrupted: no gap", async () => {
    receiveMessages(5);
    await app.setOnline(false);
    storeMessages(300);
    const interceptor = interceptPages(({ afterSeq }) => {
      if (afterSeq > 5) throw new Error("Connection reset");
      receiveMessages(1);
    });
    await app.setOnline(true);
    expect(app.select(selectHistory)).toMatchObject({ lastContiguousSeq: 205, latestSeq: 306 });

    app.store.dispose();
    interceptor.mockRestore();
    storeMessages(80);
    app = await app.relaunch();
    while (app.select(selectHistory).hasOlderMessages) {
      await app.dispatch(fetchOlderMessages({ tripId: TRIP_ID }));
    }
    expect(app.getLines()).toHaveLength(386);
    expect(app.getLines()).toEqual(getServerTexts());
  });

  test("a failed page is retried, and the unread divider does not move meanwhile", async () => {
    receiveMessages(3);
    await app.dispatch(messagesRead({ tripId: TRIP_ID, seq: 3 }));
    await app.setOnline(false);
    storeMessages(70);
    const interceptor = failPages();
    await app.setOnline(true);
    expect(app.select(selectUnreadAfterSeq)).toBe(3);
    expect(app.select(selectMaxReadableSeq)).toBe(3);

    interceptor.mockRestore();
    await advanceTime(MAX_BACKOFF_MS);
    expect(app.getLines()).toEqual(getServerTexts());
    expect(app.select(selectUnreadAfterSeq)).toBe(3);
    expect(app.select(selectUnreadCount)).toBe(70);
    expect(app.select(selectMaxReadableSeq)).toBe(73);
  });

  test.each([0, 3])(
    "read position %i stays before unread messages that are older than the cache",
    async (seq) => {
      receiveMessages(CACHED_MESSAGE_COUNT + 20);
      await app.dispatch(messagesRead({ tripId: TRIP_ID, seq }));
      app = await app.relaunch();
      expect(app.select(selectUnreadAfterSeq)).toBe(seq);
      expect(app.select(selectMaxReadableSeq)).toBe(seq);

      await app.dispatch(fetchOlderMessages({ tripId: TRIP_ID }));
      expect(app.select(selectMaxReadableSeq)).toBe(CACHED_MESSAGE_COUNT + 20);
    },
  );

  test("a snapshot that covers the missed messages needs no request", async () => {
    receiveMessages(60);
    await app.setOnline(false);
    storeMessages(50);
    const interceptPage = jest.fn();
    interceptPages(interceptPage);
    await app.setOnline(true);
    expect(app.getLines()).toEqual(getServerTexts());
    expect(interceptPage).not.toHaveBeenCalled();
  });

  test("a new member starts from the snapshot, with only later messages unread", async () => {
    storeMessages(120);
    await advanceTime(1);
    server.members[1] = { ...server.members[1], joinedAt: Date.now() };
    app = await launchChatStore(server);
    receiveMessages(1);
    await app.sendMessages("Own");
    expect(app.getLines()).toEqual(getServerTexts().slice(-52));
    expect(app.select(selectUnreadCount)).toBe(1);
    expect(app.select(selectMaxReadableSeq)).toBe(122);
  });
});

describe("a deleted account's messages", () => {
  beforeEach(async () => {
    receiveMessages(2);
    await app.sendMessages("Own");
  });

  test.each([
    { reason: "deleted", expectedLines: ["Own"] },
    { reason: "left", expectedLines: ["M1", "M2", "Own"] },
  ])(
    "member.removed with reason $reason leaves $expectedLines",
    async ({ reason, expectedLines }) => {
      server.broadcastEvent({ type: ServerEvent.MEMBER_REMOVED, userId: OTHER_USER_ID, reason });
      await app.setOnline(false);
      app = await app.relaunch();
      expect(app.getLines()).toEqual(expectedLines);
    },
  );

  test("leave the cache when the deletion was missed", async () => {
    await app.setOnline(false);
    storeMessages(10);
    for (let index = 0; index < 50; index += 1) server.storeMessage({ text: `Own ${index}` });
    server.members.shift();
    server.messages = server.messages.filter(({ userId }) => userId !== OTHER_USER_ID);
    await app.setOnline(true);
    expect(app.getLines()).toEqual(getServerTexts());
    expect(await app.storage.getItem(StoragePrefix.CHAT + TRIP_ID)).not.toContain(OTHER_USER_ID);
  });
});

describe("pending messages that can no longer be sent", () => {
  beforeEach(async () => {
    server.withholdAcknowledgements();
    await app.sendMessages("A", "B");
  });

  test("when the trip ends, those in its history are sent and the rest fail", async () => {
    await closeTrip();
    expect(app.getLines()).toEqual(["A", "B (failed)"]);
  });

  test("the check reaches past the newest pages, even with no cached history", async () => {
    storeMessages(500);
    server.mode = "refusing";
    await closeTrip();
    await app.storage.removeItem(StoragePrefix.CHAT + TRIP_ID);
    server.mode = "online";
    app = await app.relaunch();
    expect(app.select(selectUnsentMessages)).toMatchObject([
      { text: "B", deliveryState: "failed" },
    ]);
  });

  test("they stay pending until the history is reachable", async () => {
    const interceptor = failPages();
    await closeTrip();
    await advanceTime(60_000);
    expect(app.getLines()).toEqual(["A (pending)", "B (pending)"]);
    interceptor.mockRestore();
    await advanceTime(MAX_BACKOFF_MS);
    expect(app.getLines()).toEqual(["A", "B (failed)"]);
  });

  test("they fail if the ended trip's history is not readable", async () => {
    server.isMember = false;
    await closeTrip();
    expect(app.getLines()).toEqual(["A (failed)", "B (failed)"]);
  });

  test("they do not block a stored Leave, and the user is told", async () => {
    await app.dispatch(leaveRequested({ tripId: TRIP_ID }));
    await closeTrip();
    expect(app.select(selectTrip)).toBeUndefined();
    expect(app.select(selectLatestToast).text).toBe("A message to Coast weekend wasn't sent");
  });

  test("the user is told if a removal precedes a stored Leave", async () => {
    await app.dispatch(leaveRequested({ tripId: TRIP_ID }));
    server.closeSockets(CloseCode.MEMBERSHIP_INACTIVE);
    await advanceTime();
    expect(app.select(selectTrip)).toBeUndefined();
    expect(app.select(selectLatestToast).text).toBe("2 messages to Coast weekend weren't sent");
  });

  describe("a refresh that no longer lists their trip", () => {
    const refreshTrips = () => {
      const data = { activeTrips: [], closedTrips: [] };
      jest.spyOn(server, "httpAdapter").mockResolvedValueOnce({ status: 200, headers: {}, data });
      return app.dispatch(fetchTrips());
    };

    test("keeps them while they are checked against the history", async () => {
      failPages();
      await closeTrip();
      await refreshTrips();
      expect(app.getLines()).toEqual(["A (pending)", "B (pending)"]);
    });

    test("keeps them readable after they have failed", async () => {
      await app.dispatch(liveTripSelected({ tripId: SECOND_TRIP_ID }));
      await advanceTime(60_000);
      await refreshTrips();
      expect(app.getLines()).toEqual(["A (failed)", "B (failed)"]);
      expect(app.select(selectTripPhase)).toBe(TripPhase.REMOVED);
    });
  });

  test("removal fails them; after a rejoin, a stored one is sent and the other can be retried", async () => {
    server.closeSockets(CloseCode.MEMBERSHIP_INACTIVE);
    await advanceTime();
    expect(app.getLines()).toEqual(["A (failed)", "B (failed)"]);

    await app.dispatch(tripEntered(server.getTrip(TRIP_ID)));
    expect(app.getLines()).toEqual(["A", "B (failed)"]);
    server.acceptMessages();
    await app.dispatch(retryMessage(app.select(selectUnsentMessages)[0]));
    expect(app.getLines()).toEqual(["A", "B"]);
  });
});

test("a device clock set past closesAt does not fail the queue of an active trip", async () => {
  const startTime = Date.now();
  server.tripChanges = { closesAt: startTime + 5 * 3_600_000 };
  app = await app.relaunch();
  await app.setOnline(false);
  await app.sendMessages("A");
  jest.setSystemTime(startTime + 6 * 3_600_000);
  await app.dispatch(deadlineCheckRequested());
  expect(app.select(selectTripPhase)).toBe(TripPhase.ENDED);

  jest.setSystemTime(startTime);
  await app.setOnline(true);
  await advanceTime(MAX_BACKOFF_MS);
  expect(app.getLines()).toEqual(["A"]);
});

describe("an ended trip", () => {
  beforeEach(async () => {
    receiveMessages(2);
    storeMessages(260);
    await closeTrip();
  });

  test("loads everything after its cache over REST", async () => {
    await app.dispatch(fetchClosedTripMessages({ tripId: TRIP_ID }));
    expect(app.getLines()).toEqual(getServerTexts());
  });

  test("stops catching up when the server no longer knows the member", async () => {
    const interceptPage = jest.fn((params) => (server.isMember = params === undefined));
    interceptPages(interceptPage);
    await app.dispatch(fetchClosedTripMessages({ tripId: TRIP_ID }));
    await advanceTime(60_000);
    expect(interceptPage).toHaveBeenCalledTimes(2);
    expect(app.select(selectTripPhase)).toBe(TripPhase.REMOVED);
  });
});
