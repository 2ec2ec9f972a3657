import { getDistance } from "geolib";
import { loadConfig } from "../../server/config.js";
import { openGeodata } from "../../server/geodata/openGeodata.js";
import createLandLookup from "./createLandLookup.js";
import { DEMO_OWNER_POSITION, DEMO_TRIP } from "./demoTrip.js";
import { PERSONAS } from "./personas.js";
import { getMotion, planRoute } from "./routes.js";

const geodata = openGeodata(loadConfig({}, { rootDirectory: process.cwd() }).geodataPath);
const isOnLand = createLandLookup(geodata);
const listWaterPoints = (route) => route.filter((position) => !isOnLand(position));

afterAll(() => geodata.close());

test("the basemap has the owner on land, and the Bay and the ocean as water", () => {
  const positions = [DEMO_OWNER_POSITION, { lat: 37.84, lon: -122.4 }, { lat: 30, lon: -140 }];
  expect(positions.map(isOnLand)).toEqual([true, false, false]);
});

test("a route from the south is rotated onto land for a destination on a south coast", () => {
  const nice = { lat: 43.703, lon: 7.266 };
  const [{ waypoints }] = PERSONAS;
  expect(listWaterPoints(planRoute(waypoints, nice, () => true))).not.toEqual([]);

  const route = planRoute(waypoints, nice, isOnLand);
  expect(listWaterPoints(route)).toEqual([]);
  expect(getDistance(route[0], nice)).toBeGreaterThan(9000);
  expect(getDistance(route.at(-1), nice)).toBe(0);
});

describe.each(PERSONAS)("$name", (persona) => {
  const route = planRoute(persona.waypoints, DEMO_TRIP.destination, () => true);

  test("has waypoints that stay on land without rotation", () => {
    expect(listWaterPoints(route)).toEqual([]);
  });

  test("arrives within 5 minutes, drives again later and never jumps", () => {
    const motions = Array.from({ length: 1200 }, (_, elapsedS) =>
      getMotion(route, persona, elapsedS),
    );
    const arrivalS = motions.findIndex(({ speedMps }) => speedMps === 0);
    expect(getDistance(motions[arrivalS], DEMO_TRIP.destination)).toBe(0);
    expect(arrivalS).toBeLessThan(300);
    expect(motions.slice(arrivalS).some(({ speedMps }) => speedMps > 0)).toBe(true);
    const stepsM = motions.slice(1).map((motion, index) => getDistance(motions[index], motion));
    expect(Math.max(...stepsM)).toBeLessThan(100);
  });
});
