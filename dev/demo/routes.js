import { computeDestinationPoint, getDistance, getGreatCircleBearing } from "geolib";
import { DEMO_TRIP } from "./demoTrip.js";

/** The distance between consecutive points of a route. */
const STEP_M = 10;
const LAND_CHECK_STEP_COUNT = 5;
const ROTATIONS_DEG = [0, 30, -30, 60, -60, 90, -90, 120, -120, 150, -150, 180];
/** Members cover their routes this many times faster than the speed that they report. */
const TIME_SCALE = 3;
const DEFAULT_STAY_DURATION_S = 180;

const movePosition = (position, distanceM, bearingDeg) => {
  const { latitude, longitude } = computeDestinationPoint(position, distanceM, bearingDeg);
  return { lat: latitude, lon: longitude };
};

/** Returns each point's `{distanceM, bearingDeg}` from the demo destination, nearest first. */
const listOffsets = (waypoints) => {
  const origin = DEMO_TRIP.destination;
  const positions = [origin];
  for (const [lat, lon] of [...waypoints].reverse()) {
    while (getDistance(positions.at(-1), { lat, lon }) > STEP_M) {
      const bearingDeg = getGreatCircleBearing(positions.at(-1), { lat, lon });
      positions.push(movePosition(positions.at(-1), STEP_M, bearingDeg));
    }
  }
  return positions.map((position) => ({
    distanceM: getDistance(origin, position, 0.01),
    bearingDeg: getGreatCircleBearing(origin, position),
  }));
};

/**
 * Returns positions STEP_M apart that end at `destination`, in the shape of `waypoints`. The route
 * is rotated around `destination`, and shortened if needed, so that it stays on land. A destination
 * on water gets the whole route.
 */
export const planRoute = (waypoints, destination, isOnLand) => {
  const offsets = listOffsets(waypoints);
  const getPosition = ({ distanceM, bearingDeg }, rotationDeg) =>
    movePosition(destination, distanceM, bearingDeg + rotationDeg);
  const countLandPoints = (rotationDeg) => {
    const waterIndex = offsets.findIndex(
      (offset, index) =>
        index % LAND_CHECK_STEP_COUNT === 0 && !isOnLand(getPosition(offset, rotationDeg)),
    );
    return waterIndex === -1 ? offsets.length : waterIndex - LAND_CHECK_STEP_COUNT;
  };

  let best = { rotationDeg: 0, pointCount: 0 };
  for (const rotationDeg of ROTATIONS_DEG) {
    const pointCount = countLandPoints(rotationDeg);
    if (pointCount > best.pointCount) best = { rotationDeg, pointCount };
    if (pointCount === offsets.length) break;
  }
  return offsets
    .slice(0, best.pointCount || offsets.length)
    .map((offset) => getPosition(offset, best.rotationDeg))
    .reverse();
};

/**
 * Returns `{lat, lon, speedMps, headingDeg}` at `elapsedS`. The member drives `route`, stays at its
 * end, drives back and starts again, so that the map never stands still.
 */
export const getMotion = (
  route,
  { speedMps, stayDurationS = DEFAULT_STAY_DURATION_S },
  elapsedS,
) => {
  const lastIndex = route.length - 1;
  const stepsPerS = (speedMps * TIME_SCALE) / STEP_M;
  const returnStep = lastIndex + Math.round(stayDurationS * stepsPerS);
  const step = Math.floor(elapsedS * stepsPerS) % (returnStep + lastIndex);
  if (step >= lastIndex && step < returnStep) {
    return { ...route[lastIndex], speedMps: 0, headingDeg: null };
  }
  const [index, direction] = step < lastIndex ? [step, 1] : [lastIndex - (step - returnStep), -1];
  return {
    ...route[index],
    speedMps: speedMps + Math.round(2 * Math.sin(elapsedS / 4)),
    headingDeg: Math.round(getGreatCircleBearing(route[index], route[index + direction])) % 360,
  };
};
