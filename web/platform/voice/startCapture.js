const CONSTRAINTS = {
  audio: { channelCount: 1, echoCancellation: true, noiseSuppression: true, autoGainControl: true },
};
const WORKLET_OPTIONS = { numberOfOutputs: 0, channelCount: 1, channelCountMode: "explicit" };
/** A worklet in an interrupted context may not acknowledge the stop message. */
const FLUSH_TIMEOUT_MS = 100;

/**
 * Opens the microphone and calls `onSamples(samples, sampleRate)` at the rate of `context`, since
 * Firefox rejects a microphone in a context of another rate. `stop()` resolves after the last call.
 */
const startCapture = (context, workletPromise, { onSamples, onError }) => {
  const abortController = new AbortController();
  const { signal } = abortController;
  let tracks = [];
  let sourceNode = null;
  let workletNode = null;

  const stopTracks = () => tracks.forEach((track) => track.stop());
  const reportInterruption = () => onError(new Error("The microphone was interrupted"));
  const handleStateChange = () => {
    if (context.state !== "running") reportInterruption();
  };

  const connectMicrophone = async () => {
    const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    tracks = stream.getTracks();
    if (signal.aborted) stopTracks();
    // A touch is no user gesture until it ends, but an open microphone also permits `resume`.
    await Promise.all([workletPromise, context.resume()]);
    if (signal.aborted) return;
    tracks[0].addEventListener("ended", reportInterruption, { signal });
    tracks[0].addEventListener("mute", reportInterruption, { signal });
    context.addEventListener("statechange", handleStateChange, { signal });
    workletNode = new AudioWorkletNode(context, "capture", WORKLET_OPTIONS);
    workletNode.port.onmessage = ({ data }) => data && onSamples(data, context.sampleRate);
    sourceNode = new MediaStreamAudioSourceNode(context, { mediaStream: stream });
    sourceNode.connect(workletNode);
  };
  connectMicrophone().catch(onError);

  return {
    async stop() {
      abortController.abort();
      stopTracks();
      if (!workletNode) return;
      await new Promise((resolve) => {
        setTimeout(resolve, FLUSH_TIMEOUT_MS);
        workletNode.port.addEventListener("message", ({ data }) => data === null && resolve());
        workletNode.port.postMessage("stop");
      });
      // The worklet is collected only after `process` returns false, which requires an input.
      sourceNode?.disconnect();
      workletNode.port.close();
    },
  };
};

export default startCapture;
