// A replacement for react-native-audio-api, whose own mock has no session methods and discards PCM.
// It reproduces the checks and the defects of version 0.13.6 that the adapter depends on.

/** Each session, engine and recorder call as `[name, ...arguments]`, in order. */
export const nativeCalls = [];

const systemListeners = [];

const createRecordedFunction = (name, getResult = () => {}) =>
  jest.fn((...parameters) => {
    nativeCalls.push([name, ...parameters]);
    return getResult();
  });

export const emitSystemEvent = (eventName, event) =>
  systemListeners.forEach(([name, listener]) => name === eventName && listener(event));

export const AudioManager = {
  setAudioSessionOptions: createRecordedFunction("setAudioSessionOptions"),
  setAudioSessionActivity: createRecordedFunction("setAudioSessionActivity", async () => {}),
  observeAudioInterruptions: createRecordedFunction("observeAudioInterruptions"),
  addSystemEventListener: (name, listener) => systemListeners.push([name, listener]),
};

const createAudioBuffer = (samples, sampleRate) => ({
  sampleRate,
  duration: samples.length / sampleRate,
  getChannelData: () => samples,
});

class AudioBufferQueueSourceNode {
  /** Every buffer that was enqueued before `stop`, including cleared ones. */
  buffers = [];
  /** A drained node processes `stop`, and can be destroyed, only if it is given another buffer. */
  isFinished = false;
  connect = jest.fn();
  clearBuffers = jest.fn();
  stop = createRecordedFunction("source.stop");

  enqueueBuffer(buffer) {
    if (this.stop.mock.calls.length > 0) this.isFinished = true;
    else this.buffers.push(buffer);
  }

  start(when = 0, offset = -1) {
    if (offset < 0) throw new RangeError(`offset must be a finite non-negative number: ${offset}`);
    nativeCalls.push(["source.start", when, offset]);
  }
}

export class AudioContext {
  static instances = [];
  currentTime = 0;
  destination = {};
  sourceNodes = [];
  resume = createRecordedFunction("context.resume", async () => {});
  suspend = createRecordedFunction("context.suspend", async () => {});

  constructor({ sampleRate }) {
    this.sampleRate = sampleRate;
    AudioContext.instances.push(this);
  }

  createBuffer(channelCount, length, sampleRate) {
    if (length <= 0) throw new Error(`length must be positive, received ${length}`);
    return createAudioBuffer(new Float32Array(length), sampleRate);
  }

  createBufferQueueSource() {
    this.sourceNodes.push(new AudioBufferQueueSourceNode());
    return this.sourceNodes.at(-1);
  }
}

export class AudioRecorder {
  static instances = [];
  #isRecording = false;
  #subscription = null;
  #errorListener = null;

  start = createRecordedFunction("recorder.start", async () => {
    if (this.#isRecording) return { status: "error", message: "Recorder is already recording" };
    this.#isRecording = true;
    return { status: "success" };
  });

  stop = createRecordedFunction("recorder.stop", async () => {
    this.#isRecording = false;
    this.#subscription = null;
    return { status: "success" };
  });

  constructor() {
    AudioRecorder.instances.push(this);
  }

  isRecording() {
    return this.#isRecording;
  }

  onAudioReady({ sampleRate }, listener) {
    this.#subscription = { sampleRate, listener };
    return { status: "success" };
  }

  clearOnAudioReady() {
    this.#subscription = null;
  }

  onError(listener) {
    this.#errorListener = listener;
  }

  clearOnError() {
    this.#errorListener = null;
  }

  /** Supplies microphone input, which is dropped unless the recorder runs. */
  emitSamples(samples) {
    if (!this.#isRecording) return;
    const { sampleRate, listener } = this.#subscription;
    listener({ buffer: createAudioBuffer(samples, sampleRate), numFrames: samples.length });
  }

  emitError(message) {
    this.#errorListener?.({ message });
  }
}
