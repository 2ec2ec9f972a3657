import { WebSocket } from "ws";

const createNetworkingModule = (os, resolveUrl, emitter) => {
  const sendRequest = async (requestId, { method, url, headers, data }) => {
    try {
      const response = await fetch(resolveUrl(url), { method, headers, body: data.string });
      const responseHeaders = Object.fromEntries(response.headers);
      emitter.emit("didReceiveNetworkResponse", [requestId, response.status, responseHeaders, url]);
      emitter.emit("didReceiveNetworkData", [requestId, await response.text()]);
      emitter.emit("didCompleteNetworkResponse", [requestId, null]);
    } catch (error) {
      emitter.emit("didCompleteNetworkResponse", [requestId, error.message]);
    }
  };

  let requestCount = 0;
  const sendIosRequest = (request, onRequestId) => {
    requestCount += 1;
    onRequestId(requestCount);
    sendRequest(requestCount, request);
  };
  const sendAndroidRequest = (method, url, requestId, headers, data) =>
    sendRequest(requestId, { method, url, headers, data });

  return { sendRequest: os === "ios" ? sendIosRequest : sendAndroidRequest, abortRequest() {} };
};

const createWebSocketModule = (resolveUrl, emitter) => {
  const socketsById = new Map();
  return {
    socketsById,
    addListener() {},
    removeListeners() {},
    connect(url, protocols, options, id) {
      // Both platforms send the server's own origin.
      const { origin } = new URL(url.replace(/^ws/, "http"));
      const socket = new WebSocket(resolveUrl(url), protocols, { origin });
      socketsById.set(id, socket);
      socket.on("open", () => emitter.emit("websocketOpen", { id, protocol: socket.protocol }));
      socket.on("message", (bytes, isBinary) =>
        emitter.emit("websocketMessage", {
          id,
          type: isBinary ? "binary" : "text",
          data: bytes.toString(isBinary ? "base64" : "utf8"),
        }),
      );
      socket.on("error", ({ message }) => emitter.emit("websocketFailed", { id, message }));
      socket.on("close", (code) => {
        socketsById.delete(id);
        emitter.emit("websocketClosed", { id, code, reason: "" });
      });
    },
    send: (text, id) => socketsById.get(id).send(text),
    sendBinary: (base64Text, id) => socketsById.get(id).send(Buffer.from(base64Text, "base64")),
    close: (code, reason, id) => socketsById.get(id)?.close(code, reason),
  };
};

/**
 * Returns the native modules behind React Native's XMLHttpRequest and WebSocket. They forward
 * requests for `publicOrigin` to `serverUrl`, as a reverse proxy would, and refuse any other.
 */
const createNetworkModules = ({ os, publicOrigin, serverUrl }) => {
  const { DeviceEventEmitter } = require("react-native");
  const resolveUrl = (url) => {
    const { origin, pathname, search } = new URL(url.replace(/^ws/, "http"));
    if (origin !== publicOrigin) throw new Error(`url ${url} is not on ${publicOrigin}`);
    return `${serverUrl}${pathname}${search}`;
  };
  return {
    Networking: createNetworkingModule(os, resolveUrl, DeviceEventEmitter),
    WebSocketModule: createWebSocketModule(resolveUrl, DeviceEventEmitter),
  };
};

export default createNetworkModules;
