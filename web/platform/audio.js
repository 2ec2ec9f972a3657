import { applySessionType, claimCaptureSession } from "./voice/audioSession";
import captureWorkletUrl from "./voice/captureWorklet.js?url&no-inline";
import monitorClock from "./voice/monitorClock";
import openPlayback from "./voice/openPlayback";
import startCapture from "./voice/startCapture";

const USER_ACTIVATION_EVENT_TYPES = ["click", "keydown"];

let context = null;
let workletPromise = null;
let isClockStalled = false;

const getContext = () => {
  if (!context) {
    applySessionType();
    // The device's smallest buffer saves about 25 ms in Chromium, and this graph is cheap to render.
    context = new AudioContext({ latencyHint: 0 });
  }
  return context;
};

/** An insecure origin has no `audioWorklet`, and can only listen. A failed download is retried. */
const loadWorklet = () => {
  workletPromise ??= getContext()
    .audioWorklet?.addModule(captureWorkletUrl)
    .catch(() => {
      workletPromise = null;
    });
  return workletPromise;
};

/** The `audio` service, on Web Audio. src/platform/audio.js documents the interface. */
const audio = {
  activate(onSuspendedChange) {
    const abortController = new AbortController();
    const { signal } = abortController;
    const reportState = () => onSuspendedChange(isClockStalled || context.state !== "running");
    const handleClockCheck = (isStalled) => {
      const isNewStall = isStalled && !isClockStalled;
      isClockStalled = isStalled;
      reportState();
      if (isNewStall) audio.resume();
    };
    getContext().addEventListener("statechange", reportState, { signal });
    monitorClock(context, handleClockCheck, signal);
    for (const eventType of USER_ACTIVATION_EVENT_TYPES) {
      addEventListener(eventType, audio.resume, { capture: true, signal });
    }
    audio.resume();
    loadWorklet();
    return () => {
      isClockStalled = false;
      abortController.abort();
      context.suspend();
    };
  },

  resume() {
    const resumeContext = () => getContext().resume();
    // `resume` has no effect on a stalled context without a preceding `suspend`.
    const resumePromise = isClockStalled ? context.suspend().then(resumeContext) : resumeContext();
    // After a refusal the context stays suspended, which `activate` reports.
    resumePromise.catch(() => {});
  },

  /** A browser has no background audio to sustain. */
  setStandby() {},

  startCapture(callbacks) {
    const releaseSession = claimCaptureSession();
    const capture = startCapture(getContext(), loadWorklet(), callbacks);
    return {
      stop() {
        const stopPromise = capture.stop();
        releaseSession();
        return stopPromise;
      },
    };
  },

  openPlayback: () => openPlayback(getContext()),
};

export default audio;
