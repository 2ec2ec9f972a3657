import { decodeLocationRecord } from "../../server/location/locationRecord.js";

/** Returns the locations in an in-process server's database that are not erased, with `tripId`. */
const selectStoredLocations = (server) =>
  server.instance.database.orm.$client
    .prepare(
      "select trip_id as tripId, record from locations left join memberships on id = membership_id",
    )
    .all()
    .flatMap(({ tripId, record }) => {
      const location = decodeLocationRecord(record);
      return location ? [{ tripId, ...location }] : [];
    });

export default selectStoredLocations;
