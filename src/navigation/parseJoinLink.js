import { buildJoinLink, extractJoinCode } from "@common/joinCode";

const APP_LINK_PREFIX = "roamcall://j/";

/** Returns the code in `url`, or null if it is neither an app link nor a join link of `serverUrl`. */
const parseJoinLink = (url, serverUrl) => {
  const isJoinLink = [APP_LINK_PREFIX, buildJoinLink(serverUrl, "")].some(
    (prefix) =>
      url.toLowerCase().startsWith(prefix.toLowerCase()) &&
      /[a-z0-9]/i.test(url.charAt(prefix.length)),
  );
  return isJoinLink ? extractJoinCode(url) : null;
};

export default parseJoinLink;
