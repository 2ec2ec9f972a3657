import { once } from "node:events";
import net from "node:net";

const LinkState = Object.freeze({ UP: "up", CUT: "cut", DROPPING: "dropping" });

// A phone has its code installed, so the preview's files load in every state.
const PREVIEW_REQUEST_PREFIX = "GET /dev/";
const isPreviewRequest = (chunk) =>
  chunk.toString("latin1", 0, PREVIEW_REQUEST_PREFIX.length) === PREVIEW_REQUEST_PREFIX;

/** The network between one client and the test server. */
export default class TcpProxy {
  #server = net.createServer({ noDelay: true }, (socket) => this.#relay(socket));
  #sockets = new Set();
  #state = LinkState.UP;
  #targetPort;

  static async start(targetUrl) {
    const proxy = new TcpProxy();
    proxy.#targetPort = Number(new URL(targetUrl).port);
    await once(proxy.#server.listen(0, "127.0.0.1"), "listening");
    return proxy;
  }

  get url() {
    return `http://127.0.0.1:${this.#server.address().port}`;
  }

  /** Closes every connection, and each new one. */
  cut() {
    this.#state = LinkState.CUT;
    this.#destroySockets();
  }

  /** Discards traffic in both directions. Neither side sees a connection close. */
  dropPackets() {
    this.#state = LinkState.DROPPING;
  }

  /** After `dropPackets`, the open connections have lost bytes, so they are closed. */
  restore() {
    if (this.#state === LinkState.DROPPING) this.#destroySockets();
    this.#state = LinkState.UP;
  }

  async close() {
    this.#destroySockets();
    await once(this.#server.close(), "close");
  }

  #destroySockets() {
    this.#sockets.forEach((socket) => socket.destroy());
  }

  #relay(clientSocket) {
    const serverSocket = net.connect({ port: this.#targetPort, host: "127.0.0.1", noDelay: true });
    let isExempt = false;
    clientSocket.on("data", (chunk) => {
      isExempt = isPreviewRequest(chunk);
    });

    const forward = (source, destination) => {
      this.#sockets.add(source);
      source.on("data", (chunk) => {
        if (isExempt || this.#state === LinkState.UP) destination.write(chunk);
        else if (this.#state === LinkState.CUT) source.destroy();
      });
      // A close event follows every error event.
      source.on("error", () => {});
      source.on("close", () => {
        this.#sockets.delete(source);
        if (this.#state !== LinkState.DROPPING) destination.end();
      });
    };
    forward(clientSocket, serverSocket);
    forward(serverSocket, clientSocket);
  }
}
