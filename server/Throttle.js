/** Runs `callback` as soon as it is requested, but at most once per `intervalMs`. */
export class Throttle {
  #intervalMs;
  #callback;
  #timeout = null;
  #isRequested = false;

  constructor(intervalMs, callback) {
    this.#intervalMs = intervalMs;
    this.#callback = callback;
  }

  request() {
    this.#isRequested = this.#timeout !== null;
    if (this.#isRequested) return;
    this.#timeout = setTimeout(() => {
      this.#timeout = null;
      if (this.#isRequested) this.request();
    }, this.#intervalMs);
    this.#callback();
  }

  cancel() {
    clearTimeout(this.#timeout);
    this.#timeout = null;
  }
}
