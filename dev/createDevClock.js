/** A clock that runs in real time and can be moved forward. */
export const createDevClock = () => {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
};
