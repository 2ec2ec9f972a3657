import { concatenateSamples } from "./pcm";

const ZERO_CROSSING_COUNT = 16;
/** The filter's cutoff, relative to the lower of the two Nyquist frequencies. */
const RELATIVE_CUTOFF = 0.92;

const getSinc = (x) => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));
const getGreatestCommonDivisor = (first, second) =>
  second === 0 ? first : getGreatestCommonDivisor(second, first % second);

/** `phase`, from 0 to 1, is the output sample's offset between two input samples. */
const createKernel = (tapCount, cutoff, phase) => {
  const radius = tapCount / 2;
  return new Float32Array(tapCount).map((_, tapIndex) => {
    const distance = tapIndex - (radius - 1) - phase;
    const windowGain = (1 + Math.cos((Math.PI * distance) / radius)) / 2;
    return cutoff * getSinc(cutoff * distance) * windowGain;
  });
};

/** A streaming polyphase resampler with a Hann-windowed sinc filter. Rates are integers in Hz. */
export default class Resampler {
  #inputRate;
  #outputRate;
  #tapCount;
  #phaseStep;
  #kernels;
  #pendingSamples;
  /** The next output sample's offset in `#pendingSamples`, multiplied by `#outputRate`. */
  #position = 0;

  constructor(inputRate, outputRate) {
    const scale = Math.min(1, outputRate / inputRate);
    this.#inputRate = inputRate;
    this.#outputRate = outputRate;
    this.#tapCount = 2 * Math.ceil(ZERO_CROSSING_COUNT / scale);
    this.#pendingSamples = new Float32Array(this.#tapCount / 2 - 1);
    this.#phaseStep = getGreatestCommonDivisor(inputRate, outputRate);
    const phaseCount = outputRate / this.#phaseStep;
    this.#kernels = Array.from({ length: phaseCount }, (_, phaseIndex) =>
      createKernel(this.#tapCount, scale * RELATIVE_CUTOFF, phaseIndex / phaseCount),
    );
  }

  get inputRate() {
    return this.#inputRate;
  }

  /** Returns the output that `samples` completes. Up to 2 ms is retained until the next call. */
  convertSamples(samples) {
    const inputRate = this.#inputRate;
    const outputRate = this.#outputRate;
    if (inputRate === outputRate) return samples;

    const tapCount = this.#tapCount;
    const input = concatenateSamples([this.#pendingSamples, samples]);
    let position = this.#position;
    const endPosition = (input.length - tapCount + 1) * outputRate;
    const output = new Float32Array(Math.max(0, Math.ceil((endPosition - position) / inputRate)));
    for (let outputIndex = 0; outputIndex < output.length; outputIndex += 1) {
      const inputIndex = Math.floor(position / outputRate);
      const kernel = this.#kernels[(position % outputRate) / this.#phaseStep];
      let sum = 0;
      for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
        sum += input[inputIndex + tapIndex] * kernel[tapIndex];
      }
      output[outputIndex] = sum;
      position += inputRate;
    }
    this.#pendingSamples = input.slice(Math.floor(position / outputRate));
    this.#position = position % outputRate;
    return output;
  }
}
