import { loadConfig } from "../config.js";
import { Floor } from "./Floor.js";

afterEach(() => jest.useRealTimers());

test("with the default limits, the floor is free 3 s after a speaker's last chunk", () => {
  jest.useFakeTimers();
  const { limits } = loadConfig({}, { rootDirectory: process.cwd() });
  const room = { sockets: [], broadcast: jest.fn() };
  const floor = new Floor(room, { clock: Date, limits, transmissions: { saveTransmission() {} } });
  const socket = { member: { userId: "ria" }, sendEvent() {} };

  floor.request(socket);
  jest.advanceTimersByTime(2999);
  floor.relayChunk(socket, new Uint8Array());
  jest.advanceTimersByTime(2999);
  expect(floor.getSpeaker()).toMatchObject({ userId: "ria" });

  jest.advanceTimersByTime(1);
  expect(room.broadcast).toHaveBeenLastCalledWith(
    expect.objectContaining({ speaker: null, endReason: "idle_timeout" }),
  );
});
