import { inArray } from "drizzle-orm";
import { createPlaceholders, matchPlaceholders } from "../db/placeholders.js";
import { locations, memberships } from "../db/schema.js";
import { RECORD_BYTE_COUNT } from "./locationRecord.js";

const ERASED_VALUES = { record: Buffer.alloc(RECORD_BYTE_COUNT) };

export const prepareLocationQueries = (orm) => {
  const hasMembershipId = matchPlaceholders(locations, "membershipId");
  const matchMemberships = (columnName) =>
    inArray(
      locations.membershipId,
      orm
        .select({ id: memberships.id })
        .from(memberships)
        .where(matchPlaceholders(memberships, columnName)),
    );
  const prepareUpdate = (values, condition) =>
    orm.update(locations).set(values).where(condition).prepare();

  return {
    selectLocationsOfTrip: orm.select().from(locations).where(matchMemberships("tripId")).prepare(),
    insertErasedLocation: orm
      .insert(locations)
      .values({ ...createPlaceholders("membershipId"), ...ERASED_VALUES })
      .prepare(),
    updateLocation: prepareUpdate(createPlaceholders("record"), hasMembershipId),
    eraseLocation: prepareUpdate(ERASED_VALUES, hasMembershipId),
    eraseLocationsOfTrip: prepareUpdate(ERASED_VALUES, matchMemberships("tripId")),
    eraseLocationsOfUser: prepareUpdate(ERASED_VALUES, matchMemberships("userId")),
  };
};
