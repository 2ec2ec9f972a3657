import { AudioManager } from "react-native-audio-api";
import createSerialQueue from "@utils/createSerialQueue";

/** In order of precedence. The library maps a missing `iosMode` to nil, which iOS rejects. */
export const SessionMode = Object.freeze({
  CAPTURE: {
    iosCategory: "playAndRecord",
    iosMode: "default",
    iosOptions: ["duckOthers", "defaultToSpeaker", "allowBluetoothHFP"],
    iosAllowHaptics: true,
  },
  /** The `playback` category ignores the mute switch and continues in the background. */
  PLAYBACK: { iosCategory: "playback", iosMode: "default", iosOptions: ["duckOthers"] },
  /** Renders silence without affecting other apps. Android does not use it. */
  STANDBY: { iosCategory: "playback", iosMode: "default", iosOptions: ["mixWithOthers"] },
});

/**
 * Keeps the iOS audio session, the Android audio focus and `context` in the highest `SessionMode`
 * that is claimed, and inactive while none is.
 */
export default class AudioSession {
  #context;
  #onSuspendedChange;
  #claims = new Set();
  #activeMode = null;
  #isSuspended = false;
  #enqueueTransition = createSerialQueue();

  constructor(context, onSuspendedChange) {
    this.#context = context;
    this.#onSuspendedChange = onSuspendedChange;
    AudioManager.addSystemEventListener("interruption", ({ type }) => {
      if (type === "began") this.#handleInterruption();
      else this.applyClaims();
    });
  }

  /** Whether a call or another app prevents the claimed mode from running. */
  get isSuspended() {
    return this.#isSuspended;
  }

  /**
   * Returns the claim's release function. `onActive` is called whenever the session is confirmed to
   * run, and `onInterruption` whenever it stops or fails to start.
   */
  claimMode(mode, { onActive, onInterruption } = {}) {
    const claim = { mode, onActive, onInterruption };
    this.#claims.add(claim);
    this.applyClaims();
    return () => {
      this.#claims.delete(claim);
      this.applyClaims();
    };
  }

  /** Also reactivates an interrupted session. */
  applyClaims() {
    this.#enqueueTransition(async () => {
      const claims = [...this.#claims];
      const mode = Object.values(SessionMode).find((candidate) =>
        claims.some((claim) => claim.mode === candidate),
      );
      try {
        await this.#switchMode(mode ?? null);
      } catch {
        // iOS refuses activation during a call.
        this.#handleInterruption();
        return;
      }
      this.#setSuspended(false);
      for (const claim of claims) if (this.#claims.has(claim)) claim.onActive?.();
    });
  }

  async #switchMode(mode) {
    if (mode === this.#activeMode && !this.#isSuspended) return;
    const wasActive = this.#activeMode !== null;
    this.#activeMode = mode;
    // After an interruption, `resume` has no effect without a preceding `suspend`.
    await this.#context.suspend();
    // Android: requests or abandons the audio focus. iOS: enables or disables the events.
    AudioManager.observeAudioInterruptions(mode ? "gainTransientMayDuck" : false);
    if (wasActive) {
      // iOS starts and ends ducking only on a change of activity. It deactivates the session even
      // when it reports the error "session is busy".
      await AudioManager.setAudioSessionActivity(false).catch(() => {});
    }
    if (!mode) return;
    AudioManager.setAudioSessionOptions(mode);
    await AudioManager.setAudioSessionActivity(true);
    await this.#context.resume();
  }

  #handleInterruption() {
    this.#setSuspended(this.#claims.size > 0);
    for (const claim of [...this.#claims]) claim.onInterruption?.();
  }

  #setSuspended(isSuspended) {
    if (isSuspended === this.#isSuspended) return;
    this.#isSuspended = isSuspended;
    this.#onSuspendedChange(isSuspended);
  }
}
