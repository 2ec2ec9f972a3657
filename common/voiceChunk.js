export const VOICE_SAMPLE_RATE = 16_000;
export const VOICE_BITRATE = 24_000;
export const PACKET_DURATION_MS = 20;
export const PACKETS_PER_CHUNK = 15;

const CHUNK_FRAME_TYPE = 0x01;
const HEADER_BYTE_COUNT = 3;
const LENGTH_BYTE_COUNT = 2;

const readUint16 = (bytes, offset) => (bytes[offset] << 8) | bytes[offset + 1];

/** Returns the binary `ptt.chunk` frame for `packets`, an array of Opus packets as Uint8Array. */
export const encodeVoiceChunk = (seq, packets) => {
  const byteCount = packets.reduce(
    (total, packet) => total + LENGTH_BYTE_COUNT + packet.length,
    HEADER_BYTE_COUNT,
  );
  const bytes = new Uint8Array(byteCount);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, CHUNK_FRAME_TYPE);
  view.setUint16(1, seq);
  let offset = HEADER_BYTE_COUNT;
  for (const packet of packets) {
    view.setUint16(offset, packet.length);
    bytes.set(packet, offset + LENGTH_BYTE_COUNT);
    offset += LENGTH_BYTE_COUNT + packet.length;
  }
  return bytes;
};

/**
 * Returns whether `bytes` is a well-formed `ptt.chunk` frame, without allocating.
 * `onPacket(startOffset, endOffset)`, if given, is called for each packet.
 */
export const validateVoiceChunk = (bytes, onPacket) => {
  if (bytes[0] !== CHUNK_FRAME_TYPE) return false;
  let offset = HEADER_BYTE_COUNT;
  for (let packetIndex = 0; packetIndex < PACKETS_PER_CHUNK; packetIndex += 1) {
    const startOffset = offset + LENGTH_BYTE_COUNT;
    offset = startOffset + readUint16(bytes, offset);
    if (offset === startOffset || offset > bytes.length) return false;
    onPacket?.(startOffset, offset);
    if (offset === bytes.length) return true;
  }
  return false;
};

/** Returns `{seq, packets}`, where each packet is a view of `bytes`, or null if it is malformed. */
export const decodeVoiceChunk = (bytes) => {
  const packets = [];
  const isValid = validateVoiceChunk(bytes, (startOffset, endOffset) =>
    packets.push(bytes.subarray(startOffset, endOffset)),
  );
  return isValid ? { seq: readUint16(bytes, 1), packets } : null;
};
