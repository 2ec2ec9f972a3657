import { concatenateSamples } from "./pcm";

const ZERO_CROSSING_COUNT = 16;
/** The filter's cutoff, relative to the lower of the two Nyquist frequencies. */
const RELATIVE_CUTOFF = 0.92;

const getSinc = (x) => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));

/** A streaming polyphase resampler with a Hann-windowed sinc filter. Rates are integers in Hz. */
export default class Resampler {
  #inputRate;
  #outputRate;
  #cutoff;
  #tapCount;
  #kernelsByPhase = new Map();
  #pendingSamples;
  /** The next output sample's offset in `#pendingSamples`, multiplied by `#outputRate`. */
  #position = 0;

  constructor(inputRate, outputRate) {
    const scale = Math.min(1, outputRate / inputRate);
    this.#inputRate = inputRate;
    this.#outputRate = outputRate;
    this.#cutoff = scale * RELATIVE_CUTOFF;
    this.#tapCount = 2 * Math.ceil(ZERO_CROSSING_COUNT / scale);
    this.#pendingSamples = new Float32Array(this.#tapCount / 2 - 1);
  }

  get inputRate() {
    return this.#inputRate;
  }

  /** Returns the output that `samples` completes. About 1 ms is retained until the next call. */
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
      const kernel = this.#getKernel(position % outputRate);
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

  #getKernel(phase) {
    let kernel = this.#kernelsByPhase.get(phase);
    if (!kernel) {
      const radius = this.#tapCount / 2;
      kernel = Float32Array.from({ length: this.#tapCount }, (_, tapIndex) => {
        const distance = tapIndex - (radius - 1) - phase / this.#outputRate;
        const windowGain = (1 + Math.cos((Math.PI * distance) / radius)) / 2;
        return this.#cutoff * getSinc(this.#cutoff * distance) * windowGain;
      });
      this.#kernelsByPhase.set(phase, kernel);
    }
    return kernel;
  }
}
