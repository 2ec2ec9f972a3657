import { SessionMode } from "./AudioSession";

/** Returns a queue that holds the PLAYBACK mode of `session` until it is closed. */
const openPlayback = (context, session) => {
  const sourceNode = context.createBufferQueueSource();
  sourceNode.connect(context.destination);
  let isStarted = false;
  // `currentTime` does not advance while the session activates, and neither does the queue.
  let endTime = 0;

  const releaseSession = session.claimMode(SessionMode.PLAYBACK, {
    // Starting a node starts the audio engine, so it must follow the session's configuration.
    onActive() {
      // The default value of the second parameter fails the library's own validation.
      if (!isStarted) sourceNode.start(0, 0);
      isStarted = true;
    },
    onInterruption() {
      sourceNode.clearBuffers();
      endTime = 0;
    },
  });

  return {
    enqueue(samples) {
      // Audio that is queued during a call would play long after it was spoken.
      if (session.isSuspended) return;
      const buffer = context.createBuffer(1, samples.length, context.sampleRate);
      // `copyToChannel` ignores the offset and the length of a view.
      buffer.getChannelData(0).set(samples);
      sourceNode.enqueueBuffer(buffer);
      endTime = Math.max(endTime, context.currentTime) + buffer.duration;
    },
    getQueuedMs: () => Math.max(0, endTime - context.currentTime) * 1000,
    close() {
      sourceNode.clearBuffers();
      sourceNode.stop();
      // A node with an empty queue never processes `stop`, and would stay in the graph indefinitely.
      sourceNode.enqueueBuffer(context.createBuffer(1, 1, context.sampleRate));
      releaseSession();
    },
  };
};

export default openPlayback;
