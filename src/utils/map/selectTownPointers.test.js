import { projectNearCamera } from "./camera";
import selectTownPointers from "./selectTownPointers";

const CAMERA = { lat: 0, lon: 180, zoom: 13 };
const SIZE = { width: 390, height: 780 };
const TOWNS = [
  { name: "Farther north", lat: 0.3, lon: 179.99 },
  { name: "North", lat: 0.1, lon: 180 },
  { name: "East", lat: 0, lon: -179.5 },
  { name: "Too far south", lat: -2, lon: 180 },
];

test("points to the nearest town in each direction", () => {
  const pointers = selectTownPointers(TOWNS, CAMERA, SIZE);
  expect(pointers).toMatchObject([
    { town: { name: "North" }, bearingDeg: expect.closeTo(0), distanceM: 11_132 },
    { town: { name: "East" }, bearingDeg: expect.closeTo(90), distanceM: 55_660 },
  ]);
  const offsetX =
    projectNearCamera(pointers[1].position, CAMERA).x - projectNearCamera(CAMERA, CAMERA).x;
  expect(offsetX).toBeGreaterThan(0);
  expect(offsetX).toBeLessThan(SIZE.width / 2);
});

test("returns no pointer for a view with three towns", () => {
  const visibleTowns = [0, 0.01, 0.02].map((lat) => ({ lat, lon: 180 }));
  expect(selectTownPointers([...TOWNS, ...visibleTowns], CAMERA, SIZE)).toEqual([]);
});
