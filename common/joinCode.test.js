import { buildJoinLink, extractJoinCode } from "./joinCode.js";

test.each([
  "ABC234",
  " abc 234\n",
  "abc-234",
  "ABC\u2013234",
  "\u200BABC\u00A0234",
  "ＡＢＣ２３４",
  buildJoinLink("https://roamcall.example", "ABC234"),
  "roamcall://j/abc234",
  "Join my trip: https://roamcall.example/j/abc234/?from=chat.",
])("%j holds the code ABC234", (text) => {
  expect(extractJoinCode(text)).toBe("ABC234");
});
