import { createPlaceholders, matchPlaceholders } from "../db/placeholders.js";
import { entitlements } from "../db/schema.js";

export const prepareEntitlementQueries = (orm) => ({
  selectEntitlement: orm
    .select()
    .from(entitlements)
    .where(matchPlaceholders(entitlements, "storeTransactionId"))
    .prepare(),
  insertEntitlement: orm
    .insert(entitlements)
    .values(createPlaceholders("storeTransactionId", "userId", "kind", "activeUntil"))
    .prepare(),
  updateEntitlementUser: orm
    .update(entitlements)
    .set(createPlaceholders("userId"))
    .where(matchPlaceholders(entitlements, "storeTransactionId"))
    .prepare(),
});
