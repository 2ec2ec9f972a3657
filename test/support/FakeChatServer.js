import { AxiosError } from "axios";
import { DEFAULT_MESSAGE_PAGE_SIZE } from "../../common/limits.js";
import { ClientEvent, ErrorCode, ServerEvent } from "../../common/protocol.js";
import FakeSocketServer from "./FakeSocketServer.js";

export const OWN_USER_ID = "user-ria";
export const OTHER_USER_ID = "user-jo";
export const TRIP_ID = "trip-coast";
export const SECOND_TRIP_ID = "trip-lake";

/** Returns the page of the ascending `messages` that GET /trips/:id/messages would. */
export const getMessagePage = (
  messages,
  { afterSeq, beforeSeq = Infinity, limit = DEFAULT_MESSAGE_PAGE_SIZE } = {},
) => {
  const candidates = messages.filter(({ seq }) => seq > (afterSeq ?? 0) && seq < beforeSeq);
  return {
    messages: afterSeq === undefined ? candidates.slice(-limit) : candidates.slice(0, limit),
    hasMore: candidates.length > limit,
  };
};

const createMember = (userId, memberIndex, displayName) => ({
  userId,
  memberIndex,
  displayName,
  state: "active",
  color: "#0F766E",
  joinedAt: 0,
});

/** A FakeSocketServer with the chat of two trips, and their read routes as an axios adapter. */
export default class FakeChatServer extends FakeSocketServer {
  members = [createMember(OTHER_USER_ID, 0, "Jo"), createMember(OWN_USER_ID, 1, "Ria")];
  messages = [];
  tripChanges = {};
  /** If false, the routes of a trip answer `trip_not_found`. */
  isMember = true;
  #lastSeq = 0;

  constructor() {
    super({ getSnapshot: (tripId) => this.#getSnapshot(tripId) });
    this.acceptMessages();
  }

  getTrip(id) {
    return {
      id,
      name: "Coast weekend",
      mode: "drive",
      status: "active",
      closesAt: null,
      ...this.tripChanges,
    };
  }

  getMessages(tripId = TRIP_ID) {
    return this.messages.filter((message) => message.tripId === tripId);
  }

  /** Returns the stored message, without broadcasting it. A repeated `clientId` stores nothing. */
  storeMessage({ tripId = TRIP_ID, userId = OWN_USER_ID, text, clientId = text }) {
    const duplicate = this.messages.find((message) => message.clientId === clientId);
    if (duplicate) return duplicate;
    this.#lastSeq += 1;
    const seq = this.#lastSeq;
    this.messages.push({
      id: `id-${seq}`,
      seq,
      tripId,
      userId,
      clientId,
      text,
      sentAt: Date.now(),
    });
    return this.messages.at(-1);
  }

  broadcastMessage(message) {
    for (const socket of this.openSockets.filter(({ tripId }) => tripId === message.tripId)) {
      socket.emitEvent({ type: ServerEvent.CHAT_MESSAGE, message });
    }
  }

  /** `getRejection(event)` returns `{code, retryAfterMs}` for each `chat.send` to reject. */
  acceptMessages(getRejection = () => null) {
    this.setHandler(ClientEvent.CHAT_SEND, ({ clientId, text }, socket) => {
      const rejection = getRejection({ text });
      if (rejection) socket.emitEvent({ type: ServerEvent.CHAT_REJECTED, clientId, ...rejection });
      else this.broadcastMessage(this.storeMessage({ tripId: socket.tripId, clientId, text }));
    });
  }

  withholdAcknowledgements() {
    this.setHandler(ClientEvent.CHAT_SEND, (event) => this.storeMessage(event));
  }

  httpAdapter = async (config) => {
    const [, tripId, action] = config.url.match(/^\/trips\/([^/]+)\/?(.*)$/) ?? [];
    if (this.mode !== "online" || !tripId)
      throw new AxiosError("Unreachable", "ERR_NETWORK", config);
    if (!this.isMember) {
      const response = { status: 404, data: { error: { code: ErrorCode.TRIP_NOT_FOUND } } };
      throw new AxiosError("Not found", "ERR_BAD_REQUEST", config, null, response);
    }
    const data =
      action === "messages"
        ? getMessagePage(this.getMessages(tripId), config.params)
        : { trip: this.getTrip(tripId), members: this.members };
    return { status: 200, headers: {}, config, data: JSON.stringify(data) };
  };

  #getSnapshot(tripId) {
    const { messages, hasMore } = getMessagePage(this.getMessages(tripId));
    return {
      trip: this.getTrip(tripId),
      members: this.members,
      messages,
      hasMoreMessages: hasMore,
    };
  }
}
