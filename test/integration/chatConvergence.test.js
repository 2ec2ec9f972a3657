import { setTimeout as delay } from "node:timers/promises";
import fc from "fast-check";
import { hasMissedMessages } from "@realtime/chatHistory";
import { selectHistory, selectUnsentMessageCount } from "@redux/selectors/chatSelectors";
import { fetchOlderMessages } from "@redux/thunks/chatHistoryThunks";
import { sendMessage } from "@redux/thunks/chatOutboxThunks";
import createLossyLink from "../support/createLossyLink.js";
import createTestClient from "../support/createTestClient.js";
import { startTestServer } from "../support/startTestServer.js";
import waitForEqual from "../support/waitForEqual.js";

const MEMBER_NAMES = ["Jo", "Ria", "Tom"];
const UNLIMITED_RATE = { count: 1_000_000, windowMs: 60_000 };
/** More than a snapshot holds, so that a member who misses them has to page. */
const BURST_MESSAGE_COUNT = 55;

let server;

beforeAll(async () => {
  server = await startTestServer({
    limits: { chatRate: UNLIMITED_RATE, frameRate: UNLIMITED_RATE, newUserRate: UNLIMITED_RATE },
  });
});
afterAll(() => server.close());

const createMembers = async () => {
  const members = [];
  let trip;
  for (const name of MEMBER_NAMES) {
    const link = createLossyLink();
    const client = await createTestClient({ serverUrl: server.url, wrapSocket: link.wrapSocket });
    trip = await (trip ? client.joinTrip(trip.code, name) : client.createTrip());
    members.push({ name, link, client, tripId: trip.id, sentTexts: [] });
  }
  return members;
};

const sendMessages = async ({ name, client, tripId, sentTexts }, count) => {
  for (let index = 0; index < count; index += 1) {
    sentTexts.push(`${name} ${sentTexts.length}`);
    await client.dispatch(sendMessage({ tripId, text: sentTexts.at(-1) }));
  }
};

const reconnectClient = ({ client }) => {
  client.setOnline(false);
  client.setOnline(true);
};

const OPERATIONS = {
  sendOne: (member) => sendMessages(member, 1),
  sendThree: (member) => sendMessages(member, 3),
  sendBurst: (member) => sendMessages(member, BURST_MESSAGE_COUNT),
  disconnectClient: ({ client }) => client.setOnline(false),
  reconnectClient,
  loseAcknowledgements: (member) => {
    member.link.dropIncomingFrames();
    return sendMessages(member, 2);
  },
  loseSends: ({ link }) => link.dropOutgoingFrames(),
  relaunchClient: async (member) => {
    member.client = await member.client.relaunch();
  },
  restartServer: async (member) => {
    await server.restart();
    reconnectClient(member);
  },
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  memberIndex: fc.nat(MEMBER_NAMES.length - 1),
  delayMs: fc.constantFrom(0, 2, 15),
});

/** Resolves to every message that `member` can see, once it has received `expectedCount`. */
const loadAllMessages = async ({ client, tripId }, expectedCount) => {
  const getHistory = () => client.select(selectHistory, tripId);
  await waitForEqual(
    () => ({
      latestSeq: getHistory().latestSeq,
      hasGap: hasMissedMessages(getHistory()),
      unsentCount: client.select(selectUnsentMessageCount),
    }),
    { latestSeq: expectedCount, hasGap: false, unsentCount: 0 },
  );
  while (getHistory().hasOlderMessages) await client.dispatch(fetchOlderMessages({ tripId }));
  return getHistory().messages;
};

const expectConvergence = async (members) => {
  members.forEach(reconnectClient);
  const expectedCount = members.flatMap(({ sentTexts }) => sentTexts).length;
  const [messages, ...otherLists] = await Promise.all(
    members.map((member) => loadAllMessages(member, expectedCount)),
  );
  for (const otherMessages of otherLists) expect(otherMessages).toEqual(messages);
  const texts = messages.map(({ text }) => text);
  expect(texts).toHaveLength(expectedCount);
  for (const { name, sentTexts } of members) {
    expect(texts.filter((text) => text.startsWith(name))).toEqual(sentTexts);
  }
};

test("after random faults, every client has each message once, in its sender's order", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const members = await createMembers();
      try {
        for (const { operationName, memberIndex, delayMs } of steps) {
          await OPERATIONS[operationName](members[memberIndex]);
          await delay(delayMs);
        }
        await expectConvergence(members);
      } finally {
        for (const { client } of members) client.store.dispose();
      }
    }),
    // Network timing differs between runs, so shrinking a failure is not reliable.
    { seed: 20_270_107, numRuns: 10, endOnFailure: true },
  );
}, 120_000);
