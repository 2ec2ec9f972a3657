/** A client sends a fix after `intervalMs` or `distanceM`, whichever is reached first. */
export const TRIP_MODES = Object.freeze({
  drive: { label: "Drive", intervalMs: 5000, distanceM: 25 },
  hike: { label: "Hike", intervalMs: 15_000, distanceM: 10 },
  free: { label: "Free", intervalMs: 30_000, distanceM: 50 },
});

export const DEFAULT_TRIP_MODE = "drive";
