/** Posts each render quantum of the microphone's input until it receives a message. */
class CaptureProcessor extends AudioWorkletProcessor {
  constructor() {
    super();
    this.isStopped = false;
    this.port.onmessage = () => {
      this.isStopped = true;
      // Messages are ordered, so `null` follows the last samples.
      this.port.postMessage(null);
      this.port.close();
    };
  }

  process([[samples]]) {
    if (samples && !this.isStopped) this.port.postMessage(samples);
    return !this.isStopped;
  }
}

registerProcessor("capture", CaptureProcessor);
