/** Below this speed, a receiver's heading is noise. */
const MIN_HEADING_SPEED_MPS = 0.5;

// An unknown value is null or NaN in a browser, and -1 on iOS.
const isKnownValue = (value) => Number.isFinite(value) && value >= 0;

/** Converts W3C `GeolocationCoordinates`, which the phone's library also uses, to `loc.fix` fields. */
const convertCoordinates = ({ latitude, longitude, accuracy, speed, heading }) => ({
  lat: latitude,
  lon: longitude,
  accuracyM: Math.ceil(accuracy),
  speedMps: isKnownValue(speed) ? Math.round(speed * 100) / 100 : null,
  headingDeg:
    isKnownValue(heading) && speed >= MIN_HEADING_SPEED_MPS ? Math.round(heading) % 360 : null,
});

export default convertCoordinates;
