import { getTableColumns, inArray, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { createPlaceholders, matchPlaceholders } from "../db/placeholders.js";
import { locations, memberships } from "../db/schema.js";

export const prepareLocationQueries = (orm) => {
  const { membershipId, ...valueColumns } = getTableColumns(locations);
  const valueNames = Object.keys(valueColumns);
  const belongsToTrip = inArray(
    membershipId,
    orm
      .select({ id: memberships.id })
      .from(memberships)
      .where(matchPlaceholders(memberships, "tripId")),
  );

  return {
    selectLocationsOfTrip: orm.select().from(locations).where(belongsToTrip).prepare(),
    upsertLocation: orm
      .insert(locations)
      .values(createPlaceholders("membershipId", ...valueNames))
      .onConflictDoUpdate({
        target: membershipId,
        set: Object.fromEntries(
          valueNames.map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
        ),
      })
      .prepare(),
    deleteLocation: orm
      .delete(locations)
      .where(matchPlaceholders(locations, "membershipId"))
      .prepare(),
    deleteLocationsOfTrip: orm.delete(locations).where(belongsToTrip).prepare(),
  };
};
