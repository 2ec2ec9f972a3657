import formatDayLabel from "./formatDayLabel";

const CURRENT_TIME = new Date(2027, 2, 1, 0, 5).getTime();

test.each([
  [new Date(2027, 2, 1, 0, 0), /^Today$/],
  [new Date(2027, 1, 28, 23, 59), /^Yesterday$/],
  [new Date(2027, 1, 28, 0, 0), /^Yesterday$/],
  [new Date(2027, 1, 26, 23, 59), /^\D*26\D*$/],
  [new Date(2026, 2, 1), /2026/],
])("labels %s as %s", (date, expectedPattern) => {
  expect(formatDayLabel(date.getTime(), CURRENT_TIME)).toMatch(expectedPattern);
});
