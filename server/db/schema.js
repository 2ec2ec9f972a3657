import { sql } from "drizzle-orm";
import {
  blob,
  foreignKey,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from "drizzle-orm/sqlite-core";

/** Outlives its user, so that account deletion resets neither the free trips nor the blocks. */
export const devices = sqliteTable("devices", {
  keyHash: text().primaryKey(),
  freeTripsUsed: integer().notNull().default(0),
});

export const users = sqliteTable(
  "users",
  {
    id: text().primaryKey(),
    keyHash: text()
      .notNull()
      .references(() => devices.keyHash),
    authKind: text({ enum: ["owner", "guest"] }).notNull(),
    displayName: text(),
    tripPasses: integer().notNull().default(0),
    createdAt: integer().notNull(),
    // Both are null after a sign-out.
    tokenSalt: text(),
    tokenHash: text(),
  },
  (table) => [
    uniqueIndex("users_key_hash").on(table.keyHash),
    uniqueIndex("users_token_hash").on(table.tokenHash),
  ],
);

export const entitlements = sqliteTable(
  "entitlements",
  {
    storeTransactionId: text().primaryKey(),
    userId: text().references(() => users.id, { onDelete: "set null" }),
    kind: text({ enum: ["pass", "monthly", "yearly"] }).notNull(),
    activeUntil: integer(),
  },
  (table) => [index("entitlements_user").on(table.userId, table.activeUntil)],
);

export const trips = sqliteTable(
  "trips",
  {
    id: text().primaryKey(),
    ownerId: text().references(() => users.id, { onDelete: "set null" }),
    clientId: text().notNull(),
    name: text().notNull(),
    code: text().notNull(),
    mode: text().notNull(),
    destinationName: text(),
    destinationLat: real(),
    destinationLon: real(),
    startedAt: integer().notNull(),
    // For a subscriber's trip, 24 h after `unlimitedUntil`. Clients see null until that time.
    closesAt: integer().notNull(),
    unlimitedUntil: integer(),
    closedAt: integer(),
    closedReason: text({ enum: ["owner", "expired"] }),
    nextMemberIndex: integer().notNull().default(0),
    // The highest `seq` at the last account deletion. New messages are numbered above it.
    reservedSeq: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex("trips_code").on(table.code),
    uniqueIndex("trips_owner_client").on(table.ownerId, table.clientId),
    index("trips_open_closes_at")
      .on(table.closesAt)
      .where(sql`closed_at is null`),
    index("trips_open_unlimited_until")
      .on(table.unlimitedUntil)
      .where(sql`closed_at is null`),
  ],
);

export const memberships = sqliteTable(
  "memberships",
  {
    tripId: text()
      .notNull()
      .references(() => trips.id),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    memberIndex: integer().notNull(),
    displayName: text().notNull(),
    role: text({ enum: ["owner", "member"] }).notNull(),
    state: text({ enum: ["active", "left", "removed", "blocked"] }).notNull(),
    joinedAt: integer().notNull(),
    lastSpokeAt: integer(),
    // Keeps the indexes of the tables with frequent writes small.
    id: integer().primaryKey({ autoIncrement: true }),
  },
  (table) => [
    uniqueIndex("memberships_user_trip").on(table.userId, table.tripId),
    uniqueIndex("memberships_trip_member_index").on(table.tripId, table.memberIndex),
  ],
);

const createMembershipReference = () =>
  integer()
    .notNull()
    .references(() => memberships.id, { onDelete: "cascade" });

/** The blocked memberships of deleted accounts. */
export const deviceBlocks = sqliteTable(
  "device_blocks",
  { tripId: text().notNull(), keyHash: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.tripId, table.keyHash] }),
    foreignKey({ columns: [table.tripId], foreignColumns: [trips.id] }),
    foreignKey({ columns: [table.keyHash], foreignColumns: [devices.keyHash] }),
  ],
);

/**
 * Deleting or resizing a row moves its neighbors, and leaves copies of them that `secure_delete`
 * does not clear. These rows are therefore only appended, and erased by overwriting them in place.
 */
export const messageTexts = sqliteTable("message_texts", {
  id: integer().primaryKey(),
  text: text().notNull(),
});

export const messages = sqliteTable(
  "messages",
  {
    id: text().notNull(),
    tripId: text().notNull(),
    seq: integer().notNull(),
    membershipId: createMembershipReference(),
    clientId: text().notNull(),
    textId: integer()
      .notNull()
      .references(() => messageTexts.id),
    sentAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tripId, table.seq] }),
    uniqueIndex("messages_membership_client").on(table.membershipId, table.clientId),
  ],
);

/**
 * A row is appended with each membership and outlives it. Its `record` has a fixed size, so that it
 * too is never moved, and is erased in place. locationRecord.js defines the format.
 */
export const locations = sqliteTable("locations", {
  membershipId: integer().primaryKey(),
  record: blob({ mode: "buffer" }).notNull(),
});

export const transmissions = sqliteTable(
  "transmissions",
  {
    id: text().primaryKey(),
    membershipId: createMembershipReference(),
    startedAt: integer().notNull(),
    endedAt: integer().notNull(),
    // The number of relayed chunks, which is the `seq` that the next chunk would have.
    chunkSeq: integer().notNull(),
  },
  (table) => [index("transmissions_membership").on(table.membershipId)],
);
