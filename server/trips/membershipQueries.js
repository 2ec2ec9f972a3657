import { and, eq } from "drizzle-orm";
import { createPlaceholders, matchPlaceholders, prepareUpdateById } from "../db/placeholders.js";
import { deviceBlocks, memberships, users } from "../db/schema.js";

export const prepareMembershipQueries = (orm) => ({
  selectMembership: orm
    .select()
    .from(memberships)
    .where(matchPlaceholders(memberships, "tripId", "userId"))
    .prepare(),
  selectMemberships: orm
    .select()
    .from(memberships)
    .where(matchPlaceholders(memberships, "tripId"))
    .orderBy(memberships.memberIndex)
    .prepare(),
  insertMembership: orm
    .insert(memberships)
    .values({
      ...createPlaceholders("tripId", "userId", "memberIndex", "displayName", "role", "joinedAt"),
      state: "active",
    })
    .returning()
    .prepare(),
  reactivateMembership: orm
    .update(memberships)
    .set({ ...createPlaceholders("displayName", "joinedAt"), state: "active" })
    .where(matchPlaceholders(memberships, "tripId", "userId"))
    .returning()
    .prepare(),
  updateMembershipState: prepareUpdateById(orm, memberships, "state"),
  updateMembershipName: prepareUpdateById(orm, memberships, "displayName"),
  updateMembershipLastSpokeAt: prepareUpdateById(orm, memberships, "lastSpokeAt"),
  selectDeviceBlock: orm
    .select()
    .from(deviceBlocks)
    .where(matchPlaceholders(deviceBlocks, "tripId", "keyHash"))
    .prepare(),
  insertDeviceBlocksOfUser: orm
    .insert(deviceBlocks)
    .select(
      orm
        .select({ tripId: memberships.tripId, keyHash: users.keyHash })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.userId))
        .where(and(matchPlaceholders(memberships, "userId"), eq(memberships.state, "blocked"))),
    )
    .prepare(),
});

const insertMembership = (queries, membership) => {
  const row = queries.insertMembership.get({
    ...membership,
    ...queries.allocateMemberIndex.get({ id: membership.tripId }),
  });
  queries.insertErasedLocation.run({ membershipId: row.id });
  return row;
};

/** Reactivates or inserts the membership, and returns its row. Runs inside a transaction. */
export const saveActiveMembership = (queries, membership) =>
  queries.reactivateMembership.get(membership) ?? insertMembership(queries, membership);
