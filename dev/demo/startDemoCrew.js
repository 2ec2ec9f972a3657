import { ServerEvent } from "../../common/protocol.js";
import { DemoMember } from "./DemoMember.js";
import { DEMO_TRIP } from "./demoTrip.js";
import { Clip, REPLY_TEXTS } from "./personas.js";
import { getMotion, planRoute } from "./routes.js";

const TICK_INTERVAL_MS = 1000;
const REPLY_DELAY_MS = 1500;

/** Sends the persona's fix every second, and its cues and arrival message if `hasCues` is true. */
const runScript = ({ member, persona, clips, isOnLand, hasCues }) => {
  const planCurrentRoute = () =>
    planRoute(persona.waypoints, member.trip.destination ?? DEMO_TRIP.destination, isOnLand);
  let route = planCurrentRoute();
  let elapsedS = 0;
  let isArrivalPending = hasCues;

  member.on("event", ({ type }) => {
    if (type === ServerEvent.TRIP_UPDATED) route = planCurrentRoute();
  });

  const runTick = () => {
    const motion = getMotion(route, persona, elapsedS);
    member.sendFix(motion);
    const cue = hasCues && persona.cues.find(({ atS }) => atS === elapsedS);
    if (cue?.text) member.sendMessage(cue.text);
    else if (cue) member.transmit(clips[cue.clipIndex].chunks);
    if (isArrivalPending && motion.speedMps === 0) {
      isArrivalPending = false;
      member.sendMessage(persona.arrivalText);
    }
    elapsedS += 1;
  };
  runTick();
  const timerId = setInterval(runTick, TICK_INTERVAL_MS);
  member.once("close", () => clearInterval(timerId));
};

/** Answers a real member's latest message or transmission, with the simulated members in turn. */
const startReplies = (joinedMembers, clips) => {
  const demoUserIds = joinedMembers.map(({ member }) => member.userId);
  let connectedMembers = joinedMembers;
  let isRealMemberSpeaking = false;
  let replyCount = 0;
  let timerId = null;

  const scheduleReply = (sendReply) => {
    clearTimeout(timerId);
    timerId = setTimeout(sendReply, REPLY_DELAY_MS);
  };
  const sendTextReply = () => {
    const { member } = connectedMembers[replyCount % connectedMembers.length];
    member.sendMessage(REPLY_TEXTS[replyCount % REPLY_TEXTS.length]);
    replyCount += 1;
  };
  const sendVoiceReply = () =>
    connectedMembers
      .find(({ persona }) => persona.cues.some(({ clipIndex }) => clipIndex === Clip.COPY_THAT))
      ?.member.transmit(clips[Clip.COPY_THAT].chunks);

  const handleEvent = ({ type, message, speaker }) => {
    if (type === ServerEvent.CHAT_MESSAGE && !demoUserIds.includes(message.userId)) {
      scheduleReply(sendTextReply);
    } else if (type === ServerEvent.PTT_SPEAKER) {
      if (!speaker && isRealMemberSpeaking) scheduleReply(sendVoiceReply);
      isRealMemberSpeaking = Boolean(speaker) && !demoUserIds.includes(speaker.userId);
    }
  };

  for (const { member } of joinedMembers) {
    // Every member receives each event, so only the first connected one handles it.
    member.on("event", (event) => member === connectedMembers[0].member && handleEvent(event));
    member.once("close", () => {
      connectedMembers = connectedMembers.filter((entry) => entry.member !== member);
      clearTimeout(timerId);
    });
  }
};

/**
 * Joins `personas` to the trip with `code` and resolves to `{tripId, stop}`. A blocked member is
 * skipped, and it rejects if nobody can join. Each member stops when its socket closes.
 */
const startDemoCrew = async ({ serverUrl, code, personas, clips, isOnLand, hasCues }) => {
  const joinedMembers = [];
  let joinError = null;
  for (const persona of personas) {
    try {
      const member = await DemoMember.join({ serverUrl, code, name: persona.name });
      joinedMembers.push({ member, persona });
      runScript({ member, persona, clips, isOnLand, hasCues });
    } catch (error) {
      joinError = error;
    }
  }
  if (joinedMembers.length === 0) throw joinError;

  startReplies(joinedMembers, clips);
  return {
    tripId: joinedMembers[0].member.trip.id,
    stop: () => joinedMembers.forEach(({ member }) => member.close()),
  };
};

export default startDemoCrew;
