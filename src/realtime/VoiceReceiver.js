import { FLOOR_IDLE_TIMEOUT_MS, MAX_TRANSMISSION_MS } from "@common/limits";
import { decodeVoiceChunk, PACKET_DURATION_MS } from "@common/voiceChunk";
import Deadline from "./Deadline";
import {
  CHUNK_DURATION_MS,
  concatenateSamples,
  createSilence,
  FRAME_SAMPLE_COUNT,
  getDurationMs,
} from "./voice/pcm";
import PlaybackQueue from "./voice/PlaybackQueue";
import shortenSpeech from "./voice/shortenSpeech";
import { synthesizeTone, Tone } from "./voice/tones";

/** A chunk can arrive this much later than the first one without a gap in playback. */
export const JITTER_BUFFER_MS = 110;
/** Delay beyond the jitter buffer is removed once it exceeds this. */
const DELAY_TOLERANCE_MS = 20;
/** After a longer stall, playback skips ahead. The skipped part can be replayed. */
const MAX_BACKLOG_MS = 3000;
const STALL_TIMEOUT_MS = FLOOR_IDLE_TIMEOUT_MS + 300;
const MAX_SEGMENT_COUNT = MAX_TRANSMISSION_MS / CHUNK_DURATION_MS + 1;

/** Returns silence for a corrupt packet, which keeps the timing of the packets after it. */
const decodeFrame = (codec, packet) => {
  try {
    const samples = codec.decodePacket(packet);
    return samples.length === FRAME_SAMPLE_COUNT ? samples : createSilence(PACKET_DURATION_MS);
  } catch {
    return createSilence(PACKET_DURATION_MS);
  }
};

/** Plays one trip's incoming transmissions in order, through a jitter buffer. */
export default class VoiceReceiver {
  #options;
  #queue;
  /** `{userId, transmissionId, segments, isStalled}`. `segments` holds each chunk's samples. */
  #transmission = null;
  #stallDeadline = new Deadline();
  #isDisposed = false;

  /**
   * @param options `{audio, loadCodec, isToneEnabled, onTransmissionEnd, onStallChange}`.
   *   `loadCodec` resolves to null on failure. `onStallChange(isStalled)` reports that
   *   neither a chunk nor the end event has arrived for STALL_TIMEOUT_MS, and the recovery.
   */
  constructor(options) {
    this.#options = options;
    this.#queue = new PlaybackQueue(options.audio);
  }

  /** `speaker` is `{userId, transmissionId}`, or null if no other socket holds the floor. */
  handleSpeakerChange(speaker) {
    if (speaker && speaker.transmissionId === this.#transmission?.transmissionId) {
      // The socket has reconnected during the transmission.
      this.#restartStallDeadline();
      return;
    }
    const previousTransmission = this.#transmission;
    this.#transmission = speaker && { ...speaker, segments: [], isStalled: false };
    this.#stallDeadline.cancel();
    if (previousTransmission) this.#finishTransmission(previousTransmission);
    if (!speaker) return;

    // The audio session activates while the speaker records the first chunk.
    this.#queue.open();
    if (this.#options.isToneEnabled()) this.#queue.enqueue(synthesizeTone(Tone.INCOMING));
    this.#restartStallDeadline();
  }

  /** A WebSocket neither reorders nor repeats frames, so playback does not depend on `seq`. */
  async handleChunk(bytes) {
    const transmission = this.#transmission;
    const chunk = decodeVoiceChunk(bytes);
    if (!transmission || !chunk) return;
    this.#restartStallDeadline();

    const codec = await this.#options.loadCodec();
    if (!codec || this.#isDisposed) return;
    const isFirstChunk = transmission.segments.length === 0;
    // Decoding overlaps the jitter buffer's silence, and so adds no delay.
    this.#fillJitterBuffer(isFirstChunk);
    if (isFirstChunk) codec.resetDecoder();
    const samples = concatenateSamples(chunk.packets.map((packet) => decodeFrame(codec, packet)));
    if (transmission.segments.length < MAX_SEGMENT_COUNT) transmission.segments.push(samples);
    this.#playSamples(samples);
    if (transmission !== this.#transmission) this.#finishTransmission(transmission);
  }

  checkDeadlines() {
    this.#stallDeadline.fireIfDue();
    this.#queue.checkDeadlines();
  }

  dispose() {
    this.#isDisposed = true;
    this.#stallDeadline.cancel();
    this.#queue.close();
  }

  #fillJitterBuffer(isFirstChunk) {
    if (this.#queue.getQueuedMs() > MAX_BACKLOG_MS) this.#queue.clear();
    const queuedMs = this.#queue.getQueuedMs();
    if (queuedMs === 0 || (isFirstChunk && queuedMs < JITTER_BUFFER_MS)) {
      this.#queue.enqueue(createSilence(JITTER_BUFFER_MS - queuedMs));
    }
  }

  #playSamples(samples) {
    const queuedMs = this.#queue.getQueuedMs();
    const excessMs = queuedMs + getDurationMs(samples) - JITTER_BUFFER_MS - CHUNK_DURATION_MS;
    this.#queue.enqueue(excessMs > DELAY_TOLERANCE_MS ? shortenSpeech(samples, excessMs) : samples);
  }

  #restartStallDeadline() {
    if (this.#transmission.isStalled) this.#setStalled(false);
    this.#stallDeadline.start(STALL_TIMEOUT_MS, () => {
      this.#setStalled(true);
      this.#finishTransmission(this.#transmission);
    });
  }

  #setStalled(isStalled) {
    this.#transmission.isStalled = isStalled;
    this.#options.onStallChange(isStalled);
  }

  #finishTransmission(transmission) {
    if (!this.#stallDeadline.isPending) this.#queue.closeWhenDrained();
    if (transmission.segments.length > 0) this.#options.onTransmissionEnd(transmission);
  }
}
