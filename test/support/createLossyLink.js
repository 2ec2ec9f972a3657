/**
 * Returns a `wrapSocket` for `createTestClient`, and functions that silently drop the traffic of the
 * client's open sockets. Like a dead TCP connection, such a socket never recovers.
 */
const createLossyLink = () => {
  const webSockets = [];
  return {
    wrapSocket(webSocket) {
      webSockets.push(webSocket);
      return webSocket;
    },
    dropIncomingFrames() {
      for (const webSocket of webSockets) webSocket.onmessage = null;
    },
    dropOutgoingFrames() {
      for (const webSocket of webSockets) webSocket.send = () => {};
    },
  };
};

export default createLossyLink;
