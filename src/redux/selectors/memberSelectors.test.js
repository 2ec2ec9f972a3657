import { selectMemberNamesById } from "./memberSelectors";

const getUniqueNames = (displayNames) => {
  const members = displayNames.map((displayName, memberIndex) => [
    `user-${memberIndex}`,
    { userId: `user-${memberIndex}`, memberIndex, displayName },
  ]);
  const state = { trips: { recordsById: { trip: { membersById: Object.fromEntries(members) } } } };
  return Object.values(selectMemberNamesById(state, "trip"));
};

test.each([
  { displayNames: ["Ria", "Jo", "Ria", "Ria"], expected: ["Ria", "Jo", "Ria (2)", "Ria (3)"] },
  { displayNames: ["Ria Dam", "ria  DAM"], expected: ["Ria Dam", "ria  DAM (2)"] },
  { displayNames: ["Zo\u00eb", "Zoe\u0308"], expected: ["Zo\u00eb", "Zoe\u0308 (2)"] },
  { displayNames: ["Ria", "Ria (2)", "Ria"], expected: ["Ria", "Ria (2)", "Ria (3)"] },
])("makes the names $displayNames unique", ({ displayNames, expected }) => {
  expect(getUniqueNames(displayNames)).toEqual(expected);
});
