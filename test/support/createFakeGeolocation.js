const POSITION_DEFAULTS = { accuracyM: 5, speedMps: null, headingDeg: null, ageMs: 0 };

/**
 * A `geolocation` service that delivers only what a test passes to `emitPosition`.
 * `getWatches()` returns the active watches, each with its `intervalMs`.
 */
const createFakeGeolocation = () => {
  const watches = new Set();
  return {
    watchPosition(options) {
      const watch = { ...options };
      watches.add(watch);
      return {
        setIntervalMs(intervalMs) {
          watch.intervalMs = intervalMs;
        },
        stop: () => watches.delete(watch),
      };
    },
    getWatches: () => [...watches],
    emitPosition: (position) =>
      [...watches].forEach((watch) => watch.onPosition({ ...POSITION_DEFAULTS, ...position })),
    emitDenial: () => [...watches].forEach((watch) => watch.onDenied()),
  };
};

export default createFakeGeolocation;
