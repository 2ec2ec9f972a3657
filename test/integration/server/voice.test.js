import { createChunk, DAY_MS, MINUTE_MS, startCrew, takeFloor } from "./support/crew.js";
import { selectRows } from "./support/database.js";

const startVoiceCrew = (limits) =>
  startCrew({ limits: { floorIdleTimeoutMs: MINUTE_MS, ...limits } });

const waitForRelease = (socket) =>
  socket.waitForEvent("ptt.speaker", ({ speaker }) => speaker === null);

test("chunks reach the other members unchanged, between the grant and the release", async () => {
  const { server, trip, owner, ria, fetchMember } = await startVoiceCrew();
  const grant = await takeFloor(ria.socket);
  expect(grant).toEqual({
    type: "ptt.speaker",
    speaker: { userId: ria.user.id, transmissionId: expect.any(String) },
    endReason: null,
    changedAt: expect.any(Number),
    isFloorHolder: true,
  });
  const secondSocket = await ria.connect(trip.id);
  expect(secondSocket.snapshot.speaker).toEqual(grant.speaker);

  const chunks = [createChunk(0), createChunk(1)];
  for (const chunk of chunks) ria.socket.webSocket.send(chunk);
  ria.socket.send("ptt.end");
  const release = await waitForRelease(secondSocket);
  expect(release).toMatchObject({ endReason: "released", isFloorHolder: false });
  expect(await owner.socket.drainEvents()).toEqual([
    { ...grant, isFloorHolder: false },
    ...chunks.map((bytes) => ({ type: "ptt.chunk", bytes })),
    release,
  ]);
  expect(await ria.socket.drainEvents()).toEqual([release]);
  expect(secondSocket.listEvents("ptt.chunk")).toEqual([]);

  await server.restart();
  expect((await fetchMember(ria)).lastSpokeAt).toBe(release.changedAt);
  expect(selectRows(server, "transmissions")).toMatchObject([
    {
      id: grant.speaker.transmissionId,
      started_at: grant.changedAt,
      ended_at: release.changedAt,
      chunk_seq: 2,
    },
  ]);
});

test("one socket holds the floor, even against the same member's other socket", async () => {
  const { trip, owner, ria, sam } = await startVoiceCrew();
  await takeFloor(ria.socket);
  await Promise.all([owner.socket.drainEvents(), sam.socket.drainEvents()]);
  for (const socket of [sam.socket, await ria.connect(trip.id)]) {
    socket.send("ptt.start");
    socket.webSocket.send(createChunk(0));
    socket.send("ptt.end");
    expect(await socket.drainEvents()).toEqual([{ type: "ptt.busy", name: "Ria" }]);
    await socket.close();
  }
  ria.socket.send("ptt.start");
  expect(await ria.socket.drainEvents()).toEqual([]);
  expect(await owner.socket.drainEvents()).toEqual([]);
});

test("simultaneous requests get one grant", async () => {
  const { owner, ria, sam } = await startVoiceCrew();
  const sockets = [owner.socket, ria.socket, sam.socket];
  for (const socket of sockets) socket.send("ptt.start");
  const events = (await Promise.all(sockets.map((socket) => socket.drainEvents()))).flat();
  expect(events.filter(({ isFloorHolder }) => isFloorHolder)).toHaveLength(1);
  expect(events.filter(({ type }) => type === "ptt.busy")).toHaveLength(2);
});

test.each([
  ["a lost connection", ({ ria }) => ria.socket.close()],
  ["removal", ({ ria, manageMember }) => manageMember(ria, "remove")],
  ["sign-out", ({ ria }) => ria.call("DELETE", "/auth/session")],
  ["closing", ({ owner, tripPath }) => owner.call("POST", `${tripPath}/close`)],
  ["expiry", ({ server }) => server.advanceClock(DAY_MS)],
])("%s releases the floor as disconnected", async (_name, interruptSpeaker) => {
  const crew = await startVoiceCrew();
  await takeFloor(crew.ria.socket);
  await interruptSpeaker(crew);
  const { endReason, changedAt } = await waitForRelease(crew.sam.socket);
  expect(endReason).toBe("disconnected");
  expect((await crew.fetchMember(crew.ria)).lastSpokeAt).toBe(changedAt);
});

test.each([
  ["idle_timeout", { floorIdleTimeoutMs: 30 }],
  ["max_duration", { maxTransmissionMs: 30 }],
])("%s frees the floor, and later chunks are dropped", async (endReason, limits) => {
  const { ria, sam } = await startVoiceCrew(limits);
  await takeFloor(ria.socket);
  expect((await waitForRelease(ria.socket)).endReason).toBe(endReason);
  ria.socket.webSocket.send(createChunk(0));
  await ria.socket.drainEvents();
  await takeFloor(sam.socket);
  expect(sam.socket.listEvents("ptt.chunk")).toEqual([]);
});
