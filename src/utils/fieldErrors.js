import { displayNameSchema, tripNameSchema } from "@common/fieldSchemas";
import { JOIN_CODE_LENGTH } from "@common/joinCode";
import { MAX_DISPLAY_NAME_LENGTH, MAX_TRIP_NAME_LENGTH } from "@common/limits";

// Each function returns the text to show beside an invalid field, or null.

const createTextValidator = (schema, maxLength, emptyText) => (text) => {
  if (schema.safeParse(text).success) return null;
  return text.trim() ? `Use ${maxLength} characters or fewer` : emptyText;
};

export const getDisplayNameError = createTextValidator(
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
  "Enter your name",
);

export const getTripNameError = createTextValidator(
  tripNameSchema,
  MAX_TRIP_NAME_LENGTH,
  "Give your trip a name",
);

export const getJoinCodeError = (code) =>
  code.length === JOIN_CODE_LENGTH ? null : `Enter the ${JOIN_CODE_LENGTH}-character code`;
