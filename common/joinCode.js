export const JOIN_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";
export const JOIN_CODE_LENGTH = 6;

// White space, ASCII and Unicode hyphens, and the zero-width characters that messengers insert.
const SEPARATOR_PATTERN = /[\s\u00AD\u200B-\u2015\u2060\u2212-]/g;
const JOIN_LINK_PATTERN = /\/j\/([a-z0-9-]+)/i;

export const normalizeJoinCode = (code) =>
  code.normalize("NFKC").replace(SEPARATOR_PATTERN, "").toUpperCase();

/** Returns the normalized code in `text`, which is a code or any text that contains a join link. */
export const extractJoinCode = (text) =>
  normalizeJoinCode(JOIN_LINK_PATTERN.exec(text)?.[1] ?? text);

export const buildJoinLink = (serverUrl, code) => `${serverUrl}/j/${code}`;
