import { CloseCode } from "../../common/protocol.js";
import { isTripClosed } from "../trips/tripRules.js";

/** The account changes that reach into the user's trips. */
export const createAccountService = ({
  clock,
  database,
  queries,
  rooms,
  chat,
  locations,
  trips,
}) => {
  /**
   * Returns the user's RoomMember, whatever its state, in each trip with no recorded closure. An
   * expired trip is included, since it keeps its room and fixes until the expiry job runs.
   */
  const loadRoomMembers = (userId) =>
    queries.selectOpenTripsOfUser
      .all({ userId, now: 0 })
      .map(({ trip }) => rooms.loadRoom(trip).getMember(userId));

  const loadActiveRoomMembers = (userId) =>
    loadRoomMembers(userId).filter(({ isActive }) => isActive);

  const renameUser = (userId, displayName) => {
    const members = loadActiveRoomMembers(userId).filter(
      (member) =>
        member.displayName !== displayName && !isTripClosed(member.room.trip, clock.now()),
    );
    database.runTransaction(() => {
      queries.updateUserName.run({ id: userId, displayName });
      for (const { id } of members) queries.updateMembershipName.run({ id, displayName });
    });
    for (const member of members) {
      member.displayName = displayName;
      member.room.broadcastMember(member);
    }
  };

  const signOut = (userId) => {
    chat.commitPendingMessages();
    const members = loadActiveRoomMembers(userId);
    queries.updateUserToken.run({ id: userId, tokenSalt: null, tokenHash: null });
    for (const member of members) {
      locations.deleteFix(member);
      member.room.disconnectMember(member, CloseCode.UNAUTHORIZED);
    }
  };

  const deleteAccount = (userId) => {
    chat.commitPendingMessages();
    const members = loadRoomMembers(userId);
    const ownedTrips = members.filter(({ isOwner }) => isOwner).map(({ room }) => room.trip);
    const closedTrips = database.runTransaction(() => {
      queries.reserveSeqsOfUser.run({ userId });
      queries.insertDeviceBlocksOfUser.run({ userId });
      queries.eraseMessageTextsOfUser.run({ userId });
      queries.eraseLocationsOfUser.run({ userId });
      // Cascades to the memberships, and from them to messages and transmissions.
      queries.deleteUser.run({ id: userId });
      return ownedTrips.map(trips.saveClosure);
    });
    for (const member of members) member.room.deleteMember(member);
    closedTrips.forEach(trips.publishTrip);
    database.purgeDeletedRows();
  };

  return { renameUser, signOut, deleteAccount };
};
