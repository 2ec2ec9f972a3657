import {
  BEARER_SUBPROTOCOL_PREFIX,
  ClientEvent,
  CloseCode,
  ServerEvent,
  SOCKET_PATH,
  SOCKET_SUBPROTOCOL,
} from "@common/protocol";
import { getBackoffDelayMs } from "./backoff";
import Deadline from "./Deadline";

export const SocketState = Object.freeze({
  IDLE: "idle",
  /** The handshake or the snapshot is outstanding. */
  CONNECTING: "connecting",
  /** The snapshot has arrived, so the trip's state is current. */
  LIVE: "live",
  /** A reconnect is scheduled. */
  BACKOFF: "backoff",
  /** The server closed the socket with a `CloseCode`. Only `connect` leaves this state. */
  REFUSED: "refused",
});

export const CONNECT_TIMEOUT_MS = 8000;
/** Counted from the end of the handshake. A full snapshot is slow to load on a weak signal. */
export const SNAPSHOT_TIMEOUT_MS = 15_000;
export const FOREGROUND_PING_INTERVAL_MS = 10_000;
export const BACKGROUND_PING_INTERVAL_MS = 25_000;
export const PONG_TIMEOUT_MS = 5000;
/** A disconnection shorter than this is not reported as `isOffline`. */
export const OFFLINE_DELAY_MS = 2000;
/** A LIVE socket goes longer than this without a frame only if the heartbeat was suspended. */
export const MAX_FRAME_INTERVAL_MS = BACKGROUND_PING_INTERVAL_MS + PONG_TIMEOUT_MS;

const TERMINAL_CLOSE_CODES = Object.values(CloseCode);

/** Returns null unless `json` is an object with a `type`. */
const parseEvent = (json) => {
  try {
    const event = JSON.parse(json);
    return event?.type ? event : null;
  } catch {
    return null;
  }
};

/**
 * One trip's WebSocket, with heartbeat and reconnection.
 * `onStatusChange` receives `{state, isOffline, closeCode}`. The change to LIVE is reported after
 * `onEvent` has received the snapshot.
 */
export default class TripSocket {
  #options;
  #webSocket = null;
  #status = { state: SocketState.IDLE, isOffline: false, closeCode: null };
  #failureCount = 0;
  #isAwaitingPong = false;
  #lastFrameAt = 0;
  #stateDeadline = new Deadline();
  #offlineDeadline = new Deadline();

  /**
   * @param options `{serverUrl, tripId, createSocket, getToken, isAppActive, onEvent, onBinary,
   *   onStatusChange}`
   */
  constructor(options) {
    this.#options = options;
  }

  get state() {
    return this.#status.state;
  }

  /** Opens a new WebSocket, discarding the current one. */
  connect() {
    const { serverUrl, tripId, createSocket, getToken } = this.#options;
    this.#discardWebSocket();
    const webSocket = createSocket(
      `${serverUrl.replace(/^http/, "ws")}${SOCKET_PATH}?tripId=${tripId}`,
      [SOCKET_SUBPROTOCOL, `${BEARER_SUBPROTOCOL_PREFIX}${getToken()}`],
    );
    webSocket.binaryType = "arraybuffer";
    webSocket.onopen = () =>
      this.#stateDeadline.start(SNAPSHOT_TIMEOUT_MS, () => this.#scheduleReconnect());
    webSocket.onmessage = ({ data }) => this.#handleFrame(data);
    webSocket.onclose = ({ code }) => this.#handleClose(code);
    // A close event follows every error event.
    webSocket.onerror = () => {};
    this.#webSocket = webSocket;
    this.#stateDeadline.start(CONNECT_TIMEOUT_MS, () => this.#scheduleReconnect());
    this.#startOfflineDeadline();
    this.#updateStatus({ state: SocketState.CONNECTING, closeCode: null });
  }

  disconnect() {
    this.#stop(SocketState.IDLE, null);
  }

  /** Returns whether `event` was written. Nothing is queued while the socket is not LIVE. */
  send(event) {
    return this.sendFrame(JSON.stringify(event));
  }

  /** Like `send`, for a serialized event or a Uint8Array. */
  sendFrame(frame) {
    if (this.state !== SocketState.LIVE) return false;
    this.#webSocket.send(frame);
    return true;
  }

