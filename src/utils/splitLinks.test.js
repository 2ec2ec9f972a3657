import fc from "fast-check";
import splitLinks from "./splitLinks";

const getUrls = (text) => splitLinks(text).flatMap(({ url }) => url ?? []);

test.each([
  ["Menu: https://example.com/a?b=1&c=2#d.", ["https://example.com/a?b=1&c=2#d"]],
  ["(see http://example.com/wiki/Bay_(sea))", ["http://example.com/wiki/Bay_(sea)"]],
  ["Https://example.com", ["Https://example.com"]],
  ["🚐 www.example.com, example.org/map!", ["https://www.example.com", "https://example.org/map"]],
  ["javascript:alert(1) file:///notes.txt ftp://example.com mailto:ria@example.com", []],
  ["Meet at 10.45, about 3.5 km on", []],
])("finds the links in %j", (text, expectedUrls) => {
  expect(getUrls(text)).toEqual(expectedUrls);
});

test("the segments always join to the original text", () => {
  const textArbitrary = fc.array(fc.oneof(fc.string({ unit: "grapheme" }), fc.webUrl()));
  fc.assert(
    fc.property(textArbitrary, (words) => {
      const segmentTexts = splitLinks(words.join(" ")).map(({ text }) => text);
      expect(segmentTexts.join("")).toBe(words.join(" "));
    }),
    { seed: 1 },
  );
});
