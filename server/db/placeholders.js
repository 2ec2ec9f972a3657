import { and, eq, sql } from "drizzle-orm";

/** Returns a placeholder for each name, for the `values` or `set` of a prepared statement. */
export const createPlaceholders = (...names) =>
  Object.fromEntries(names.map((name) => [name, sql.placeholder(name)]));

/** Returns the condition that each named column of `table` equals the placeholder of its name. */
export const matchPlaceholders = (table, ...names) =>
  and(...names.map((name) => eq(table[name], sql.placeholder(name))));

/** Prepares an update of the named columns in the row of `table` with the placeholder `id`. */
export const prepareUpdateById = (orm, table, ...names) =>
  orm
    .update(table)
    .set(createPlaceholders(...names))
    .where(matchPlaceholders(table, "id"))
    .prepare();
