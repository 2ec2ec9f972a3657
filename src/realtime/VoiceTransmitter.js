import { FLOOR_IDLE_TIMEOUT_MS, MAX_TRANSMISSION_MS } from "@common/limits";
import { ClientEvent, TransmissionEndReason } from "@common/protocol";
import Deadline from "./Deadline";
import ChunkEncoder from "./voice/ChunkEncoder";
import { DURATION_WARNING_MS, TalkFailure, TalkState } from "./voice/talkStates";

/** Capture continues this long after a release, to collect the audio still in the input buffers. */
export const RELEASE_DELAY_MS = 100;
/** Capture ends this long before MAX_TRANSMISSION_MS, so that the server accepts the last chunk. */
const MAX_DURATION_MARGIN_MS = 200;
/**
 * A microphone can deliver zeros while it starts, as a Bluetooth headset does. One with a noise gate
 * does so until the first word, so zeros count as input after this timeout.
 */
const SIGNAL_TIMEOUT_MS = 1500;

/**
 * Turns presses of the talk button into transmissions on one trip's socket. The microphone and the
 * floor are requested together, and chunks are buffered until the grant.
 */
export default class VoiceTransmitter {
  #options;
  #isHeld = false;
  /** Whether the current hold began while the previous attempt was still ending. */
  #isPressQueued = false;
  /** The state of one press, until its `ptt.end` is sent or it fails. */
  #attempt = null;
  #grantDeadline = new Deadline();
  #captureDeadline = new Deadline();

  /**
   * @param options `{audio, loadCodec, requestPermission, sendEvent, sendChunk, onStatusChange,
   *   onDurationWarning, onFailure}`. `requestPermission` resolves to a boolean, `loadCodec` to null
   *   on failure. `onStatusChange` receives `{talkState, talkStartedAt}` and `onFailure` a
   *   `TalkFailure`, with the speaker's name for FLOOR_BUSY.
   */
  constructor(options) {
    this.#options = options;
  }

