import parseCoordinates from "./parseCoordinates";

/** Other providers use the same parameters differently: Yandex's `ll` has the longitude first. */
const SUPPORTED_PROVIDER_PATTERN =
  /^(?:(?:geo|maps|comgooglemaps|waze):|(?:https?:\/\/)?(?:\w+\.)*(?:google|apple|waze|openstreetmap|osm)\.)/i;

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
const GOOGLE_PLACE_PATTERN = new RegExp(`.*!3d${DECIMAL}!4d${DECIMAL}`);
/** The last stop of a route, with its longitude first. */
const GOOGLE_STOP_PATTERN = new RegExp(`.*!2m2!1d${DECIMAL}!2d${DECIMAL}`);
const GEO_URI_PATTERN = new RegExp(`^geo:(?!0,0\\?)${DECIMAL},${DECIMAL}`, "i");
const CAMERA_PATTERN = new RegExp(`(?:/@|[?&]center=|#map=[\\d.]+/)${DECIMAL}[,/]${DECIMAL}`);
const LABEL_PATTERN = /\s*\((.*\p{L}.*)\)$/u;

const ROUTE_PARAMETERS = ["destination", "daddr", "to", "route"];
/** Separates the stops in OpenStreetMap's `route` and in Google's `daddr`. */
const STOP_SEPARATOR_PATTERN = /;| to:/;
const PLACE_PARAMETERS = ["q", "query", "coordinate", "ll"];

const decodeComponent = (text) => {
  const spacedText = text.replace(/\+/g, " ");
  try {
    return decodeURIComponent(spacedText);
  } catch {
    // The link was truncated inside a percent-encoded sequence.
    return spacedText;
  }
};

const captureComponent = (link, pattern) => decodeComponent(pattern.exec(link)?.[1] ?? "");

const getParameter = (link, name) => captureComponent(link, new RegExp(`[?&]${name}=([^&#]*)`));

/** Values may have a prefix, as in "loc:1,2" and "ll.1,2", or a label, as in "1,2(Camp)". */
const parseValue = (value) =>
  parseCoordinates(
    value
      .replace(/^(loc:|ll\.)/, "")
      .replace(LABEL_PATTERN, "")
      .replace(",", ", "),
  );

const matchPosition = (link, pattern) => {
  const match = pattern.exec(decodeComponent(link));
  return match && { lat: Number(match[1]), lon: Number(match[2]) };
};

const getRouteDestination = (link) =>
  ROUTE_PARAMETERS.map((name) =>
    getParameter(link, name).split(STOP_SEPARATOR_PATTERN).at(-1),
  ).find(Boolean) ??
  captureComponent(link.split(/\/@|\/data=|\?/)[0], /\/maps\/dir\/.*?([^/]+)\/?$/);

const parseRouteLink = (link, destination) => {
  const position = parseValue(destination);
  if (position) return position;
  const stop = matchPosition(link, GOOGLE_STOP_PATTERN);
  return stop && { lat: stop.lon, lon: stop.lat, name: destination };
};

/**
 * Returns `{lat, lon, name?}` for a geo: URI or a Google Maps, Apple Maps, Waze or OpenStreetMap link.
 * Returns null for any other link, and for one without its target's coordinates, as a shortened one.
 */
const parseMapLink = (link) => {
  if (!SUPPORTED_PROVIDER_PATTERN.test(link)) return null;
  const routeDestination = getRouteDestination(link);
  if (routeDestination) return parseRouteLink(link, routeDestination);

  const values = [
    getParameter(link, "name"),
    captureComponent(link, /\/maps\/(?:place|search)\/([^/?@]+)/),
    ...PLACE_PARAMETERS.map((name) => getParameter(link, name)),
  ].filter(Boolean);
  const name = values
    .map((value) => (parseValue(value) ? LABEL_PATTERN.exec(value)?.[1] : value))
    .find(Boolean);
  const position =
    matchPosition(link, GOOGLE_PLACE_PATTERN) ??
    values.map(parseValue).find(Boolean) ??
    parseValue(`${getParameter(link, "mlat")},${getParameter(link, "mlon")}`) ??
    matchPosition(link, GEO_URI_PATTERN) ??
    // The camera of a link to a named place can be far from that place.
    (name ? null : matchPosition(link, CAMERA_PATTERN));
  return position && { ...position, name };
};

export default parseMapLink;
