import { encodeVoiceChunk } from "../../../../common/voiceChunk.js";
import { ProtocolClient } from "../../../support/ProtocolClient.js";
import { startServer } from "./startServer.js";

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const POSITION = { lat: 37.77493, lon: -122.41942 };
export const DESTINATION = { name: "Half Moon Bay", lat: 37.46355, lon: -122.42859 };

export const createChunk = (seq, byteCount = 60) =>
  Buffer.from(encodeVoiceChunk(seq, [new Uint8Array(byteCount).fill(seq)]));

/** Resolves to the ProtocolClient of a new guest of `trip`. */
export const addGuest = async (server, trip, displayName) => {
  const client = new ProtocolClient(server.url);
  await client.joinTrip(trip.code, displayName);
  return client;
};

/** Creates a trip of Jo, Ria and Sam. Each is a ProtocolClient with a connected `socket`. */
export const createCrew = async (server, tripFields) => {
  const owner = new ProtocolClient(server.url);
  const trip = await owner.createTrip(tripFields);
  const ria = await addGuest(server, trip, "Ria");
  const sam = await addGuest(server, trip, "Sam");
  for (const client of [owner, ria, sam]) client.socket = await client.connect(trip.id);

  const tripPath = `/trips/${trip.id}`;
  return {
    server,
    trip,
    tripPath,
    owner,
    ria,
    sam,
    /** `action` is "remove", "block" or "unblock". */
    manageMember: (client, action) =>
      owner.call("POST", `${tripPath}/members/${client.user.id}/${action}`),
    fetchMember: async (client, viewer = owner) =>
      (await viewer.call("GET", tripPath)).members.find(({ userId }) => userId === client.user.id),
  };
};

export const startCrew = async ({ tripFields, ...serverOptions } = {}) =>
  createCrew(await startServer(serverOptions), tripFields);

export const requestJoin = (client, code, displayName = "Ria") =>
  client.request("POST", "/trips/join", { code, displayName, deviceKey: client.deviceKey });

/** Resolves to the `ptt.speaker` event that grants the floor. */
export const takeFloor = (socket) => {
  socket.send("ptt.start");
  return socket.waitForEvent("ptt.speaker", ({ isFloorHolder }) => isFloorHolder);
};

/** Resolves once the server has processed the fix. */
export const submitFix = async (socket, fix = POSITION) => {
  socket.sendFix(fix);
  await socket.drainEvents();
};
