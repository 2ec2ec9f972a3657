// scripts/checkOpus.js imports this file in Node, so it is an .mjs file without path aliases.
import { VOICE_BITRATE, VOICE_SAMPLE_RATE } from "../../../common/voiceChunk.js";

const CHANNEL_COUNT = 1;
const OPUS_APPLICATION_VOIP = 2048;
const OPUS_SET_BITRATE = 4002;
const MAX_PACKET_BYTE_COUNT = 4000;
/** An Opus packet holds at most 120 ms. */
const MAX_FRAME_SAMPLE_COUNT = VOICE_SAMPLE_RATE * 0.12;
const INT16_SCALE = 32_767;

const ignoreCall = () => {};
const IMPORTS = {
  env: { emscripten_notify_memory_growth: ignoreCall },
  wasi_snapshot_preview1: {
    fd_close: ignoreCall,
    fd_seek: ignoreCall,
    fd_write: ignoreCall,
    proc_exit: ignoreCall,
  },
};

/** Resolves to a codec with one encoder and one decoder. `wasmBytes` is @evan/opus's opus.wasm. */
const createWasmCodec = async (wasmBytes) => {
  const { exports: opus } = (await WebAssembly.instantiate(wasmBytes, IMPORTS)).instance;
  opus._initialize();
  const encoderPointer = opus.malloc(opus.opus_encoder_get_size(CHANNEL_COUNT));
  const decoderPointer = opus.malloc(opus.opus_decoder_get_size(CHANNEL_COUNT));
  const packetPointer = opus.malloc(MAX_PACKET_BYTE_COUNT);
  const pcmPointer = opus.malloc(MAX_FRAME_SAMPLE_COUNT * Int16Array.BYTES_PER_ELEMENT);
  // Nothing allocates after this point, so the memory does not grow and these views stay valid.
  const packetView = new Uint8Array(opus.memory.buffer, packetPointer, MAX_PACKET_BYTE_COUNT);
  const pcmView = new Int16Array(opus.memory.buffer, pcmPointer, MAX_FRAME_SAMPLE_COUNT);

  const callOpus = (functionName, ...parameters) => {
    const result = opus[functionName](...parameters);
    if (result < 0) throw new Error(`${functionName} failed with error code ${result}`);
    return result;
  };

  return {
    resetEncoder() {
      callOpus(
        "opus_encoder_init",
        encoderPointer,
        VOICE_SAMPLE_RATE,
        CHANNEL_COUNT,
        OPUS_APPLICATION_VOIP,
      );
      callOpus("opus_encoder_ctl_set", encoderPointer, OPUS_SET_BITRATE, VOICE_BITRATE);
    },
    resetDecoder() {
      callOpus("opus_decoder_init", decoderPointer, VOICE_SAMPLE_RATE, CHANNEL_COUNT);
    },
    encodeFrame(samples) {
      pcmView.set(samples.map((sample) => Math.max(-1, Math.min(1, sample)) * INT16_SCALE));
      const byteCount = callOpus(
        "opus_encode",
        encoderPointer,
        pcmPointer,
        samples.length,
        packetPointer,
        MAX_PACKET_BYTE_COUNT,
      );
      return packetView.slice(0, byteCount);
    },
    decodePacket(packet) {
      packetView.set(packet);
      const sampleCount = callOpus(
        "opus_decode",
        decoderPointer,
        packetPointer,
        packet.length,
        pcmPointer,
        MAX_FRAME_SAMPLE_COUNT,
        0,
      );
      return new Float32Array(pcmView.subarray(0, sampleCount)).map(
        (sample) => sample / INT16_SCALE,
      );
    },
  };
};

export default createWasmCodec;
