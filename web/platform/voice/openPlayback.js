import { VOICE_SAMPLE_RATE } from "@common/voiceChunk";
import Resampler from "@realtime/voice/Resampler";

/** Returns a queue that schedules each buffer on the sample frame at which the previous one ends. */
const openPlayback = (context) => {
  const { sampleRate } = context;
  // Web Audio resamples each buffer in isolation, which clicks at the boundaries.
  const resampler = new Resampler(VOICE_SAMPLE_RATE, sampleRate);
  const sourceNodes = new Set();
  let endFrame = 0;

  const getCurrentFrame = () => Math.round(context.currentTime * sampleRate);

  return {
    enqueue(samples) {
      // Audio that is scheduled in a suspended context would play long after it was spoken.
      if (context.state !== "running") return;
      const output = resampler.convertSamples(samples);
      if (output.length === 0) return;
      const buffer = new AudioBuffer({ length: output.length, sampleRate });
      buffer.copyToChannel(output, 0);
      const sourceNode = new AudioBufferSourceNode(context, { buffer });
      sourceNode.onended = () => {
        sourceNodes.delete(sourceNode);
        sourceNode.disconnect();
      };
      sourceNodes.add(sourceNode);
      sourceNode.connect(context.destination);
      const startFrame = Math.max(endFrame, getCurrentFrame());
      sourceNode.start(startFrame / sampleRate);
      endFrame = startFrame + output.length;
    },
    getQueuedMs: () => (Math.max(0, endFrame - getCurrentFrame()) * 1000) / sampleRate,
    close: () => sourceNodes.forEach((sourceNode) => sourceNode.stop()),
  };
};

export default openPlayback;