  /** Sends a LIVE socket's next ping now. */
  probe() {
    if (this.state === SocketState.LIVE) this.#sendPing();
  }

  /**
   * Handles the return of the network or the app: reconnects at once, unless the socket is LIVE and
   * answers a ping. Either way the reconnect has OFFLINE_DELAY_MS before it is reported.
   */
  resume() {
    if (this.state === SocketState.IDLE || this.state === SocketState.REFUSED) return;
    this.#failureCount = 0;
    const hasRecentFrame = Date.now() - this.#lastFrameAt <= MAX_FRAME_INTERVAL_MS;
    if (this.state === SocketState.LIVE && hasRecentFrame) this.#sendPing(() => this.connect());
    else this.connect();
  }

  /** Reconnect attempts continue, because the operating system's report can be wrong. */
  handleNetworkLoss() {
    if (this.state === SocketState.LIVE) this.#scheduleReconnect();
  }

  checkDeadlines() {
    this.#stateDeadline.fireIfDue();
    this.#offlineDeadline.fireIfDue();
  }

  #handleFrame(data) {
    this.#lastFrameAt = Date.now();
    if (this.#isAwaitingPong) {
      // A snapshot does not reset the backoff, because the server may close again right after it.
      this.#failureCount = 0;
      this.#schedulePing();
    }
    if (typeof data !== "string") {
      this.#options.onBinary(new Uint8Array(data));
      return;
    }
    const event = parseEvent(data);
    if (!event) {
      // Skipping the frame could lose a message. A new snapshot restores the state.
      this.#scheduleReconnect();
      return;
    }
    const webSocket = this.#webSocket;
    this.#options.onEvent(event);
    // onEvent may have called connect or disconnect.
    if (event.type === ServerEvent.TRIP_SNAPSHOT && webSocket === this.#webSocket) {
      this.#offlineDeadline.cancel();
      this.#schedulePing();
      this.#updateStatus({ state: SocketState.LIVE, isOffline: false });
    }
  }

  #handleClose(closeCode) {
    if (TERMINAL_CLOSE_CODES.includes(closeCode)) this.#stop(SocketState.REFUSED, closeCode);
    else this.#scheduleReconnect();
  }

  #schedulePing() {
    this.#isAwaitingPong = false;
    const intervalMs = this.#options.isAppActive()
      ? FOREGROUND_PING_INTERVAL_MS
      : BACKGROUND_PING_INTERVAL_MS;
    this.#stateDeadline.start(intervalMs, () => this.#sendPing());
  }

  // PONG_TIMEOUT_MS exceeds OFFLINE_DELAY_MS, so by default a missing pong is reported at once.
  #sendPing(onTimeout = () => this.#scheduleReconnect({ isOffline: true })) {
    if (this.#isAwaitingPong) return;
    this.#isAwaitingPong = true;
    this.#stateDeadline.start(PONG_TIMEOUT_MS, onTimeout);
    this.send({ type: ClientEvent.PING });
  }

  #scheduleReconnect(statusChanges) {
    this.#discardWebSocket();
    this.#stateDeadline.start(getBackoffDelayMs(this.#failureCount), () => this.connect());
    this.#failureCount += 1;
    this.#startOfflineDeadline();
    this.#updateStatus({ state: SocketState.BACKOFF, ...statusChanges });
  }

  #startOfflineDeadline() {
    if (this.#status.isOffline || this.#offlineDeadline.isPending) return;
    this.#offlineDeadline.start(OFFLINE_DELAY_MS, () => this.#updateStatus({ isOffline: true }));
  }

  #stop(state, closeCode) {
    this.#discardWebSocket();
    this.#stateDeadline.cancel();
    this.#offlineDeadline.cancel();
    this.#updateStatus({ state, isOffline: false, closeCode });
  }

  #discardWebSocket() {
    const webSocket = this.#webSocket;
    if (!webSocket) return;
    this.#webSocket = null;
    this.#isAwaitingPong = false;
    webSocket.onmessage = null;
    webSocket.onclose = null;
    // On Android, close() has no effect during the handshake.
    webSocket.onopen = () => webSocket.close();
    webSocket.close();
  }

  #updateStatus(changes) {
    this.#status = { ...this.#status, ...changes };
    this.#options.onStatusChange(this.#status);
  }
}
