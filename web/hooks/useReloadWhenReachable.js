import axios from "axios";
import { useEffect } from "react";
import { getBackoffDelayMs } from "@realtime/backoff";

const RELOAD_TIMES_KEY = "roamcall-reload-times";
const MAX_RELOAD_COUNT = 3;
const RELOAD_WINDOW_MS = 10 * 60_000;
const PROBE_TIMEOUT_MS = 5000;

const readRecentReloadTimes = () =>
  JSON.parse(sessionStorage.getItem(RELOAD_TIMES_KEY) ?? "[]").filter(
    (time) => Date.now() - time < RELOAD_WINDOW_MS,
  );

/**
 * Recovers from a failed dynamic import, which browsers may cache until the page is reloaded, and
 * which also follows a new release. It waits for the server, because an offline reload would replace
 * the page with the browser's error page. The limit on reloads prevents a loop.
 */
const useReloadWhenReachable = () =>
  useEffect(() => {
    if (readRecentReloadTimes().length >= MAX_RELOAD_COUNT) return undefined;
    const abortController = new AbortController();
    let timerId = null;

    const scheduleProbe = (failureCount) => {
      timerId = setTimeout(async () => {
        try {
          await axios.get("/healthz", {
            signal: abortController.signal,
            timeout: PROBE_TIMEOUT_MS,
          });
        } catch {
          if (!abortController.signal.aborted) scheduleProbe(failureCount + 1);
          return;
        }
        const reloadTimes = [...readRecentReloadTimes(), Date.now()];
        sessionStorage.setItem(RELOAD_TIMES_KEY, JSON.stringify(reloadTimes));
        window.location.reload();
      }, getBackoffDelayMs(failureCount));
    };
    scheduleProbe(0);

    return () => {
      abortController.abort();
      clearTimeout(timerId);
    };
  }, []);

export default useReloadWhenReachable;
