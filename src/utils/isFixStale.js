import { TRIP_MODES } from "@common/tripModes";

const STALE_INTERVAL_COUNT = 3;

/** Whether `fix` is old enough, in a trip of `mode`, that its age is shown beside it. */
const isFixStale = (fix, mode, serverTime) =>
  serverTime - fix.at >= STALE_INTERVAL_COUNT * TRIP_MODES[mode].intervalMs;

export default isFixStale;
