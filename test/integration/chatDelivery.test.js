import { resyncRequested } from "@redux/lifecycleActions";
import { selectHistory, selectUnsentMessageCount } from "@redux/selectors/chatSelectors";
import { sendMessage } from "@redux/thunks/chatOutboxThunks";
import { deleteAccount } from "@redux/thunks/sessionThunks";
import { closeTrip, moderateMember } from "@redux/thunks/tripThunks";
import { selectUserId } from "@redux/slices/sessionSlice";
import createLossyLink from "../support/createLossyLink.js";
import createTestClient from "../support/createTestClient.js";
import { ProtocolClient } from "../support/ProtocolClient.js";
import selectChatLines from "../support/selectChatLines.js";
import { startServerProcess } from "../support/startServerProcess.js";
import { startTestServer } from "../support/startTestServer.js";
import waitForEqual from "../support/waitForEqual.js";

let server;
let trip;
let jo;
let ria;
let riaLink;

const startTrip = async (startServer) => {
  server = await startServer();
  riaLink = createLossyLink();
  jo = await createTestClient({ serverUrl: server.url });
  ria = await createTestClient({ serverUrl: server.url, wrapSocket: riaLink.wrapSocket });
  trip = await jo.createTrip();
  await ria.joinTrip(trip.code);
};

const sendMessages = (client, texts) =>
  Promise.all(texts.map((text) => client.dispatch(sendMessage({ tripId: trip.id, text }))));
const getMessages = (client) => client.select(selectHistory, trip.id).messages;
const expectLines = (client, expectedLines) =>
  waitForEqual(() => client.select(selectChatLines, trip.id), expectedLines);

afterEach(() => server.close());

describe("real stores against the real server", () => {
  beforeEach(() => startTrip(startTestServer));

  /** The server stores A, Ria receives no acknowledgement, and B waits behind A. */
  const loseAcknowledgement = async () => {
    riaLink.dropIncomingFrames();
    await sendMessages(ria, ["A", "B"]);
    await expectLines(jo, ["A"]);
    await expectLines(ria, ["A (pending)", "B (pending)"]);
  };

  test("queue A, B, C offline, then reconnect: everyone sees A, B, C", async () => {
    ria.setOnline(false);
    await sendMessages(ria, ["A", "B", "C"]);
    await expectLines(ria, ["A (pending)", "B (pending)", "C (pending)"]);
    ria.setOnline(true);
    await expectLines(ria, ["A", "B", "C"]);
    await expectLines(jo, ["A", "B", "C"]);
  });

  test("the app is killed between send and acknowledgement: one copy after the launch", async () => {
    await loseAcknowledgement();
    ria = await ria.relaunch();
    await expectLines(ria, ["A", "B"]);
    await expectLines(jo, ["A", "B"]);
  });

  test("a resent message that is older than the snapshot keeps its position", async () => {
    await loseAcknowledgement();
    const texts = Array.from({ length: 60 }, (_, index) => `M${index}`);
    await sendMessages(jo, texts);
    await expectLines(jo, ["A", ...texts]);
    ria = await ria.relaunch();
    await expectLines(ria, ["A", ...texts, "B"]);
    await expectLines(jo, ["A", ...texts, "B"]);
  });

  test("one device's clock is 10 minutes off: server order on every device", async () => {
    const expectedLines = [];
    for (const [client, skewMs] of [
      [jo, 0],
      [ria, -600_000],
      [ria, 600_000],
      [jo, 0],
    ]) {
      expectedLines.push(`Message ${expectedLines.length}`);
      // The server shares this process, so the clock is wrong only while the message is queued.
      const clockSpy = jest.spyOn(Date, "now").mockReturnValue(new Date().getTime() + skewMs);
      const sendPromise = sendMessages(client, expectedLines.slice(-1));
      clockSpy.mockRestore();
      await sendPromise;
      await expectLines(jo, expectedLines);
      await expectLines(ria, expectedLines);
    }
    expect(getMessages(ria)).toEqual(getMessages(jo));
    const sentTimes = getMessages(ria).map(({ sentAt }) => sentAt);
    expect(sentTimes).toEqual(sentTimes.toSorted((first, second) => first - second));
  });

  test("the trip ends with messages pending: history decides which were sent", async () => {
    await loseAcknowledgement();
    await jo.dispatch(closeTrip({ tripId: trip.id })).unwrap();
    await expectLines(ria, ["A", "B (failed)"]);
  });

  test("a removed member's pending messages fail, and a rejoin finds the stored one", async () => {
    await loseAcknowledgement();
    const userId = ria.select(selectUserId);
    await jo.dispatch(moderateMember({ tripId: trip.id, userId, action: "remove" })).unwrap();
    await expectLines(ria, ["A (failed)", "B (failed)"]);
    await ria.joinTrip(trip.code);
    await expectLines(ria, ["A", "B (failed)"]);
  });

  test("a deleted owner's messages leave an offline member's cache of the ended trip", async () => {
    await sendMessages(jo, ["From Jo"]);
    await expectLines(ria, ["From Jo"]);
    await sendMessages(ria, ["From Ria"]);
    await expectLines(ria, ["From Jo", "From Ria"]);
    ria.setOnline(false);
    await jo.dispatch(deleteAccount()).unwrap();

    ria = await ria.relaunch({ isOnline: true });
    await expectLines(ria, ["From Ria"]);
    await expectLines(jo, []);
  });
});

test("SIGKILL of the server during a burst loses no acknowledged message", async () => {
  await startTrip(startServerProcess);
  const texts = Array.from({ length: 100 }, (_, index) => `M${index}`);
  const killPromise = new Promise((resolve) => {
    const unsubscribe = ria.store.subscribe(() => {
      if (getMessages(ria).length < 30) return;
      unsubscribe();
      resolve(server.kill());
    });
  });
  await sendMessages(ria, texts);
  await killPromise;
  const acknowledgedMessages = getMessages(ria);
  expect(ria.select(selectUnsentMessageCount)).toBeGreaterThan(0);

  await server.start();
  for (const client of [jo, ria]) client.dispatch(resyncRequested());
  await expectLines(ria, texts);
  await expectLines(jo, texts);
  const reader = new ProtocolClient(server.url);
  await reader.joinTrip(trip.code, "Tom");
  const { messages } = await reader.call("GET", `/trips/${trip.id}/messages?limit=200`);
  expect(messages.map(({ text }) => text)).toEqual(texts);
  expect(messages.slice(0, acknowledgedMessages.length)).toEqual(acknowledgedMessages);
});
