import { AudioRecorder } from "react-native-audio-api";
import { VOICE_SAMPLE_RATE } from "@common/voiceChunk";
import { FRAME_SAMPLE_COUNT } from "@realtime/voice/pcm";
import createSerialQueue from "@utils/createSerialQueue";
import { SessionMode } from "./AudioSession";

const BUFFER_OPTIONS = {
  sampleRate: VOICE_SAMPLE_RATE,
  bufferLength: FRAME_SAMPLE_COUNT,
  channelCount: 1,
};

/** The recorder reports a failure in its result, and does not throw. */
const assertSuccess = (methodName, { status, message }) => {
  if (status !== "success") throw new Error(`AudioRecorder.${methodName} failed: ${message}`);
};

/** The device's one recorder. Its asynchronous starts and stops run one at a time. */
export default class Microphone {
  #session;
  #recorder = new AudioRecorder();
  #enqueueOperation = createSerialQueue();

  constructor(session) {
    this.#session = session;
  }

  startCapture({ onSamples, onError }) {
    const recorder = this.#recorder;
    let isStarted = false;
    let isStopped = false;

    const startRecorder = async () => {
      if (isStarted || isStopped) return;
      isStarted = true;
      recorder.onError(({ message }) => onError(new Error(`AudioRecorder failed: ${message}`)));
      // The recorder discards this callback when it stops.
      const result = recorder.onAudioReady(BUFFER_OPTIONS, ({ buffer }) =>
        onSamples(buffer.getChannelData(0), buffer.sampleRate),
      );
      assertSuccess("onAudioReady", result);
      assertSuccess("start", await recorder.start());
    };

    const stopRecorder = async () => {
      if (!isStarted) return;
      // `stop` emits the last, shorter buffer.
      await recorder.stop();
      recorder.clearOnAudioReady();
      recorder.clearOnError();
    };

    const releaseSession = this.#session.claimMode(SessionMode.CAPTURE, {
      onActive: () => this.#enqueueOperation(startRecorder).catch(onError),
      onInterruption: () => onError(new Error("The audio session was interrupted")),
    });

    return {
      stop: () => {
        isStopped = true;
        return this.#enqueueOperation(stopRecorder).catch(onError).finally(releaseSession);
      },
    };
  }
}
