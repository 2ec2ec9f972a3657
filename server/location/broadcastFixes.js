import { encodeFix } from "../../common/fix.js";
import { ServerEvent } from "../../common/protocol.js";
import { encodeEvent } from "../realtime/ClientSocket.js";

export const listFixes = (room) =>
  room.members
    .filter(({ location }) => location.hasFix)
    .map(({ memberIndex, location }) => encodeFix(memberIndex, location));

/**
 * Sends one `loc.update` with the fixes that arrived since the last one. A congested socket is
 * skipped, and gets every current fix in the first round after it has drained.
 */
export const broadcastFixes = (room) => {
  const fixes = [];
  for (const member of room.members) {
    if (member.hasUnsentFix) fixes.push(encodeFix(member.memberIndex, member.location));
    member.hasUnsentFix = false;
  }
  const frame = fixes.length > 0 ? encodeEvent({ type: ServerEvent.LOCATION_UPDATE, fixes }) : null;

  for (const socket of room.sockets) {
    if (!frame && !socket.hasMissedFixes) continue;
    if (socket.isCongested) {
      socket.hasMissedFixes = true;
      room.fixThrottle.request();
    } else if (socket.hasMissedFixes) {
      socket.hasMissedFixes = false;
      socket.sendEvent({ type: ServerEvent.LOCATION_UPDATE, fixes: listFixes(room) });
    } else {
      socket.sendFrame(frame);
    }
  }
};
