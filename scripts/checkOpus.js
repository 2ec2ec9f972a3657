// Compiles native/opus on Linux, and checks that it and the browser's WebAssembly codec decode each
// other's packets. Requires g++ and libopus-dev.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { PACKET_DURATION_MS, VOICE_BITRATE, VOICE_SAMPLE_RATE } from "../common/voiceChunk.js";
import createWasmCodec from "../web/platform/voice/createWasmCodec.mjs";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "..");
const INCLUDE_DIRECTORIES = [
  "/usr/include/opus",
  ...[".", "jsi", "callinvoker", "react/nativemodule/core"].map((directory) =>
    path.join("node_modules/react-native/ReactCommon", directory),
  ),
];

const FRAME_COUNT = 150;
const FRAME_SAMPLE_COUNT = (VOICE_SAMPLE_RATE * PACKET_DURATION_MS) / 1000;
const MIN_CORRELATION = 0.9;
/** The encoders use a variable bitrate. */
const MAX_BITRATE = VOICE_BITRATE * 1.1;
/** Its first byte announces several frames, and its second more of them than Opus permits. */
const CORRUPT_PACKET = Uint8Array.of(0xff, 0xff);

const compileSources = (compilerArguments) =>
  execFileSync(
    "g++",
    [
      ...["-std=c++20", "-Wall", "-Wextra", "-Werror"],
      ...INCLUDE_DIRECTORIES.flatMap((directory) => ["-isystem", directory]),
      ...compilerArguments,
    ],
    { cwd: ROOT_DIRECTORY, stdio: "inherit" },
  );

/** Exchanges the records that native/opus/check/transcode.cpp defines. */
const runTranscoder = (executablePath, commandArguments, records) => {
  const input = Buffer.concat(
    records.flatMap((record) =>
      [Uint32Array.of(record.byteLength), record].map(({ buffer }) => new Uint8Array(buffer)),
    ),
  );
  const output = execFileSync(executablePath, commandArguments.map(String), { input });
  const outputRecords = [];
  for (let offset = 0; offset < output.length;) {
    const startOffset = offset + Uint32Array.BYTES_PER_ELEMENT;
    offset = startOffset + output.readUInt32LE(offset);
    outputRecords.push(Uint8Array.from(output.subarray(startOffset, offset)));
  }
  return outputRecords;
};

const buildNativeCodec = (buildDirectory) => {
  const executablePath = path.join(buildDirectory, "transcode");
  const objectPath = path.join(buildDirectory, "OpusCodecModule.o");
  compileSources(["-c", "native/opus/module/OpusCodecModule.cpp", "-o", objectPath]);
  compileSources([
    ...["native/opus/codec/OpusCodec.cpp", "native/opus/check/transcode.cpp"],
    ...["-lopus", "-o", executablePath],
  ]);
  return {
    name: "native",
    encodeFrames: (frames) =>
      runTranscoder(executablePath, ["encode", VOICE_SAMPLE_RATE, VOICE_BITRATE], frames),
    decodePackets: (packets) =>
      runTranscoder(executablePath, ["decode", VOICE_SAMPLE_RATE], packets).map(({ buffer }) => {
        if (buffer.byteLength === 0) throw new Error("opus_decode_float failed");
        return new Float32Array(buffer);
      }),
  };
};

const loadWasmCodec = async () => {
  const wasmUrl = new URL(import.meta.resolve("@evan/opus/wasm/opus.wasm"));
  const codec = await createWasmCodec(readFileSync(wasmUrl));
  return {
    name: "WebAssembly",
    encodeFrames(frames) {
      codec.resetEncoder();
      return frames.map(codec.encodeFrame);
    },
    decodePackets(packets) {
      codec.resetDecoder();
      return packets.map(codec.decodePacket);
    },
  };
};

/** A vowel-like signal: 12 harmonics of a rising pitch, with four syllables per second. */
const getSourceSample = (sampleIndex) => {
  const seconds = sampleIndex / VOICE_SAMPLE_RATE;
  const phase = 2 * Math.PI * (180 * seconds + 15 * seconds ** 2);
  let sum = 0;
  for (let harmonic = 1; harmonic <= 12; harmonic += 1)
    sum += Math.sin(harmonic * phase) / harmonic;
  return 0.25 * sum * Math.sin(4 * Math.PI * seconds) ** 2;
};

/** Returns the highest normalized cross-correlation for a delay of up to one frame. */
const getCorrelation = (sourceFrames, decodedFrames) => {
  const [source, decoded] = [sourceFrames, decodedFrames].map((frames) =>
    frames.flatMap((frame) => [...frame]),
  );
  const getDotProduct = (first, second, delay = 0) =>
    first.reduce((sum, sample, index) => sum + sample * (second[index + delay] ?? 0), 0);
  const products = Array.from({ length: FRAME_SAMPLE_COUNT }, (_, delay) =>
    getDotProduct(source, decoded, delay),
  );
  const norm = Math.sqrt(getDotProduct(source, source) * getDotProduct(decoded, decoded));
  return Math.max(...products) / norm;
};

const checkInteroperability = (encoder, decoder) => {
  const frames = Array.from({ length: FRAME_COUNT }, (_frame, frameIndex) =>
    Float32Array.from({ length: FRAME_SAMPLE_COUNT }, (_sample, index) =>
      getSourceSample(frameIndex * FRAME_SAMPLE_COUNT + index),
    ),
  );
  const packets = encoder.encodeFrames(frames);
  const decodedFrames = decoder.decodePackets(packets);
  const bitrate = (Buffer.concat(packets).length * 8 * 1000) / (FRAME_COUNT * PACKET_DURATION_MS);
  const correlation = getCorrelation(frames, decodedFrames);
  console.log(
    `${encoder.name} encoder, ${decoder.name} decoder: correlation ${correlation.toFixed(3)}, ${Math.round(bitrate)} bit/s`,
  );

  assert.deepEqual(
    decodedFrames.map(({ length }) => length),
    frames.map(({ length }) => length),
  );
  assert.ok(correlation >= MIN_CORRELATION, `correlation is below ${MIN_CORRELATION}`);
  assert.ok(bitrate <= MAX_BITRATE, `bitrate exceeds ${MAX_BITRATE}`);
  assert.throws(() => decoder.decodePackets([CORRUPT_PACKET]), /opus_decode\w* failed/);
};

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "roamcall-opus-"));
try {
  const nativeCodec = buildNativeCodec(temporaryDirectory);
  console.log("Compiled the codec and its JSI binding");
  const wasmCodec = await loadWasmCodec();
  checkInteroperability(nativeCodec, wasmCodec);
  checkInteroperability(wasmCodec, nativeCodec);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