  handlePress() {
    if (this.#isHeld) return;
    this.#isHeld = true;
    this.#reportState(TalkState.STARTING);
    if (this.#attempt) this.#isPressQueued = true;
    else this.#startAttempt();
  }

  handleRelease() {
    if (!this.#isHeld) return;
    const wasQueued = this.#isPressQueued;
    this.#endHold();
    if (wasQueued) return;
    if (!this.#attempt.hasSamples) this.#endAttempt();
    else this.#captureDeadline.start(RELEASE_DELAY_MS, () => this.#finishCapture());
  }

  /** Takes the fields of `ptt.speaker`. */
  handleSpeakerChange({ isFloorHolder, endReason }) {
    const attempt = this.#attempt;
    if (!attempt?.isFloorRequested) return;
    if (isFloorHolder) {
      this.#handleGrant(attempt);
    } else if (attempt.isGranted && endReason && endReason !== TransmissionEndReason.RELEASED) {
      // RELEASED answers the `ptt.end` of an earlier attempt.
      this.#fail(this.#getRevocationFailure(endReason));
    }
  }

  handleFloorBusy(speakerName) {
    if (!this.#attempt?.isFloorRequested) return;
    this.#fail(TalkFailure.FLOOR_BUSY, speakerName);
  }

  handleDisconnect() {
    if (this.#attempt?.isFloorRequested) this.#fail(TalkFailure.CONNECTION_LOST);
  }

  checkDeadlines() {
    this.#grantDeadline.fireIfDue();
    this.#captureDeadline.fireIfDue();
  }

  dispose() {
    this.#isPressQueued = false;
    if (this.#attempt) this.#endAttempt();
    this.#endHold();
  }

  async #startAttempt() {
    const { audio, loadCodec, requestPermission, sendEvent } = this.#options;
    const attempt = { pendingChunks: [] };
    this.#attempt = attempt;
    const [isPermitted, codec] = await Promise.all([requestPermission(), loadCodec()]);
    if (attempt !== this.#attempt) return;
    if (!isPermitted) {
      this.#fail(TalkFailure.MICROPHONE_DENIED);
      return;
    }
    if (!codec || !sendEvent({ type: ClientEvent.PTT_START })) {
      this.#fail(TalkFailure.NO_CONNECTION);
      return;
    }

    attempt.isFloorRequested = true;
    attempt.startedAt = Date.now();
    this.#startDeadlines();
    attempt.encoder = new ChunkEncoder(codec, (chunk) => attempt.pendingChunks.push(chunk));
    attempt.capture = audio.startCapture({
      onSamples: (samples, sampleRate) => this.#handleSamples(attempt, samples, sampleRate),
      onError: (error) => this.#handleCaptureError(attempt, error),
    });
  }

  #startDeadlines() {
    this.#grantDeadline.start(FLOOR_IDLE_TIMEOUT_MS, () => this.#fail(TalkFailure.NO_CONNECTION));
    this.#captureDeadline.start(MAX_TRANSMISSION_MS - DURATION_WARNING_MS, () => {
      this.#options.onDurationWarning();
      this.#captureDeadline.start(DURATION_WARNING_MS - MAX_DURATION_MARGIN_MS, () =>
        this.#interruptCapture(TalkFailure.MAX_DURATION),
      );
    });
  }

  #handleGrant(attempt) {
    if (attempt.isGranted) return;
    attempt.isGranted = true;
    this.#grantDeadline.cancel();
    this.#reportIfLive(attempt);
    this.#sendPendingChunks(attempt);
  }

  #handleSamples(attempt, samples, sampleRate) {
    if (attempt !== this.#attempt || attempt.isFlushed) return;
    const isStarting = !attempt.hasSamples && Date.now() - attempt.startedAt < SIGNAL_TIMEOUT_MS;
    if (isStarting && samples.every((sample) => sample === 0)) return;
    attempt.encoder.writeSamples(samples, sampleRate);
    this.#sendPendingChunks(attempt);
    if (!attempt.hasSamples) {
      attempt.hasSamples = true;
      this.#reportIfLive(attempt);
    }
    // The microphone must close on time even where timers stall.
    this.checkDeadlines();
  }

  #handleCaptureError(attempt, error) {
    if (attempt !== this.#attempt || !this.#isAttemptHeld()) return;
    if (attempt.hasSamples) this.#interruptCapture(TalkFailure.MICROPHONE_INTERRUPTED);
    else if (error.name === "NotAllowedError") this.#fail(TalkFailure.MICROPHONE_DENIED);
    else this.#fail(TalkFailure.MICROPHONE_UNAVAILABLE);
  }

  #sendPendingChunks(attempt) {
    if (!attempt.isGranted) return;
    for (const chunk of attempt.pendingChunks.splice(0)) this.#options.sendChunk(chunk);
    if (attempt.isFlushed) this.#endAttempt();
  }

  async #finishCapture() {
    const attempt = this.#attempt;
    await this.#stopCapture(attempt);
    if (attempt !== this.#attempt) return;
    attempt.encoder.flush();
    attempt.isFlushed = true;
    this.#sendPendingChunks(attempt);
  }

  #stopCapture(attempt) {
    const { capture } = attempt;
    attempt.capture = null;
    this.#captureDeadline.cancel();
    return capture?.stop();
  }

  /** Ends the hold, and still delivers the audio captured so far. */
  #interruptCapture(failure) {
    this.#endHold();
    this.#finishCapture();
    this.#options.onFailure(failure);
  }

  #fail(failure, speakerName) {
    this.#endHold();
    this.#endAttempt();
    this.#options.onFailure(failure, speakerName);
  }

  #endHold() {
    this.#isHeld = false;
    this.#isPressQueued = false;
    this.#reportState(TalkState.IDLE);
  }

  #endAttempt() {
    const attempt = this.#attempt;
    this.#attempt = null;
    this.#grantDeadline.cancel();
    this.#stopCapture(attempt);
    // The server handles frames in order, so this also releases a grant that is still in transit.
    if (attempt.isFloorRequested) this.#options.sendEvent({ type: ClientEvent.PTT_END });
    if (this.#isPressQueued) {
      this.#isPressQueued = false;
      this.#startAttempt();
    }
  }

  #getRevocationFailure(endReason) {
    if (endReason === TransmissionEndReason.MAX_DURATION) return TalkFailure.MAX_DURATION;
    return this.#attempt.hasSamples
      ? TalkFailure.FLOOR_REVOKED
      : TalkFailure.MICROPHONE_UNAVAILABLE;
  }

  #isAttemptHeld() {
    return this.#isHeld && !this.#isPressQueued;
  }

  #reportIfLive({ isGranted, hasSamples, startedAt }) {
    if (isGranted && hasSamples && this.#isAttemptHeld()) {
      this.#reportState(TalkState.SPEAKING, startedAt);
    }
  }

  #reportState(talkState, talkStartedAt = null) {
    this.#options.onStatusChange({ talkState, talkStartedAt });
  }
}
