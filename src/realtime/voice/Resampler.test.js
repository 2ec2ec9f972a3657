import { createSine } from "../../../test/support/voiceSignals";
import { concatenateSamples } from "./pcm";
import Resampler from "./Resampler";

const convertInBlocks = (samples, inputRate, outputRate, blockLength) => {
  const resampler = new Resampler(inputRate, outputRate);
  const blocks = [];
  for (let offset = 0; offset < samples.length; offset += blockLength) {
    blocks.push(resampler.convertSamples(samples.subarray(offset, offset + blockLength)));
  }
  return concatenateSamples(blocks);
};

/** Skips the filter's response to the start of the signal. */
const getPeak = (samples) => Math.max(...samples.slice(100).map(Math.abs));

test.each([
  [44_100, 16_000, 128],
  [48_000, 16_000, 1],
  [96_000, 16_000, 128],
  [8000, 16_000, 7],
  [16_000, 44_100, 320],
])("converts %i Hz to %i Hz in blocks of %i samples", (inputRate, outputRate, blockLength) => {
  const output = convertInBlocks(
    createSine(100, inputRate, 1000),
    inputRate,
    outputRate,
    blockLength,
  );
  const expected = createSine(100, outputRate, 1000);
  expect(output.length / expected.length).toBeGreaterThanOrEqual(0.98);
  expect(getPeak(output.map((sample, index) => sample - expected[index]))).toBeLessThan(0.001);
});

test("attenuates input above the output's Nyquist frequency by 50 dB", () => {
  const input = createSine(100, 44_100, 10_000);
  const output = convertInBlocks(input, 44_100, 16_000, 128);
  expect(20 * Math.log10(getPeak(output) / getPeak(input))).toBeLessThan(-50);
});
