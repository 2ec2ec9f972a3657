import convertCoordinates from "@utils/convertCoordinates";

const POSITION_OPTIONS = { enableHighAccuracy: true, maximumAge: 0, timeout: 20_000 };

/**
 * The `geolocation` service. It polls, because `watchPosition` fires only once for a stationary
 * device. Chromium repeats such a position's `timestamp`, so a position is dated by its delivery.
 */
const geolocation = {
  watchPosition({ intervalMs: initialIntervalMs, onPosition, onDenied }) {
    let intervalMs = initialIntervalMs;
    let timerId = null;
    let isStopped = false;

    const pollPosition = () => {
      const startedAt = performance.now();
      const scheduleNextPoll = () => {
        timerId = setTimeout(pollPosition, Math.max(0, startedAt + intervalMs - performance.now()));
      };
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => {
          if (isStopped) return;
          scheduleNextPoll();
          onPosition({ ...convertCoordinates(coords), ageMs: 0 });
        },
        (error) => {
          if (isStopped) return;
          if (error.code === error.PERMISSION_DENIED) onDenied();
          else scheduleNextPoll();
        },
        POSITION_OPTIONS,
      );
    };
    pollPosition();

    return {
      setIntervalMs(value) {
        intervalMs = value;
      },
      stop() {
        isStopped = true;
        clearTimeout(timerId);
      },
    };
  },
};

export default geolocation;
