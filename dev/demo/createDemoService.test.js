import { getDistance } from "geolib";
import { encodeVoiceChunk } from "../../common/voiceChunk.js";
import { ProtocolClient } from "../../test/support/ProtocolClient.js";
import { startTestServer } from "../../test/support/startTestServer.js";
import createDemoService from "./createDemoService.js";
import { DEMO_CREW_PATH, DEMO_TRIP } from "./demoTrip.js";
import { Clip, REPLY_TEXTS } from "./personas.js";

// Each clip is one chunk whose last byte is the clip's index.
const clips = Object.values(Clip).map((index) => ({
  chunks: [encodeVoiceChunk(0, [Uint8Array.of(index)])],
}));

let server;
let demo;
let owner;
let trip;

const startDemoService = async () => {
  demo = createDemoService({ clips, geodataPath: server.config.geodataPath });
  await demo.start(server.url);
};
const listActiveNames = async () =>
  (await owner.call("GET", `/trips/${trip.id}`)).members
    .filter(({ state }) => state === "active")
    .map(({ displayName }) => displayName);

beforeEach(async () => {
  server = await startTestServer({ routers: [(...parameters) => demo.router(...parameters)] });
  await startDemoService();
  owner = new ProtocolClient(server.url);
  trip = await owner.createTrip(DEMO_TRIP);
  await owner.call("PUT", `${DEMO_CREW_PATH}/${trip.code}`);
});
afterEach(async () => {
  demo.close();
  await server.close();
});

test("the crew joins once, chats, answers a message and speaks", async () => {
  const socket = await owner.connect(trip.id);
  await owner.call("PUT", `${DEMO_CREW_PATH}/${trip.code}`);
  expect(await listActiveNames()).toEqual(["Jo", "Ria", "Tom", "Lena", "Max", "Sam"]);

  await socket.sendMessage("Lunch at one?");
  await socket.waitForEvent("chat.message", ({ message }) => message.text === REPLY_TEXTS[0]);
  expect((await socket.waitForEvent("ptt.chunk")).bytes.at(-1)).toBe(Clip.TRAFFIC);
});

test("the crew follows a moved destination", async () => {
  const socket = await owner.connect(trip.id);
  const destination = { name: "Munich", lat: 48.137, lon: 11.575 };
  await owner.call("PATCH", `/trips/${trip.id}`, { destination });

  const { fixes } = await socket.waitForEvent(
    "loc.update",
    (event) => event.fixes.filter(([, , lon]) => lon > 0).length === 5,
  );
  for (const [, lat, lon] of fixes) {
    expect(getDistance(destination, { lat, lon })).toBeLessThan(12_000);
  }
});

test("a restart resumes the crew, without a member whom the owner removed", async () => {
  const { members } = await owner.call("GET", `/trips/${trip.id}`);
  await owner.call("POST", `/trips/${trip.id}/members/${members[1].userId}/remove`);
  demo.close();
  await server.restart();
  const socket = await owner.connect(trip.id);
  await startDemoService();

  await socket.waitForEvent("loc.update", ({ fixes }) => fixes.length === 4);
  expect(await listActiveNames()).toEqual(["Jo", "Tom", "Lena", "Max", "Sam"]);
});

test("an unknown code is reported", async () => {
  expect(await owner.request("PUT", `${DEMO_CREW_PATH}/222222`)).toMatchObject({
    status: 409,
    body: expect.stringContaining("code_not_found"),
  });
});
