import geolocation from "./geolocation";

const COORDINATES = { latitude: 37.8, longitude: -122.4, accuracy: 12, speed: 0, heading: NaN };
const getCurrentPosition = jest.fn();
const onPosition = jest.fn();
const onDenied = jest.fn();

const startWatch = () => geolocation.watchPosition({ intervalMs: 1000, onPosition, onDenied });
const resolvePoll = (timestamp = 0) =>
  getCurrentPosition.mock.lastCall[0]({ coords: COORDINATES, timestamp });
const rejectPoll = (code) => getCurrentPosition.mock.lastCall[1]({ code, PERMISSION_DENIED: 1 });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.defineProperty(globalThis, "navigator", {
    value: { geolocation: { getCurrentPosition } },
    configurable: true,
  });
});
afterEach(() => jest.useRealTimers());

test("a stationary position is delivered once per interval and dated by its request", () => {
  const watch = startWatch();
  resolvePoll();
  jest.advanceTimersByTime(1000);
  watch.setIntervalMs(6000);
  resolvePoll();
  jest.advanceTimersByTime(5999);
  expect(getCurrentPosition).toHaveBeenCalledTimes(2);
  jest.advanceTimersByTime(1);
  expect(getCurrentPosition).toHaveBeenCalledTimes(3);

  const position = {
    lat: 37.8,
    lon: -122.4,
    accuracyM: 12,
    speedMps: 0,
    headingDeg: null,
    ageMs: 0,
  };
  expect(onPosition.mock.calls).toEqual([[position], [position]]);
});

test.each([
  ["a slow receiver", 15_000, 15_000, 0],
  ["a suspended tab", 2000, 600_000, 598_000],
  ["a suspended tab with a repeated timestamp", -50_000, 600_000, 600_000],
  ["a timestamp ahead of the device's clock", 90_000, 100, 0],
])(
  "a position has its real age with %s",
  (_, timestampOffsetMs, deliveryDelayMs, expectedAgeMs) => {
    const timestamp = Date.now() + timestampOffsetMs;
    startWatch();
    jest.advanceTimersByTime(deliveryDelayMs);
    resolvePoll(timestamp);
    expect(onPosition.mock.lastCall[0].ageMs).toBe(expectedAgeMs);
  },
);

test("polls never overlap, continue after a timeout and end on a denial", () => {
  startWatch();
  jest.advanceTimersByTime(20_000);
  expect(getCurrentPosition).toHaveBeenCalledTimes(1);
  rejectPoll(3);
  jest.advanceTimersByTime(0);
  expect(getCurrentPosition).toHaveBeenCalledTimes(2);

  rejectPoll(1);
  expect(onDenied).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test("a result that arrives after stop is dropped", () => {
  startWatch().stop();
  resolvePoll();
  expect(onPosition).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
