import * as z from "zod/mini";
import { destinationNameSchema, displayNameSchema, tripNameSchema } from "./fieldSchemas.js";
import { normalizeJoinCode } from "./joinCode.js";
import { DEFAULT_MESSAGE_PAGE_SIZE, MAX_MESSAGE_PAGE_SIZE } from "./limits.js";
import { TRIP_MODES } from "./tripModes.js";
import {
  createIntegerTextSchema,
  createObjectSchema,
  latitudeSchema,
  longitudeSchema,
  uuidSchema,
} from "./valueSchemas.js";

const MODE_NAMES = Object.keys(TRIP_MODES);

const stringSchema = z.string("must be a string");
const deviceKeySchema = stringSchema.check(z.regex(/^[0-9a-f]{64}$/i, "must be 64 hex digits"));
const modeSchema = z.enum(MODE_NAMES, `must be one of ${MODE_NAMES.join(", ")}`);
const seqSchema = createIntegerTextSchema(0, Number.MAX_SAFE_INTEGER);
const destinationSchema = createObjectSchema({
  name: destinationNameSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
});

export const createSessionSchema = createObjectSchema({
  deviceKey: deviceKeySchema,
  displayName: z.nullish(displayNameSchema),
});

export const updateAccountSchema = createObjectSchema({ displayName: displayNameSchema });

export const submitReceiptSchema = createObjectSchema({ receipt: stringSchema });

export const createTripSchema = createObjectSchema({
  clientId: uuidSchema,
  name: tripNameSchema,
  mode: z.nullish(modeSchema),
  destination: z.nullish(destinationSchema),
  displayName: z.nullish(displayNameSchema),
});

/** An absent field is unchanged. `destination: null` clears it; a mode cannot be cleared. */
export const updateTripSchema = createObjectSchema({
  mode: z.nullish(modeSchema),
  destination: z.nullish(destinationSchema),
});

export const joinTripSchema = createObjectSchema({
  code: stringSchema.check(z.overwrite(normalizeJoinCode), z.minLength(1, "must not be empty")),
  displayName: displayNameSchema,
  deviceKey: deviceKeySchema,
});

export const listMessagesSchema = createObjectSchema({
  beforeSeq: z.optional(seqSchema),
  afterSeq: z.optional(seqSchema),
  limit: z._default(createIntegerTextSchema(1, MAX_MESSAGE_PAGE_SIZE), DEFAULT_MESSAGE_PAGE_SIZE),
}).check(
  z.refine(({ beforeSeq, afterSeq }) => beforeSeq === undefined || afterSeq === undefined, {
    path: ["afterSeq"],
    error: "must not be combined with beforeSeq",
  }),
);
