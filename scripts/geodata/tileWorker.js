// A worker thread that receives the town labels and replies with the encoded tiles.
import { once } from "node:events";
import { parentPort } from "node:worker_threads";
import { createBorderIndex, createLandIndexes, createTownIndex } from "./createTileIndexes.js";
import { encodeTiles } from "./encodeTiles.js";

const land = await createLandIndexes();
const [townLabels] = await once(parentPort, "message");
parentPort.postMessage(
  encodeTiles({ land, borders: [createBorderIndex()], towns: [createTownIndex(townLabels)] }),
);
