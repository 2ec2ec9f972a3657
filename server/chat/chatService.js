import { randomUUID } from "node:crypto";
import { messageTextSchema } from "../../common/fieldSchemas.js";
import { ChatRejectionCode, ServerEvent } from "../../common/protocol.js";
import { saveMessage } from "./messageQueries.js";

const STORAGE_RETRY_AFTER_MS = 1000;

const createRejection = (clientId, code, retryAfterMs) => ({
  type: ServerEvent.CHAT_REJECTED,
  clientId,
  code,
  retryAfterMs,
});

/** Stores all messages of one event-loop turn in one transaction, and broadcasts after the commit. */
export const createChatService = ({ clock, logger, database, queries }) => {
  let pendingEntries = [];

  /** Inserts the entry's message unless it is a duplicate or over the limit, and sets its reply. */
  const saveEntry = (entry, sentAt, monotonicNow) => {
    const { member, clientId, text } = entry;
    const { id: membershipId, userId, room, chatRate } = member;
    const storedMessage = queries.selectMessageByClientId.get({ membershipId, clientId });
    if (storedMessage) {
      entry.reply = { type: ServerEvent.CHAT_MESSAGE, message: storedMessage };
      return;
    }
    const retryAfterMs = chatRate.getRetryAfterMs(monotonicNow);
    if (retryAfterMs > 0) {
      entry.reply = createRejection(clientId, ChatRejectionCode.RATE_LIMITED, retryAfterMs);
      return;
    }
    const seq = room.lastSeq + 1;
    const message = { id: randomUUID(), seq, tripId: room.trip.id, userId, clientId, text, sentAt };
    saveMessage(queries, membershipId, message);
    room.lastSeq = seq;
    chatRate.consume(monotonicNow);
    entry.isInserted = true;
    entry.reply = { type: ServerEvent.CHAT_MESSAGE, message };
  };

  const rejectEntries = (entries) => {
    for (const { socket, member, clientId, isInserted } of entries) {
      if (isInserted) {
        member.room.lastSeq -= 1;
        member.chatRate.refund();
      }
      socket.sendEvent(
        createRejection(clientId, ChatRejectionCode.STORAGE_FAILED, STORAGE_RETRY_AFTER_MS),
      );
    }
  };

  const deliverEntries = (entries) => {
    const rooms = new Set(entries.map(({ member }) => member.room));
    const sockets = [...rooms].flatMap((room) => room.sockets);
    for (const socket of sockets) socket.cork();
    for (const { socket, member, reply, isInserted } of entries) {
      if (isInserted) member.room.broadcast(reply);
      else socket.sendEvent(reply);
    }
    for (const socket of sockets) socket.uncork();
  };

  const commitPendingMessages = () => {
    if (pendingEntries.length === 0) return;
    const entries = pendingEntries;
    pendingEntries = [];
    const sentAt = clock.now();
    const monotonicNow = performance.now();
    try {
      database.runTransaction(() => {
        for (const entry of entries) saveEntry(entry, sentAt, monotonicNow);
      });
    } catch (error) {
      logger.error({ error, messageCount: entries.length }, "Chat commit failed");
      rejectEntries(entries);
      return;
    }
    deliverEntries(entries);
  };

  const receiveMessage = (socket, { clientId, text: rawText }) => {
    const { success, data: text } = messageTextSchema.safeParse(rawText);
    if (!success) {
      socket.sendEvent(createRejection(clientId, ChatRejectionCode.INVALID_TEXT, null));
      return;
    }
    if (pendingEntries.length === 0) setImmediate(commitPendingMessages);
    const { member } = socket;
    pendingEntries.push({ socket, member, clientId, text, isInserted: false, reply: null });
  };

  /** Returns committed messages, ascending: the oldest above `afterSeq`, else the newest. */
  const listMessages = (tripId, { afterSeq, beforeSeq = Number.MAX_SAFE_INTEGER, limit }) => {
    const isForward = afterSeq !== undefined;
    const query = isForward ? queries.selectMessagesAfter : queries.selectMessagesBefore;
    const rows = query.all({ tripId, seq: afterSeq ?? beforeSeq, limit: limit + 1 });
    const messages = rows.slice(0, limit);
    return { messages: isForward ? messages : messages.reverse(), hasMore: rows.length > limit };
  };

  return { receiveMessage, commitPendingMessages, listMessages };
};
