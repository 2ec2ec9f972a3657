const LOCK_NAME = "roamcall-active-tab";

/**
 * Lets one tab of a browser be active at a time. Two active tabs would play each transmission
 * twice, and one would keep sharing a location that the other had paused.
 *
 * `acquire()` takes the lock from the active tab, which regains it when this tab closes.
 */
const createTabLock = ({ onAcquired, onLost }) => {
  let queuedRequest = new AbortController();

  const requestLock = async (options) => {
    let wasGranted = false;
    try {
      await navigator.locks.request(LOCK_NAME, options, () => {
        wasGranted = true;
        onAcquired();
        return new Promise(() => {});
      });
    } catch (error) {
      // An AbortError means that the lock was stolen, or that `acquire` cancelled this request.
      if (error.name !== "AbortError") throw error;
      if (!wasGranted) return;
      onLost();
      queuedRequest = new AbortController();
      requestLock({ signal: queuedRequest.signal });
    }
  };

  return {
    acquire() {
      // An insecure origin has no Web Locks, and no location or microphone either.
      if (!window.isSecureContext) {
        onAcquired();
        return;
      }
      queuedRequest.abort();
      requestLock({ steal: true });
    },
  };
};

export default createTabLock;
