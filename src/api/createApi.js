import createHttpClient from "./httpClient";
import createAccountService from "./services/accountService";
import createMessageService from "./services/messageService";
import createPlaceService from "./services/placeService";
import createTripService from "./services/tripService";

const createApi = (httpClientOptions) => {
  const httpClient = createHttpClient(httpClientOptions);
  return {
    ...createAccountService(httpClient),
    ...createMessageService(httpClient),
    ...createPlaceService(httpClient),
    ...createTripService(httpClient),
  };
};

export default createApi;
