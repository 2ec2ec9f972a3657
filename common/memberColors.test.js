import { getMemberColor, MEMBER_COLORS } from "./memberColors.js";

/** The relative luminance of WCAG 2. */
const getLuminance = (color) => {
  const [red, green, blue] = [...Buffer.from(color.slice(1), "hex")].map((byte) => {
    const value = byte / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

test("white text has a contrast ratio of at least 4.5 on every color", () => {
  expect(MEMBER_COLORS.filter((color) => 1.05 / (getLuminance(color) + 0.05) < 4.5)).toEqual([]);
});

test("the first 12 members have distinct colors, which then repeat", () => {
  const colors = Array.from({ length: 24 }, (_, memberIndex) => getMemberColor(memberIndex));
  expect(new Set(colors).size).toBe(12);
  expect(colors.slice(12)).toEqual(colors.slice(0, 12));
});
