import getInitials from "./getInitials";

test.each([
  ["Ria", "RI"],
  ["ria van dam", "RD"],
  ["Ria (2)", "R2"],
  ["E\u0301mile", "E\u0301M"],
  ["李明", "李明"],
  ["🚐 Tom", "TO"],
  ["👩🏽‍🚀", "👩🏽‍🚀"],
  ["🇨🇭🇩🇪", "🇨🇭"],
])("getInitials(%s) returns %s", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
