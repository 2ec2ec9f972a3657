import { VOICE_SAMPLE_RATE } from "../../common/voiceChunk.js";

const INT8_SCALE = 127;

/** A codec without state or delay: a packet is its frame as 8-bit PCM. */
const pcmCodec = {
  resetEncoder() {},
  resetDecoder() {},
  encodeFrame: (samples) =>
    new Uint8Array(Int8Array.from(samples, (sample) => Math.round(sample * INT8_SCALE)).buffer),
  decodePacket: (packet) => Float32Array.from(Int8Array.from(packet), (byte) => byte / INT8_SCALE),
};

/** Plays on `Date.now()`. Each of `segments` is `{startedAt, endedAt, samples}`. */
const createFakePlayback = () => ({
  isOpen: true,
  segments: [],
  enqueue(samples) {
    const startedAt = Date.now() + this.getQueuedMs();
    const endedAt = startedAt + (samples.length * 1000) / VOICE_SAMPLE_RATE;
    this.segments.push({ startedAt, endedAt, samples });
  },
  getQueuedMs() {
    return Math.max(0, (this.segments.at(-1)?.endedAt ?? 0) - Date.now());
  },
  close() {
    Object.assign(this, { isOpen: false, closedAt: Date.now() });
  },
});

/** A test supplies microphone input with `audio.captures.at(-1).onSamples(samples, sampleRate)`. */
const createFakeAudio = () => {
  const audio = {
    captures: [],
    playbacks: [],
    isStandby: false,
    /** The live trip's listener, or null. */
    onSuspendedChange: null,
    activate(onSuspendedChange) {
      audio.onSuspendedChange = onSuspendedChange;
      return () => {
        audio.onSuspendedChange = null;
      };
    },
    resume: () => audio.onSuspendedChange?.(false),
    setStandby(isStandby) {
      audio.isStandby = isStandby;
    },
    startCapture({ onSamples, onError }) {
      const capture = {
        isOpen: true,
        onSamples,
        onError,
        async stop() {
          capture.isOpen = false;
        },
      };
      audio.captures.push(capture);
      return capture;
    },
    openPlayback() {
      audio.playbacks.push(createFakePlayback());
      return audio.playbacks.at(-1);
    },
  };
  return audio;
};

/** Returns in-memory voice services that record their use. */
const createFakeVoiceServices = () => {
  const haptics = {
    patternNames: [],
    vibrate: (patternName) => haptics.patternNames.push(patternName),
  };
  const wakeLock = {
    holderCount: 0,
    acquire() {
      wakeLock.holderCount += 1;
      return () => {
        wakeLock.holderCount -= 1;
      };
    },
  };
  return {
    audio: createFakeAudio(),
    opusCodec: { load: async () => pcmCodec },
    haptics,
    wakeLock,
    talkKey: { subscribe: () => () => {} },
  };
};

export default createFakeVoiceServices;
