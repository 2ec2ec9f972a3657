import { TurboModuleRegistry } from "react-native";
import { VOICE_BITRATE, VOICE_SAMPLE_RATE } from "@common/voiceChunk";

// The module reads whole ArrayBuffers, and each argument may be a view of a larger one.
const createCodec = (nativeModule) => ({
  resetEncoder: () => nativeModule.resetEncoder(VOICE_SAMPLE_RATE, VOICE_BITRATE),
  resetDecoder: () => nativeModule.resetDecoder(VOICE_SAMPLE_RATE),
  encodeFrame: (samples) => new Uint8Array(nativeModule.encodeFrame(samples.slice().buffer)),
  decodePacket: (packet) => new Float32Array(nativeModule.decodePacket(packet.slice().buffer)),
});

/**
 * The `opusCodec` service, on native/opus. `load()` resolves to a codec with one encoder and one
 * decoder, each reset before a transmission. A frame is a mono Float32Array at VOICE_SAMPLE_RATE
 * and a packet is a Uint8Array. `decodePacket` throws if the packet is corrupt.
 */
const opusCodec = {
  load: () => Promise.resolve(createCodec(TurboModuleRegistry.getEnforcing("OpusCodec"))),
};

export default opusCodec;
