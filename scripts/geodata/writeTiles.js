import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";
import vtPbf from "vt-pbf";
import { tiles, tileSets } from "../../server/geodata/geodataSchema.js";
import { TILE_EXTENT } from "./createTileIndexes.js";
import { prepareInsert } from "./prepareInsert.js";

/** Returns `{z, x, y, sources: [{layerName, index}]}` for each tile that has a feature. */
const listTiles = (indexesByLayerName) => {
  const tilesByKey = new Map();
  for (const [layerName, indexes] of Object.entries(indexesByLayerName)) {
    for (const index of indexes) {
      for (const { z, x, y } of index.tileCoords) {
        if (index.getTileRaw(z, x, y).features.length === 0) continue;
        const key = `${z}/${x}/${y}`;
        if (!tilesByKey.has(key)) tilesByKey.set(key, { z, x, y, sources: [] });
        tilesByKey.get(key).sources.push({ layerName, index });
      }
    }
  }
  return tilesByKey.values();
};

/** `indexesByLayerName` maps each layer of the tiles to an array of geojson-vt indexes. */
export const writeTiles = (database, indexesByLayerName) => {
  const tileInsert = prepareInsert(database, tiles);
  const hash = createHash("sha256");
  for (const { z, x, y, sources } of listTiles(indexesByLayerName)) {
    const layers = {};
    for (const { layerName, index } of sources) {
      const previousFeatures = layers[layerName]?.features ?? [];
      layers[layerName] = { features: previousFeatures.concat(index.getTile(z, x, y).features) };
    }
    const data = gzipSync(vtPbf.fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }));
    hash.update(data);
    tileInsert.run({ z, x, y, data });
  }
  prepareInsert(database, tileSets).run({ version: hash.digest("hex").slice(0, 12) });
};
