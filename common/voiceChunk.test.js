import fc from "fast-check";
import { decodeVoiceChunk, encodeVoiceChunk } from "./voiceChunk.js";

test("a chunk is 0x01, a big-endian seq and length-prefixed packets", () => {
  const bytes = encodeVoiceChunk(0x0102, [Uint8Array.of(7, 8), Uint8Array.of(9)]);
  expect([...bytes]).toEqual([1, 1, 2, 0, 2, 7, 8, 0, 1, 9]);
});

test("decoding reverses encoding", () => {
  const packetArbitrary = fc.uint8Array({ minLength: 1, maxLength: 300, size: "max" });
  const packetsArbitrary = fc.array(packetArbitrary, { minLength: 1, maxLength: 15, size: "max" });
  fc.assert(
    fc.property(fc.nat(0xffff), packetsArbitrary, (seq, packets) => {
      expect(decodeVoiceChunk(encodeVoiceChunk(seq, packets))).toEqual({ seq, packets });
    }),
    { seed: 1, numRuns: 30 },
  );
});

test.each([
  ["no bytes", []],
  ["no packet", [1, 0, 0]],
  ["another frame type", [2, 0, 0, 0, 1, 9]],
  ["half a length", [1, 0, 0, 0]],
  ["an empty packet", [1, 0, 0, 0, 0]],
  ["a truncated packet", [1, 0, 0, 0, 2, 9]],
  ["a trailing byte", [1, 0, 0, 0, 1, 9, 0]],
  ["16 packets", encodeVoiceChunk(0, Array(16).fill(Uint8Array.of(9)))],
])("a frame with %s is malformed", (_name, bytes) => {
  expect(decodeVoiceChunk(Uint8Array.from(bytes))).toBeNull();
});
