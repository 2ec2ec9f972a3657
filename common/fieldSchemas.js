import * as z from "zod/mini";
import {
  MAX_DESTINATION_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_PLACE_QUERY_LENGTH,
  MAX_TRIP_NAME_LENGTH,
  MIN_PLACE_QUERY_LENGTH,
} from "./limits.js";
import { countCodePoints } from "./text.js";

// With the `u` flag, this range matches only surrogates that are not part of a pair.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Lone surrogates become U+FFFD, so that the stored UTF-8 text equals the broadcast text. */
const createTextSchema = (minLength, maxLength) =>
  z.string("must be a string").check(
    z.overwrite((text) => text.trim().replace(LONE_SURROGATE_PATTERN, "\uFFFD")),
    z.refine((text) => {
      const length = countCodePoints(text);
      return length >= minLength && length <= maxLength;
    }, `must have ${minLength} to ${maxLength} code points after trimming`),
  );

export const displayNameSchema = createTextSchema(1, MAX_DISPLAY_NAME_LENGTH);
export const tripNameSchema = createTextSchema(1, MAX_TRIP_NAME_LENGTH);
export const destinationNameSchema = createTextSchema(1, MAX_DESTINATION_NAME_LENGTH);
export const messageTextSchema = createTextSchema(1, MAX_MESSAGE_LENGTH);
export const placeQuerySchema = createTextSchema(MIN_PLACE_QUERY_LENGTH, MAX_PLACE_QUERY_LENGTH);
