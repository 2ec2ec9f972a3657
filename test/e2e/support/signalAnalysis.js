/** Signals are compared at this rate, which retains the pitch and the first formants. */
const ANALYSIS_SAMPLE_RATE = 4000;
export const WINDOW_DURATION_MS = 200;

const WINDOW_LENGTH = (ANALYSIS_SAMPLE_RATE * WINDOW_DURATION_MS) / 1000;
const MIN_SPEECH_RMS = 0.005;
const ESTIMATE_STRIDE = 11;
const MIN_ESTIMATED_CORRELATION = 0.4;

export const toMilliseconds = (sampleIndex) => (sampleIndex * 1000) / ANALYSIS_SAMPLE_RATE;
const getEnergy = (samples) => samples.reduce((sum, sample) => sum + sample ** 2, 0);

/**
 * Downsamples to ANALYSIS_SAMPLE_RATE with a triangular filter, and differentiates. That attenuates
 * the low frequencies, whose phase is shifted by the high-pass filters of the browser and of Opus.
 */
export const toAnalysisSignal = (samples, sampleRate) => {
  const step = sampleRate / ANALYSIS_SAMPLE_RATE;
  const radius = Math.round(2.5 * step);
  const averages = Float32Array.from({ length: samples.length / step }, (_, index) => {
    const centerIndex = Math.round(index * step);
    let sum = 0;
    for (let distance = -radius; distance <= radius; distance += 1) {
      sum += (samples[centerIndex + distance] ?? 0) * (radius - Math.abs(distance));
    }
    return sum / radius ** 2;
  });
  return averages.map((average, index) => average - (averages[index - 1] ?? 0));
};

/** Estimates the product of `pattern` and `reference` at `offset` from every `stride`th sample. */
const getDotProduct = (pattern, reference, offset, stride) => {
  let product = 0;
  for (let index = 0; index < pattern.length; index += stride) {
    product += pattern[index] * reference[offset + index];
  }
  return product * stride;
};

/** The test's server shares this event loop, so a cheap estimate first rejects most offsets. */
const findBestMatch = (pattern, reference) => {
  const patternEnergy = getEnergy(pattern);
  let referenceEnergy = getEnergy(reference.subarray(0, WINDOW_LENGTH));
  let bestMatch = { correlation: 0, referenceOffsetMs: 0 };
  for (let offset = 0; offset + WINDOW_LENGTH < reference.length; offset += 1) {
    const norm = Math.sqrt(patternEnergy * Math.max(referenceEnergy, 1e-3));
    referenceEnergy += reference[offset + WINDOW_LENGTH] ** 2 - reference[offset] ** 2;
    const estimate = getDotProduct(pattern, reference, offset, ESTIMATE_STRIDE) / norm;
    if (estimate < MIN_ESTIMATED_CORRELATION) continue;
    const correlation = getDotProduct(pattern, reference, offset, 1) / norm;
    if (correlation > bestMatch.correlation) {
      bestMatch = { correlation, referenceOffsetMs: toMilliseconds(offset) };
    }
  }
  return bestMatch;
};

/**
 * Returns `{offsetMs, referenceOffsetMs, correlation}` for each non-silent window of `signal`: where
 * it best matches `reference`, and the normalized cross-correlation there.
 */
export const matchWindows = (signal, reference) => {
  const matches = [];
  for (let offset = 0; offset + WINDOW_LENGTH <= signal.length; offset += WINDOW_LENGTH) {
    const pattern = signal.subarray(offset, offset + WINDOW_LENGTH);
    if (Math.sqrt(getEnergy(pattern) / WINDOW_LENGTH) < MIN_SPEECH_RMS) continue;
    matches.push({ offsetMs: toMilliseconds(offset), ...findBestMatch(pattern, reference) });
  }
  return matches;
};
