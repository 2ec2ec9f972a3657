import { getDisplayNameError, getJoinCodeError, getTripNameError } from "./fieldErrors";

test.each([
  [getDisplayNameError, 24, "Enter your name"],
  [getTripNameError, 40, "Give your trip a name"],
])("%p counts code points after trimming", (getError, maxLength, emptyText) => {
  expect(getError(" \t")).toBe(emptyText);
  expect(getError("x")).toBeNull();
  expect(getError(` ${"🚐".repeat(maxLength)} `)).toBeNull();
  expect(getError("x".repeat(maxLength + 1))).toBe(`Use ${maxLength} characters or fewer`);
});

test("a join code needs all six characters", () => {
  expect(getJoinCodeError("K7MQ4")).toBe("Enter the 6-character code");
  expect(getJoinCodeError("K7MQ4T")).toBeNull();
});
