import { and, desc, eq, getTableColumns, gt, isNull, lte, not, sql } from "drizzle-orm";
import { CLOSED_TRIP_LIST_LENGTH } from "../../common/limits.js";
import { createPlaceholders, matchPlaceholders, prepareUpdateById } from "../db/placeholders.js";
import { memberships, trips } from "../db/schema.js";

const MUTABLE_COLUMN_NAMES = [
  "code",
  "mode",
  "destinationName",
  "destinationLat",
  "destinationLon",
  "closesAt",
  "unlimitedUntil",
  "closedAt",
  "closedReason",
];

export const prepareTripQueries = (orm) => {
  const now = sql.placeholder("now");
  const isOpen = and(isNull(trips.closedAt), gt(trips.closesAt, now));
  const prepareSelectTrips = (condition) => orm.select().from(trips).where(condition).prepare();
  const selectTripsOfUser = (fields, condition) =>
    orm
      .select(fields)
      .from(memberships)
      .innerJoin(trips, eq(trips.id, memberships.tripId))
      .where(and(matchPlaceholders(memberships, "userId"), condition));

  return {
    selectTrip: prepareSelectTrips(matchPlaceholders(trips, "id")),
    selectTripByCode: prepareSelectTrips(matchPlaceholders(trips, "code")),
    selectTripByClientId: prepareSelectTrips(matchPlaceholders(trips, "ownerId", "clientId")),
    selectExpiredTrips: orm
      .select()
      .from(trips)
      .where(and(isNull(trips.closedAt), lte(trips.closesAt, now)))
      .limit(sql.placeholder("limit"))
      .prepare(),
    selectLapsedTrips: orm
      .select()
      .from(trips)
      .where(and(isNull(trips.closedAt), lte(trips.unlimitedUntil, now)))
      .limit(sql.placeholder("limit"))
      .prepare(),
    selectOpenTripsOfUser: selectTripsOfUser({ trip: trips, state: memberships.state }, isOpen)
      .orderBy(desc(trips.startedAt), desc(memberships.id))
      .prepare(),
    selectClosedTripsOfUser: selectTripsOfUser(
      getTableColumns(trips),
      and(eq(memberships.state, "active"), not(isOpen)),
    )
      .orderBy(desc(sql`coalesce(${trips.closedAt}, ${trips.closesAt})`), desc(memberships.id))
      .limit(CLOSED_TRIP_LIST_LENGTH)
      .prepare(),
    insertTrip: orm
      .insert(trips)
      .values(
        createPlaceholders(
          "id",
          "ownerId",
          "clientId",
          "name",
          "startedAt",
          ...MUTABLE_COLUMN_NAMES,
        ),
      )
      .prepare(),
    updateTrip: prepareUpdateById(orm, trips, ...MUTABLE_COLUMN_NAMES),
    allocateMemberIndex: orm
      .update(trips)
      .set({ nextMemberIndex: sql`${trips.nextMemberIndex} + 1` })
      .where(matchPlaceholders(trips, "id"))
      .returning({ memberIndex: sql`${trips.nextMemberIndex} - 1` })
      .prepare(),
  };
};
