import { projectPosition, unprojectPoint, wrapLongitude } from "@common/mercator";

// A camera is `{lat, lon, zoom}`: the position at the center of the map, and the zoom level.
// A viewport is `{width, height, padding: {top, right, bottom, left}}`, in points.

export const WORLD_CAMERA = Object.freeze({ lat: 30, lon: 0, zoom: 2 });
export const MIN_ZOOM = 0;
export const MAX_ZOOM = 19;
/** The zoom level for one position on a street map. */
export const STREET_ZOOM = 16;

const MIN_CONTENT_SIZE = 48;
/** Keeps the camera from alternating between two zoom levels. */
const ZOOM_IN_HYSTERESIS = 0.2;
const MAX_CENTER_DRIFT = 64;

export const clampZoom = (zoom, maxZoom = MAX_ZOOM) => Math.min(Math.max(zoom, MIN_ZOOM), maxZoom);

/** Projects the copy of `position` that is nearest to `camera`, at the camera's zoom level. */
export const projectNearCamera = ({ lat, lon }, camera) =>
  projectPosition({ lat, lon: wrapLongitude(lon, camera.lon) }, camera.zoom);

/** Returns the position that is `x` points right of and `y` points below `position` at `zoom`. */
export const offsetPosition = (position, { x, y }, zoom) => {
  const point = projectPosition(position, zoom);
  return unprojectPoint({ x: point.x + x, y: point.y + y }, zoom);
};

/** Returns the projected rectangle that `camera` shows inside the padding of `viewport`. */
export const getContentBounds = (camera, { width, height, padding }) => {
  const { x, y } = projectPosition(camera, camera.zoom);
  return {
    left: x - width / 2 + padding.left,
    right: x + width / 2 - padding.right,
    top: y - height / 2 + padding.top,
    bottom: y + height / 2 - padding.bottom,
  };
};

export const containsPoint = ({ left, right, top, bottom }, { x, y }) =>
  x >= left && x <= right && y >= top && y <= bottom;

/** Returns the camera that shows `position` at the center of the padded area. */
export const centerCamera = (position, zoom, { padding }) => {
  const offset = { x: (padding.right - padding.left) / 2, y: (padding.bottom - padding.top) / 2 };
  return { ...offsetPosition(position, offset, zoom), zoom };
};

/** The narrowest range omits the widest gap between longitudes, and may cross the antimeridian. */
const getLongitudeRange = (positions) => {
  const longitudes = positions.map(({ lon }) => lon).sort((first, second) => first - second);
  let range = { west: longitudes[0], east: longitudes.at(-1) };
  for (let index = 1; index < longitudes.length; index += 1) {
    const [west, east] = [longitudes[index], longitudes[index - 1] + 360];
    if (east - west < range.east - range.west) range = { west, east };
  }
  return range;
};

/** Returns the center of `positions`, and the fractional zoom level at which they fill `viewport`. */
const measurePositions = (positions, { width, height, padding }) => {
  const { west, east } = getLongitudeRange(positions);
  const latitudes = positions.map(({ lat }) => lat);
  const start = projectPosition({ lat: Math.max(...latitudes), lon: west }, 0);
  const end = projectPosition({ lat: Math.min(...latitudes), lon: east }, 0);
  const scale = Math.min(
    Math.max(width - padding.left - padding.right, MIN_CONTENT_SIZE) / (end.x - start.x),
    Math.max(height - padding.top - padding.bottom, MIN_CONTENT_SIZE) / (end.y - start.y),
  );
  return {
    center: unprojectPoint({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }, 0),
    fillZoom: Math.log2(scale),
  };
};

/** Returns a camera that shows all `positions`. Its zoom is an integer, at which tiles are sharp. */
export const fitCamera = (positions, viewport, maxZoom) => {
  if (positions.length === 0) return WORLD_CAMERA;
  const { center, fillZoom } = measurePositions(positions, viewport);
  return centerCamera(center, clampZoom(Math.floor(fillZoom), maxZoom), viewport);
};

/** Like `fitCamera`, but returns `camera` itself while that still frames `positions` well. */
export const refitCamera = (camera, positions, viewport, maxZoom) => {
  if (positions.length === 0) return camera;
  const { center, fillZoom } = measurePositions(positions, viewport);
  const bounds = getContentBounds(camera, viewport);
  const { x, y } = projectNearCamera(center, camera);
  const drift = Math.hypot(
    x - (bounds.left + bounds.right) / 2,
    y - (bounds.top + bounds.bottom) / 2,
  );
  const isFramed =
    drift <= MAX_CENTER_DRIFT &&
    clampZoom(Math.floor(fillZoom - ZOOM_IN_HYSTERESIS), maxZoom) <= camera.zoom &&
    positions.every((position) => containsPoint(bounds, projectNearCamera(position, camera)));
  return isFramed ? camera : fitCamera(positions, viewport, maxZoom);
};
