import Deadline from "../Deadline";

/** Covers the output latency of a Bluetooth device after the queue has drained. */
const CLOSE_DELAY_MS = 250;

/**
 * Plays samples in order through one `audio.openPlayback()`, which is opened on demand. Other apps
 * are ducked for as long as it is open.
 */
export default class PlaybackQueue {
  #audio;
  #playback = null;
  #closeDeadline = new Deadline();

  constructor(audio) {
    this.#audio = audio;
  }

  /** Cancels `closeWhenDrained`. */
  open() {
    this.#closeDeadline.cancel();
    this.#playback ??= this.#audio.openPlayback();
  }

  enqueue(samples) {
    this.open();
    if (samples.length > 0) this.#playback.enqueue(samples);
  }

  getQueuedMs() {
    return this.#playback?.getQueuedMs() ?? 0;
  }

  /** Discards the queued samples without releasing the audio session. */
  clear() {
    const previousPlayback = this.#playback;
    this.#playback = this.#audio.openPlayback();
    previousPlayback?.close();
  }

  closeWhenDrained() {
    if (!this.#playback) return;
    const queuedMs = this.getQueuedMs();
    this.#closeDeadline.start(queuedMs + CLOSE_DELAY_MS, () => {
      // An output that started late is still draining. One that has stalled is closed.
      const remainingMs = this.getQueuedMs();
      if (remainingMs > 0 && remainingMs < queuedMs) this.closeWhenDrained();
      else this.close();
    });
  }

  close() {
    this.#closeDeadline.cancel();
    this.#playback?.close();
    this.#playback = null;
  }

  checkDeadlines() {
    this.#closeDeadline.fireIfDue();
  }
}
