import { Throttle } from "./Throttle.js";

let runTimes;
let throttle;

beforeEach(() => {
  jest.useFakeTimers();
  runTimes = [];
  throttle = new Throttle(1000, () => runTimes.push(performance.now()));
});

afterEach(() => jest.useRealTimers());

test("continuous requests run at once, then once per interval, including after the last", () => {
  for (let index = 0; index < 25; index += 1) {
    throttle.request();
    jest.advanceTimersByTime(100);
  }
  jest.runAllTimers();
  expect(runTimes).toEqual([0, 1000, 2000, 3000]);
});

test("later requests join a delayed run and do not postpone it", () => {
  throttle.request(590);
  jest.advanceTimersByTime(300);
  throttle.request(1000);
  jest.runAllTimers();
  expect(runTimes).toEqual([600]);
});

test("cancel discards the pending run", () => {
  throttle.request(100);
  throttle.cancel();
  jest.runAllTimers();
  expect(runTimes).toEqual([]);
});
