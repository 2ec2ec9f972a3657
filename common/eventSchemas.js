import * as z from "zod/mini";
import {
  createObjectSchema,
  latitudeSchema,
  longitudeSchema,
  numberSchema,
  uuidSchema,
} from "./valueSchemas.js";

/** `text` is parsed separately, since invalid text is answered with `chat.rejected`, not `error`. */
export const chatSendSchema = createObjectSchema({
  clientId: uuidSchema,
  text: z.optional(z.unknown()),
});

/** A negative `speedMps` or `headingDeg` means unknown, and a negative `ageMs` counts as 0. */
export const locationFixSchema = createObjectSchema({
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracyM: numberSchema.check(z.gte(0, "must not be negative")),
  speedMps: z.nullish(numberSchema),
  headingDeg: z.nullish(numberSchema.check(z.lte(360, "must be at most 360"))),
  ageMs: z.nullish(numberSchema),
});
