const LOCK_NAME = "roamcall-active-tab";

/**
 * Lets one tab of a browser be active at a time. Two active tabs would play each transmission
 * twice, and one would keep sharing a location that the other had paused.
 *
 * `acquire()` takes the lock from the active tab, which regains it when this tab closes.
 */
const createTabLock = ({ onAcquired, onLost }) => {
  let queuedRequest = new AbortController();

  const requestLock = async (options, onGranted) => {
    let wasGranted = false;
    try {
      await navigator.locks.request(LOCK_NAME, options, () => {
        wasGranted = true;
        onGranted?.();
        return new Promise(() => {});
      });
    } catch (error) {
      // An AbortError means that the lock was stolen, or that `acquire` cancelled this request.
      if (error.name !== "AbortError") throw error;
      if (!wasGranted && !options.steal) return;
      onLost();
      queuedRequest = new AbortController();
      requestLock({ signal: queuedRequest.signal }, onAcquired);
    }
  };

  return {
    acquire() {
      queuedRequest.abort();
      // An insecure origin has no Web Locks, and no location or microphone either.
      if (window.isSecureContext) requestLock({ steal: true });
      // A steal always succeeds, so the page does not wait for its grant.
      onAcquired();
    },
  };
};

export default createTabLock;
