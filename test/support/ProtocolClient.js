import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { text as readText } from "node:stream/consumers";
import {
  BEARER_SUBPROTOCOL_PREFIX,
  ServerEvent,
  SOCKET_PATH,
  SOCKET_SUBPROTOCOL,
} from "../../common/protocol.js";
import { ProtocolSocket } from "./ProtocolSocket.js";

/** One device that uses the REST and WebSocket protocol directly, with none of the app's code. */
export class ProtocolClient {
  token = null;
  user = null;

  /** `headers` are added to every request. */
  constructor(serverUrl, { deviceKey = randomBytes(32).toString("hex"), headers } = {}) {
    this.serverUrl = serverUrl;
    this.deviceKey = deviceKey;
    this.headers = headers;
  }

  /** Resolves to `{status, headers, body}` for any status. A Buffer `body` is sent unchanged. */
  async request(method, path, body) {
    const payload = Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body) ?? "");
    const headers = {
      "content-length": payload.length,
      ...(body !== undefined && { "content-type": "application/json" }),
      ...(this.token && { authorization: `Bearer ${this.token}` }),
      ...this.headers,
    };
    // Without keep-alive, no request is sent on a connection to a server that has since restarted.
    const request = http.request(this.serverUrl, { method, path, headers, agent: false });
    const [response] = await once(request.end(payload), "response");
    const text = await readText(response);
    const isJson = text !== "" && response.headers["content-type"]?.includes("json");
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  /** Resolves to the response body, keeping its `token` and `user`. Rejects unless the status is 2xx. */
  async call(method, path, requestBody) {
    const { status, body } = await this.request(method, path, requestBody);
    if (status >= 300) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
    this.token = body.token ?? this.token;
    this.user = body.user ?? this.user;
    return body;
  }

  signIn(displayName) {
    return this.call("POST", "/auth/session", { deviceKey: this.deviceKey, displayName });
  }

  /** Signs in as "Jo" unless already signed in, and resolves to the trip. */
  async createTrip(body) {
    if (this.user?.authKind !== "owner") await this.signIn("Jo");
    const defaults = { clientId: randomUUID(), name: "Coast weekend" };
    return (await this.call("POST", "/trips", { ...defaults, ...body })).trip;
  }

  async joinTrip(code, displayName = "Ria") {
    const { deviceKey } = this;
    return (await this.call("POST", "/trips/join", { code, displayName, deviceKey })).trip;
  }

  /** `options` are those of ws's WebSocket. */
  openSocket(tripId, options) {
    const url = `${this.serverUrl}${SOCKET_PATH}?tripId=${tripId}`;
    const protocols = [SOCKET_SUBPROTOCOL, `${BEARER_SUBPROTOCOL_PREFIX}${this.token}`];
    return new ProtocolSocket(url, protocols, options);
  }

  /** Resolves to a ProtocolSocket with its `snapshot`. */
  async connect(tripId, options) {
    const socket = this.openSocket(tripId, options);
    socket.snapshot = await socket.waitForEvent(ServerEvent.TRIP_SNAPSHOT);
    return socket;
  }
}
