import { find } from "linkifyjs";

const HTTP_URL_PATTERN = /^https?:\/\//i;

/** Splits `text` into `{text, url}` segments. `url` is null except for an http(s) link. */
const splitLinks = (text) => {
  const segments = [];
  let offset = 0;
  for (const { start, end, href } of find(text, "url", { defaultProtocol: "https" })) {
    if (!HTTP_URL_PATTERN.test(href)) continue;
    segments.push(
      { text: text.slice(offset, start), url: null },
      { text: text.slice(start, end), url: href },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), url: null });
  return segments.filter((segment) => segment.text);
};

export default splitLinks;
