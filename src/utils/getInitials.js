const WORD_PATTERN = /\S+/g;
const LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/gu;
// A flag, or a symbol with its modifiers and zero-width-joined symbols.
const SYMBOL_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|\S(?:\uFE0F|[\u{1F3FB}-\u{1F3FF}]|\u200D\S)*/u;

/**
 * Returns up to two characters for an avatar: "Ria" gives "RI", "Ria van Dam" gives "RD" and
 * "Ria (2)" gives "R2". A `name` with no letter or digit gives its first symbol.
 */
const getInitials = (name) => {
  const words = (name.match(WORD_PATTERN) ?? [])
    .map((word) => word.toUpperCase().match(LETTER_PATTERN))
    .filter(Boolean);
  if (words.length === 0) return name.match(SYMBOL_PATTERN)?.[0] ?? "";
  return (words.length === 1 ? words[0].slice(0, 2) : [words[0][0], words.at(-1)[0]]).join("");
};

export default getInitials;
