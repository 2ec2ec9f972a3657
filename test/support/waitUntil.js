import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;

/** Resolves to the first truthy result of `getValue`, polling on real time. */
export const waitUntil = async (getValue, { timeoutMs = 15_000 } = {}) => {
  for (let elapsedMs = 0; elapsedMs <= timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within timeoutMs ${timeoutMs}: ${getValue}`);
};
