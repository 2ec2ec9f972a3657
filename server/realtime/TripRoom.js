import { CloseCode, ServerEvent, TransmissionEndReason } from "../../common/protocol.js";
import { broadcastFixes } from "../location/broadcastFixes.js";
import { decodeLocationRecord } from "../location/locationRecord.js";
import { Throttle } from "../Throttle.js";
import { serializeMember } from "../trips/serializeMember.js";
import { getDestination, serializeTrip } from "../trips/tripRules.js";
import { Floor } from "../voice/Floor.js";
import { encodeEvent } from "./ClientSocket.js";
import { RoomMember } from "./RoomMember.js";

const isOwnerSocket = ({ member }) => member.isOwner;
const isGuestSocket = ({ member }) => !member.isOwner;

/** The in-memory state of an open trip. Its methods apply committed changes and broadcast them. */
export class TripRoom {
  /** Replaced, never mutated, so that a socket can leave during an iteration. */
  sockets = [];
  #context;

  constructor({ trip, memberships, locations, lastSeq }, context) {
    this.#context = context;
    this.trip = trip;
    this.destination = getDestination(trip);
    this.lastSeq = lastSeq;
    this.floor = new Floor(this, context);
    this.fixThrottle = this.createFixThrottle();
    const locationsById = new Map(
      locations.map((row) => [row.membershipId, decodeLocationRecord(row.record)]),
    );
    /** Current and former members, by ascending `memberIndex`. */
    this.members = memberships.map((row) => this.createMember(row, locationsById.get(row.id)));
  }

  createFixThrottle() {
    return new Throttle(this.#context.limits.fixBroadcastIntervalMs, () => broadcastFixes(this));
  }

  createMember(membership, storedLocation) {
    const { limits, clock } = this.#context;
    const member = new RoomMember(this, membership, storedLocation, limits.chatRate);
    member.refreshStatus(clock.now());
    return member;
  }

  getMember(userId) {
    return this.members.find((member) => member.userId === userId);
  }

  listActiveMembers() {
    return this.members.filter((member) => member.isActive);
  }

  listSockets(member) {
    return this.sockets.filter((socket) => socket.member === member);
  }

  serializeMembers(isForOwner) {
    return this.members.map((member) => serializeMember(member, isForOwner));
  }

  broadcast(event, isRecipient) {
    const frame = encodeEvent(event);
    for (const socket of this.sockets) {
      if (!isRecipient || isRecipient(socket)) socket.sendFrame(frame);
    }
  }

  broadcastMember(member, isRecipient) {
    const event = { type: ServerEvent.MEMBER_UPDATED, member: serializeMember(member, false) };
    this.broadcast(event, isRecipient);
  }

  addSocket(socket) {
    this.sockets = this.sockets.concat(socket);
  }

  removeSocket(socket) {
    this.floor.release(socket, TransmissionEndReason.DISCONNECTED);
    this.sockets = this.sockets.filter((candidate) => candidate !== socket);
  }

  releaseFloor(sockets) {
    for (const socket of sockets) this.floor.release(socket, TransmissionEndReason.DISCONNECTED);
  }

  disconnectMember(member, closeCode) {
    for (const socket of this.listSockets(member)) socket.disconnect(closeCode);
  }

  updateTrip(trip) {
    this.trip = trip;
    this.destination = getDestination(trip);
    const now = this.#context.clock.now();
    this.broadcast({ type: ServerEvent.TRIP_UPDATED, trip: serializeTrip(trip, now) });
  }

  refreshStatuses() {
    const now = this.#context.clock.now();
    const changedMembers = this.members.filter((member) => member.refreshStatus(now));
    if (changedMembers.length === 0) return;
    for (const socket of this.sockets) socket.cork();
    for (const member of changedMembers) this.broadcastMember(member);
    for (const socket of this.sockets) socket.uncork();
  }

  /** Deletes the member's fix together with its pending broadcast. */
  removeFix(member) {
    member.location.deleteFix();
    member.hasUnsentFix = false;
    this.broadcast({ type: ServerEvent.LOCATION_REMOVE, userId: member.userId });
  }

  /** Applies a join or a rejoin. */
  admitMember(membership) {
    let member = this.getMember(membership.userId);
    if (member) {
      member.applyMembership(membership);
      member.refreshStatus(this.#context.clock.now());
    } else {
      member = this.createMember(membership);
      this.members.push(member);
    }
    this.broadcastMember(member);
  }

  stopSharing(member) {
    this.releaseFloor(this.listSockets(member));
    this.removeFix(member);
    member.resetLocation();
  }

  /** Applies a leave, removal, block or unblock. Only the owner can tell a block from a removal. */
  deactivateMember(member, state) {
    const { userId, state: previousState } = member;
    if (member.isActive) this.stopSharing(member);
    member.state = state;
    member.refreshStatus(this.#context.clock.now());

    if (previousState === "blocked") {
      this.broadcastMember(member, isOwnerSocket);
      return;
    }
    const event = { type: ServerEvent.MEMBER_REMOVED, userId, reason: state };
    const publicState = serializeMember(member, false).state;
    this.broadcast(event, isOwnerSocket);
    if (publicState !== previousState)
      this.broadcast({ ...event, reason: publicState }, isGuestSocket);
    this.disconnectMember(member, CloseCode.MEMBERSHIP_INACTIVE);
  }

  /** Applies the deletion of the member's account. */
  deleteMember(member) {
    if (member.isActive) this.stopSharing(member);
    this.members = this.members.filter((candidate) => candidate !== member);
    this.broadcast({ type: ServerEvent.MEMBER_REMOVED, userId: member.userId, reason: "deleted" });
    this.disconnectMember(member, CloseCode.UNAUTHORIZED);
  }

  close(reason) {
    this.releaseFloor(this.sockets);
    this.broadcast({ type: ServerEvent.TRIP_CLOSED, reason });
    this.disconnectAll(CloseCode.TRIP_CLOSED);
  }

  disconnectAll(closeCode) {
    this.fixThrottle.cancel();
    this.releaseFloor(this.sockets);
    for (const socket of this.sockets) socket.disconnect(closeCode);
  }
}
