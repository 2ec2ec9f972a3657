/** Posts each render quantum of the microphone's input until it receives a message. */
class CaptureProcessor extends AudioWorkletProcessor {
  constructor() {
    super();
    this.isStopped = false;
    this.port.onmessage = () => {
      this.isStopped = true;
    };
  }

  process([[samples]]) {
    if (!this.isStopped) {
      if (samples) this.port.postMessage(samples);
      return true;
    }
    // Messages are ordered, so `null` follows the last samples.
    this.port.postMessage(null);
    this.port.close();
    return false;
  }
}

registerProcessor("capture", CaptureProcessor);
