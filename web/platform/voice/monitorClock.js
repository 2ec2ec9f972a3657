/** Allows for the time that an output device takes to open. */
const CHECK_DELAY_MS = 1000;

/**
 * After a call or a screen lock, Safari can report a "running" context whose clock has stopped
 * (WebKit bug 263627). Calls `onCheck(isStalled)` CHECK_DELAY_MS after this call and after each
 * change of state or visibility, and repeatedly during a stall, until `signal` aborts.
 */
const monitorClock = (context, onCheck, signal) => {
  let timerId;

  const scheduleCheck = () => {
    const previousTime = context.currentTime;
    clearTimeout(timerId);
    timerId = setTimeout(() => {
      const isStalled = context.state === "running" && context.currentTime === previousTime;
      if (isStalled) scheduleCheck();
      onCheck(isStalled);
    }, CHECK_DELAY_MS);
  };

  context.addEventListener("statechange", scheduleCheck, { signal });
  document.addEventListener("visibilitychange", scheduleCheck, { signal });
  signal.addEventListener("abort", () => clearTimeout(timerId));
  scheduleCheck();
};

export default monitorClock;
