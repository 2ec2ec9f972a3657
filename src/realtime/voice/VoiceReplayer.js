import Deadline from "../Deadline";
import PlaybackQueue from "./PlaybackQueue";
import { getDurationMs } from "./pcm";

/** Enqueueing a whole transmission at once would block the JavaScript thread. */
const LOOKAHEAD_MS = 2000;
const REFILL_INTERVAL_MS = 500;

/** Holds the last received transmission in memory and plays it on request. */
export default class VoiceReplayer {
  #onStatusChange;
  #queue;
  #segments = [];
  #deadline = new Deadline();

  /** `onStatusChange` receives `{replaySpeakerId}` or `{isReplaying}`. */
  constructor({ audio, onStatusChange }) {
    this.#onStatusChange = onStatusChange;
    this.#queue = new PlaybackQueue(audio);
  }

  setTransmission({ userId, segments }) {
    this.#segments = segments;
    this.#onStatusChange({ replaySpeakerId: userId });
  }

  togglePlayback() {
    if (this.#deadline.isPending) {
      this.stopPlayback();
    } else if (this.#segments.length > 0) {
      this.#enqueueSegments([...this.#segments]);
      this.#onStatusChange({ isReplaying: true });
    }
  }

  stopPlayback() {
    if (!this.#deadline.isPending) return;
    this.#deadline.cancel();
    this.#queue.close();
    this.#onStatusChange({ isReplaying: false });
  }

  checkDeadlines() {
    this.#deadline.fireIfDue();
    this.#queue.checkDeadlines();
  }

  dispose() {
    this.#deadline.cancel();
    this.#queue.close();
  }

  #enqueueSegments(remainingSegments) {
    let queuedMs = this.#queue.getQueuedMs();
    while (remainingSegments.length > 0 && queuedMs < LOOKAHEAD_MS) {
      queuedMs += getDurationMs(remainingSegments[0]);
      this.#queue.enqueue(remainingSegments.shift());
    }
    if (remainingSegments.length > 0) {
      this.#deadline.start(REFILL_INTERVAL_MS, () => this.#enqueueSegments(remainingSegments));
      return;
    }
    this.#queue.closeWhenDrained();
    this.#deadline.start(queuedMs, () => this.#onStatusChange({ isReplaying: false }));
  }
}
