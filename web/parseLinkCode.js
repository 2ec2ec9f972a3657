import parseCodeInput from "@utils/parseCodeInput";

/** Returns the code in `pathname`, "/" or "/j/CODE", without what a messenger added to the link. */
const parseLinkCode = (pathname) => {
  const [, , segment = ""] = pathname.split("/");
  // No character of a code is ever escaped.
  return parseCodeInput(segment.replace(/%[0-9a-f]{2}/gi, " "));
};

export default parseLinkCode;
