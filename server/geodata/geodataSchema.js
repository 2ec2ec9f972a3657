import { blob, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The highest zoom level with stored tiles. Clients scale those tiles beyond it. */
export const MAX_TILE_ZOOM = 8;

/** One row. `version` is a hash of the tiles, which clients use as a cache key. */
export const tileSets = sqliteTable("tile_sets", { version: text("version").notNull() });

export const tiles = sqliteTable(
  "tiles",
  {
    z: integer("z").notNull(),
    x: integer("x").notNull(),
    y: integer("y").notNull(),
    /** A gzipped Mapbox Vector Tile. */
    data: blob("data", { mode: "buffer" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.z, table.x, table.y] })],
);

export const regions = sqliteTable("regions", {
  id: integer("id").primaryKey(),
  name: text("name").notNull(),
});

export const places = sqliteTable("places", {
  id: integer("id").primaryKey(),
  name: text("name").notNull(),
  lat: real("lat").notNull(),
  lon: real("lon").notNull(),
});

/** One row for each name of a place. `id` ascends as `score` descends, so no query has to sort. */
export const placeNames = sqliteTable("place_names", {
  id: integer("id").primaryKey(),
  searchText: text("search_text").notNull(),
  placeId: integer("place_id").notNull(),
  regionId: integer("region_id").notNull(),
  /** The rank of the place for a query that starts this name. 1 is a factor of 10 in population. */
  score: real("score").notNull(),
  /** The rank of the place for a query that equals this name. */
  exactScore: real("exact_score").notNull(),
  /** Whether this is another name than the one that a result shows, as "Bombay" is for Mumbai. */
  isAlternate: integer("is_alternate", { mode: "boolean" }).notNull(),
});

const defineSearchTable = (name) =>
  sqliteTable(name, { id: integer("rowid"), searchText: text("search_text") });

/** FTS5 indexes, whose `id` is that of `placeNames` and of `regions`. */
export const placeNameSearch = defineSearchTable("place_name_search");
export const regionSearch = defineSearchTable("region_search");

/**
 * The file is generated whole and has no migrations, and drizzle-kit cannot declare FTS5 tables.
 * The `ascii` tokenizer splits normalized text at its spaces only, whatever the script.
 */
export const CREATE_TABLE_STATEMENTS = `
  CREATE TABLE tile_sets (version TEXT NOT NULL);
  CREATE TABLE tiles (
    z INTEGER NOT NULL, x INTEGER NOT NULL, y INTEGER NOT NULL, data BLOB NOT NULL,
    PRIMARY KEY (z, x, y)
  );
  CREATE TABLE regions (id INTEGER PRIMARY KEY, name TEXT NOT NULL);
  CREATE TABLE places (
    id INTEGER PRIMARY KEY, name TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL
  );
  CREATE TABLE place_names (
    id INTEGER PRIMARY KEY, search_text TEXT NOT NULL, place_id INTEGER NOT NULL,
    region_id INTEGER NOT NULL, score REAL NOT NULL, exact_score REAL NOT NULL,
    is_alternate INTEGER NOT NULL
  );
  CREATE VIRTUAL TABLE place_name_search USING fts5 (
    search_text, content = '', columnsize = 0, tokenize = ascii, prefix = '1 2 3'
  );
  CREATE VIRTUAL TABLE region_search USING fts5 (
    search_text, content = '', columnsize = 0, tokenize = ascii
  );
`;

/** Runs after the inserts, which is faster than maintaining the index during them. */
export const CREATE_INDEX_STATEMENT =
  "CREATE INDEX place_names_search_text ON place_names (search_text)";
