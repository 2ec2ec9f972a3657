const TILE_SIZE = 256;
const MAX_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the width of the world at `zoom`, in points. Leaflet and Google Maps share this scale. */
export const getWorldSize = (zoom) => TILE_SIZE * 2 ** zoom;

/** Returns the equivalent of `lon` that is within 180 degrees of `referenceLon`. */
export const wrapLongitude = (lon, referenceLon = 0) =>
  lon - 360 * Math.round((lon - referenceLon) / 360);

/** Returns the Web Mercator position in points from the north-west corner of the world. */
export const projectPosition = ({ lat, lon }, zoom) => {
  const latitude = Math.min(Math.max(lat, -MAX_LATITUDE), MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: (0.5 + lon / 360) * getWorldSize(zoom),
    y: (0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI)) * getWorldSize(zoom),
  };
};

export const unprojectPoint = ({ x, y }, zoom) => ({
  lat: Math.atan(Math.sinh((0.5 - y / getWorldSize(zoom)) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  lon: wrapLongitude((x / getWorldSize(zoom) - 0.5) * 360),
});
