/** An environment variable or a query parameter that is set to the empty string counts as absent. */
export const omitEmptyValues = (record) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value !== ""));
