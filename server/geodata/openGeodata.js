import { existsSync } from "node:fs";
import Database from "better-sqlite3";
import { and, eq, sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/better-sqlite3";
import { createPlaceSearch } from "./createPlaceSearch.js";
import { tiles, tileSets } from "./geodataSchema.js";

/** Opens the generated file read-only. Returns null if `geodataPath` does not exist. */
export const openGeodata = (geodataPath) => {
  if (!existsSync(geodataPath)) return null;
  const connection = new Database(geodataPath, { readonly: true });
  const database = drizzle(connection);
  const tileQuery = database
    .select({ data: tiles.data })
    .from(tiles)
    .where(and(...["z", "x", "y"].map((axis) => eq(tiles[axis], sql.placeholder(axis)))))
    .prepare();

  return {
    tileVersion: database.select().from(tileSets).get().version,
    findTile: (coordinates) => tileQuery.get(coordinates)?.data,
    searchPlaces: createPlaceSearch(database),
    close: () => connection.close(),
  };
};
