import { Sender, WebSocket } from "ws";
import { ServerEvent } from "../../common/protocol.js";
import { RateWindow } from "./RateWindow.js";

const TEXT_FRAME_OPTIONS = { fin: true, opcode: 1 };
const BINARY_FRAME_OPTIONS = { fin: true, opcode: 2 };
const POLICY_VIOLATION_CLOSE_CODE = 1008;

const encodeFrame = (payload, options) => Buffer.concat(Sender.frame(payload, options));
export const encodeEvent = (event) =>
  encodeFrame(Buffer.from(JSON.stringify(event)), TEXT_FRAME_OPTIONS);
export const encodeChunk = (chunk) => encodeFrame(chunk, BINARY_FRAME_OPTIONS);

const checkHeartbeat = (socket) => socket.checkHeartbeat();

/** The server's end of a connection. It enforces the per-socket limits. */
export class ClientSocket extends WebSocket {
  /** The RoomMember, while the socket is in a room. */
  member = null;
  hasMissedFixes = false;
  #limits;
  #tcpSocket;
  #frameRate;
  #lastFrameAt;
  #heartbeatTimeout;

  enterRoom(member, tcpSocket, limits) {
    this.member = member;
    this.#limits = limits;
    this.#tcpSocket = tcpSocket;
    this.#frameRate = new RateWindow(limits.frameRate);
    this.#lastFrameAt = performance.now();
    this.#heartbeatTimeout = setTimeout(checkHeartbeat, limits.pingIntervalMs, this);
    member.room.addSocket(this);
  }

  leaveRoom() {
    clearTimeout(this.#heartbeatTimeout);
    this.member?.room.removeSocket(this);
    this.member = null;
  }

  /** Leaves the room at once, since the peer can delay the closing handshake. */
  disconnect(closeCode) {
    this.leaveRoom();
    this.close(closeCode);
  }

  /** Counts a received frame, and returns whether to process it. */
  admitFrame() {
    if (!this.member) return false;
    const now = performance.now();
    if (this.#frameRate.getRetryAfterMs(now) > 0) {
      this.disconnect(POLICY_VIOLATION_CLOSE_CODE);
      return false;
    }
    this.#frameRate.consume(now);
    this.#lastFrameAt = now;
    return true;
  }

  checkHeartbeat() {
    const { socketIdleTimeoutMs, pingIntervalMs } = this.#limits;
    const remainingMs = Math.floor(this.#lastFrameAt + socketIdleTimeoutMs - performance.now());
    if (remainingMs <= 0) {
      this.terminate();
      return;
    }
    this.ping();
    // ws answers the client's pings itself, so those bytes are counted only here.
    this.enforceBufferLimit();
    this.#heartbeatTimeout = setTimeout(
      checkHeartbeat,
      Math.min(remainingMs, pingIntervalMs),
      this,
    );
  }

  get isCongested() {
    return this.bufferedAmount > this.#limits.congestedBufferBytes;
  }

  /**
   * `frame` comes from `encodeEvent` or `encodeChunk`, so that a broadcast is framed once. Without
   * compression ws queues nothing itself, so its control frames stay in order with these.
   */
  sendFrame(frame) {
    if (this.readyState !== WebSocket.OPEN) return;
    this.#tcpSocket.write(frame);
    if (!this.#tcpSocket.writableCorked) this.enforceBufferLimit();
  }

  sendEvent(event) {
    this.sendFrame(encodeEvent(event));
  }

  sendError(code, message) {
    this.sendEvent({ type: ServerEvent.ERROR, code, message });
  }

  /** The frames sent until `uncork` leave in one system call. */
  cork() {
    this.#tcpSocket.cork();
  }

  uncork() {
    this.#tcpSocket.uncork();
    this.enforceBufferLimit();
  }

  enforceBufferLimit() {
    if (this.bufferedAmount > this.#limits.maxBufferBytes) this.terminate();
  }
}
