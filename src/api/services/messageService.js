import apiPaths from "../apiPaths";

const createMessageService = (httpClient) => ({
  listMessages: (tripId, params) => httpClient.get(apiPaths.tripMessages(tripId), { params }),
});

export default createMessageService;
