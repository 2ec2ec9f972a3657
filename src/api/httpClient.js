import axios from "axios";
import { ErrorCode, SERVER_TIME_HEADER } from "@common/protocol";
import { ClientErrorCode } from "@utils/clientErrorCodes";
import ApiError from "./ApiError";

export const REQUEST_TIMEOUT_MS = 10_000;

const toApiError = ({ code, response }) => {
  if (response) {
    // A proxy's error page has no protocol error in its body.
    const protocolError = response.data?.error;
    return protocolError?.code
      ? new ApiError(protocolError.code, protocolError.message)
      : new ApiError(ErrorCode.SERVICE_UNAVAILABLE, `Unexpected HTTP status ${response.status}`);
  }
  return code === "ETIMEDOUT"
    ? new ApiError(ClientErrorCode.REQUEST_TIMEOUT, `No response in ${REQUEST_TIMEOUT_MS} ms`)
    : new ApiError(ClientErrorCode.NETWORK_UNAVAILABLE, `The request failed with code ${code}`);
};

/** Returns an axios instance that resolves to the response body and rejects with an ApiError. */
const createHttpClient = ({ serverUrl, adapter, getToken, onTokenRejected, onServerTime }) => {
  const httpClient = axios.create({
    baseURL: serverUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  const getAuthorization = () => `Bearer ${getToken()}`;

  httpClient.interceptors.request.use((config) => {
    if (getToken()) config.headers.Authorization = getAuthorization();
    return config;
  });
  httpClient.interceptors.response.use(
    ({ data, headers }) => {
      if (headers[SERVER_TIME_HEADER]) onServerTime(Number(headers[SERVER_TIME_HEADER]));
      return data;
    },
    (axiosError) => {
      const error = toApiError(axiosError);
      const usedCurrentToken = axiosError.config?.headers.Authorization === getAuthorization();
      if (error.code === ErrorCode.UNAUTHORIZED && usedCurrentToken) onTokenRejected();
      throw error;
    },
  );
  return httpClient;
};

export default createHttpClient;
