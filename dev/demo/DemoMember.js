import { createHash, randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { WebSocket } from "ws";
import {
  BEARER_SUBPROTOCOL_PREFIX,
  ClientEvent,
  ServerEvent,
  SOCKET_PATH,
  SOCKET_SUBPROTOCOL,
} from "../../common/protocol.js";
import { PACKET_DURATION_MS, PACKETS_PER_CHUNK } from "../../common/voiceChunk.js";

const CHUNK_DURATION_MS = PACKET_DURATION_MS * PACKETS_PER_CHUNK;
const SNAPSHOT_TIMEOUT_MS = 10_000;

/** The key depends only on `name`, so that a repeated join adds no second member. */
const getDeviceKey = (name) => createHash("sha256").update(`roamcall-demo:${name}`).digest("hex");

const requestJson = async (url, { body, token }) => {
  const response = await fetch(url, {
    method: body ? "POST" : "GET",
    headers: body ? { "content-type": "application/json" } : { authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) throw new Error(`The demo crew's request failed with ${result.error.code}`);
  return result;
};

/** Resolves to the codes of the active trips that the simulated member `name` belongs to. */
export const listTripCodes = async (serverUrl, name) => {
  const body = { deviceKey: getDeviceKey(name) };
  const { token } = await requestJson(`${serverUrl}/auth/session`, { body });
  const { activeTrips } = await requestJson(`${serverUrl}/trips`, { token });
  return activeTrips.map(({ code }) => code);
};

/** One simulated member's connection, on the public protocol. It emits "event" and "close". */
export class DemoMember extends EventEmitter {
  #webSocket;
  #queuedChunks = null;

  /** Resolves to a member whose socket has received its snapshot. */
  static async join({ serverUrl, code, name }) {
    const body = { code, displayName: name, deviceKey: getDeviceKey(name) };
    const member = new DemoMember(
      serverUrl,
      await requestJson(`${serverUrl}/trips/join`, { body }),
    );
    await once(member, "event", { signal: AbortSignal.timeout(SNAPSHOT_TIMEOUT_MS) });
    return member;
  }

  constructor(serverUrl, { token, user, trip }) {
    super();
    this.userId = user.id;
    this.trip = trip;
    this.#webSocket = new WebSocket(`${serverUrl}${SOCKET_PATH}?tripId=${trip.id}`, [
      SOCKET_SUBPROTOCOL,
      BEARER_SUBPROTOCOL_PREFIX + token,
    ]);
    this.#webSocket.on("message", (data, isBinary) => {
      if (!isBinary) this.#handleEvent(JSON.parse(data));
    });
    this.#webSocket.on("close", () => this.emit("close"));
    // A close event follows every error event.
    this.#webSocket.on("error", () => {});
  }

  sendFix(motion) {
    this.#send({ type: ClientEvent.LOCATION_FIX, accuracyM: 8, ...motion });
  }

  sendMessage(text) {
    this.#send({ type: ClientEvent.CHAT_SEND, clientId: randomUUID(), text });
  }

  /** Requests the floor, and transmits `chunks` if it is granted. */
  transmit(chunks) {
    this.#queuedChunks = chunks;
    this.#send({ type: ClientEvent.PTT_START });
  }

  close() {
    this.#webSocket.terminate();
  }

  #send(event) {
    this.#webSocket.send(JSON.stringify(event));
  }

  #handleEvent(event) {
    this.trip = event.trip ?? this.trip;
    if (event.type === ServerEvent.PTT_SPEAKER && event.isFloorHolder) this.#sendQueuedChunks();
    this.emit("event", event);
  }

  async #sendQueuedChunks() {
    const startedAt = performance.now();
    for (const [index, chunk] of this.#queuedChunks.entries()) {
      await delay(Math.max(0, startedAt + (index + 1) * CHUNK_DURATION_MS - performance.now()));
      if (this.#webSocket.readyState !== WebSocket.OPEN) return;
      this.#webSocket.send(chunk);
    }
    this.#send({ type: ClientEvent.PTT_END });
  }
}
