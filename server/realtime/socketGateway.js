import { WebSocketServer } from "ws";
import { DEFAULT_MESSAGE_PAGE_SIZE } from "../../common/limits.js";
import {
  BEARER_SUBPROTOCOL_PREFIX,
  CloseCode,
  ErrorCode,
  ServerEvent,
  SOCKET_PATH,
  SOCKET_SUBPROTOCOL,
} from "../../common/protocol.js";
import { parseBearerToken } from "../accounts/credentials.js";
import { listFixes } from "../location/broadcastFixes.js";
import { assertTripOpen, serializeTrip } from "../trips/tripRules.js";
import { ClientSocket } from "./ClientSocket.js";
import { createFrameDispatcher } from "./frameDispatcher.js";

const GOING_AWAY_CLOSE_CODE = 1001;
const INTERNAL_ERROR_CLOSE_CODE = 1011;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 3000;

const CLOSE_CODES_BY_ERROR_CODE = new Map([
  [ErrorCode.UNAUTHORIZED, CloseCode.UNAUTHORIZED],
  [ErrorCode.TRIP_NOT_FOUND, CloseCode.MEMBERSHIP_INACTIVE],
  [ErrorCode.TRIP_CLOSED, CloseCode.TRIP_CLOSED],
]);

const readToken = ({ headers }) =>
  headers["sec-websocket-protocol"]
    ?.split(/[\s,]+/)
    .find((protocol) => protocol.startsWith(BEARER_SUBPROTOCOL_PREFIX))
    ?.slice(BEARER_SUBPROTOCOL_PREFIX.length) ?? parseBearerToken(headers.authorization);

const readTripId = ({ url }) => new URLSearchParams(url.slice(SOCKET_PATH.length)).get("tripId");

/** Accepts WebSocket upgrades on `httpServer`, and puts each authorized socket in its trip's room. */
export const attachSocketGateway = ({
  httpServer,
  config: { limits },
  clock,
  logger,
  services,
}) => {
  const { users, tripAccess, rooms, chat } = services;
  const dispatchFrame = createFrameDispatcher({ clock, services });
  const socketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    clientTracking: false,
    maxPayload: limits.maxPayloadBytes,
    closeTimeout: CLOSE_HANDSHAKE_TIMEOUT_MS,
    handleProtocols: (protocols) => protocols.has(SOCKET_SUBPROTOCOL) && SOCKET_SUBPROTOCOL,
    WebSocket: ClientSocket,
  });

  // All sockets share their listeners, which receive the socket as `this`.
  const { admitFrame, leaveRoom } = ClientSocket.prototype;
  function handleMessage(payload, isBinary) {
    try {
      if (this.admitFrame()) dispatchFrame(this, payload, isBinary);
    } catch (error) {
      logger.error({ error }, "Frame handler failed");
      this.disconnect(INTERNAL_ERROR_CLOSE_CODE);
    }
  }

  const authorizeMember = (request) => {
    const userId = users.authenticateToken(readToken(request));
    const trip = tripAccess.requireTrip(readTripId(request), userId);
    assertTripOpen(trip, clock.now());
    return rooms.loadRoom(trip).getMember(userId);
  };

  /** Holds committed messages only. A pending batch reaches the socket as events after its commit. */
  const createSnapshot = ({ room, isOwner }) => {
    const serverTime = clock.now();
    const page = chat.listMessages(room.trip.id, { limit: DEFAULT_MESSAGE_PAGE_SIZE });
    return {
      type: ServerEvent.TRIP_SNAPSHOT,
      serverTime,
      trip: serializeTrip(room.trip, serverTime),
      members: room.serializeMembers(isOwner),
      fixes: listFixes(room),
      speaker: room.floor.getSpeaker(),
      messages: page.messages,
      hasMoreMessages: page.hasMore,
    };
  };

  const acceptSocket = (socket, request) => {
    // ws emits `error` for an invalid frame, and has then already begun to close the socket.
    socket.on("error", leaveRoom).on("close", leaveRoom);
    try {
      const member = authorizeMember(request);
      const memberSockets = member.room.listSockets(member);
      if (memberSockets.length >= limits.maxSocketsPerMember) {
        memberSockets[0].disconnect(CloseCode.REPLACED);
      }
      socket.enterRoom(member, request.socket, limits);
      socket.sendEvent(createSnapshot(member));
      socket.on("message", handleMessage).on("ping", admitFrame).on("pong", admitFrame);
    } catch (error) {
      const closeCode = CLOSE_CODES_BY_ERROR_CODE.get(error.code);
      if (!closeCode) logger.error({ error }, "Handshake failed");
      socket.disconnect(closeCode ?? INTERNAL_ERROR_CLOSE_CODE);
    }
  };

  httpServer.on("upgrade", (request, tcpSocket, head) => {
    // Another listener may serve other paths. Without one, ws refuses them with status 400.
    if (!socketServer.shouldHandle(request) && httpServer.listenerCount("upgrade") > 1) return;
    socketServer.handleUpgrade(request, tcpSocket, head, acceptSocket);
  });

  return {
    close() {
      socketServer.close();
      for (const room of rooms.iterateRooms()) room.disconnectAll(GOING_AWAY_CLOSE_CODE);
    },
  };
};
