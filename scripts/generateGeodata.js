// Generates the place index and the overview basemap into the file named by GEODATA_PATH.
import { once } from "node:events";
import { existsSync, mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { Worker } from "node:worker_threads";
import Database from "better-sqlite3";
import { drizzle } from "drizzle-orm/better-sqlite3";
import { loadConfig } from "../server/config.js";
import { CREATE_TABLE_STATEMENTS } from "../server/geodata/geodataSchema.js";
import { readPlaces } from "./geodata/readPlaces.js";
import { selectTownLabels } from "./geodata/selectTownLabels.js";
import { writePlaceIndex } from "./geodata/writePlaceIndex.js";
import { writeTiles } from "./geodata/writeTiles.js";

/** Most parsed coordinates are garbage before a young generation of this size is full. */
const WORKER_RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 384 };

const reportProgress = (text) =>
  console.log(`${(performance.now() / 1000).toFixed(1).padStart(6)} s  ${text}`);

const generatePlaces = (database, tileWorker) => {
  reportProgress("[1/4] Reading towns and airports");
  const { towns, airports } = readPlaces();
  tileWorker.postMessage(selectTownLabels(towns));
  reportProgress(`[2/4] Indexing ${towns.length} towns and ${airports.length} airports`);
  database.transaction((transaction) => writePlaceIndex(transaction, [...towns, ...airports]));
};

const generateGeodata = async (outputPath) => {
  console.log(`Generating the place index and the basemap in ${outputPath}`);
  const connection = new Database(":memory:").exec(CREATE_TABLE_STATEMENTS);
  const database = drizzle(connection);
  const tileWorker = new Worker(new URL("geodata/tileWorker.js", import.meta.url), {
    resourceLimits: WORKER_RESOURCE_LIMITS,
  });

  generatePlaces(database, tileWorker);
  reportProgress("[3/4] Tiling coasts, lakes, borders and town names");
  const [tileRows] = await once(tileWorker, "message");
  reportProgress(`[4/4] Storing ${tileRows.length} tiles`);
  database.transaction((transaction) => writeTiles(transaction, tileRows));

  // The rename is atomic, so neither a running server nor --if-missing sees a partial file.
  const contents = connection.serialize();
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(temporaryPath, contents, { flush: true });
  renameSync(temporaryPath, outputPath);
  reportProgress(`Wrote ${Math.round(contents.length / 1e6)} MB`);
};

const { values: options } = parseArgs({ options: { "if-missing": { type: "boolean" } } });
const { geodataPath } = loadConfig(process.env, {
  rootDirectory: path.resolve(import.meta.dirname, ".."),
});
if (!(options["if-missing"] && existsSync(geodataPath))) await generateGeodata(geodataPath);
