// Covers the behavior of Safari, which the browser tests cannot reach.

jest.mock("./voice/captureWorklet.js?url&no-inline", () => "captureWorklet.js", { virtual: true });

let context;

class FakeAudioContext extends EventTarget {
  state = "suspended";
  /** `currentTime` is constant until `suspend` has been called this many times. */
  requiredRestartCount = 0;

  constructor() {
    super();
    context = this;
  }

  get currentTime() {
    return this.requiredRestartCount > 0 ? 0 : Date.now() / 1000;
  }

  async resume() {
    this.#setState("running");
  }

  async suspend() {
    this.requiredRestartCount -= 1;
    this.#setState("suspended");
  }

  #setState(state) {
    if (state === this.state) return;
    this.state = state;
    this.dispatchEvent(new Event("statechange"));
  }
}

let audio;
let deactivateAudio;
let onSuspendedChange;
/** The session type at each `getUserMedia` call. The user refuses every prompt. */
let captureSessionTypes;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.resetModules();
  captureSessionTypes = [];
  const audioSession = { type: "auto" };
  const getUserMedia = async () => {
    captureSessionTypes.push(audioSession.type);
    throw new DOMException("Permission denied", "NotAllowedError");
  };
  const value = { audioSession, mediaDevices: { getUserMedia } };
  Object.defineProperty(globalThis, "navigator", { value, configurable: true });
  Object.assign(globalThis, {
    AudioContext: FakeAudioContext,
    document: new EventTarget(),
    isSecureContext: true,
    addEventListener() {},
  });

  audio = require("./audio").default;
  onSuspendedChange = jest.fn();
  deactivateAudio = audio.activate(onSuspendedChange);
  await jest.advanceTimersByTimeAsync(1000);
});

afterEach(() => {
  deactivateAudio();
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
});

const stallClock = (requiredRestartCount) => {
  Object.assign(context, { requiredRestartCount });
  document.dispatchEvent(new Event("visibilitychange"));
  return jest.advanceTimersByTimeAsync(5000);
};

test("the session is play-and-record for the prompt and the capture, and otherwise playback", async () => {
  expect(navigator.audioSession.type).toBe("playback");
  await require("./permissions").default.request("microphone");
  expect(navigator.audioSession.type).toBe("playback");

  await audio.startCapture({ onError() {} }).stop();
  expect(navigator.audioSession.type).toBe("playback");
  expect(captureSessionTypes).toEqual(["play-and-record", "play-and-record"]);
});

test("a running context whose clock has stopped is restarted", async () => {
  await stallClock(1);
  expect(context).toMatchObject({ state: "running", requiredRestartCount: 0 });
  expect(onSuspendedChange).toHaveBeenLastCalledWith(false);
});

test("a stall that outlasts the restart asks for a tap, which restarts the context again", async () => {
  await stallClock(2);
  expect(onSuspendedChange).toHaveBeenLastCalledWith(true);

  audio.resume();
  await jest.advanceTimersByTimeAsync(1000);
  expect(onSuspendedChange).toHaveBeenLastCalledWith(false);
});
