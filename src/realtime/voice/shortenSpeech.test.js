import { VOICE_SAMPLE_RATE } from "@common/voiceChunk";
import { createSine, measureSine } from "../../../test/support/voiceSignals";
import { concatenateSamples, createSilence, getDurationMs } from "./pcm";
import shortenSpeech from "./shortenSpeech";

const getMaxStep = (samples) =>
  Math.max(...samples.slice(1).map((sample, index) => Math.abs(sample - samples[index])));

test.each([85, 130, 233])("shortens a %i Hz voice without a click or a pitch change", (pitchHz) => {
  const input = createSine(1200, VOICE_SAMPLE_RATE, pitchHz);
  const output = shortenSpeech(input, 1000);
  expect(getDurationMs(output)).toBeLessThanOrEqual(1050);
  expect(getDurationMs(output)).toBeGreaterThanOrEqual(800);
  expect(Math.abs(measureSine(output).frequencyHz - pitchHz)).toBeLessThanOrEqual(1);
  expect(getMaxStep(output)).toBeLessThan(getMaxStep(input) * 1.05);
});

test("removes most of a pause, and no more than maxReductionMs", () => {
  const output = shortenSpeech(concatenateSamples([createSilence(120), createSine(180)]), 100);
  expect(getDurationMs(output)).toBe(200);
  expect(measureSine(output).durationMs).toBe(180);
});
