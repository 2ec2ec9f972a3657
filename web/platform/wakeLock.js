/** A browser drops the lock when the page is hidden. Safari grants the first one only to a gesture. */
const RENEWAL_EVENT_TYPES = ["visibilitychange", "click"];

/** Resolves to nothing if the page is hidden, the origin is insecure or the battery is low. */
const requestSentinel = async () => navigator.wakeLock?.request("screen").catch(() => null);

/** The `wakeLock` service. src/platform/wakeLock.js documents the interface. */
const wakeLock = {
  acquire() {
    const abortController = new AbortController();
    const { signal } = abortController;
    let sentinelPromise = requestSentinel();
    const renewSentinel = () => {
      sentinelPromise = sentinelPromise.then((sentinel) =>
        sentinel && !sentinel.released ? sentinel : requestSentinel(),
      );
    };
    for (const eventType of RENEWAL_EVENT_TYPES) {
      document.addEventListener(eventType, renewSentinel, { capture: true, signal });
    }
    return () => {
      abortController.abort();
      sentinelPromise.then((sentinel) => sentinel?.release());
    };
  },
};

export default wakeLock;
