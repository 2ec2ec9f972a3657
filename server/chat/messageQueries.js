import { and, asc, desc, eq, gt, inArray, lt, max, sql } from "drizzle-orm";
import { createPlaceholders, matchPlaceholders } from "../db/placeholders.js";
import { memberships, messages, messageTexts, trips } from "../db/schema.js";

export const prepareMessageQueries = (orm) => {
  const selectMessages = (condition) =>
    orm
      .select({
        id: messages.id,
        seq: messages.seq,
        tripId: messages.tripId,
        userId: memberships.userId,
        clientId: messages.clientId,
        text: messageTexts.text,
        sentAt: messages.sentAt,
      })
      .from(messages)
      .innerJoin(memberships, eq(memberships.id, messages.membershipId))
      .innerJoin(messageTexts, eq(messageTexts.id, messages.textId))
      .where(condition);

  const preparePage = (compare, order) =>
    selectMessages(
      and(matchPlaceholders(messages, "tripId"), compare(messages.seq, sql.placeholder("seq"))),
    )
      .orderBy(order(messages.seq))
      .limit(sql.placeholder("limit"))
      .prepare();

  const highestStoredSeq = orm
    .select({ value: max(messages.seq) })
    .from(messages)
    .where(eq(messages.tripId, trips.id));
  const lastSeq = sql`max(${trips.reservedSeq}, coalesce(${highestStoredSeq}, 0))`;

  return {
    selectMessagesAfter: preparePage(gt, asc),
    selectMessagesBefore: preparePage(lt, desc),
    selectMessageByClientId: selectMessages(
      matchPlaceholders(messages, "membershipId", "clientId"),
    ).prepare(),
    selectLastSeq: orm
      .select({ lastSeq })
      .from(trips)
      .where(matchPlaceholders(trips, "id"))
      .prepare(),
    insertMessageText: orm.insert(messageTexts).values(createPlaceholders("text")).prepare(),
    insertMessage: orm
      .insert(messages)
      .values(
        createPlaceholders("id", "tripId", "seq", "membershipId", "clientId", "textId", "sentAt"),
      )
      .prepare(),
    eraseMessageTextsOfUser: orm
      .update(messageTexts)
      .set({ text: sql`zeroblob(octet_length(${messageTexts.text}))` })
      .where(
        inArray(
          messageTexts.id,
          orm
            .select({ textId: messages.textId })
            .from(memberships)
            .innerJoin(messages, eq(messages.membershipId, memberships.id))
            .where(matchPlaceholders(memberships, "userId")),
        ),
      )
      .prepare(),
    reserveSeqsOfUser: orm
      .update(trips)
      .set({ reservedSeq: lastSeq })
      .where(
        inArray(
          trips.id,
          orm
            .select({ tripId: memberships.tripId })
            .from(memberships)
            .where(matchPlaceholders(memberships, "userId")),
        ),
      )
      .prepare(),
  };
};

/** Stores the protocol's `message` object. Runs inside a transaction. */
export const saveMessage = (queries, membershipId, message) => {
  const textId = queries.insertMessageText.run(message).lastInsertRowid;
  queries.insertMessage.run({ membershipId, textId, ...message });
};
