import { AxiosError } from "axios";
import ApiError from "./ApiError";
import createHttpClient from "./httpClient";

const UNAUTHORIZED_BODY = { error: { code: "unauthorized", message: "The token is invalid" } };

const createClient = (adapter) => {
  const session = { token: "first-token" };
  const callbacks = { onTokenRejected: jest.fn(), onServerTime: jest.fn() };
  const httpClient = createHttpClient({
    serverUrl: "http://127.0.0.1",
    adapter,
    getToken: () => session.token,
    ...callbacks,
  });
  return { httpClient, session, ...callbacks };
};

const createFailingAdapter = (code, response) => async (config) => {
  throw new AxiosError("Request failed", code, config, null, response);
};

test("sends the token with a 10 s timeout, and returns the body and the server's time", async () => {
  const adapter = jest.fn(async () => ({ data: { id: 1 }, headers: { "x-server-time": "1234" } }));
  const { httpClient, onServerTime } = createClient(adapter);

  expect(await httpClient.get("/account")).toEqual({ id: 1 });
  const [{ headers, timeout }] = adapter.mock.calls[0];
  expect([headers.Authorization, timeout]).toEqual(["Bearer first-token", 10_000]);
  expect(onServerTime).toHaveBeenCalledWith(1234);
});

test.each([
  ["request_timeout", "ETIMEDOUT", undefined],
  ["network_unavailable", "ERR_NETWORK", undefined],
  ["service_unavailable", "ERR_BAD_RESPONSE", { status: 502, data: "<h1>Bad Gateway</h1>" }],
  ["trip_full", "ERR_BAD_REQUEST", { status: 409, data: { error: { code: "trip_full" } } }],
])("rejects with the code %s and without the request", async (code, axiosCode, response) => {
  const { httpClient } = createClient(createFailingAdapter(axiosCode, response));

  const error = await httpClient.post("/trips/join", { code: "K7M2QX" }).catch((cause) => cause);
  expect(error).toBeInstanceOf(ApiError);
  expect({ ...error }).toEqual({ name: "ApiError", code });
});

test("reports a rejected token only while it is the current token", async () => {
  const rejectRequest = createFailingAdapter("ERR_BAD_REQUEST", { data: UNAUTHORIZED_BODY });
  const { httpClient, session, onTokenRejected } = createClient((config) => {
    session.token = "second-token";
    return rejectRequest(config);
  });

  await expect(httpClient.get("/account")).rejects.toMatchObject({ code: "unauthorized" });
  expect(onTokenRejected).not.toHaveBeenCalled();
  await expect(httpClient.get("/account")).rejects.toMatchObject({ code: "unauthorized" });
  expect(onTokenRejected).toHaveBeenCalledTimes(1);
});
