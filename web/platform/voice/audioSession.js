let captureClaimCount = 0;

/** In Safari, "playback" ignores the mute switch, but makes `getUserMedia` fail without a prompt. */
export const applySessionType = () => {
  if (!navigator.audioSession) return;
  navigator.audioSession.type = captureClaimCount > 0 ? "play-and-record" : "playback";
};

/** Must precede each `getUserMedia` call. Returns the claim's release function. */
export const claimCaptureSession = () => {
  captureClaimCount += 1;
  applySessionType();
  return () => {
    captureClaimCount -= 1;
    applySessionType();
  };
};
