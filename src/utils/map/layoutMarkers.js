import { containsPoint } from "./camera";

// A box is `{x, y, width}`: the projected center of an avatar, and the width of its marker.

/** The height of an avatar and its name. */
const BOX_HEIGHT = 72;
/** Space between displaced markers, within which a marker moves without displacing another. */
const GAP = 6;
const MAX_DISPLACEMENT = 140;
/** A displaced marker keeps its offset unless another one is shorter by this distance. */
const OFFSET_HYSTERESIS = 24;

const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

const isVacant = (box, placedBoxes, margin = 0) =>
  placedBoxes.every(
    (other) =>
      Math.abs(box.x - other.x) >= (box.width + other.width) / 2 + margin ||
      Math.abs(box.y - other.y) >= BOX_HEIGHT + margin,
  );

/** Returns the six boxes of `width` that surround `neighbor` in a hexagonal pattern. */
const listAdjacentBoxes = (neighbor, width) => {
  const columnStep = (neighbor.width + width) / 2 + GAP;
  return [1, -1].flatMap((side) =>
    [0, -1, 1].map((row) => ({
      x: neighbor.x + side * (row === 0 ? columnStep : (width + GAP) / 2),
      y: neighbor.y + row * (BOX_HEIGHT + GAP),
      width,
    })),
  );
};

/** A `box` that is inside `visibleBounds` is never displaced out of them. */
const keepsVisibility = (box, displacedBox, visibleBounds) =>
  containsPoint(visibleBounds, displacedBox) || !containsPoint(visibleBounds, box);

const findVacantBox = (box, placedBoxes, visibleBounds, previousOffset) => {
  const neighbors = placedBoxes.filter(
    (other) => getDistance(box, other) <= MAX_DISPLACEMENT + BOX_HEIGHT + other.width + box.width,
  );
  if (isVacant(box, neighbors, previousOffset ? GAP : 0)) return box;

  let best = { box: null, cost: Infinity };
  const considerBox = (candidate, discount = 0) => {
    const distance = getDistance(box, candidate);
    if (distance > MAX_DISPLACEMENT || distance - discount >= best.cost) return;
    if (!keepsVisibility(box, candidate, visibleBounds)) return;
    if (isVacant(candidate, neighbors)) best = { box: candidate, cost: distance - discount };
  };

  if (previousOffset) {
    const { x, y } = previousOffset;
    considerBox({ x: box.x + x, y: box.y + y, width: box.width }, OFFSET_HYSTERESIS);
  }
  for (const neighbor of neighbors) {
    for (const candidate of listAdjacentBoxes(neighbor, box.width)) considerBox(candidate);
  }
  return best.box;
};

const getOffset = (from, to) => ({ x: Math.round(to.x - from.x), y: Math.round(to.y - from.y) });

/**
 * Moves overlapping markers apart, so that each one can be tapped. `markers` are boxes with an `id`,
 * in order of priority, and `obstacles` are boxes that never move.
 *
 * Returns two Maps. `offsetsById` has the offset of each displaced marker. A marker with no room near
 * its position shares the box of a nearby one, and `groupsById` maps the id of that host to the ids
 * of all markers in its box. Passing the last `offsetsById` as `previousOffsetsById` keeps GPS noise
 * from reordering the markers.
 */
const layoutMarkers = ({ markers, obstacles, visibleBounds, previousOffsetsById }) => {
  const placedBoxes = [...obstacles];
  /** In ascending order of priority. */
  const placedMarkers = [];
  const offsetsById = new Map();
  const groupsById = new Map();

  const findHost = (marker) => {
    const hosts = placedMarkers.filter(
      ({ box }) =>
        getDistance(marker, box) <= MAX_DISPLACEMENT && keepsVisibility(marker, box, visibleBounds),
    );
    return hosts.find(({ id }) => groupsById.has(id)) ?? hosts[0];
  };

  for (const marker of markers) {
    const { id } = marker;
    const vacantBox = findVacantBox(
      marker,
      placedBoxes,
      visibleBounds,
      previousOffsetsById.get(id),
    );
    const host = vacantBox ? null : findHost(marker);
    if (host) {
      groupsById.set(host.id, [...(groupsById.get(host.id) ?? [host.id]), id]);
    } else {
      const box = vacantBox ?? marker;
      placedBoxes.push(box);
      placedMarkers.unshift({ id, box });
      if (box !== marker) offsetsById.set(id, getOffset(marker, box));
    }
  }
  return { offsetsById, groupsById };
};

export default layoutMarkers;
