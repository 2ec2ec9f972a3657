import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { createCrew, DAY_MS, POSITION, submitFix, takeFloor } from "./support/crew.js";
import { expectError } from "./support/expectError.js";
import { startProcess, startServer } from "./support/startServer.js";

const startProduction = (environment) =>
  startProcess({ entryPoint: "server/index.js", environment });

test("production has no dev route, refuses every receipt, and flushes on SIGTERM", async () => {
  const server = await startProduction();
  const { trip, owner, ria } = await createCrew(server);
  await expectError(owner.request("POST", "/dev/clock", { advanceMs: 1 }), 404, "route_not_found");
  for (const kind of ["pass", "monthly", "yearly"]) {
    const response = owner.request("POST", "/entitlements", { receipt: `dev:${kind}:1` });
    await expectError(response, 400, "invalid_receipt");
  }

  await takeFloor(ria.socket);
  ria.socket.send("chat.send", { clientId: randomUUID(), text: "Before the restart" });
  await submitFix(ria.socket);
  expect(await server.stop("SIGTERM")).toBe(0);
  expect(await owner.socket.closed).toBe(1001);
  expect(fs.existsSync(`${server.databasePath}-wal`)).toBe(false);

  await server.start();
  const { snapshot } = await owner.connect(trip.id);
  expect(snapshot).toMatchObject({ speaker: null, messages: [{ text: "Before the restart" }] });
  expect(snapshot.fixes[0].slice(0, 3)).toEqual([1, POSITION.lat, POSITION.lon]);
  expect(snapshot.members[1].lastSpokeAt).toEqual(expect.any(Number));
});

test("SIGKILL loses no acknowledged message and leaves no transmission open", async () => {
  const server = await startProcess();
  const { trip, tripPath, owner, ria } = await createCrew(server);
  await takeFloor(ria.socket);
  const clientIds = Array.from({ length: 40 }, () => randomUUID());
  const sendMessages = (socket, ids) =>
    ids.map((clientId) => socket.sendMessage("Hello", clientId));
  const acknowledged = await Promise.all(sendMessages(ria.socket, clientIds.slice(0, 20)));
  await Promise.allSettled([...sendMessages(ria.socket, clientIds.slice(20)), server.kill()]);

  await server.start();
  const socket = await ria.connect(trip.id);
  expect(socket.snapshot.speaker).toBeNull();
  expect(socket.snapshot.messages.slice(0, 20)).toEqual(acknowledged);
  await Promise.all(sendMessages(socket, clientIds));
  const { messages } = await owner.call("GET", `${tripPath}/messages`);
  expect(messages.map(({ clientId }) => clientId)).toEqual(clientIds);
  await takeFloor(await owner.connect(trip.id));
});

test("POST /dev/clock advances the clock and runs the jobs", async () => {
  const { owner } = await createCrew(await startServer());
  await expectError(
    owner.request("POST", "/dev/clock", { advanceMs: -1 }),
    400,
    "invalid_request",
    "advanceMs",
  );
  expect((await owner.request("POST", "/dev/clock", { advanceMs: DAY_MS })).status).toBe(204);
  expect(await owner.socket.closed).toBe(4410);
});

test("a busy port or an unusable database path stops start-up with one line that names it", async () => {
  const { port, databasePath } = (await startServer()).config;
  const expectStartupError = (environment, message) =>
    expect(startProduction(environment)).rejects.toThrow(
      new RegExp(`code 1: Roamcall cannot start: ${message}.*\n$`),
    );
  await Promise.all([
    expectStartupError({ PORT: String(port) }, `PORT ${port} is already in use`),
    expectStartupError({ DATABASE_PATH: `${databasePath}/nested.sqlite` }, "DATABASE_PATH"),
  ]);
});
