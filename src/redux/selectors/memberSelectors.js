import { createSelector } from "@reduxjs/toolkit";
import { selectTripRecord } from "./tripSelectors";

const NO_MEMBERS = Object.freeze({});

/** Includes former members. Empty from a create or join until the snapshot arrives. */
export const selectMembersById = (state, tripId) =>
  selectTripRecord(state, tripId)?.membersById ?? NO_MEMBERS;

export const selectMember = (state, tripId, userId) => selectMembersById(state, tripId)[userId];

export const selectMembers = createSelector([selectMembersById], (membersById) =>
  Object.values(membersById).sort((first, second) => first.memberIndex - second.memberIndex),
);

export const selectActiveMembers = createSelector([selectMembers], (members) =>
  members.filter((member) => member.state === "active"),
);

const getComparisonKey = (name) => name.normalize("NFKC").toLowerCase().replace(/\s+/g, " ");

/** Maps each userId to a name that is unique in the trip: the second "Ria" to join is "Ria (2)". */
export const selectMemberNamesById = createSelector([selectMembers], (members) => {
  const usedKeys = new Set();
  return Object.fromEntries(
    members.map(({ userId, displayName }) => {
      let name = displayName;
      for (let ordinal = 2; usedKeys.has(getComparisonKey(name)); ordinal += 1) {
        name = `${displayName} (${ordinal})`;
      }
      usedKeys.add(getComparisonKey(name));
      return [userId, name];
    }),
  );
});

export const selectMemberName = (state, tripId, userId) =>
  selectMemberNamesById(state, tripId)[userId];
