import convertCoordinates from "@utils/convertCoordinates";

const POSITION_OPTIONS = { enableHighAccuracy: true, maximumAge: 0, timeout: 20_000 };

/**
 * A suspended tab receives its position late, so the age follows `timestamp`. Chromium repeats the
 * `timestamp` of a stationary device, whose position is as recent as `requestedAt`.
 */
const getAgeMs = (timestamp, requestedAt) =>
  Math.max(0, Math.round(Date.now() - Math.max(timestamp, requestedAt)));

/** The `geolocation` service. It polls, since `watchPosition` fires once for a stationary device. */
const geolocation = {
  watchPosition({ intervalMs: initialIntervalMs, onPosition, onDenied }) {
    let intervalMs = initialIntervalMs;
    let timerId = null;
    let isStopped = false;

    const pollPosition = () => {
      const requestedAt = Date.now();
      const monotonicStartMs = performance.now();
      const scheduleNextPoll = () => {
        const elapsedMs = performance.now() - monotonicStartMs;
        timerId = setTimeout(pollPosition, Math.max(0, intervalMs - elapsedMs));
      };
      navigator.geolocation.getCurrentPosition(
        ({ coords, timestamp }) => {
          if (isStopped) return;
          scheduleNextPoll();
          onPosition({ ...convertCoordinates(coords), ageMs: getAgeMs(timestamp, requestedAt) });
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
