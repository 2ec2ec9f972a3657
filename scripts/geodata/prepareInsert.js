import { getTableColumns, sql } from "drizzle-orm";

/** Returns a prepared statement whose `run(row)` inserts one row into `table`. */
export const prepareInsert = (database, table) =>
  database
    .insert(table)
    .values(
      Object.fromEntries(
        Object.keys(getTableColumns(table)).map((key) => [key, sql.placeholder(key)]),
      ),
    )
    .prepare();
