import { ChatRejectionCode, ClientEvent } from "@common/protocol";
import { getBackoffDelayMs } from "./backoff";
import Deadline from "./Deadline";
import { PONG_TIMEOUT_MS } from "./TripSocket";

/** Exceeds PONG_TIMEOUT_MS, so a dead connection is detected before the next attempt times out. */
export const ACK_TIMEOUT_MS = PONG_TIMEOUT_MS + 1000;
export const MAX_ATTEMPT_COUNT = 3;

/**
 * Sends one trip's queued messages in order, with one in flight. An instance lasts for one live
 * connection, so attempts on a connection that turned out to be dead never count as failures.
 */
export default class ChatOutbox {
  #socket;
  #onFailure;
  #inFlightMessage = null;
  #failureCount = 0;
  #deadline = new Deadline();

  /** `onFailure(message)` must call `setQueue` with a queue that no longer holds `message`. */
  constructor({ socket, onFailure }) {
    this.#socket = socket;
    this.#onFailure = onFailure;
  }

  /** Replaces the queue of `{clientId, text}`. A message is acknowledged by leaving the queue. */
  setQueue(messages) {
    if (messages.some(({ clientId }) => clientId === this.#inFlightMessage?.clientId)) return;
    this.#deadline.cancel();
    this.#failureCount = 0;
    this.#inFlightMessage = messages[0] ?? null;
    if (this.#inFlightMessage) this.#sendAttempt();
  }

  handleRejection({ clientId, code, retryAfterMs }) {
    if (clientId !== this.#inFlightMessage?.clientId) return;
    const delayMs = retryAfterMs ?? getBackoffDelayMs(this.#failureCount);
    const scheduleAttempt = () => this.#deadline.start(delayMs, () => this.#sendAttempt());
    if (code === ChatRejectionCode.RATE_LIMITED) scheduleAttempt();
    else if (code === ChatRejectionCode.INVALID_TEXT) this.#onFailure(this.#inFlightMessage);
    else this.#recordFailedAttempt(scheduleAttempt);
  }

  checkDeadline() {
    this.#deadline.fireIfDue();
  }

  dispose() {
    this.setQueue([]);
  }

  #sendAttempt() {
    const { clientId, text } = this.#inFlightMessage;
    this.#deadline.start(ACK_TIMEOUT_MS, () => {
      this.#socket.probe();
      this.#recordFailedAttempt(() => this.#sendAttempt());
    });
    this.#socket.send({ type: ClientEvent.CHAT_SEND, clientId, text });
  }

  #recordFailedAttempt(retryAttempt) {
    this.#failureCount += 1;
    if (this.#failureCount < MAX_ATTEMPT_COUNT) retryAttempt();
    else this.#onFailure(this.#inFlightMessage);
  }
}
