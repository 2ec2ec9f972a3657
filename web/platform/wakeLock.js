/** Resolves to nothing if the page is hidden, the origin is insecure or the battery is low. */
const requestSentinel = async () => navigator.wakeLock?.request("screen").catch(() => null);

/** The `wakeLock` service. A browser drops the lock when the page is hidden, so it is renewed. */
const wakeLock = {
  acquire() {
    let sentinelPromise = requestSentinel();
    const renewSentinel = () => {
      if (!document.hidden) sentinelPromise = requestSentinel();
    };
    document.addEventListener("visibilitychange", renewSentinel);
    return () => {
      document.removeEventListener("visibilitychange", renewSentinel);
      sentinelPromise.then((sentinel) => sentinel?.release());
    };
  },
};

export default wakeLock;
