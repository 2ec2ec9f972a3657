/**
 * A fixed-window counter for the per-frame paths, where a limiter must be synchronous and must not
 * allocate. `rate` is `{count, windowMs}`, and `now` is a `performance.now()` time.
 */
export class RateWindow {
  #rate;
  #count = 0;
  #endsAt = 0;

  constructor(rate) {
    this.#rate = rate;
  }

  isOpen(now) {
    return now < this.#endsAt;
  }

  /** Returns 0 if the limit allows another event. */
  getRetryAfterMs(now) {
    return this.isOpen(now) && this.#count >= this.#rate.count ? Math.ceil(this.#endsAt - now) : 0;
  }

  consume(now) {
    if (!this.isOpen(now)) {
      this.#count = 0;
      this.#endsAt = Math.floor(now) + this.#rate.windowMs;
    }
    this.#count += 1;
  }

  refund() {
    this.#count -= 1;
  }
}
