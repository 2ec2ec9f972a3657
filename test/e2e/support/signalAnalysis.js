/** Signals are compared at this rate, which retains the pitch and the first formants. */
export const ANALYSIS_SAMPLE_RATE = 4000;
export const WINDOW_DURATION_MS = 200;

const WINDOW_LENGTH = (ANALYSIS_SAMPLE_RATE * WINDOW_DURATION_MS) / 1000;
const MIN_SPEECH_RMS = 0.01;

const toMilliseconds = (sampleIndex) => (sampleIndex * 1000) / ANALYSIS_SAMPLE_RATE;
const getEnergy = (samples) => samples.reduce((sum, sample) => sum + sample ** 2, 0);

/** Averages `samples` down to ANALYSIS_SAMPLE_RATE. */
export const downsampleSignal = (samples, sampleRate) => {
  const step = sampleRate / ANALYSIS_SAMPLE_RATE;
  return Float32Array.from({ length: samples.length / step }, (_, index) => {
    const group = samples.subarray(Math.round(index * step), Math.round((index + 1) * step));
    return group.reduce((sum, sample) => sum + sample, 0) / group.length;
  });
};

const findBestMatch = (pattern, reference) => {
  const patternEnergy = getEnergy(pattern);
  let referenceEnergy = getEnergy(reference.subarray(0, WINDOW_LENGTH));
  let bestMatch = { correlation: 0, referenceOffsetMs: 0 };
  for (let offset = 0; offset + WINDOW_LENGTH < reference.length; offset += 1) {
    let product = 0;
    for (let index = 0; index < WINDOW_LENGTH; index += 1) {
      product += pattern[index] * reference[offset + index];
    }
    const correlation = product / Math.sqrt(patternEnergy * Math.max(referenceEnergy, 1e-3));
    if (correlation > bestMatch.correlation) {
      bestMatch = { correlation, referenceOffsetMs: toMilliseconds(offset) };
    }
    referenceEnergy += reference[offset + WINDOW_LENGTH] ** 2 - reference[offset] ** 2;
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
