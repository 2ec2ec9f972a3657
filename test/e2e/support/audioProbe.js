import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import {
  matchWindows,
  toAnalysisSignal,
  toMilliseconds,
  WINDOW_DURATION_MS,
} from "./signalAnalysis.js";
import tapPageAudio from "./tapPageAudio.js";

const WAV_SAMPLE_RATE_OFFSET = 24;
const WAV_HEADER_BYTE_COUNT = 44;
/** Noise suppression alters the waveform. Other speech can reach this too, but not in alignment. */
const MIN_CORRELATION = 0.5;
/** Within a vowel, a window also matches one pitch period earlier or later. */
const ALIGNMENT_TOLERANCE_MS = 15;

/** Returns speech.wav, which every test browser plays into its microphone. */
const readSourceSignal = () => {
  const bytes = readFileSync(new URL("speech.wav", import.meta.url));
  const pcm = new Int16Array(Uint8Array.from(bytes.subarray(WAV_HEADER_BYTE_COUNT)).buffer);
  const samples = Float32Array.from(pcm, (sample) => sample / 2 ** 15);
  return toAnalysisSignal(samples, bytes.readUInt32LE(WAV_SAMPLE_RATE_OFFSET));
};

/** A client's `prepare` option. The functions below require it on the page that they read. */
export const installAudioProbe = ({ context }) => context.addInitScript(tapPageAudio);

/**
 * Returns and clears the page's "input" or "output" recording, as `{signal, getTime}`.
 * `getTime(offsetMs)` is when that part of `signal` passed the device.
 */
export const takeRecording = async (page, name) => {
  const { base64, sampleRate, timestamps } = await page.evaluate(async (recordingName) => {
    const blocks = window.takeAudioBlocks(recordingName);
    const reader = new FileReader();
    reader.readAsDataURL(new Blob(blocks.map(({ samples }) => samples)));
    await new Promise((resolve) => reader.addEventListener("load", resolve));
    let endOffsetMs = 0;
    return {
      base64: reader.result.split(",")[1] ?? "",
      sampleRate: blocks[0]?.sampleRate ?? 1,
      timestamps: blocks.map((block) => {
        const offsetMs = endOffsetMs;
        endOffsetMs += (block.samples.length * 1000) / block.sampleRate;
        return { offsetMs, time: block.time };
      }),
    };
  }, name);
  const samples = new Float32Array(new Uint8Array(Buffer.from(base64, "base64")).buffer);
  return {
    signal: toAnalysisSignal(samples, sampleRate),
    getTime(offsetMs) {
      const timestamp = timestamps.findLast((candidate) => candidate.offsetMs <= offsetMs);
      return timestamp.time + offsetMs - timestamp.offsetMs;
    },
  };
};

/** Returns the duration of the `matches` that follow the reference in order, speed and pitch. */
const getAlignedDurationMs = (matches) => {
  const shifts = matches.map((match) =>
    match.correlation >= MIN_CORRELATION ? match.offsetMs - match.referenceOffsetMs : NaN,
  );
  const alignedShifts = shifts.filter((shiftMs, index) =>
    [shifts[index - 1], shifts[index + 1]].some(
      (adjacentShiftMs) => Math.abs(adjacentShiftMs - shiftMs) <= ALIGNMENT_TOLERANCE_MS,
    ),
  );
  return alignedShifts.length * WINDOW_DURATION_MS;
};

/** Waits until `durationMs` of the waveform of speech.wav have left the page's audio output. */
export const expectSpeechAtOutput = async (page, durationMs = 1000) => {
  const reference = readSourceSignal();
  const matches = [];
  let recordedMs = 0;
  const addMatchedDuration = async () => {
    const { signal } = await takeRecording(page, "output");
    for (const match of matchWindows(signal, reference)) {
      matches.push({ ...match, offsetMs: recordedMs + match.offsetMs });
    }
    recordedMs += toMilliseconds(signal.length);
    return getAlignedDurationMs(matches);
  };
  await expect
    .poll(addMatchedDuration, {
      message: "milliseconds of speech.wav at the audio output",
      intervals: [650],
      timeout: 30_000,
    })
    .toBeGreaterThanOrEqual(durationMs);
};

export const getTalkButton = (page) =>
  page.getByRole("button").and(page.getByTestId("talk-button"));

export const expectTalking = (page) =>
  expect(getTalkButton(page)).toHaveAccessibleName("Release to finish");

/** Holds the talk button until the microphone is live. `page.mouse.up()` releases it. */
export const startTalking = async (page) => {
  await getTalkButton(page).hover();
  await page.mouse.down();
  await expectTalking(page);
};
