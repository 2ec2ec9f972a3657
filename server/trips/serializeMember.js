import { getMemberColor } from "../../common/memberColors.js";
import { MemberStatus } from "../../common/protocol.js";

/**
 * Returns the protocol's `member` object for a RoomMember, or for a memberships row of a closed
 * trip. Only the owner sees the state `blocked`.
 */
export const serializeMember = (member, isForOwner) => ({
  userId: member.userId,
  memberIndex: member.memberIndex,
  displayName: member.displayName,
  role: member.role,
  state: member.state === "blocked" && !isForOwner ? "removed" : member.state,
  color: getMemberColor(member.memberIndex),
  joinedAt: member.joinedAt,
  lastSpokeAt: member.lastSpokeAt,
  status: member.status ?? MemberStatus.OFFLINE,
  locationEnabled: member.location?.isEnabled ?? true,
});
