import apiPaths from "../apiPaths";

const createPlaceService = (httpClient) => ({
  searchPlaces: (query, signal) =>
    httpClient.get(apiPaths.places, { params: { q: query }, signal }),
});

export default createPlaceService;
