import { ClientEvent, ServerEvent, TransmissionEndReason } from "../../common/protocol.js";
import FakeSocketServer from "./FakeSocketServer.js";

export const TRIP = {
  id: "trip",
  name: "Coast weekend",
  mode: "drive",
  status: "active",
  closesAt: null,
};
export const OWN_USER_ID = "jo";

const MEMBERS = ["Jo", "Ria", "Tom"].map((displayName, memberIndex) => ({
  userId: displayName.toLowerCase(),
  memberIndex,
  displayName,
  color: "#0F766E",
  state: "active",
  lastSpokeAt: null,
}));

/** A FakeSocketServer with floor control, for the user "jo" in a crew with "ria" and "tom". */
export default class FakeVoiceServer extends FakeSocketServer {
  /** The delay before `ptt.start` and `ptt.end` take effect. */
  latencyMs = 10;
  #floor;
  #transmissionCount = 0;

  constructor() {
    const floor = { speaker: null };
    super({ getSnapshot: () => ({ trip: TRIP, members: MEMBERS, ...floor }) });
    this.#floor = floor;
    const setDelayedHandler = (eventType, handler) =>
      this.setHandler(eventType, () => setTimeout(handler, this.latencyMs));

    setDelayedHandler(ClientEvent.PTT_START, () => {
      const holder = MEMBERS.find(({ userId }) => userId === this.speakerId);
      if (holder) this.broadcastEvent({ type: ServerEvent.PTT_BUSY, name: holder.displayName });
      else this.grantFloor(OWN_USER_ID);
    });
    setDelayedHandler(ClientEvent.PTT_END, () => {
      if (this.speakerId === OWN_USER_ID) this.releaseFloor();
    });
  }

  get speakerId() {
    return this.#floor.speaker?.userId ?? null;
  }

  grantFloor(userId) {
    this.#transmissionCount += 1;
    this.#changeSpeaker({ userId, transmissionId: String(this.#transmissionCount) }, null);
  }

  releaseFloor(endReason = TransmissionEndReason.RELEASED) {
    this.#changeSpeaker(null, endReason);
  }

  relayChunk(bytes) {
    for (const socket of this.openSockets) socket.emitFrame(bytes.buffer);
  }

  getFloorEventTypes() {
    return this.receivedEvents.map(({ type }) => type).filter((type) => type.startsWith("ptt."));
  }

  #changeSpeaker(speaker, endReason) {
    this.#floor.speaker = speaker;
    this.broadcastEvent({
      type: ServerEvent.PTT_SPEAKER,
      speaker,
      endReason,
      changedAt: Date.now(),
      isFloorHolder: this.speakerId === OWN_USER_ID,
    });
  }
}
