import { encodeVoiceChunk, PACKETS_PER_CHUNK, VOICE_SAMPLE_RATE } from "@common/voiceChunk";
import { concatenateSamples, FRAME_SAMPLE_COUNT } from "./pcm";
import Resampler from "./Resampler";

/** The Opus encoder retains 6.5 ms of its input, and the resampler up to 2 ms. */
const LOOKAHEAD_MS = 9;

/** Turns one transmission's microphone input into binary `ptt.chunk` frames. */
export default class ChunkEncoder {
  #codec;
  #onChunk;
  #resampler = null;
  #pendingSamples = new Float32Array(0);
  #packets = [];
  #nextSeq = 0;

  constructor(codec, onChunk) {
    this.#codec = codec;
    this.#onChunk = onChunk;
    codec.resetEncoder();
  }

  /** Encodes each frame as soon as it is complete, so that encoding does not delay the chunk. */
  writeSamples(samples, sampleRate) {
    if (this.#resampler?.inputRate !== sampleRate) {
      this.#resampler = new Resampler(sampleRate, VOICE_SAMPLE_RATE);
    }
    this.#encodeSamples(this.#resampler.convertSamples(samples));
  }

  /** Emits the remaining input, padded with silence. */
  flush() {
    if (!this.#resampler) return;
    const { inputRate } = this.#resampler;
    this.writeSamples(new Float32Array(Math.ceil((LOOKAHEAD_MS * inputRate) / 1000)), inputRate);
    this.#encodeSamples(new Float32Array(FRAME_SAMPLE_COUNT - 1));
    if (this.#packets.length > 0) this.#emitChunk();
  }

  #encodeSamples(samples) {
    let input = concatenateSamples([this.#pendingSamples, samples]);
    for (; input.length >= FRAME_SAMPLE_COUNT; input = input.subarray(FRAME_SAMPLE_COUNT)) {
      this.#packets.push(this.#codec.encodeFrame(input.subarray(0, FRAME_SAMPLE_COUNT)));
      if (this.#packets.length === PACKETS_PER_CHUNK) this.#emitChunk();
    }
    this.#pendingSamples = input;
  }

  #emitChunk() {
    this.#onChunk(encodeVoiceChunk(this.#nextSeq, this.#packets.splice(0)));
    this.#nextSeq += 1;
  }
}
