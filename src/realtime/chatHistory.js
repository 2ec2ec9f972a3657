/**
 * Pure functions on one trip's message history:
 *
 * - `messages`: the loaded messages, ascending by `seq`.
 * - `lastContiguousSeq`: no message is missing between the first loaded one and this `seq`.
 * - `tailAfterSeq`, `latestSeq`: no message is missing above `tailAfterSeq` up to `latestSeq`.
 * - `hasOlderMessages`: the server may hold messages before the first loaded one.
 *
 * Account deletion leaves holes in `seq`, so only these fields show whether messages are missing.
 */

export const CACHED_MESSAGE_COUNT = 100;

const mergeMessages = (messages, addedMessages) => {
  const messagesBySeq = new Map(
    [...addedMessages, ...messages].map((message) => [message.seq, message]),
  );
  return [...messagesBySeq.values()].sort((first, second) => first.seq - second.seq);
};

const joinAdjacentRanges = (history) =>
  history.lastContiguousSeq >= history.tailAfterSeq
    ? { ...history, lastContiguousSeq: history.latestSeq }
    : history;

export const hasMissedMessages = (history) => history.lastContiguousSeq < history.latestSeq;

/** Returns the `beforeSeq` of the next older page. */
export const getOlderPageCursor = (history) => history.messages[0]?.seq ?? history.latestSeq + 1;

/**
 * Applies the server's newest messages, from a snapshot or from REST. `history` may be undefined.
 * They replace everything in their range, because a server restored from a backup reuses `seq`.
 */
export const applyLatestPage = (history, { messages, hasMore }) => {
  const tailAfterSeq = hasMore ? messages[0].seq - 1 : 0;
  const earlierMessages = history?.messages.filter(({ seq }) => seq <= tailAfterSeq) ?? [];
  return joinAdjacentRanges({
    messages: [...earlierMessages, ...messages],
    lastContiguousSeq: history?.lastContiguousSeq ?? tailAfterSeq,
    tailAfterSeq,
    latestSeq: messages.at(-1)?.seq ?? 0,
    hasOlderMessages: hasMore && (history?.hasOlderMessages ?? true),
  });
};

/** Applies a `chat.message` event, which follows its socket's snapshot without a gap. */
export const applyLiveMessage = (history, message) => {
  // The reply to a duplicate can belong to an older page, and would then hide the rest of that page.
  if (history.hasOlderMessages && message.seq < getOlderPageCursor(history)) return history;
  return joinAdjacentRanges({
    ...history,
    messages:
      message.seq > history.latestSeq
        ? [...history.messages, message]
        : mergeMessages(history.messages, [message]),
    latestSeq: Math.max(history.latestSeq, message.seq),
  });
};

/** Applies the page above `afterSeq`. `targetSeq` was the history's `latestSeq` at the request. */
export const applyMissedPage = (history, { afterSeq, targetSeq, messages, hasMore }) => {
  if (afterSeq !== history.lastContiguousSeq) return history;
  // Later messages come from the socket, after the event that introduces their author.
  const throughSeq = Math.min(
    hasMore ? messages.at(-1).seq : Infinity,
    targetSeq,
    history.latestSeq,
  );
  return joinAdjacentRanges({
    ...history,
    messages: mergeMessages(
      history.messages,
      messages.filter(({ seq }) => seq <= throughSeq),
    ),
    lastContiguousSeq: throughSeq,
  });
};

/** Applies the page below `beforeSeq`. */
export const applyOlderPage = (history, { beforeSeq, messages, hasMore }) => {
  // The page was requested for a history that has since been discarded.
  if (beforeSeq < getOlderPageCursor(history)) return history;
  return {
    ...history,
    messages: mergeMessages(history.messages, messages),
    hasOlderMessages: history.hasOlderMessages && hasMore,
  };
};

export const removeMessages = (history, shouldRemove) =>
  history.messages.some(shouldRemove)
    ? { ...history, messages: history.messages.filter((message) => !shouldRemove(message)) }
    : history;

/** Returns a valid history with only the newest CACHED_MESSAGE_COUNT messages. */
export const truncateHistory = (history) => {
  if (history.messages.length <= CACHED_MESSAGE_COUNT) return history;
  const messages = history.messages.slice(-CACHED_MESSAGE_COUNT);
  const tailAfterSeq = Math.max(history.tailAfterSeq, messages[0].seq - 1);
  return { ...history, messages, tailAfterSeq, hasOlderMessages: true };
};
