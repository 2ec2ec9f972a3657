import * as z from "zod/mini";
import { chatSendSchema, locationFixSchema } from "../../common/eventSchemas.js";
import {
  ClientEvent,
  ErrorCode,
  ServerEvent,
  TransmissionEndReason,
} from "../../common/protocol.js";
import { PACKETS_PER_CHUNK, validateVoiceChunk } from "../../common/voiceChunk.js";
import { describeIssues } from "../describeIssues.js";
import { isTripClosed } from "../trips/tripRules.js";

const UNKNOWN_FRAME_MESSAGE = `A text frame must be a JSON object whose type is one of ${Object.values(ClientEvent).join(", ")}`;
const MALFORMED_CHUNK_MESSAGE = `A binary frame must be 0x01, seq and 1 to ${PACKETS_PER_CHUNK} length-prefixed Opus packets`;

const parseJson = (payload) => {
  try {
    return JSON.parse(payload.toString());
  } catch {
    return null;
  }
};

const withSchema = (schema, handleEvent) => {
  const compiledSchema = z.compile(schema, { strict: true });
  return (socket, event) => {
    const result = compiledSchema.safeParse(event);
    if (result.success) handleEvent(socket, result.data);
    else socket.sendError(ErrorCode.INVALID_REQUEST, describeIssues(result.error, "frame"));
  };
};

/** Returns `dispatchFrame(socket, payload, isBinary)`, for a socket that is in a room. */
export const createFrameDispatcher = ({ clock, services: { rooms, chat, locations } }) => {
  const handlersByType = new Map(
    Object.entries({
      [ClientEvent.CHAT_SEND]: withSchema(chatSendSchema, chat.receiveMessage),
      [ClientEvent.LOCATION_FIX]: withSchema(locationFixSchema, (socket, fix) =>
        locations.receiveFix(socket.member, fix),
      ),
      [ClientEvent.LOCATION_OFF]: (socket) => locations.disableLocation(socket.member),
      [ClientEvent.PTT_START]: (socket) => socket.member.room.floor.request(socket),
      [ClientEvent.PTT_END]: (socket) =>
        socket.member.room.floor.release(socket, TransmissionEndReason.RELEASED),
      [ClientEvent.PING]: (socket) =>
        socket.sendEvent({ type: ServerEvent.PONG, serverTime: clock.now() }),
    }),
  );

  return (socket, payload, isBinary) => {
    const { room } = socket.member;
    if (isTripClosed(room.trip, clock.now())) {
      chat.commitPendingMessages();
      rooms.closeRoom(room, "expired");
    } else if (!isBinary) {
      const event = parseJson(payload);
      const handleEvent = handlersByType.get(event?.type);
      if (handleEvent) handleEvent(socket, event);
      else socket.sendError(ErrorCode.INVALID_REQUEST, UNKNOWN_FRAME_MESSAGE);
    } else if (validateVoiceChunk(payload)) {
      room.floor.relayChunk(socket, payload);
    } else {
      socket.sendError(ErrorCode.INVALID_REQUEST, MALFORMED_CHUNK_MESSAGE);
    }
  };
};
