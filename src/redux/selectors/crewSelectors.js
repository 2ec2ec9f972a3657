import { createSelector } from "@reduxjs/toolkit";
import { getDistance } from "geolib";
import isFixStale from "@utils/isFixStale";
import { selectFix, selectIsLocationOff, selectIsWatchStalled } from "../slices/locationSlice";
import { selectUserId } from "../slices/sessionSlice";
import { selectSpeakerId } from "../slices/voiceSlice";
import { selectOwnFix } from "./mapSelectors";
import {
  selectActiveMembers,
  selectMember,
  selectMemberNamesById,
  selectMembers,
} from "./memberSelectors";
import { selectTrip } from "./tripSelectors";

const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** The current speaker, then members by most recent speech, then the others by name. */
export const selectSortedCrewIds = createSelector(
  [selectActiveMembers, selectMemberNamesById, (state) => selectSpeakerId(state)],
  (members, namesById, speakerId) =>
    [...members]
      .sort(
        (first, second) =>
          Number(second.userId === speakerId) - Number(first.userId === speakerId) ||
          (second.lastSpokeAt ?? 0) - (first.lastSpokeAt ?? 0) ||
          nameCollator.compare(namesById[first.userId], namesById[second.userId]),
      )
      .map(({ userId }) => userId),
);

/** Empty for everyone but the owner, who alone receives the state "blocked". */
export const selectBlockedMemberIds = createSelector([selectMembers], (members) =>
  members.filter(({ state }) => state === "blocked").map(({ userId }) => userId),
);

const selectIsOwnLocationOff = (state, tripId, userId) =>
  userId === selectUserId(state) && selectIsLocationOff(state, tripId);

/** Like `selectMember`, but the user's own pause or denial applies before the server confirms it. */
export const selectCrewMember = createSelector(
  [selectMember, selectIsOwnLocationOff],
  (member, isOff) => member && { ...member, locationEnabled: member.locationEnabled && !isOff },
);

export const selectIsFixStale = (state, tripId, userId, serverTime) => {
  const fix = selectFix(state, userId);
  const trip = selectTrip(state, tripId);
  return Boolean(fix && trip) && isFixStale(fix, trip.mode, serverTime);
};

const measureDistanceM = (from, to) => (from && to ? getDistance(from, to) : null);

/** The straight-line distance from the user's current position to a member's fix, or null. */
export const selectMemberDistanceM = (state, userId) =>
  selectIsWatchStalled(state)
    ? null
    : measureDistanceM(selectOwnFix(state), selectFix(state, userId));

/** The straight-line distance from a member to the destination, or null if either is unknown. */
export const selectRemainingDistanceM = (state, tripId, userId) =>
  measureDistanceM(selectFix(state, userId), selectTrip(state, tripId)?.destination);
