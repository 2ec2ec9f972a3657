const routeNames = Object.freeze({
  HOME: "Home",
  SIGN_IN: "SignIn",
  CREATE_TRIP: "CreateTrip",
  PAYWALL: "Paywall",
  JOIN: "Join",
  SETTINGS: "Settings",
  // These take the parameter `tripId`.
  SHARE: "Share",
  TRIP: "Trip",
  TRIP_DESTINATION: "TripDestination",
  TRIP_HISTORY: "TripHistory",
  // The tabs of TRIP.
  TRIP_MAP: "TripMap",
  TRIP_CREW: "TripCrew",
  TRIP_CHAT: "TripChat",
});

export default routeNames;
