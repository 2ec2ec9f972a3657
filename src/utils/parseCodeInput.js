import { extractJoinCode, JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from "@common/joinCode";

const CODE_WORD_PATTERN = new RegExp(`\\b[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}\\b`, "gi");

const extractCodeCharacters = (text) => extractJoinCode(text).replace(/[^A-Z0-9]/g, "");

/** Ordinary words can consist of code characters, so a digit and then upper case take precedence. */
const findCodeInSentence = (text) => {
  const words = (text.match(CODE_WORD_PATTERN) ?? []).reverse();
  return (
    words.find((word) => /\d/.test(word)) ??
    words.find((word) => word === word.toUpperCase()) ??
    words[0]
  );
};

/**
 * Returns the code field's value after an edit changed its text from `previousCode` to `text`. A
 * pasted code, link or sentence with a code replaces `previousCode`.
 */
const parseCodeInput = (text, previousCode = "") => {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const insertedCode = extractCodeCharacters(insertedText);
  if (insertedCode.length === JOIN_CODE_LENGTH) return insertedCode;
  return (
    findCodeInSentence(insertedText)?.toUpperCase() ??
    extractCodeCharacters(text).slice(0, JOIN_CODE_LENGTH)
  );
};

export default parseCodeInput;
