import { randomUUID } from "node:crypto";
import { createCrew, startCrew } from "./support/crew.js";
import { expectError } from "./support/expectError.js";

const sendMessages = (socket, count) =>
  Promise.all(Array.from({ length: count }, (_, index) => socket.sendMessage(`Message ${index}`)));

const listSeqs = (messages) => messages.map(({ seq }) => seq);
const createRange = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
const listReceivedMessages = (socket) =>
  socket.listEvents("chat.message").map(({ message }) => message);

test("a message reaches its own crew only, and is stored as it was broadcast", async () => {
  const { server, trip, owner, ria } = await startCrew();
  const otherCrew = await createCrew(server);
  const clientId = randomUUID();
  const text = "<b>Café</b> '); --\n\u0000 👩‍👩‍👧 مرحبا";
  const message = await ria.socket.sendMessage(`  ${text}\uD83D\n`, clientId);
  expect(message).toEqual({
    id: expect.any(String),
    seq: 1,
    tripId: trip.id,
    userId: ria.user.id,
    clientId,
    text: `${text}\uFFFD`,
    sentAt: expect.any(Number),
  });
  expect(await owner.socket.drainEvents()).toEqual([{ type: "chat.message", message }]);
  expect(await otherCrew.owner.socket.drainEvents()).toEqual([]);

  await server.restart();
  expect((await owner.connect(trip.id)).snapshot).toMatchObject({
    messages: [message],
    hasMoreMessages: false,
  });
});

test("a duplicate returns the stored message to its socket, in one batch or after a restart", async () => {
  const { server, trip, owner, ria } = await startCrew();
  const clientId = randomUUID();
  const [message, duplicate] = await Promise.all([
    ria.socket.sendMessage("Original", clientId),
    ria.socket.sendMessage("Changed", clientId),
  ]);
  expect(duplicate).toEqual(message);
  expect(await owner.socket.drainEvents()).toHaveLength(1);

  await server.restart();
  const [ownerSocket, guestSocket] = await Promise.all([
    owner.connect(trip.id),
    ria.connect(trip.id),
  ]);
  expect(await guestSocket.sendMessage("Changed", clientId)).toEqual(message);
  expect(await ownerSocket.sendMessage("Another user", clientId)).toMatchObject({
    seq: 2,
    text: "Another user",
  });
});

test("concurrent senders produce one order, also for a socket that connects meanwhile", async () => {
  const { trip, owner, ria, sam } = await startCrew();
  const sockets = [owner.socket, ria.socket, sam.socket];
  const sendBursts = async (socket) => {
    for (let index = 0; index < 8; index += 1) await sendMessages(socket, 2);
  };
  const [lateSocket] = await Promise.all([owner.connect(trip.id), ...sockets.map(sendBursts)]);
  for (const socket of [...sockets, lateSocket]) {
    await socket.drainEvents();
    const messages = [...socket.snapshot.messages, ...listReceivedMessages(socket)];
    expect(listSeqs(messages)).toEqual(createRange(1, 48));
    expect(messages).toEqual(listReceivedMessages(owner.socket));
  }
});

test("text must have 1 to 1,000 code points", async () => {
  const { ria } = await startCrew();
  const clientId = randomUUID();
  for (const text of ["", " \n ", "x".repeat(1001), 7, null, undefined]) {
    ria.socket.send("chat.send", { clientId, text });
    expect(await ria.socket.drainEvents()).toEqual([
      { type: "chat.rejected", clientId, code: "invalid_text", retryAfterMs: null },
    ]);
  }
  const text = "🚗".repeat(1000);
  expect(await ria.socket.sendMessage(text, clientId)).toMatchObject({ seq: 1, text });
});

test("history pages in both directions", async () => {
  const { trip, tripPath, ria } = await startCrew();
  await sendMessages(ria.socket, 60);
  for (const [query, expectedSeqs, expectedHasMore] of [
    ["", createRange(11, 60), true],
    ["beforeSeq=&afterSeq=&limit=", createRange(11, 60), true],
    ["limit=200", createRange(1, 60), false],
    ["beforeSeq=11&limit=3", [8, 9, 10], true],
    ["beforeSeq=4&limit=3", [1, 2, 3], false],
    ["afterSeq=0&limit=2", [1, 2], true],
    ["afterSeq=58&limit=2", [59, 60], false],
    ["afterSeq=60", [], false],
  ]) {
    const { messages, hasMore } = await ria.call("GET", `${tripPath}/messages?${query}`);
    expect([query, listSeqs(messages), hasMore]).toEqual([query, expectedSeqs, expectedHasMore]);
  }
  const { snapshot } = await ria.connect(trip.id);
  expect([listSeqs(snapshot.messages), snapshot.hasMoreMessages]).toEqual([
    createRange(11, 60),
    true,
  ]);

  for (const query of [
    "limit=0",
    "limit=201",
    "limit=1&limit=2",
    "beforeSeq=-1",
    "afterSeq=1.5",
    "afterSeq=1&beforeSeq=9",
  ]) {
    const response = ria.request("GET", `${tripPath}/messages?${query}`);
    await expectError(response, 400, "invalid_request", query.split("=")[0]);
  }
});
