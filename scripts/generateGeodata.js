// Generates the place index and the overview basemap into the file named by GEODATA_PATH.
import { existsSync, mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import Database from "better-sqlite3";
import { drizzle } from "drizzle-orm/better-sqlite3";
import { loadConfig } from "../server/config.js";
import { CREATE_TABLE_STATEMENTS } from "../server/geodata/geodataSchema.js";
import {
  createBorderIndex,
  createLandIndexes,
  createTownIndex,
} from "./geodata/createTileIndexes.js";
import { readPlaces } from "./geodata/readPlaces.js";
import { writePlaceIndex } from "./geodata/writePlaceIndex.js";
import { writeTiles } from "./geodata/writeTiles.js";

const STEP_COUNT = 5;
let stepNumber = 0;

const formatElapsedTime = (startTime) => `${((performance.now() - startTime) / 1000).toFixed(1)} s`;

const runStep = async (description, performStep) => {
  stepNumber += 1;
  process.stdout.write(`  [${stepNumber}/${STEP_COUNT}] ${description}... `);
  const startTime = performance.now();
  const result = await performStep();
  console.log(formatElapsedTime(startTime));
  return result;
};

/** Returns the tile index of the town labels, after which the places can be garbage-collected. */
const generatePlaces = async (database) => {
  const { towns, airports } = await runStep("Reading towns and airports", readPlaces);
  await runStep("Indexing place names", () =>
    database.transaction((transaction) => writePlaceIndex(transaction, [...towns, ...airports])),
  );
  return runStep("Selecting town labels", () => createTownIndex(towns));
};

const generateGeodata = async (outputPath) => {
  console.log(`Generating the place index and the basemap in ${outputPath}`);
  const startTime = performance.now();
  const connection = new Database(":memory:").exec(CREATE_TABLE_STATEMENTS);
  const database = drizzle(connection);

  const townIndex = await generatePlaces(database);
  const land = await runStep("Tiling coasts and lakes", createLandIndexes);
  await runStep("Encoding tiles", () =>
    database.transaction((transaction) =>
      writeTiles(transaction, { land, borders: [createBorderIndex()], towns: [townIndex] }),
    ),
  );

  // The rename is atomic, so neither a running server nor --if-missing sees a partial file.
  const contents = connection.serialize();
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(temporaryPath, contents, { flush: true });
  renameSync(temporaryPath, outputPath);
  console.log(`Wrote ${Math.round(contents.length / 1e6)} MB in ${formatElapsedTime(startTime)}`);
};

const { values: options } = parseArgs({ options: { "if-missing": { type: "boolean" } } });
const { geodataPath } = loadConfig(process.env, {
  rootDirectory: path.resolve(import.meta.dirname, ".."),
});
if (!(options["if-missing"] && existsSync(geodataPath))) await generateGeodata(geodataPath);
