const apiPaths = {
  session: "/auth/session",
  account: "/account",
  entitlements: "/entitlements",
  places: "/places",
  trips: "/trips",
  joinTrip: "/trips/join",
  trip: (tripId) => `/trips/${tripId}`,
  closeTrip: (tripId) => `/trips/${tripId}/close`,
  tripCode: (tripId) => `/trips/${tripId}/code`,
  leaveTrip: (tripId) => `/trips/${tripId}/leave`,
  tripMessages: (tripId) => `/trips/${tripId}/messages`,
  memberAction: (tripId, userId, action) => `/trips/${tripId}/members/${userId}/${action}`,
};

export default apiPaths;
