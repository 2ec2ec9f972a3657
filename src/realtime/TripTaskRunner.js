import { getBackoffDelayMs } from "./backoff";
import Deadline from "./Deadline";

/**
 * Repeats the async `runStep(tripId)` for as long as `tripId` is listed, one call per trip at a
 * time, and with backoff after a rejection.
 */
export default class TripTaskRunner {
  #runStep;
  #tripIds = [];
  #retryDeadlinesByTripId = new Map();

  constructor(runStep) {
    this.#runStep = runStep;
  }

  setTripIds(tripIds) {
    this.#tripIds = tripIds;
    this.runWithoutBackoff();
  }

  runWithoutBackoff() {
    for (const [tripId, retryDeadline] of this.#retryDeadlinesByTripId) {
      // A trip whose deadline is not pending has a step in progress.
      if (!retryDeadline.isPending) continue;
      retryDeadline.cancel();
      this.#retryDeadlinesByTripId.delete(tripId);
    }
    for (const tripId of this.#tripIds) {
      if (this.#retryDeadlinesByTripId.has(tripId)) continue;
      this.#retryDeadlinesByTripId.set(tripId, new Deadline());
      this.#runSteps(tripId, 0);
    }
  }

  dispose() {
    this.setTripIds([]);
  }

  async #runSteps(tripId, initialFailureCount) {
    let failureCount = initialFailureCount;
    while (this.#tripIds.includes(tripId)) {
      try {
        await this.#runStep(tripId);
        failureCount = 0;
      } catch {
        if (!this.#tripIds.includes(tripId)) break;
        this.#retryDeadlinesByTripId
          .get(tripId)
          .start(getBackoffDelayMs(failureCount), () => this.#runSteps(tripId, failureCount + 1));
        return;
      }
    }
    this.#retryDeadlinesByTripId.delete(tripId);
  }
}
