// Each builder takes a route, `{destination: {lat, lon}, isWalking}`.

/** Uses fixed notation, since route URLs do not accept an exponent such as 1e-7. */
const formatTarget = ({ destination: { lat, lon } }) => `${lat.toFixed(5)},${lon.toFixed(5)}`;
const getTravelMode = ({ isWalking }) => (isWalking ? "walking" : "driving");

export const buildAppleMapsUrl = (baseUrl, route) =>
  `${baseUrl}?daddr=${formatTarget(route)}&dirflg=${route.isWalking ? "w" : "d"}`;

export const buildGoogleMapsUrl = (route) =>
  `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(formatTarget(route))}` +
  `&travelmode=${getTravelMode(route)}&dir_action=navigate`;

export const buildGoogleMapsIosUrl = (route) =>
  `comgooglemaps://?daddr=${formatTarget(route)}&directionsmode=${getTravelMode(route)}`;

/** Waze has no walking routes. */
export const buildWazeUrl = (baseUrl, route) => `${baseUrl}?ll=${formatTarget(route)}&navigate=yes`;
