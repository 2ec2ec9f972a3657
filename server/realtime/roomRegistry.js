import { processInSlices } from "../jobs.js";
import { TripRoom } from "./TripRoom.js";

const EVICTION_SLICE = { maxCost: 2000 };

/** Holds the rooms that are in use. A room is loaded from the database on demand. */
export const createRoomRegistry = (context) => {
  const { queries } = context;
  const roomsByTripId = new Map();

  /** `trip` is the current row of an open trip. */
  const loadRoom = (trip) => {
    const tripId = trip.id;
    if (!roomsByTripId.has(tripId)) {
      const storedState = {
        trip,
        memberships: queries.selectMemberships.all({ tripId }),
        locations: queries.selectLocationsOfTrip.all({ tripId }),
        lastSeq: queries.selectLastSeq.get(trip).lastSeq,
      };
      roomsByTripId.set(tripId, new TripRoom(storedState, context));
    }
    return roomsByTripId.get(tripId);
  };

  const closeRoom = (room, reason) => {
    roomsByTripId.delete(room.trip.id);
    room.close(reason);
  };

  /** An open rate window keeps the room, so that reconnecting does not reset the chat limit. */
  const isInUse = ({ sockets, members }, monotonicNow) =>
    sockets.length > 0 ||
    members.some((member) => member.hasUnsavedLocation || member.chatRate.isOpen(monotonicNow));

  const evictUnusedRooms = () =>
    processInSlices(roomsByTripId.values(), EVICTION_SLICE, (slice) => {
      const monotonicNow = performance.now();
      for (const room of slice.filter((candidate) => !isInUse(candidate, monotonicNow))) {
        room.fixThrottle.cancel();
        roomsByTripId.delete(room.trip.id);
      }
    });

  return {
    loadRoom,
    findRoom: (tripId) => roomsByTripId.get(tripId),
    iterateRooms: () => roomsByTripId.values(),
    closeRoom,
    evictUnusedRooms,
  };
};
