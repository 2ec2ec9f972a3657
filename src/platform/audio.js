import { Platform } from "react-native";
import { AudioContext } from "react-native-audio-api";
import { VOICE_SAMPLE_RATE } from "@common/voiceChunk";
import createEmitter from "@utils/createEmitter";
import AudioSession, { SessionMode } from "./voice/AudioSession";
import Microphone from "./voice/Microphone";
import openPlayback from "./voice/openPlayback";

const suspensionEmitter = createEmitter();
let engine = null;
let releaseStandby = null;

const getEngine = () => {
  if (!engine) {
    // A buffer queue does not resample. AVAudioEngine and Oboe convert this rate to the device's.
    const context = new AudioContext({ sampleRate: VOICE_SAMPLE_RATE });
    const session = new AudioSession(context, suspensionEmitter.emit);
    engine = { context, session, microphone: new Microphone(session) };
  }
  return engine;
};

/** The `audio` service, on react-native-audio-api. Samples are a mono Float32Array. */
const audio = {
  /**
   * Called when a trip becomes live. `onSuspendedChange(isSuspended)` reports that playback needs a
   * `resume()`. Returns the function that ends the activation.
   */
  activate(onSuspendedChange) {
    // A new context starts a worklet runtime, which would otherwise delay the first capture.
    getEngine();
    return suspensionEmitter.subscribe(onSuspendedChange);
  },

  /** Restarts suspended audio. A browser permits this only during a user gesture. */
  resume: () => engine?.session.applyClaims(),

  /** Keeps iOS from suspending the app. On Android, the foreground service does that. */
  setStandby(isStandby) {
    if (Platform.OS !== "ios") return;
    releaseStandby?.();
    releaseStandby = isStandby ? getEngine().session.claimMode(SessionMode.STANDBY) : null;
  },

  /**
   * Takes `{onSamples(samples, sampleRate), onError(error)}` and opens the microphone. Returns
   * `{stop}`; `stop()` resolves after the last samples. If the permission has been withdrawn,
   * a browser's `error.name` is "NotAllowedError".
   */
  startCapture: (callbacks) => getEngine().microphone.startCapture(callbacks),

  /**
   * Returns `{enqueue(samples), getQueuedMs(), close()}`, a gapless queue at VOICE_SAMPLE_RATE.
   * Other apps are ducked until it is closed. Concurrent queues are mixed.
   */
  openPlayback: () => openPlayback(getEngine().context, getEngine().session),
};

export default audio;
