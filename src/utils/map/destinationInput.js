import {
  MAX_DESTINATION_NAME_LENGTH,
  MAX_PLACE_QUERY_LENGTH,
  MIN_PLACE_QUERY_LENGTH,
} from "@common/limits";
import { countCodePoints } from "@common/text";
import parseCoordinates from "./parseCoordinates";
import parseMapLink from "./parseMapLink";

export const DEFAULT_DESTINATION_NAME = "Meeting point";

export const InputError = Object.freeze({
  INVALID_COORDINATES: "invalid_coordinates",
  UNSUPPORTED_LINK: "unsupported_link",
});

/** A shared link often follows the name of its place, and a copied one may have no scheme. */
const LINK_PATTERN = /\b(?:geo:|[a-z]+:\/\/|(?:[a-z]+\.)+[a-z]{2,}[/?])[^\s<>]+/i;

const truncateText = (text, maxLength) => Array.from(text.trim()).slice(0, maxLength).join("");

export const createDestination = ({ name = "", lat, lon }) => ({
  name: truncateText(name, MAX_DESTINATION_NAME_LENGTH) || DEFAULT_DESTINATION_NAME,
  lat: Number(lat.toFixed(5)),
  lon: Number(lon.toFixed(5)),
});

/** Returns text such as "37.9060° N, 122.5450° W". */
export const formatCoordinates = ({ lat, lon }) =>
  `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? "S" : "N"}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? "W" : "E"}`;

/**
 * Returns `{destination}` for coordinates or a map link, `{error}` with an InputError, `{query}` for
 * text to search for, or `{}` if `text` is too short. Coordinates and links never become a query.
 */
export const parseDestinationInput = (text) => {
  const link = LINK_PATTERN.exec(text)?.[0];
  const position = link ? parseMapLink(link) : parseCoordinates(text);
  if (position) {
    return Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180
      ? { destination: createDestination(position) }
      : { error: InputError.INVALID_COORDINATES };
  }
  if (link) return { error: InputError.UNSUPPORTED_LINK };
  const query = truncateText(text.replace(/\s+/g, " "), MAX_PLACE_QUERY_LENGTH);
  return countCodePoints(query) >= MIN_PLACE_QUERY_LENGTH ? { query } : {};
};
