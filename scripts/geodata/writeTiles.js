import { createHash } from "node:crypto";
import { tiles, tileSets } from "../../server/geodata/geodataSchema.js";
import { prepareInsert } from "./prepareInsert.js";

export const writeTiles = (database, tileRows) => {
  const tileInsert = prepareInsert(database, tiles);
  const hash = createHash("sha256");
  for (const row of tileRows) {
    hash.update(row.data);
    tileInsert.run(row);
  }
  prepareInsert(database, tileSets).run({ version: hash.digest("hex").slice(0, 12) });
};
