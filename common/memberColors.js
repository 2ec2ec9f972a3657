/** White text has a contrast ratio of at least 4.5:1 on each color. */
export const MEMBER_COLORS = Object.freeze([
  "#0F766E",
  "#C2410C",
  "#1D4ED8",
  "#7E22CE",
  "#BE185D",
  "#4D7C0F",
  "#0E7490",
  "#B91C1C",
  "#4338CA",
  "#92400E",
  "#A21CAF",
  "#166534",
]);

export const getMemberColor = (memberIndex) => MEMBER_COLORS[memberIndex % MEMBER_COLORS.length];
