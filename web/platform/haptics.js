/** Alternating durations of vibration and pause, in milliseconds. */
const PATTERNS_BY_NAME = { start: [30], warning: [40, 80, 40], error: [90, 50, 90] };

/** The `haptics` service. Safari and Firefox have no Vibration API. */
const haptics = {
  vibrate: (patternName) => navigator.vibrate?.(PATTERNS_BY_NAME[patternName]),
};

export default haptics;
