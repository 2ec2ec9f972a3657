import fc from "fast-check";
import { TRIP_MODES } from "@common/tripModes";
import createFakeGeolocation from "../../test/support/createFakeGeolocation";
import moveNorth from "../../test/support/moveNorth";
import LocationReporter, { STALL_TIMEOUT_MS } from "./LocationReporter";

const ORIGIN = { lat: 37.8, lon: -122.4 };

const startReporter = (mode = "drive") => {
  const geolocation = createFakeGeolocation();
  const connection = { isOnline: true };
  const sentFixes = [];
  const callbacks = { onPosition: jest.fn(), onStall: jest.fn(), onDenied: jest.fn() };
  const reporter = new LocationReporter({
    geolocation,
    mode,
    send(event) {
      if (connection.isOnline) sentFixes.push({ ...event, sentAt: Date.now() });
      return connection.isOnline;
    },
    ...callbacks,
  });
  reporter.start();
  const emitPosition = (distanceM, fields) =>
    geolocation.emitPosition({ ...moveNorth(ORIGIN, distanceM), ...fields });
  return { reporter, geolocation, connection, sentFixes, emitPosition, ...callbacks };
};

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe.each(Object.entries(TRIP_MODES))("in %s mode", (mode, { intervalMs, distanceM }) => {
  test("a parked device reports once per interval", () => {
    const { sentFixes, emitPosition } = startReporter(mode);
    while (Date.now() <= 3 * intervalMs) {
      emitPosition(0);
      jest.advanceTimersByTime(700);
    }
    expect(sentFixes.map(({ sentAt }) => sentAt / intervalMs)).toEqual([0, 1, 2, 3]);
  });

  test("reaching the distance sends before the interval", () => {
    const { sentFixes, emitPosition } = startReporter(mode);
    emitPosition(0);
    jest.advanceTimersByTime(1000);
    emitPosition(distanceM - 1);
    expect(sentFixes).toHaveLength(1);
    emitPosition(distanceM);
    expect(sentFixes[1]).toMatchObject({ type: "loc.fix", ...moveNorth(ORIGIN, distanceM) });
  });
});

test("a mode change applies on the next position and slows the watch", () => {
  const { reporter, geolocation, sentFixes, emitPosition } = startReporter("drive");
  const [watch] = geolocation.getWatches();
  expect(watch.intervalMs).toBe(1000);
  emitPosition(0);
  jest.advanceTimersByTime(1000);

  reporter.setMode("hike");
  expect(watch.intervalMs).toBe(3000);
  emitPosition(12);
  expect(sentFixes).toHaveLength(2);

  reporter.setMode("free");
  expect(geolocation.getWatches()).toMatchObject([{ intervalMs: 6000 }]);
});

test("a position is not repeated when the watch goes silent", () => {
  const { sentFixes, emitPosition, onStall } = startReporter();
  emitPosition(0);
  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  expect(onStall).not.toHaveBeenCalled();
  jest.advanceTimersByTime(600_000);
  expect(onStall).toHaveBeenCalledTimes(1);
  expect(sentFixes).toHaveLength(1);
});

test("a position from before a stall does not end the stall", () => {
  const { sentFixes, emitPosition, onPosition } = startReporter();
  emitPosition(0, { ageMs: STALL_TIMEOUT_MS });
  expect(onPosition).not.toHaveBeenCalled();
  expect(sentFixes).toEqual([]);
});

test("offline, only the newest position is kept, and it is sent on reconnect with its age", () => {
  const { reporter, connection, sentFixes, emitPosition } = startReporter();
  connection.isOnline = false;
  for (const distanceM of [1000, 3000, 5000]) {
    emitPosition(distanceM);
    jest.advanceTimersByTime(40_000);
  }
  connection.isOnline = true;
  reporter.handleReconnect();
  expect(sentFixes).toMatchObject([{ ...moveNorth(ORIGIN, 5000), ageMs: 40_000 }]);
});

test("a reconnect repeats a fix that the previous connection may have dropped", () => {
  const { reporter, sentFixes, emitPosition } = startReporter("free");
  emitPosition(0, { ageMs: 500 });
  jest.advanceTimersByTime(2000);
  reporter.handleReconnect();
  expect(sentFixes.map(({ ageMs }) => ageMs)).toEqual([500, 2500]);
});

test("a position older than 3 minutes is not sent on reconnect", () => {
  const { reporter, connection, sentFixes, emitPosition } = startReporter();
  connection.isOnline = false;
  emitPosition(0);
  jest.advanceTimersByTime(180_001);
  connection.isOnline = true;
  reporter.handleReconnect();
  expect(sentFixes).toEqual([]);
});

test("setting the device's clock back does not suspend reporting", () => {
  jest.setSystemTime(3_600_000);
  const { sentFixes, emitPosition } = startReporter();
  emitPosition(0);
  jest.setSystemTime(0);
  emitPosition(0);
  expect(sentFixes).toHaveLength(2);
});

test("stop cancels the watch and a scheduled fix", () => {
  const { reporter, geolocation, emitPosition } = startReporter();
  emitPosition(0);
  emitPosition(100);
  reporter.stop();
  expect(geolocation.getWatches()).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

test("a position is not sent if onPosition stops the reporter", () => {
  const { reporter, sentFixes, emitPosition, onPosition } = startReporter();
  onPosition.mockImplementation(() => reporter.stop());
  emitPosition(0);
  expect(sentFixes).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

test("any sequence of events sends at most one fix a second, each the newest with its real age", () => {
  const stepArbitrary = fc.record({
    delayMs: fc.nat(6000),
    distanceM: fc.option(fc.nat(120)),
    isOnline: fc.boolean(),
    mode: fc.constantFrom(...Object.keys(TRIP_MODES)),
  });
  const runSteps = (steps) => {
    const { reporter, connection, sentFixes, emitPosition } = startReporter();
    let obtainedAt = null;
    for (const { delayMs, distanceM, isOnline, mode } of steps) {
      const isReconnect = isOnline && !connection.isOnline;
      const previousFixCount = sentFixes.length;
      connection.isOnline = isOnline;
      reporter.setMode(mode);
      if (distanceM !== null) {
        obtainedAt = Date.now();
        emitPosition(distanceM);
      }
      if (isReconnect) reporter.handleReconnect();
      jest.advanceTimersByTime(delayMs);
      for (const { sentAt, ageMs } of sentFixes.slice(previousFixCount)) {
        expect(sentAt - ageMs).toBe(obtainedAt);
      }
    }
    reporter.stop();
    sentFixes.slice(1).forEach(({ sentAt }, index) => {
      expect(sentAt - sentFixes[index].sentAt).toBeGreaterThanOrEqual(1000);
    });
  };
  fc.assert(fc.property(fc.array(stepArbitrary, { minLength: 20 }), runSteps), { seed: 4 });
});
