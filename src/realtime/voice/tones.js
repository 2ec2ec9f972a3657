import { VOICE_SAMPLE_RATE } from "@common/voiceChunk";
import { concatenateSamples, createSilence, getSampleCount } from "./pcm";

const AMPLITUDE = 0.2;
const FADE_SAMPLE_COUNT = getSampleCount(8);

export const Tone = Object.freeze({
  /** Shorter than a chunk, so it ends before the first chunk arrives. */
  INCOMING: { frequenciesHz: [660, 880], noteDurationMs: 90 },
  MICROPHONE_LIVE: { frequenciesHz: [1175], noteDurationMs: 70 },
  DURATION_WARNING: { frequenciesHz: [880, 0, 880], noteDurationMs: 60 },
  TRANSMISSION_ABORTED: { frequenciesHz: [523, 392, 262], noteDurationMs: 110 },
});

/** Returns the samples of a `Tone`. */
export const synthesizeTone = ({ frequenciesHz, noteDurationMs }) =>
  concatenateSamples(
    frequenciesHz.map((frequencyHz) =>
      createSilence(noteDurationMs).map((_, index, { length }) => {
        const envelope = Math.min(1, Math.min(index, length - index) / FADE_SAMPLE_COUNT);
        const phase = (2 * Math.PI * frequencyHz * index) / VOICE_SAMPLE_RATE;
        return AMPLITUDE * envelope * Math.sin(phase);
      }),
    ),
  );
