import axios from "axios";
import { getBackoffDelayMs } from "@realtime/backoff";

const REQUEST_TIMEOUT_MS = 20_000;

const isTransientError = ({ response }) =>
  !response || response.status === 429 || response.status >= 500;

/** Sends a map's requests, and repeats each one that fails in a dead zone until it succeeds. */
export default class BasemapClient {
  #network;
  #lifetime = new AbortController();

  /** `onAvailabilityChange(isAvailable)` reports the outcome of each attempt. */
  constructor({ network, onAvailabilityChange }) {
    this.#network = network;
    this.reportAvailability = onAvailabilityChange;
  }

  get isDisposed() {
    return this.#lifetime.signal.aborted;
  }

  /** Resolves after a backoff, or sooner if the network returns or `signal` is aborted. */
  waitForRetry(failureCount, signal) {
    return new Promise((resolve) => {
      const finishWait = () => {
        clearTimeout(timerId);
        unsubscribe();
        signal?.removeEventListener("abort", finishWait);
        resolve();
      };
      const timerId = setTimeout(finishWait, getBackoffDelayMs(failureCount));
      const unsubscribe = this.#network.subscribe((isOnline) => isOnline && finishWait());
      signal?.addEventListener("abort", finishWait);
    });
  }

  /**
   * Resolves to the response body for the axios `config`. Rejects with an AbortError after `dispose`
   * or `config.signal`, and with an Error that holds no URL if the server refuses the request.
   */
  async sendRequest(config) {
    const throwIfAborted = () => {
      this.#lifetime.signal.throwIfAborted();
      config.signal?.throwIfAborted();
    };
    for (let failureCount = 0; ; failureCount += 1) {
      throwIfAborted();
      try {
        const { data } = await axios({ timeout: REQUEST_TIMEOUT_MS, ...config });
        throwIfAborted();
        this.reportAvailability(true);
        return data;
      } catch (error) {
        throwIfAborted();
        this.reportAvailability(false);
        if (!isTransientError(error)) {
          throw new Error(`A basemap request failed with HTTP status ${error.response.status}`);
        }
      }
      await this.waitForRetry(failureCount, config.signal);
    }
  }

  dispose() {
    this.#lifetime.abort();
  }
}
