import { decodeFix, encodeFix } from "./fix.js";

test("the wire form rounds coordinates to 5 decimals and keeps unknown values null", () => {
  const fix = {
    lat: 37.123456,
    lon: -122.654321,
    accuracyM: 4.5,
    speedMps: null,
    headingDeg: 0,
    at: 1000,
  };
  const encodedFix = encodeFix(3, fix);
  expect(encodedFix).toEqual([3, 37.12346, -122.65432, 4.5, null, 0, 1000]);
  expect(decodeFix(encodedFix)).toEqual({ ...fix, memberIndex: 3, lat: 37.12346, lon: -122.65432 });
});
