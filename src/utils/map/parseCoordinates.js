const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Degrees, then optional minutes and seconds. Each unit mark has become a `~`. */
const ANGLE = String.raw`[+-]?${NUMBER}(?:[~ ]+${NUMBER}){0,2}[~ ]*`;
const SEPARATOR = "[,;/ ]*";

/** Each pattern captures the text of the two coordinates. */
const PAIR_PATTERNS = [
  `(${ANGLE}[NSEW])${SEPARATOR}(${ANGLE}[NSEW])`,
  `([NSEW] ?${ANGLE})${SEPARATOR}([NSEW] ?${ANGLE})`,
  `(${ANGLE})[,;/] ?(${ANGLE})`,
  // With only a space between them, both angles must have the same number of parts.
  ...[0, 1, 2].map((partCount) => {
    const angle = `([+-]?${NUMBER}(?:~ ?${NUMBER}){${partCount}}~?)`;
    return `${angle} ${angle}`;
  }),
].map((pattern) => new RegExp(`^${pattern}$`));

/** A decimal pair in other text, as in "Meet at 48.137, 11.576" and "@48.137,11.576,15z". */
const EMBEDDED_PAIR_PATTERN = /(?:^|[ @~])(-?\d+\.\d{3,}) ?, ?(-?\d+\.\d{3,})/;
const PRECISE_NUMBER_PATTERN = /\d\.\d{3}/g;
/** Includes "O", which is east in German and west in Spanish and French. */
const HEMISPHERE_PATTERN = /(?:^|[\d ]|\d~)[NSEWO](?![A-Z])/;
const DEGREES_PATTERN = /\d ?[°º˚]/g;
const INVALID_POSITION = Object.freeze({ lat: NaN, lon: NaN });

const AXIS_LABEL_PATTERN = /"?\b(?:LAT(?:ITUDE)?|LON(?:G|GITUDE)?|LNG)\b[".]? ?[:=]?/g;
const LONGITUDE_FIRST_PATTERN = /^\W*(?:lon|lng)/i;

/** "48,1 11,5" and "48,1,11,5" have decimal commas. "48.1,11" does not. */
const replaceDecimalCommas = (text) =>
  text.includes(".") ? text : text.replace(/(\d+),(\d+)/g, "$1.$2");

const normalizeNotation = (text) =>
  replaceDecimalCommas(text.trim().replace(/[.,;]$/, ""))
    .toUpperCase()
    .replace(AXIS_LABEL_PATTERN, " ")
    .replace(/[−–—]/g, "-")
    .replace(/[，、،]/g, ",")
    .replace(/[\s()[\]{}\u200E\u200F\u202A-\u202E]+/g, " ")
    .replace(/(NORTH|SOUTH|EAST|WEST)\b/g, (direction) => direction[0])
    .replace(/ ?(?:[°º˚'′’‘´"″”“:]|DEG)+/g, "~")
    .replace(/^[~ ]+/, "")
    .trim();

/** Returns NaN unless the parts form a valid sexagesimal angle. */
const parseAngle = (text) => {
  const parts = text.match(/[\d.]+/g).map(Number);
  const [degrees, minutes = 0, seconds = 0] = parts;
  if (minutes >= 60 || seconds > 60 || !parts.slice(0, -1).every(Number.isInteger)) return NaN;
  return (/[-SW]/.test(text) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
};

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

const matchPair = (notation) =>
  PAIR_PATTERNS.map((pattern) => pattern.exec(notation)).find(Boolean);

/** A second pair, or a hemisphere letter outside the pair, would make the match ambiguous. */
const matchEmbeddedPair = (notation) =>
  countMatches(notation, PRECISE_NUMBER_PATTERN) === 2 && !HEMISPHERE_PATTERN.test(notation)
    ? EMBEDDED_PAIR_PATTERN.exec(notation)
    : null;

/**
 * Parses a latitude and a longitude in decimal degrees, or in degrees, minutes and seconds, with
 * signs or hemisphere letters. Returns null if `text` holds no coordinates. The values may be out of
 * range, and are NaN if the notation is invalid or ambiguous.
 */
const parseCoordinates = (text) => {
  const notation = normalizeNotation(text);
  // Wikipedia gives one position in two notations, separated by a slash.
  const match =
    matchPair(notation) ?? matchPair(notation.split(" / ")[0]) ?? matchEmbeddedPair(notation);
  if (!match) {
    const hasAngles =
      countMatches(notation, PRECISE_NUMBER_PATTERN) >= 2 ||
      countMatches(text, DEGREES_PATTERN) >= 2;
    return hasAngles ? INVALID_POSITION : null;
  }
  const angles = match.slice(1);
  if (/[EW]/.test(angles[0]) || LONGITUDE_FIRST_PATTERN.test(text)) angles.reverse();
  if (/[EW]/.test(angles[0]) || /[NS]/.test(angles[1])) return INVALID_POSITION;
  return { lat: parseAngle(angles[0]), lon: parseAngle(angles[1]) };
};

export default parseCoordinates;
