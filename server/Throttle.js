/** Timers are aligned to this period, so that the throttles of many trips share one wake-up. */
const TIMER_ALIGNMENT_MS = 50;
const MAX_TIMER_LATENESS_MS = 10;

/** Runs `callback` on request, at most once per `intervalMs`. */
export class Throttle {
  #intervalMs;
  #callback;
  #timeout = null;
  #lastRunAt = -Infinity;

  constructor(intervalMs, callback) {
    this.#intervalMs = intervalMs;
    this.#callback = callback;
  }

  /** Joins the pending run, or else runs as early as `delayMs` and the interval allow. */
  request(delayMs = 0) {
    if (this.#timeout !== null) return;
    const now = performance.now();
    const dueAt = Math.max(now + delayMs, this.#lastRunAt + this.#intervalMs);
    if (dueAt <= now) {
      this.runCallback(now);
      return;
    }
    const alignedDueAt = Math.ceil(dueAt / TIMER_ALIGNMENT_MS) * TIMER_ALIGNMENT_MS;
    this.#timeout = setTimeout(() => this.runCallback(alignedDueAt), Math.ceil(alignedDueAt - now));
  }

  /** The next interval starts at `dueAt`, so that slightly late timers do not accumulate drift. */
  runCallback(dueAt) {
    this.#timeout = null;
    this.#lastRunAt = Math.max(dueAt, performance.now() - MAX_TIMER_LATENESS_MS);
    this.#callback();
  }

  cancel() {
    clearTimeout(this.#timeout);
    this.#timeout = null;
  }
}
