import { setImmediate as yieldToEventLoop } from "node:timers/promises";

/**
 * Calls `processSlice` with consecutive items of the iterable `items`, and yields to the event loop
 * after each call, so that a long job does not delay voice. A slice ends when the `getCost` of its
 * items reaches `maxCost`. Items are read just before their slice is processed.
 */
export const processInSlices = async (items, { maxCost, getCost = () => 1 }, processSlice) => {
  let slice = [];
  let cost = 0;
  for (const item of items) {
    slice.push(item);
    cost += getCost(item);
    if (cost < maxCost) continue;
    processSlice(slice);
    slice = [];
    cost = 0;
    await yieldToEventLoop();
  }
  if (slice.length > 0) processSlice(slice);
};

/** Runs `runJob` now and every `intervalMs`. Runs never overlap, and a failure is logged. */
export const startPeriodicJob = ({ name, intervalMs, runJob, logger }) => {
  let lastRun = Promise.resolve();
  const run = () => {
    lastRun = lastRun
      .then(runJob)
      .catch((error) => logger.error({ error, job: name }, "Job failed"));
    return lastRun;
  };
  const interval = setInterval(run, intervalMs);
  run();

  const stop = () => {
    clearInterval(interval);
    return lastRun;
  };
  return { run, stop };
};
