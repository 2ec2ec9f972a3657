import { readFile } from "node:fs/promises";
import { Encoder } from "@evan/opus/wasm/index.mjs";
import {
  encodeVoiceChunk,
  PACKET_DURATION_MS,
  PACKETS_PER_CHUNK,
  VOICE_BITRATE,
  VOICE_SAMPLE_RATE,
} from "../../../common/voiceChunk.js";

/** Each file is espeak-ng speech as 16-bit mono PCM at VOICE_SAMPLE_RATE. */
const TEXT_BY_FILE_NAME = {
  "slowTraffic.wav": "Slow traffic ahead. Keep left.",
  "parking.wav": "There is parking behind the bakery.",
  "fuelStop.wav": "Does anyone need a fuel stop?",
  "almostThere.wav": "Copy that. See you all there.",
  "view.wav": "Look at that view of the bay!",
};

const WAV_HEADER_BYTE_COUNT = 44;
const FRAME_BYTE_COUNT = (2 * VOICE_SAMPLE_RATE * PACKET_DURATION_MS) / 1000;
const OPUS_SET_BITRATE = 4002;

const encodeChunks = (pcmBytes) => {
  const encoder = new Encoder({ channels: 1, sample_rate: VOICE_SAMPLE_RATE, application: "voip" });
  encoder.ctl(OPUS_SET_BITRATE, VOICE_BITRATE);
  const packets = [];
  for (let offset = 0; offset < pcmBytes.length; offset += FRAME_BYTE_COUNT) {
    packets.push(encoder.encode(Buffer.concat([pcmBytes.subarray(offset)], FRAME_BYTE_COUNT)));
  }
  const chunks = [];
  while (packets.length > 0) {
    chunks.push(encodeVoiceChunk(chunks.length, packets.splice(0, PACKETS_PER_CHUNK)));
  }
  return chunks;
};

/** Resolves to `[{text, chunks}]`, where `chunks` holds a clip's binary `ptt.chunk` frames. */
const loadSpeechClips = () =>
  Promise.all(
    Object.entries(TEXT_BY_FILE_NAME).map(async ([fileName, text]) => {
      const wavBytes = await readFile(new URL(fileName, import.meta.url));
      return { text, chunks: encodeChunks(wavBytes.subarray(WAV_HEADER_BYTE_COUNT)) };
    }),
  );

export default loadSpeechClips;
