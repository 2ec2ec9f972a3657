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

/**
 * Parses a latitude and a longitude in decimal degrees, or in degrees, minutes and seconds, with
 * signs or hemisphere letters. Returns null if `text` is not such a pair. The values may be NaN or
 * out of range.
 */
const parseCoordinates = (text) => {
  const notation = normalizeNotation(text);
  const match = PAIR_PATTERNS.map((pattern) => pattern.exec(notation)).find(Boolean);
  if (!match) return null;
  const angles = match.slice(1);
  if (/[EW]/.test(angles[0]) || LONGITUDE_FIRST_PATTERN.test(text)) angles.reverse();
  if (/[EW]/.test(angles[0]) || /[NS]/.test(angles[1])) return { lat: NaN, lon: NaN };
  return { lat: parseAngle(angles[0]), lon: parseAngle(angles[1]) };
};

export default parseCoordinates;
