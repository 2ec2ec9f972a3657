import { gzipSync } from "node:zlib";
import vtPbf from "vt-pbf";
import { MAX_TILE_ZOOM } from "../../server/geodata/geodataSchema.js";
import { TILE_EXTENT } from "./createTileIndexes.js";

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
  return [...tilesByKey.values()];
};

/** Many tiles are identical, with only land in them, and each zlib call allocates 256 KB. */
const createTileCompressor = () => {
  const dataByContent = new Map();
  return (tile) => {
    const content = Buffer.from(tile).toString("latin1");
    // The copy is exact in size, where zlib returns a view of a 16 KB buffer.
    if (!dataByContent.has(content)) dataByContent.set(content, new Uint8Array(gzipSync(tile)));
    return dataByContent.get(content);
  };
};

/** A client draws a tile one zoom level above its own, and the last tiles at all higher levels. */
const isDrawn = ({ tags }, tileZoom) =>
  tileZoom === MAX_TILE_ZOOM || (tags.minZoom ?? 0) <= tileZoom + 1;

/** Returns `[{z, x, y, data}]`. `indexesByLayerName` has an array of geojson-vt indexes per layer. */
export const encodeTiles = (indexesByLayerName) => {
  const compressTile = createTileCompressor();
  return listTiles(indexesByLayerName).map(({ z, x, y, sources }) => {
    const layers = {};
    for (const { layerName, index } of sources) {
      const previousFeatures = layers[layerName]?.features ?? [];
      const features = index.getTile(z, x, y).features.filter((feature) => isDrawn(feature, z));
      layers[layerName] = { features: previousFeatures.concat(features) };
    }
    const data = compressTile(vtPbf.fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }));
    return { z, x, y, data };
  });
};
