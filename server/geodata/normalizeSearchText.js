/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ς: "σ",
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");
const DOTTED_INITIALS_PATTERN = /\b[a-z](?:\.[a-z]\b)+/g;

export const APOSTROPHE_PATTERN = /['`´‘’ʻʼ]/g;

/**
 * Returns the lowercase words of `text`, without accents or punctuation and joined by single spaces.
 * The index and the queries both use this form, which contains no FTS5 operator.
 */
export const normalizeSearchText = (text) =>
  text
    .replace(APOSTROPHE_PATTERN, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, "")
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(DOTTED_INITIALS_PATTERN, (initials) => initials.replaceAll(".", ""))
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
