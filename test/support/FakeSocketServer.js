import { ClientEvent, ServerEvent } from "../../common/protocol.js";

const ABNORMAL_CLOSE_CODE = 1006;

/** The client's WebSocket. Its `emit...` methods act as the server, synchronously. */
class FakeWebSocket {
  isClosed = false;
  #onFrame;

  constructor({ url, protocols, onFrame }) {
    this.url = url;
    this.protocols = protocols;
    this.tripId = new URL(url).searchParams.get("tripId");
    this.#onFrame = onFrame;
  }

  send(frame) {
    this.#onFrame(this, frame);
  }

  close() {
    this.isClosed = true;
  }

  emitOpen() {
    this.onopen?.();
  }

  emitFrame(data) {
    if (!this.isClosed) this.onmessage?.({ data });
  }

  emitEvent(event) {
    this.emitFrame(JSON.stringify(event));
  }

  emitClose(code = ABNORMAL_CLOSE_CODE) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}

/**
 * An in-memory socket server that records client events and replays server events. Pass its
 * `createSocket` to a TripSocket or to `createTestServices`. It replies in microtasks, so it works
 * with fake timers.
 */
export default class FakeSocketServer {
  /** "online" accepts sockets, "refusing" closes new ones, and "silent" drops all traffic. */
  mode = "online";
  sockets = [];
  receivedEvents = [];
  receivedChunks = [];
  #getSnapshot;
  #handlersByEventType = new Map();

  /** `getSnapshot(tripId)` returns the fields of `trip.snapshot` that are not empty. */
  constructor({ getSnapshot = () => ({}) } = {}) {
    this.#getSnapshot = getSnapshot;
    this.setHandler(ClientEvent.PING, (_, socket) =>
      socket.emitEvent({ type: ServerEvent.PONG, serverTime: Date.now() }),
    );
  }

  get latestSocket() {
    return this.sockets.at(-1);
  }

  get openSockets() {
    return this.sockets.filter(({ isClosed }) => !isClosed);
  }

  createSocket = (url, protocols) => {
    const socket = new FakeWebSocket({ url, protocols, onFrame: this.#receiveFrame });
    this.sockets.push(socket);
    Promise.resolve().then(() => this.#answerHandshake(socket));
    return socket;
  };

  /** Calls `handler(event, socket)` for each client event of `eventType`. */
  setHandler(eventType, handler) {
    this.#handlersByEventType.set(eventType, handler);
  }

  getReceivedEvents(eventType) {
    return this.receivedEvents.filter(({ type }) => type === eventType);
  }

  broadcastEvent(event) {
    for (const socket of this.openSockets) socket.emitEvent(event);
  }

  closeSockets(code) {
    for (const socket of this.openSockets) socket.emitClose(code);
  }

  #answerHandshake(socket) {
    if (socket.isClosed || this.mode === "silent") return;
    if (this.mode === "refusing") {
      socket.emitClose();
      return;
    }
    socket.emitOpen();
    socket.emitEvent({
      type: ServerEvent.TRIP_SNAPSHOT,
      serverTime: Date.now(),
      members: [],
      fixes: [],
      speaker: null,
      messages: [],
      hasMoreMessages: false,
      ...this.#getSnapshot(socket.tripId),
    });
  }

  #receiveFrame = (socket, frame) => {
    if (socket.isClosed || this.mode === "silent") return;
    if (typeof frame !== "string") {
      this.receivedChunks.push(frame);
      return;
    }
    const event = JSON.parse(frame);
    this.receivedEvents.push(event);
    Promise.resolve().then(() => this.#handlersByEventType.get(event.type)?.(event, socket));
  };
}
