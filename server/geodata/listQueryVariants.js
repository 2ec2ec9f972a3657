import { MIN_PLACE_QUERY_LENGTH } from "../../common/limits.js";
import { countCodePoints } from "../../common/text.js";
import { normalizeSearchText } from "./normalizeSearchText.js";

/** Bounds the number of variants: a county, a state and a country. */
const MAX_REGION_COUNT = 3;

const EXPANSIONS_BY_WORD = new Map([
  ["n", "north"],
  ["s", "south"],
  ["e", "east"],
  ["w", "west"],
  ["intl", "international"],
]);
const AIRPORT_TRANSLATION_PATTERN =
  /\b(aeroporto?|aeropuerto|flughafen|luchthaven|lotnisko)( d[aeiou]| del)?\b/g;
/** Digits, as in "80331", or the British and Canadian form, as in "ba1 1lz". */
const POSTAL_CODE_PATTERN = /\b(\d{4,}( \d+)?|[a-z]{1,2}\d[a-z\d]? \d[a-z][a-z\d])\b/g;
const UNINDEXED_WORD_PATTERN = /\b(the|terminal( \w\w?)?|t\d)\b/g;
const HOUSE_NUMBER_PATTERN = /\d/;

const simplifySegment = (segment) =>
  normalizeSearchText(segment)
    .replace(AIRPORT_TRANSLATION_PATTERN, "airport")
    .replace(POSTAL_CODE_PATTERN, "")
    .replace(UNINDEXED_WORD_PATTERN, "")
    .split(" ")
    .filter(Boolean)
    .map((word) => EXPANSIONS_BY_WORD.get(word) ?? word)
    .join(" ");

/**
 * Returns normalized forms of `query`, the most literal first. Later ones omit what the index does
 * not hold: a postal code, a terminal, a street before a comma and an unknown region after one.
 */
export const listQueryVariants = (query) => {
  const segments = query
    .split(/[,，、،]/)
    .map(simplifySegment)
    .filter(Boolean);
  const streetIndex = segments.findLastIndex((segment) => HOUSE_NUMBER_PATTERN.test(segment));
  const [name = "", ...regions] = segments.slice(streetIndex + 1);
  const relaxedVariants = [
    segments.join(" "),
    ...regions.slice(0, MAX_REGION_COUNT).map((region) => `${name} ${region}`),
    name,
  ].filter((variant) => countCodePoints(variant) >= MIN_PLACE_QUERY_LENGTH);
  return [...new Set([normalizeSearchText(query), ...relaxedVariants])].filter(Boolean);
};
