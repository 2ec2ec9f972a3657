import { ErrorCode } from "../../common/protocol.js";
import { HttpError } from "../http/HttpError.js";
import { serializeMember } from "./serializeMember.js";
import { isTripClosed, serializeTrip } from "./tripRules.js";

const createTripNotFoundError = () =>
  new HttpError(ErrorCode.TRIP_NOT_FOUND, "The user has no active membership with this trip id");

/** Decides which trips a user can read or manage, and reads them. */
export const createTripAccess = ({ clock, queries, rooms }) => {
  /** Returns `{trip, membership}` for a current or former member. */
  const requireMembership = (tripId, userId) => {
    const room = rooms.findRoom(tripId);
    const membership = room
      ? room.getMember(userId)
      : queries.selectMembership.get({ tripId, userId });
    if (!membership) throw createTripNotFoundError();
    return { trip: room?.trip ?? queries.selectTrip.get({ id: tripId }), membership };
  };

  const requireTrip = (tripId, userId) => {
    const { trip, membership } = requireMembership(tripId, userId);
    if (membership.state !== "active") throw createTripNotFoundError();
    return trip;
  };

  const requireOwnedTrip = (tripId, userId) => {
    const trip = requireTrip(tripId, userId);
    if (trip.ownerId === userId) return trip;
    throw new HttpError(ErrorCode.OWNER_REQUIRED, "The user's role in the trip must be owner");
  };

  /** Returns the protocol's `members` list, as the user with `userId` sees it. */
  const listMembers = (trip, userId) => {
    const isForOwner = trip.ownerId === userId;
    if (!isTripClosed(trip, clock.now())) return rooms.loadRoom(trip).serializeMembers(isForOwner);
    return queries.selectMemberships
      .all({ tripId: trip.id })
      .map((membership) => serializeMember(membership, isForOwner));
  };

  const listTrips = (userId) => {
    const now = clock.now();
    const serializeWithMembers = (trip) => ({
      ...serializeTrip(trip, now),
      members: listMembers(trip, userId),
    });
    return {
      activeTrips: queries.selectOpenTripsOfUser
        .all({ userId, now })
        .filter(({ state }) => state === "active")
        .map(({ trip }) => serializeWithMembers(trip)),
      closedTrips: queries.selectClosedTripsOfUser.all({ userId, now }).map(serializeWithMembers),
    };
  };

  return { requireMembership, requireTrip, requireOwnedTrip, listMembers, listTrips };
};
