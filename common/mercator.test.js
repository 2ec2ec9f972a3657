import fc from "fast-check";
import { projectPosition, unprojectPoint, wrapLongitude } from "./mercator.js";

test("San Francisco is in tile 8/40/98", () => {
  const { x, y } = projectPosition({ lat: 37.77493, lon: -122.41942 }, 8);
  expect([Math.floor(x / 256), Math.floor(y / 256)]).toEqual([40, 98]);
});

test("a pole is clamped to the edge of the world", () => {
  expect(projectPosition({ lat: 90, lon: 0 }, 0).y).toBeCloseTo(0);
});

test("unprojectPoint reverses projectPosition", () => {
  const createDegreesArbitrary = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(
      createDegreesArbitrary(85),
      createDegreesArbitrary(179.9),
      fc.nat(20),
      (lat, lon, zoom) => {
        expect(unprojectPoint(projectPosition({ lat, lon }, zoom), zoom)).toEqual({
          lat: expect.closeTo(lat, 6),
          lon: expect.closeTo(lon, 6),
        });
      },
    ),
    { seed: 1 },
  );
});

test("wrapLongitude crosses the antimeridian toward the reference", () => {
  expect([wrapLongitude(190), wrapLongitude(-179, 179), wrapLongitude(10, 20)]).toEqual([
    -170, 181, 10,
  ]);
});
