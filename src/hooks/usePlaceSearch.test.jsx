import { configureStore } from "@reduxjs/toolkit";
import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";
import usePlaceSearch from "./usePlaceSearch";

const MUNICH = { name: "Munich" };
const MUNSTER = { name: "Münster" };

let requests;
let hook;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const enterQuery = (query, durationMs = 300) => {
  hook.rerender(query);
  return advanceTime(durationMs);
};

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  const searchPlaces = (query, signal) =>
    new Promise((resolve, reject) => requests.push({ query, signal, resolve, reject }));
  const store = configureStore({
    reducer: () => null,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: { api: { searchPlaces } } } }),
  });
  hook = renderHook(usePlaceSearch, { wrapper: (props) => <Provider store={store} {...props} /> });
});
afterEach(() => jest.useRealTimers());

test("sends one request, 300 ms after the last change", async () => {
  await enterQuery("mun", 299);
  await enterQuery("muni", 299);
  expect(requests).toEqual([]);
  expect(hook.result.current.isPending).toBe(true);
  await advanceTime(1);
  expect(requests.map(({ query }) => query)).toEqual(["muni"]);
});

test.each(["resolve", "reject"])(
  "keeps newer results when an earlier request calls %s",
  async (methodName) => {
    await enterQuery("mun");
    await enterQuery("muns");
    expect(requests[0].signal.aborted).toBe(true);
    requests[1].resolve([MUNSTER]);
    await advanceTime(0);
    requests[0][methodName]([MUNICH]);
    await advanceTime(1000);
    expect(hook.result.current).toMatchObject({
      places: [MUNSTER],
      isPending: false,
      hasFailed: false,
    });
  },
);

test("keeps the results while the next query is pending, and clears them with the query", async () => {
  await enterQuery("mun");
  requests[0].resolve([MUNICH]);
  await advanceTime(0);
  await enterQuery("muns");
  expect(hook.result.current).toMatchObject({ places: [MUNICH], isPending: true });
  await enterQuery(undefined);
  requests[1].resolve([MUNSTER]);
  await advanceTime(0);
  expect(hook.result.current).toMatchObject({ places: [], isPending: false });
});

test("reports a failure, and repeats the request on retrySearch", async () => {
  await enterQuery("mun");
  requests[0].reject(new Error("Network error"));
  await advanceTime(5000);
  expect(hook.result.current.hasFailed).toBe(true);
  expect(requests).toHaveLength(1);

  act(() => hook.result.current.retrySearch());
  await advanceTime(300);
  requests[1].resolve([MUNICH]);
  await advanceTime(0);
  expect(hook.result.current).toMatchObject({ places: [MUNICH], hasFailed: false });
});
