import { concatenateSamples, getSampleCount } from "./pcm";

const BLOCK_SAMPLE_COUNT = getSampleCount(60);
const OVERLAP_SAMPLE_COUNT = getSampleCount(10);
/** This range holds a multiple of the pitch period of any voice above 80 Hz. */
const MIN_LAG = getSampleCount(7.5);
const MAX_LAG = getSampleCount(20);
const SILENCE_AMPLITUDE = 0.005;

/** Returns the offset at which `block` most resembles its own beginning. */
const findBestLag = (block) => {
  let bestLag = MIN_LAG;
  let minDifference = Infinity;
  for (let lag = MIN_LAG; lag <= MAX_LAG; lag += 1) {
    let difference = 0;
    for (let index = 0; index < OVERLAP_SAMPLE_COUNT; index += 2) {
      difference += Math.abs(block[index] - block[index + lag]);
    }
    if (difference <= minDifference) {
      minDifference = difference;
      bestLag = lag;
    }
  }
  return bestLag;
};

const shortenBlock = (block) => {
  if (block.every((sample) => Math.abs(sample) < SILENCE_AMPLITUDE)) {
    return block.subarray(0, OVERLAP_SAMPLE_COUNT);
  }
  const output = block.slice(findBestLag(block));
  for (let index = 0; index < OVERLAP_SAMPLE_COUNT; index += 1) {
    const weight = index / OVERLAP_SAMPLE_COUNT;
    output[index] = block[index] * (1 - weight) + output[index] * weight;
  }
  return output;
};

/**
 * Returns `samples` shortened by at most `maxReductionMs`. It removes pauses and whole pitch periods
 * (overlap-add time compression), which preserves every word and the pitch.
 */
const shortenSpeech = (samples, maxReductionMs) => {
  const blocks = [];
  let removableSampleCount = getSampleCount(maxReductionMs);
  let offset = 0;
  for (; offset + BLOCK_SAMPLE_COUNT <= samples.length; offset += BLOCK_SAMPLE_COUNT) {
    const block = shortenBlock(samples.subarray(offset, offset + BLOCK_SAMPLE_COUNT));
    removableSampleCount -= BLOCK_SAMPLE_COUNT - block.length;
    if (removableSampleCount < 0) break;
    blocks.push(block);
  }
  return concatenateSamples([...blocks, samples.subarray(offset)]);
};

export default shortenSpeech;
