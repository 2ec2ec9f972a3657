import * as z from "zod/mini";

export const createObjectSchema = (shape) => z.object(shape, "must be a JSON object");

export const numberSchema = z.number("must be a finite number");

const createRangeSchema = (minimum, maximum) => {
  const message = `must be from ${minimum} to ${maximum}`;
  return numberSchema.check(z.gte(minimum, message), z.lte(maximum, message));
};

/** Parses decimal digits, as found in a query string or an environment variable. */
export const createIntegerTextSchema = (minimum, maximum) => {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return z.pipe(
    z.pipe(z.string(message).check(z.regex(/^\d+$/, message)), z.transform(Number)),
    createRangeSchema(minimum, maximum),
  );
};

export const uuidSchema = z.guid("must be a UUID");
export const latitudeSchema = createRangeSchema(-90, 90);
export const longitudeSchema = createRangeSchema(-180, 180);
