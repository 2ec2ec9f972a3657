import { randomUUID } from "node:crypto";
import { ServerEvent, TransmissionEndReason } from "../../common/protocol.js";
import { encodeChunk } from "../realtime/ClientSocket.js";

/** Floor control for one trip: at most one socket transmits. Its timers run on real time. */
export class Floor {
  #room;
  #context;
  #transmission = null;

  constructor(room, context) {
    this.#room = room;
    this.#context = context;
  }

  /** Returns the protocol's `speaker` object, or null. */
  getSpeaker() {
    const transmission = this.#transmission;
    return transmission && { userId: transmission.member.userId, transmissionId: transmission.id };
  }

  request(socket) {
    if (this.#transmission) {
      const { socket: holder, member } = this.#transmission;
      if (holder !== socket)
        socket.sendEvent({ type: ServerEvent.PTT_BUSY, name: member.displayName });
      return;
    }

    const { clock, limits } = this.#context;
    const scheduleRelease = (endReason, delayMs) =>
      setTimeout(() => this.release(socket, endReason), delayMs);
    const startedAt = clock.now();
    this.#transmission = {
      id: randomUUID(),
      socket,
      member: socket.member,
      startedAt,
      chunkSeq: 0,
      idleTimeout: scheduleRelease(TransmissionEndReason.IDLE_TIMEOUT, limits.floorIdleTimeoutMs),
      durationTimeout: scheduleRelease(
        TransmissionEndReason.MAX_DURATION,
        limits.maxTransmissionMs,
      ),
    };
    const event = this.createSpeakerEvent(null, startedAt);
    socket.sendEvent({ ...event, isFloorHolder: true });
    this.#room.broadcast(event, (recipient) => recipient !== socket);
  }

  relayChunk(socket, chunk) {
    const transmission = this.#transmission;
    if (transmission?.socket !== socket) return;
    transmission.chunkSeq += 1;
    transmission.idleTimeout.refresh();
    const frame = encodeChunk(chunk);
    for (const recipient of this.#room.sockets) {
      if (recipient.member !== transmission.member && !recipient.isCongested)
        recipient.sendFrame(frame);
    }
  }

  /** Does nothing unless `socket` holds the floor. */
  release(socket, endReason) {
    if (this.#transmission?.socket !== socket) return;
    const { id, member, startedAt, chunkSeq, idleTimeout, durationTimeout } = this.#transmission;
    this.#transmission = null;
    clearTimeout(idleTimeout);
    clearTimeout(durationTimeout);

    const { clock, transmissions } = this.#context;
    const endedAt = clock.now();
    member.lastSpokeAt = endedAt;
    transmissions.saveTransmission({ id, membershipId: member.id, startedAt, endedAt, chunkSeq });
    this.#room.broadcast(this.createSpeakerEvent(endReason, endedAt));
  }

  createSpeakerEvent(endReason, changedAt) {
    const speaker = this.getSpeaker();
    return { type: ServerEvent.PTT_SPEAKER, speaker, endReason, changedAt, isFloorHolder: false };
  }
}
