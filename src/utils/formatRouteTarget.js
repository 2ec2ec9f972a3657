/** Returns "lat,lon" in fixed notation, since route URLs do not accept an exponent such as 1e-7. */
const formatRouteTarget = ({ lat, lon }) => `${lat.toFixed(5)},${lon.toFixed(5)}`;

export default formatRouteTarget;
