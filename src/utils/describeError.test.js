import { ClientErrorCode } from "./clientErrorCodes";
import describeError from "./describeError";
import isRetryableError from "./isRetryableError";

const GENERIC_TEXT = "Something went wrong. Try again.";

test.each(Object.values(ClientErrorCode))("%s has its own text and is retryable", (code) => {
  expect(describeError({ code })).not.toBe(GENERIC_TEXT);
  expect(isRetryableError({ code })).toBe(true);
});

test.each([
  ["code_not_found", "Code not found"],
  ["trip_closed", "Trip has ended"],
  ["member_blocked", "You can't join this trip"],
])("%s reads %j and is not retryable", (code, expectedText) => {
  expect(describeError({ code })).toBe(expectedText);
  expect(isRetryableError({ code })).toBe(false);
});

test("the technical message of an unknown error is not shown", () => {
  expect(describeError(new TypeError("trip is undefined"))).toBe(GENERIC_TEXT);
});
