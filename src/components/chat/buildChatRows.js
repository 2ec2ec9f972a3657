import { hasMissedMessages } from "@realtime/chatHistory";
import { DeliveryState } from "@redux/slices/chatSlice";

export const RowType = Object.freeze({
  START: "start",
  DAY: "day",
  UNREAD: "unread",
  GAP: "gap",
  SENDER: "sender",
  INCOMING: "incoming",
  OUTGOING: "outgoing",
  FAILED: "failed",
});

export const MAX_GROUP_INTERVAL_MS = 5 * 60_000;

const getDayStart = (time) => new Date(time).setHours(0, 0, 0, 0);

const getOwnRowType = (deliveryState) =>
  deliveryState === DeliveryState.FAILED ? RowType.FAILED : RowType.OUTGOING;

/**
 * Returns the list's rows: the history in server order, then `unsentMessages`. Separators and names
 * are rows of their own, so that an older page only adds rows and never resizes a visible one. The
 * unread divider precedes the first incoming message above `unreadAfterSeq`, which may be null, that
 * was sent since the user joined.
 */
const buildChatRows = ({
  history,
  unsentMessages,
  membersById,
  namesById,
  ownUserId,
  unreadAfterSeq,
}) => {
  const sentMessages = (history?.messages ?? []).filter(({ userId }) => membersById[userId]);
  const rows = history?.hasOlderMessages === false ? [{ type: RowType.START, key: "start" }] : [];
  const joinedAt = membersById[ownUserId]?.joinedAt;
  let gapAfterSeq = history && hasMissedMessages(history) ? history.lastContiguousSeq : Infinity;
  let dividerAfterSeq = unreadAfterSeq ?? Infinity;
  let latestDayStart = -Infinity;
  let previousRow = null;

  for (const message of [...sentMessages, ...unsentMessages]) {
    const { userId, clientId, seq, text, deliveryState = DeliveryState.SENT } = message;
    // A message keeps this key when it is acknowledged.
    const key = `${userId}:${clientId}`;
    const time = message.sentAt ?? message.queuedAt;
    const dayStart = getDayStart(time);
    const isOwn = userId === ownUserId;
    const author = { name: namesById[userId], color: membersById[userId]?.color };
    const isPredecessorUnknown = !previousRow && history?.hasOlderMessages;

    if (seq > gapAfterSeq) {
      rows.push({ type: RowType.GAP, key: `gap:${gapAfterSeq}` });
      gapAfterSeq = Infinity;
    }
    if (dayStart > latestDayStart) {
      if (!isPredecessorUnknown) rows.push({ type: RowType.DAY, key: `day:${dayStart}`, dayStart });
      latestDayStart = dayStart;
    }
    if (!isOwn && seq > dividerAfterSeq && time >= joinedAt) {
      rows.push({ type: RowType.UNREAD, key: "unread" });
      dividerAfterSeq = Infinity;
    }

    const continuesGroup =
      previousRow === rows.at(-1) &&
      previousRow.userId === userId &&
      previousRow.deliveryState !== DeliveryState.FAILED &&
      time - previousRow.time <= MAX_GROUP_INTERVAL_MS;
    if (continuesGroup) previousRow.isGroupEnd = false;
    else if (!isOwn && !isPredecessorUnknown) {
      rows.push({ type: RowType.SENDER, key: `sender:${key}`, ...author });
    }

    previousRow = {
      type: isOwn ? getOwnRowType(deliveryState) : RowType.INCOMING,
      key,
      userId,
      clientId,
      seq,
      text,
      time,
      deliveryState,
      isGroupStart: !continuesGroup,
      isGroupEnd: true,
      ...author,
    };
    rows.push(previousRow);
  }
  return rows;
};

export default buildChatRows;
