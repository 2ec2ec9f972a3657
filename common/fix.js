const roundCoordinate = (degrees) => Math.round(degrees * 1e5) / 1e5;

/** Returns the wire form of `fix`: `[memberIndex, lat, lon, accuracyM, speedMps, headingDeg, at]`. */
export const encodeFix = (memberIndex, { lat, lon, accuracyM, speedMps, headingDeg, at }) => [
  memberIndex,
  roundCoordinate(lat),
  roundCoordinate(lon),
  accuracyM,
  speedMps,
  headingDeg,
  at,
];

export const decodeFix = ([memberIndex, lat, lon, accuracyM, speedMps, headingDeg, at]) => ({
  memberIndex,
  lat,
  lon,
  accuracyM,
  speedMps,
  headingDeg,
  at,
});
