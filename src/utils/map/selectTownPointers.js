import { getDistance } from "geolib";
import { offsetPosition, projectNearCamera } from "./camera";

export const MIN_POINTER_ZOOM = 10;
/** Pointers are added until the map names this many towns. */
const MIN_TOWN_COUNT = 3;
const MAX_TOWN_DISTANCE_M = 150_000;
const MIN_SEPARATION_DEG = 45;
/** The distances from the edges of the map that keep a pointer clear of the controls. */
const EDGE_MARGIN = { x: 68, y: 180 };
const MIN_RADIUS = 70;
const POINTER_HEIGHT = 48;

const isWithin = ({ x, y }, maxX, maxY) => Math.abs(x) <= maxX && Math.abs(y) <= maxY;

const getAngleBetween = (firstDeg, secondDeg) =>
  180 - Math.abs(Math.abs(firstDeg - secondDeg) - 180);

/**
 * For a view with hardly any of `towns` in it, returns `[{town, position, bearingDeg, distanceM}]`
 * for the nearest ones outside it. `position` is in the view, in the direction of the town.
 */
const selectTownPointers = (towns, camera, { width, height }) => {
  if (camera.zoom < MIN_POINTER_ZOOM) return [];
  const center = projectNearCamera(camera, camera);
  const offsets = towns.map((town) => {
    const { x, y } = projectNearCamera(town, camera);
    return { town, x: x - center.x, y: y - center.y };
  });
  const pointerCount =
    MIN_TOWN_COUNT - offsets.filter((offset) => isWithin(offset, width / 2, height / 2)).length;
  if (pointerCount <= 0) return [];

  const radiusX = Math.max(width / 2 - EDGE_MARGIN.x, MIN_RADIUS);
  const radiusY = Math.max(height / 2 - EDGE_MARGIN.y, MIN_RADIUS);
  const pointers = [];
  // The controls may cover a town that is above or below the pointers.
  const hiddenOffsets = offsets
    .filter((offset) => !isWithin(offset, width / 2, radiusY + POINTER_HEIGHT))
    .sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y));
  for (const { town, x, y } of hiddenOffsets) {
    const distanceM = getDistance(camera, town);
    if (pointers.length === pointerCount || distanceM > MAX_TOWN_DISTANCE_M) break;
    const bearingDeg = (Math.atan2(x, -y) * 180) / Math.PI;
    const isSeparate = (other) =>
      getAngleBetween(other.bearingDeg, bearingDeg) >= MIN_SEPARATION_DEG;
    if (!pointers.every(isSeparate)) continue;
    const scale = 1 / Math.hypot(x / radiusX, y / radiusY);
    const position = offsetPosition(camera, { x: x * scale, y: y * scale }, camera.zoom);
    pointers.push({ town, position, bearingDeg, distanceM });
  }
  return pointers;
};

export default selectTownPointers;
