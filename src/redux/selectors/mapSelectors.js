import { createSelector } from "@reduxjs/toolkit";
import { selectFix, selectFixesByUserId } from "../slices/locationSlice";
import { selectUserId } from "../slices/sessionSlice";
import { selectActiveMembers, selectMemberNamesById } from "./memberSelectors";
import { selectLiveTripId, selectTrip } from "./tripSelectors";

export const selectOwnFix = (state) => selectFix(state, selectUserId(state));

export const selectDestination = (state, tripId) => selectTrip(state, tripId)?.destination ?? null;

const selectIsLiveTrip = (state, tripId) => selectLiveTripId(state) === tripId;

/** Returns `{member, name, fix, isSelf}` for each member with a fix: the user, then in join order. */
export const selectLocatedMembers = createSelector(
  [selectIsLiveTrip, selectActiveMembers, selectMemberNamesById, selectFixesByUserId, selectUserId],
  (isLiveTrip, members, namesById, fixesByUserId, ownUserId) =>
    members
      .filter(({ userId }) => isLiveTrip && fixesByUserId[userId])
      .map((member) => ({
        member,
        name: namesById[member.userId],
        fix: fixesByUserId[member.userId],
        isSelf: member.userId === ownUserId,
      }))
      .sort((first, second) => second.isSelf - first.isSelf),
);

/** The positions that "Show everyone" fits: the crew's and the destination's. */
export const selectTripPositions = createSelector(
  [selectLocatedMembers, selectDestination],
  (locatedMembers, destination) =>
    [...locatedMembers.map(({ fix }) => fix), destination].filter(Boolean),
);
