const MIN_MARKER_WIDTH = 54;
const LABEL_PADDING = 8;
/** CJK characters and emoji, which are about twice as wide as Latin letters, start here. */
const FIRST_WIDE_CODE_POINT = 0x2600;

const markerMetrics = Object.freeze({
  avatarSize: 34,
  ringSize: 44,
  /** The square around the ring that holds the heading arrow and the speaker's pulse. */
  haloSize: 64,
  labelPadding: LABEL_PADDING,
  maxLabelWidth: 96,
  pinWidth: 40,
  pinHeight: 50,
  zIndexes: { background: 0, destination: 1, member: 2, self: 3, speaker: 4 },
});

/** Estimates the width of a marker with `label`, since markers are laid out before they render. */
export const estimateMarkerWidth = (label) => {
  const labelWidth = Array.from(label).reduce(
    (width, character) => width + (character.codePointAt(0) < FIRST_WIDE_CODE_POINT ? 7.5 : 15),
    2 * LABEL_PADDING,
  );
  return Math.min(Math.max(labelWidth, MIN_MARKER_WIDTH), markerMetrics.maxLabelWidth);
};

export default markerMetrics;
