import { formatAge, formatTimeLeft } from "./formatDuration";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

test.each([
  [24 * HOUR_MS - 1000, "24 h left"],
  [21 * HOUR_MS + 40 * MINUTE_MS, "21 h 40 min left"],
  [59 * MINUTE_MS, "59 min left"],
  [1000, "1 min left"],
])("formatTimeLeft(%d) returns %s", (remainingMs, expectedText) => {
  expect(formatTimeLeft(remainingMs)).toBe(expectedText);
});

test.each([
  [-2000, "just now"],
  [43_000, "40 s ago"],
  [6.9 * MINUTE_MS, "6 min ago"],
  [2 * HOUR_MS, "2 h ago"],
  [73 * HOUR_MS, "3 d ago"],
])("formatAge(%d) returns %s", (ageMs, expectedText) => {
  expect(formatAge(ageMs)).toBe(expectedText);
});
