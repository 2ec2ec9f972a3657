/**
 * A restartable one-shot timer. Some Android devices stall JavaScript timers in the background, so
 * `fireIfDue` lets other events run an overdue callback.
 */
export default class Deadline {
  #timerId = null;
  #dueAt = Infinity;
  #callback = null;

  get isPending() {
    return this.#callback !== null;
  }

  start(delayMs, callback) {
    this.cancel();
    this.#dueAt = Date.now() + delayMs;
    this.#callback = callback;
    this.#timerId = setTimeout(() => this.#fire(), delayMs);
  }

  cancel() {
    clearTimeout(this.#timerId);
    this.#dueAt = Infinity;
    this.#callback = null;
  }

  fireIfDue() {
    if (Date.now() >= this.#dueAt) this.#fire();
  }

  #fire() {
    const callback = this.#callback;
    this.cancel();
    callback();
  }
}
