import { getDistance } from "geolib";
import { MAX_FIX_AGE_MS } from "@common/limits";
import { ClientEvent } from "@common/protocol";
import { TRIP_MODES } from "@common/tripModes";
import Deadline from "./Deadline";

const MIN_SEND_INTERVAL_MS = 1000;
/** The watch samples faster than the mode's interval, so that the distance rule can apply first. */
const SAMPLES_PER_INTERVAL = 5;
export const STALL_TIMEOUT_MS = 45_000;

const getSampleIntervalMs = (mode) => TRIP_MODES[mode].intervalMs / SAMPLES_PER_INTERVAL;

/**
 * Watches the device's position for one trip, and sends `loc.fix` when the mode's time or distance
 * is reached. Only the newest position is kept, and it is always sent with its real age.
 */
export default class LocationReporter {
  #options;
  #mode;
  #watch = null;
  /** `{position, obtainedAt}` */
  #newestSample = null;
  /** `{position, sentAt}` */
  #lastReport = null;
  #isResendRequired = false;
  #sendDeadline = new Deadline();
  #stallDeadline = new Deadline();

  /**
   * @param options `{geolocation, mode, send, onPosition, onStall, onDenied}`. `send(event)` returns
   *   whether the event was written. `onStall` is called after STALL_TIMEOUT_MS without a position.
   */
  constructor({ mode, ...options }) {
    this.#mode = mode;
    this.#options = options;
  }

  /** Starts the watch, replacing the current one. */
  start() {
    const { geolocation, onStall, onDenied } = this.#options;
    this.#watch?.stop();
    this.#stallDeadline.start(STALL_TIMEOUT_MS, onStall);
    this.#watch = geolocation.watchPosition({
      intervalMs: getSampleIntervalMs(this.#mode),
      onPosition: (position) => this.#handlePosition(position),
      onDenied,
    });
  }

  stop() {
    this.#watch.stop();
    this.#watch = null;
    this.#sendDeadline.cancel();
    this.#stallDeadline.cancel();
  }

  /** The new mode's thresholds apply from the next position. */
  setMode(mode) {
    if (mode === this.#mode) return;
    this.#mode = mode;
    this.#watch.setIntervalMs(getSampleIntervalMs(mode));
  }

  /** Sends the newest position on a new connection, since the previous one may have dropped it. */
  handleReconnect() {
    if (!this.#newestSample) return;
    this.#isResendRequired = true;
    this.#scheduleSend();
  }

  #handlePosition({ ageMs, ...position }) {
    // A restarted watch can repeat the position from before a stall, which must not end the stall.
    if (ageMs >= STALL_TIMEOUT_MS) return;
    this.#newestSample = { position, obtainedAt: Date.now() - ageMs };
    this.#stallDeadline.start(STALL_TIMEOUT_MS - ageMs, this.#options.onStall);
    this.#options.onPosition(position, ageMs);
    // onPosition calls stop if it finds that the trip has expired.
    if (this.#watch) this.#scheduleSend();
  }

  #getSendDelayMs() {
    if (!this.#lastReport) return 0;
    const { intervalMs, distanceM } = TRIP_MODES[this.#mode];
    const elapsedMs = Date.now() - this.#lastReport.sentAt;
    // elapsedMs is negative after the device's clock was set back.
    if (elapsedMs < 0) return 0;
    const isDue =
      this.#isResendRequired ||
      getDistance(this.#lastReport.position, this.#newestSample.position) >= distanceM;
    return (isDue ? MIN_SEND_INTERVAL_MS : intervalMs) - elapsedMs;
  }

  #scheduleSend() {
    const delayMs = this.#getSendDelayMs();
    if (delayMs > 0) this.#sendDeadline.start(delayMs, () => this.#sendNewestSample());
    else this.#sendNewestSample();
  }

  #sendNewestSample() {
    this.#sendDeadline.cancel();
    const { position, obtainedAt } = this.#newestSample;
    const sentAt = Date.now();
    const ageMs = sentAt - obtainedAt;
    // A negative ageMs means that the clock was set back, so the real age is unknown.
    if (ageMs < 0 || ageMs > MAX_FIX_AGE_MS) return;
    if (this.#options.send({ type: ClientEvent.LOCATION_FIX, ...position, ageMs })) {
      this.#lastReport = { position, sentAt };
      this.#isResendRequired = false;
    }
  }
}
