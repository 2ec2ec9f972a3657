import fc from "fast-check";
import { containsPoint } from "./camera";
import layoutMarkers from "./layoutMarkers";

const VISIBLE_BOUNDS = { left: 0, right: 260, top: 0, bottom: 400 };
const CENTER = { x: 130, y: 200 };
const MARKER_WIDTH = 54;
const TARGET_SIZE = 44;

/** Returns the layout of `points`, with the position of each drawn marker in `drawnMarkers`. */
const layoutPoints = (points, options) => {
  const markers = points.map((point, id) => ({ id, width: MARKER_WIDTH, ...point }));
  const layout = layoutMarkers({
    markers,
    obstacles: [],
    visibleBounds: VISIBLE_BOUNDS,
    previousOffsetsById: new Map(),
    ...options,
  });
  const hiddenIds = [...layout.groupsById.values()].flatMap((ids) => ids.slice(1));
  const drawnMarkers = markers
    .filter(({ id }) => !hiddenIds.includes(id))
    .map(({ id, x, y }) => {
      const offset = layout.offsetsById.get(id) ?? { x: 0, y: 0 };
      return { id, x: x + offset.x, y: y + offset.y };
    });
  return { ...layout, drawnMarkers, hiddenIds };
};

const listOverlaps = (points) =>
  points.flatMap((point, index) =>
    points
      .slice(0, index)
      .filter((other) => Math.hypot(point.x - other.x, point.y - other.y) < TARGET_SIZE)
      .map((other) => [point, other]),
  );

test("leaves separate markers at their positions", () => {
  const { offsetsById, groupsById } = layoutPoints([
    CENTER,
    { x: 200, y: 200 },
    { x: 130, y: 100 },
  ]);
  expect([offsetsById.size, groupsById.size]).toEqual([0, 0]);
});

test("separates a crew of 8 at one position, and keeps the first marker there", () => {
  const { drawnMarkers } = layoutPoints(Array(8).fill(CENTER));
  expect(drawnMarkers).toHaveLength(8);
  expect(drawnMarkers[0]).toMatchObject(CENTER);
  expect(listOverlaps(drawnMarkers)).toEqual([]);
});

test("moves a marker off the destination pin", () => {
  const { drawnMarkers } = layoutPoints([CENTER], { obstacles: [{ ...CENTER, width: 40 }] });
  expect(listOverlaps([CENTER, ...drawnMarkers])).toEqual([]);
});

test("keeps the offsets through GPS noise", () => {
  const { offsetsById } = layoutPoints(Array(5).fill(CENTER));
  const noisyPoints = [0, 1, -1, 1, -1].map((noise) => ({
    x: CENTER.x + noise,
    y: CENTER.y - noise,
  }));
  expect(layoutPoints(noisyPoints, { previousOffsetsById: offsetsById }).offsetsById).toEqual(
    offsetsById,
  );
});

test("draws or groups each of up to 100 visible markers, in view and without overlap", () => {
  const point = fc.oneof(fc.constant(CENTER), fc.record({ x: fc.nat(260), y: fc.nat(400) }));
  fc.assert(
    fc.property(fc.array(point, { maxLength: 100, size: "max" }), (points) => {
      const { drawnMarkers, hiddenIds } = layoutPoints(points);
      expect(drawnMarkers.length + hiddenIds.length).toBe(points.length);
      expect(drawnMarkers.filter((marker) => !containsPoint(VISIBLE_BOUNDS, marker))).toEqual([]);
      expect(listOverlaps(drawnMarkers)).toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});
