import fc from "fast-check";
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from "@common/joinCode";
import parseCodeInput from "./parseCodeInput";

const createCodeArbitrary = (minLength) =>
  fc.string({
    unit: fc.constantFrom(...JOIN_CODE_ALPHABET),
    minLength,
    maxLength: JOIN_CODE_LENGTH,
  });

test.each([
  "k7mq4t",
  " K7M Q4T\n",
  "k7m-q4t",
  "K7M\u2013\u200BQ4T",
  "Ｋ７ＭＱ４Ｔ",
  "“K7MQ4T”.",
  "https://trips.example/j/k7mq4t/?source=chat#top",
  "roamcall://j/K7MQ4T",
  'Join "SUMMER" on Roamcall with the code K7MQ4T',
  'Join "ABC234" on Roamcall https://trips.example/j/K7MQ4T',
  "code: k7mq4t, thanks",
])("finds the code in %j", (text) => {
  expect(parseCodeInput(text)).toBe("K7MQ4T");
});

test("finds a code without digits among words that consist of code characters", () => {
  expect(parseCodeInput("Summer trip: XRTKYB, thanks")).toBe("XRTKYB");
});

test.each([
  ["K7M", "K7Mq", "K7MQ"],
  ["K7M", "K7M ", "K7M"],
  ["K7MQ4T", "K7MQ4", "K7MQ4"],
  ["K7MQ4T", "K7MQ4TX", "K7MQ4T"],
  ["K7MQ4T", "", ""],
])("an edit from %j to %j gives %j", (previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});

test("a code or link pasted after any previous code replaces it", () => {
  fc.assert(
    fc.property(
      createCodeArbitrary(0),
      createCodeArbitrary(JOIN_CODE_LENGTH),
      fc.constantFrom("", "https://trips.example/j/"),
      (previousCode, code, prefix) => {
        expect(parseCodeInput(previousCode + prefix + code.toLowerCase(), previousCode)).toBe(code);
      },
    ),
    { seed: 1 },
  );
});

test("any text gives at most six upper-case letters and digits", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (text) => {
      expect(parseCodeInput(text)).toMatch(/^[A-Z0-9]{0,6}$/);
    }),
    { seed: 1 },
  );
});
