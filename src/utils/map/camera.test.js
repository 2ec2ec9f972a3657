import fc from "fast-check";
import {
  centerCamera,
  fitCamera,
  getContentBounds,
  projectNearCamera,
  refitCamera,
  WORLD_CAMERA,
} from "./camera";

const VIEWPORT = {
  width: 430,
  height: 780,
  padding: { top: 170, right: 88, bottom: 220, left: 48 },
};
const MAX_FIT_ZOOM = 16;
const SAN_FRANCISCO = { lat: 37.7749, lon: -122.4194 };
const MILL_VALLEY = { lat: 37.906, lon: -122.545 };

const fitPositions = (positions, viewport = VIEWPORT) =>
  fitCamera(positions, viewport, MAX_FIT_ZOOM);

/** Returns the distance in points by which `position` is outside the padded area. */
const getOverflow = (position, camera) => {
  const { left, right, top, bottom } = getContentBounds(camera, VIEWPORT);
  const { x, y } = projectNearCamera(position, camera);
  return Math.max(left - x, x - right, top - y, y - bottom, 0);
};

describe("fitCamera", () => {
  test("shows the world when there is no position", () => {
    expect(fitPositions([])).toBe(WORLD_CAMERA);
  });

  test("centers identical positions in the padded area, at the maximum zoom", () => {
    const camera = fitPositions([SAN_FRANCISCO, SAN_FRANCISCO]);
    const { left, right, top, bottom } = getContentBounds(camera, VIEWPORT);
    expect(camera.zoom).toBe(MAX_FIT_ZOOM);
    expect(projectNearCamera(SAN_FRANCISCO, camera)).toEqual({
      x: expect.closeTo((left + right) / 2),
      y: expect.closeTo((top + bottom) / 2),
    });
  });

  test("fits a crew across the antimeridian at the zoom of one across the prime meridian", () => {
    const fitLongitudes = (...longitudes) =>
      fitPositions(longitudes.map((lon) => ({ lat: -16.8, lon })));
    const camera = fitLongitudes(179.9, -179.9);
    expect(camera.zoom).toBe(fitLongitudes(-0.1, 0.1).zoom);
    expect(Math.abs(camera.lon)).toBeGreaterThan(179.9);
  });

  test("keeps every position inside the padding", () => {
    const position = fc.record({
      lat: fc.double({ min: -80, max: 80, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(fc.array(position, { minLength: 1 }), (positions) => {
        const camera = fitPositions(positions);
        expect(Math.max(...positions.map((item) => getOverflow(item, camera)))).toBeLessThan(0.01);
      }),
      { seed: 1 },
    );
  });

  test("stays near the crew when the padding exceeds the viewport", () => {
    const camera = fitPositions([SAN_FRANCISCO, MILL_VALLEY], { ...VIEWPORT, height: 300 });
    expect(camera).toEqual({
      lat: expect.closeTo(37.8, 0),
      lon: expect.closeTo(-122.5, 0),
      zoom: 8,
    });
  });
});

describe("refitCamera", () => {
  const camera = fitPositions([SAN_FRANCISCO, MILL_VALLEY]);
  const refitTo = (position) =>
    refitCamera(camera, [position, MILL_VALLEY], VIEWPORT, MAX_FIT_ZOOM);

  test("keeps the camera after a small move", () => {
    expect(refitTo({ lat: 37.776, lon: -122.42 })).toBe(camera);
  });

  test("zooms out for a member who leaves the view", () => {
    const sanJose = { lat: 37.34, lon: -121.89 };
    expect(getOverflow(sanJose, camera)).toBeGreaterThan(0);
    expect(getOverflow(sanJose, refitTo(sanJose))).toBe(0);
  });

  test("zooms in as the crew converges", () => {
    expect(refitTo(MILL_VALLEY).zoom).toBe(MAX_FIT_ZOOM);
  });
});

test("centerCamera keeps the position at the center of a viewport without padding", () => {
  const padding = { top: 0, right: 0, bottom: 0, left: 0 };
  expect(centerCamera(MILL_VALLEY, 12, { padding })).toEqual({
    lat: expect.closeTo(MILL_VALLEY.lat, 6),
    lon: expect.closeTo(MILL_VALLEY.lon, 6),
    zoom: 12,
  });
});
