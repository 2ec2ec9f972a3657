/**
 * An init script that records a page's microphone and everything connected to its audio output. It
 * wraps browser APIs only, and knows nothing of the app.
 *
 * `window.takeAudioBlocks(name)` returns and clears the recording "input" or "output", as
 * `[{time, sampleRate, samples}]`. `time` is when the block's first sample entered the input device
 * or left the output device, in milliseconds since the Unix epoch. `window.microphoneTracks` and
 * `window.audioContexts` hold every one that the page has opened.
 */
const tapPageAudio = () => {
  const CLOCK_RANGE_S = 3600;
  const blocksByName = { input: [], output: [] };
  const { connect } = AudioNode.prototype;
  const { getUserMedia } = MediaDevices.prototype;
  const tapsByContext = new WeakMap();
  /** Protects each processor from garbage collection while its stream is read. */
  const processors = new Set();

  window.takeAudioBlocks = (name) => blocksByName[name].splice(0);
  window.microphoneTracks = [];
  window.audioContexts = [];
  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      window.audioContexts.push(this);
    }
  };

  const readChannel = (audioData, planeIndex) => {
    const samples = new Float32Array(audioData.numberOfFrames);
    audioData.copyTo(samples, { planeIndex, format: "f32-planar" });
    return samples;
  };

  const recordTrack = async (name, track, getPerformanceTime) => {
    const processor = new MediaStreamTrackProcessor({ track, maxBufferSize: 10_000 });
    processors.add(processor);
    for await (const audioData of processor.readable) {
      blocksByName[name].push({
        time: performance.timeOrigin + getPerformanceTime(audioData),
        sampleRate: audioData.sampleRate,
        samples: readChannel(audioData, 0),
      });
      audioData.close();
    }
  };

  /** Channel 0 carries the output, and channel 1 a ramp that encodes the context's time. */
  const createOutputTap = (context) => {
    const merger = new ChannelMergerNode(context, { numberOfInputs: 2 });
    const destination = new MediaStreamAudioDestinationNode(context);
    const clock = new ConstantSourceNode(context);
    const { currentTime } = context;
    clock.offset.setValueAtTime(currentTime / CLOCK_RANGE_S, currentTime);
    clock.offset.linearRampToValueAtTime(1, CLOCK_RANGE_S);
    clock.start();
    connect.call(clock, merger, 0, 1);
    connect.call(merger, destination);
    recordTrack("output", destination.stream.getTracks()[0], (audioData) => {
      const { contextTime, performanceTime } = context.getOutputTimestamp();
      return performanceTime + (readChannel(audioData, 1)[0] * CLOCK_RANGE_S - contextTime) * 1000;
    });
    return { merger, destination };
  };

  AudioNode.prototype.connect = function connectWithTap(target, ...parameters) {
    if (target instanceof AudioDestinationNode) {
      const { context } = this;
      if (!tapsByContext.has(context)) tapsByContext.set(context, createOutputTap(context));
      connect.call(this, tapsByContext.get(context).merger);
    }
    return connect.call(this, target, ...parameters);
  };

  MediaDevices.prototype.getUserMedia = async function getUserMediaWithTap(constraints) {
    const stream = await getUserMedia.call(this, constraints);
    const [track] = stream.getAudioTracks();
    window.microphoneTracks.push(track);
    recordTrack("input", track, ({ timestamp }) => timestamp / 1000);
    return stream;
  };
};

export default tapPageAudio;
