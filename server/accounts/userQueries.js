import { eq, getTableColumns, max, sql } from "drizzle-orm";
import { createPlaceholders, matchPlaceholders, prepareUpdateById } from "../db/placeholders.js";
import { devices, entitlements, users } from "../db/schema.js";

export const prepareUserQueries = (orm) => {
  const subscribedUntil = orm
    .select({ value: max(entitlements.activeUntil) })
    .from(entitlements)
    .where(eq(entitlements.userId, users.id));

  const prepareSelectUser = (columnName) =>
    orm
      .select({
        ...getTableColumns(users),
        freeTripsUsed: devices.freeTripsUsed,
        subscribedUntil: sql`coalesce(${subscribedUntil}, 0)`,
      })
      .from(users)
      .innerJoin(devices, eq(devices.keyHash, users.keyHash))
      .where(matchPlaceholders(users, columnName))
      .prepare();

  return {
    selectUser: prepareSelectUser("id"),
    selectUserByKeyHash: prepareSelectUser("keyHash"),
    selectUserIdByTokenHash: orm
      .select({ id: users.id })
      .from(users)
      .where(matchPlaceholders(users, "tokenHash"))
      .prepare(),
    insertDevice: orm
      .insert(devices)
      .values(createPlaceholders("keyHash"))
      .onConflictDoNothing()
      .prepare(),
    insertUser: orm
      .insert(users)
      .values({ ...createPlaceholders("id", "keyHash", "createdAt"), authKind: "guest" })
      .prepare(),
    updateUserToken: prepareUpdateById(orm, users, "tokenSalt", "tokenHash"),
    updateUserAuthKind: prepareUpdateById(orm, users, "authKind"),
    updateUserName: prepareUpdateById(orm, users, "displayName"),
    addTripPasses: orm
      .update(users)
      .set({ tripPasses: sql`${users.tripPasses} + ${sql.placeholder("count")}` })
      .where(matchPlaceholders(users, "id"))
      .prepare(),
    incrementFreeTripsUsed: orm
      .update(devices)
      .set({ freeTripsUsed: sql`${devices.freeTripsUsed} + 1` })
      .where(matchPlaceholders(devices, "keyHash"))
      .prepare(),
    deleteUser: orm.delete(users).where(matchPlaceholders(users, "id")).prepare(),
  };
};
