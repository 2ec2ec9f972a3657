import { MemberStatus } from "@common/protocol";
import {
  selectCrewMember,
  selectIsFixStale,
  selectMemberDistanceM,
  selectRemainingDistanceM,
} from "@redux/selectors/crewSelectors";
import { selectTrip } from "@redux/selectors/tripSelectors";
import { selectFix } from "@redux/slices/locationSlice";
import { selectUserId } from "@redux/slices/sessionSlice";
import { selectSpeakerId } from "@redux/slices/voiceSlice";
import { formatAge } from "@utils/formatDuration";
import { formatDistance } from "@utils/formatMeasurement";

/** A shorter distance between two members is within the error of their fixes. */
export const NEARBY_DISTANCE_M = 25;

const joinParts = (member, ...parts) =>
  [member.role === "owner" && "Owner", ...parts].filter(Boolean).join(" · ");

/** Uses no-break spaces, so that a narrow row wraps before this text and not inside it. */
const describeLastSpeech = (ageMs) => `spoke ${formatAge(ageMs)}`.replaceAll(" ", "\u00A0");

const describeMissingFix = ({ locationEnabled, status }) => {
  if (!locationEnabled) return "Can still talk and chat";
  return status === MemberStatus.OFFLINE ? "No recent location" : "Finding location…";
};

const describeRemainingDistance = (state, tripId, member, suffix) => {
  const remainingM = selectRemainingDistanceM(state, tripId, member.userId);
  if (remainingM === null) return null;
  const { name } = selectTrip(state, tripId).destination;
  if (member.status === MemberStatus.ARRIVED) return `At ${name}`;
  return `${formatDistance(remainingM)} ${suffix ?? `from ${name}`}`;
};

const describePosition = (state, tripId, member, serverTime) => {
  const fix = selectFix(state, member.userId);
  if (!fix) return describeMissingFix(member);
  if (selectIsFixStale(state, tripId, member.userId, serverTime)) {
    return `Last seen ${formatAge(serverTime - fix.at)}`;
  }
  const isOwnMember = member.userId === selectUserId(state);
  const distanceM = isOwnMember ? null : selectMemberDistanceM(state, member.userId);
  if (distanceM === null) {
    return describeRemainingDistance(state, tripId, member, "to go") ?? "Sharing location";
  }
  return distanceM < NEARBY_DISTANCE_M ? "Next to you" : `${formatDistance(distanceM)} away`;
};

/** Returns a crew row's second line, such as "16 km away · spoke 2 min ago". */
export const selectRowCaption = (state, tripId, userId, serverTime) => {
  const member = selectCrewMember(state, tripId, userId);
  if (!member) return "";
  if (userId === selectSpeakerId(state)) return "Speaking…";
  return joinParts(
    member,
    describePosition(state, tripId, member, serverTime),
    member.lastSpokeAt && describeLastSpeech(serverTime - member.lastSpokeAt),
  );
};

/** Returns the member sheet's second line, such as "14 km from Mill Valley". */
export const selectSheetCaption = (state, tripId, userId) => {
  const member = selectCrewMember(state, tripId, userId);
  if (!member) return "";
  return joinParts(
    member,
    selectFix(state, userId)
      ? describeRemainingDistance(state, tripId, member)
      : describeMissingFix(member),
  );
};
