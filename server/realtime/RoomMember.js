import { MemberStatus } from "../../common/protocol.js";
import { MemberLocation } from "../location/MemberLocation.js";
import { RateWindow } from "./RateWindow.js";

/** A row of `memberships`, with the member's live state. */
export class RoomMember {
  status = null;
  hasUnsentFix = false;
  hasUnsavedLocation = false;

  constructor(room, membership, storedLocation, chatRate) {
    this.room = room;
    this.chatRate = new RateWindow(chatRate);
    this.location = new MemberLocation(storedLocation);
    this.applyMembership(membership);
  }

  applyMembership({ id, userId, memberIndex, displayName, role, state, joinedAt, lastSpokeAt }) {
    this.id = id;
    this.userId = userId;
    this.memberIndex = memberIndex;
    this.displayName = displayName;
    this.role = role;
    this.state = state;
    this.joinedAt = joinedAt;
    this.lastSpokeAt = lastSpokeAt;
  }

  get isActive() {
    return this.state === "active";
  }

  get isOwner() {
    return this.role === "owner";
  }

  /** Discards the location together with its pending write. */
  resetLocation() {
    this.location = new MemberLocation();
    this.hasUnsavedLocation = false;
  }

  /** Derives `status`, and returns whether it changed. */
  refreshStatus(now) {
    const previousStatus = this.status;
    this.status = this.isActive
      ? this.location.deriveStatus(now, this.joinedAt)
      : MemberStatus.OFFLINE;
    return this.status !== previousStatus;
  }
}
