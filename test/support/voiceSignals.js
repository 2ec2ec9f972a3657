import { VOICE_SAMPLE_RATE } from "@common/voiceChunk";

// In Jest, each access to a global goes through a slow proxy.
const { abs, PI, sin } = Math;

export const SPEECH_PITCH_HZ = 200;
const SPEECH_AMPLITUDE = 0.5;

export const createSine = (
  durationMs,
  sampleRate = VOICE_SAMPLE_RATE,
  frequencyHz = SPEECH_PITCH_HZ,
) =>
  new Float32Array((durationMs * sampleRate) / 1000).map(
    (_, index) => SPEECH_AMPLITUDE * sin((2 * PI * frequencyHz * index) / sampleRate),
  );

/** Returns `{durationMs, frequencyHz}` of the sine in `samples`, ignoring the silence around it. */
export const measureSine = (samples, sampleRate = VOICE_SAMPLE_RATE) => {
  const isAudible = (sample) => abs(sample) > 0.02;
  const sine = samples.slice(samples.findIndex(isAudible), samples.findLastIndex(isAudible) + 1);
  const periodCount = sine.filter((sample, index) => sample > 0 && sine[index + 1] <= 0).length;
  return {
    durationMs: Math.round((sine.length * 1000) / sampleRate),
    frequencyHz: Math.round((periodCount * sampleRate) / sine.length),
  };
};
