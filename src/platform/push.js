/**
 * The PushService of a build with no push vendor. A vendor's adapter registers the device in
 * `register()`, which runs once per session and launch, and calls each `onMessage` listener when a
 * push arrives. The app then resyncs from the server, so a push needs no content.
 */
const push = {
  async register() {},
  onMessage: () => () => {},
};

export default push;
