import captureWorkletUrl from "./voice/captureWorklet.js?url&no-inline";
import openPlayback from "./voice/openPlayback";
import startCapture from "./voice/startCapture";

/** A context that is allowed to start is still "suspended" while its output device opens. */
const START_TIMEOUT_MS = 1000;
const USER_ACTIVATION_EVENT_TYPES = ["click", "keydown"];

let context = null;
let workletPromise = null;

/** In Safari, "playback" ignores the mute switch and "play-and-record" permits the microphone. */
const setSessionType = (type) => {
  if (navigator.audioSession) navigator.audioSession.type = type;
};

const getContext = () => {
  if (!context) {
    setSessionType("playback");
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
    const reportState = () => onSuspendedChange(context.state !== "running");
    const timerId = setTimeout(reportState, START_TIMEOUT_MS);
    getContext().addEventListener("statechange", reportState, { signal });
    for (const eventType of USER_ACTIVATION_EVENT_TYPES) {
      addEventListener(eventType, audio.resume, { capture: true, signal });
    }
    audio.resume();
    loadWorklet();
    return () => {
      clearTimeout(timerId);
      abortController.abort();
      context.suspend();
    };
  },

  resume() {
    // After a refusal the context stays suspended, which `activate` reports.
    getContext()
      .resume()
      .catch(() => {});
  },

  /** A browser has no background audio to sustain. */
  setStandby() {},

  startCapture(callbacks) {
    setSessionType("play-and-record");
    const capture = startCapture(getContext(), loadWorklet(), callbacks);
    return {
      stop() {
        const stopPromise = capture.stop();
        setSessionType("playback");
        return stopPromise;
      },
    };
  },

  openPlayback: () => openPlayback(getContext()),
};

export default audio;
