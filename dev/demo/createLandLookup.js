import { gunzipSync } from "node:zlib";
import { VectorTile } from "@mapbox/vector-tile";
import Pbf from "pbf";
import { getWorldSize, projectPosition } from "../../common/mercator.js";
import { MAX_TILE_ZOOM } from "../../server/geodata/geodataSchema.js";

const TILE_SIZE = getWorldSize(0);

/** Applies the nonzero winding rule to closed `rings`, as the canvas that draws them does. */
const isInsideRings = (x, y, rings) => {
  let windingNumber = 0;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const [start, end] = [ring[index - 1], ring[index]];
      const direction = Number(end.y > y) - Number(start.y > y);
      if (
        direction !== 0 &&
        x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y)
      ) {
        windingNumber += direction;
      }
    }
  }
  return windingNumber !== 0;
};

/** Returns `isOnLand({lat, lon})`, which reads the basemap's tiles from `openGeodata`'s result. */
const createLandLookup = (geodata) => {
  const featuresByTileKey = new Map();

  const decodeFeatures = (x, y) => {
    const data = geodata.findTile({ z: MAX_TILE_ZOOM, x, y });
    const layer = data && new VectorTile(new Pbf(gunzipSync(data))).layers.land;
    return Array.from({ length: layer?.length ?? 0 }, (_, index) => ({
      extent: layer.extent,
      rings: layer.feature(index).loadGeometry(),
    }));
  };

  return (position) => {
    const point = projectPosition(position, MAX_TILE_ZOOM);
    const [x, y] = [point.x / TILE_SIZE, point.y / TILE_SIZE];
    const [tileX, tileY] = [Math.floor(x), Math.floor(y)];
    const tileKey = `${tileX}/${tileY}`;
    if (!featuresByTileKey.has(tileKey))
      featuresByTileKey.set(tileKey, decodeFeatures(tileX, tileY));
    return featuresByTileKey
      .get(tileKey)
      .some(({ extent, rings }) =>
        isInsideRings((x - tileX) * extent, (y - tileY) * extent, rings),
      );
  };
};

export default createLandLookup;
