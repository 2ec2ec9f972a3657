import { processInSlices, startPeriodicJob } from "./jobs.js";

test("other callbacks run between the slices of a job", async () => {
  const calls = [];
  setImmediate(() => calls.push("other callback"));
  await processInSlices([1, 2, 3, 1], { maxCost: 3, getCost: (item) => item }, (slice) =>
    calls.push(slice),
  );
  expect(calls).toEqual([[1, 2], "other callback", [3], [1]]);
});

test("a failed run is logged and does not stop the next one", async () => {
  const error = new Error("disk I/O error");
  const runJob = jest.fn().mockRejectedValueOnce(error);
  const logger = { error: jest.fn() };
  const job = startPeriodicJob({ name: "expiry", intervalMs: 60_000, runJob, logger });
  await job.run();
  await job.stop();
  expect(runJob).toHaveBeenCalledTimes(2);
  expect(logger.error.mock.calls).toEqual([[{ error, job: "expiry" }, "Job failed"]]);
});
