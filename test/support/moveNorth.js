import { earthRadius, toDeg } from "geolib";

/** Returns the `{lat, lon}` that is `distanceM` north of a position. */
const moveNorth = ({ lat, lon }, distanceM) => ({ lat: lat + toDeg(distanceM / earthRadius), lon });

export default moveNorth;
