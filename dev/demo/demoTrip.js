export const DEMO_TRIP = Object.freeze({
  name: "Coast weekend",
  mode: "drive",
  destination: { name: "Mill Valley", lat: 37.90604, lon: -122.54498 },
});

/** The Presidio, in San Francisco. */
export const DEMO_OWNER_POSITION = Object.freeze({ lat: 37.7989, lon: -122.4662 });

export const DEMO_CREW_PATH = "/dev/demo/crew";
