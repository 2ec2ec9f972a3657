import { PACKET_DURATION_MS, PACKETS_PER_CHUNK, VOICE_SAMPLE_RATE } from "@common/voiceChunk";

// Unless a function takes a sample rate, samples are a mono Float32Array at VOICE_SAMPLE_RATE.

export const getSampleCount = (durationMs) => Math.round((durationMs * VOICE_SAMPLE_RATE) / 1000);
export const getDurationMs = (samples) => (samples.length * 1000) / VOICE_SAMPLE_RATE;
export const createSilence = (durationMs) => new Float32Array(getSampleCount(durationMs));

export const FRAME_SAMPLE_COUNT = getSampleCount(PACKET_DURATION_MS);
export const CHUNK_DURATION_MS = PACKET_DURATION_MS * PACKETS_PER_CHUNK;

export const concatenateSamples = (segments) => {
  const samples = new Float32Array(segments.reduce((total, { length }) => total + length, 0));
  let offset = 0;
  for (const segment of segments) {
    samples.set(segment, offset);
    offset += segment.length;
  }
  return samples;
};
