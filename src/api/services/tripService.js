import apiPaths from "../apiPaths";

const createTripService = (httpClient) => ({
  listTrips: () => httpClient.get(apiPaths.trips),
  getTrip: (tripId) => httpClient.get(apiPaths.trip(tripId)),
  createTrip: (body) => httpClient.post(apiPaths.trips, body),
  updateTrip: (tripId, changes) => httpClient.patch(apiPaths.trip(tripId), changes),
  closeTrip: (tripId) => httpClient.post(apiPaths.closeTrip(tripId)),
  replaceTripCode: (tripId) => httpClient.post(apiPaths.tripCode(tripId)),
  joinTrip: (body) => httpClient.post(apiPaths.joinTrip, body),
  leaveTrip: (tripId) => httpClient.post(apiPaths.leaveTrip(tripId)),
  moderateMember: (tripId, userId, action) =>
    httpClient.post(apiPaths.memberAction(tripId, userId, action)),
});

export default createTripService;
