import { ErrorCode } from "../../common/protocol.js";
import { hashDeviceKey } from "../accounts/credentials.js";
import { HttpError } from "../http/HttpError.js";
import { saveActiveMembership } from "./membershipQueries.js";
import { assertTripOpen, isTripClosed, serializeTrip } from "./tripRules.js";

/** The next state, by action and current state. Any other combination changes nothing. */
const STATE_TRANSITIONS = {
  leave: { active: "left" },
  remove: { active: "removed" },
  block: { active: "blocked", left: "blocked", removed: "blocked" },
  unblock: { blocked: "removed" },
};

export const createMembershipService = ({
  limits,
  clock,
  database,
  queries,
  rooms,
  chat,
  users,
}) => {
  const isKnownCode = (code) => queries.selectTripByCode.get({ code }) !== undefined;

  /** Throws the error that the join would fail with. `user` is undefined for an unknown key. */
  const checkJoin = ({ code, deviceKey }) => {
    const trip = queries.selectTripByCode.get({ code });
    if (!trip) throw new HttpError(ErrorCode.CODE_NOT_FOUND, "code matches no trip");
    assertTripOpen(trip, clock.now());

    const room = rooms.loadRoom(trip);
    const user = users.findUserByDeviceKey(deviceKey);
    const state = room.getMember(user?.id)?.state;
    const keyHash = hashDeviceKey(deviceKey);
    if (state === "blocked" || queries.selectDeviceBlock.get({ tripId: trip.id, keyHash })) {
      throw new HttpError(ErrorCode.MEMBER_BLOCKED, "deviceKey is blocked from this trip");
    }
    const isActiveMember = state === "active";
    if (!isActiveMember && room.listActiveMembers().length >= limits.maxActiveMembers) {
      const message = `The trip has the maximum of ${limits.maxActiveMembers} active members`;
      throw new HttpError(ErrorCode.TRIP_FULL, message);
    }
    return { room, user, isActiveMember };
  };

  const joinTrip = ({ code, deviceKey, displayName }) => {
    const { room, isActiveMember } = checkJoin({ code, deviceKey });
    const now = clock.now();
    const { token, user, membership } = database.runTransaction(() => {
      const session = users.issueToken(deviceKey);
      if (isActiveMember) return session;
      users.setNameIfMissing(session.user, displayName);
      return {
        ...session,
        membership: saveActiveMembership(queries, {
          tripId: room.trip.id,
          userId: session.user.id,
          displayName,
          role: "member",
          joinedAt: now,
        }),
      };
    });
    if (membership) room.admitMember(membership);
    return { token, user: users.getProfile(user.id), trip: serializeTrip(room.trip, now) };
  };

  /** Applies `action`, a key of STATE_TRANSITIONS, to the member with `userId`. */
  const changeMemberState = (trip, userId, action) => {
    if (action === "leave" && isTripClosed(trip, clock.now())) return;
    if (userId === trip.ownerId && action !== "unblock") {
      throw new HttpError(
        ErrorCode.OWNER_CANNOT_LEAVE,
        `Action ${action} cannot apply to the owner`,
      );
    }
    assertTripOpen(trip, clock.now());
    const room = rooms.loadRoom(trip);
    const member = room.getMember(userId);
    if (!member)
      throw new HttpError(ErrorCode.MEMBER_NOT_FOUND, "uid matches no member of the trip");
    const state = STATE_TRANSITIONS[action][member.state];
    if (!state) return;

    chat.commitPendingMessages();
    database.runTransaction(() => {
      queries.updateMembershipState.run({ id: member.id, state });
      queries.eraseLocation.run({ membershipId: member.id });
    });
    room.deactivateMember(member, state);
    database.purgeDeletedRows();
  };

  return { isKnownCode, checkJoin, joinTrip, changeMemberState };
};
