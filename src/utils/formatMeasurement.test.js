import { createMeasurementFormatters } from "./formatMeasurement";

test.each([
  ["en-AU", 84, "80 m"],
  ["en-AU", 994, "990 m"],
  ["en-AU", 996, "1.0 km"],
  ["en-AU", 9949, "9.9 km"],
  ["en-AU", 9951, "10 km"],
  ["de-DE", 4600, "4,6 km"],
  ["de", 1_234_000, "1.234 km"],
  ["en-US", 100, "330 ft"],
  ["en-US", 305, "0.2 mi"],
  ["es-US", 16_093, "10 mi"],
  ["zh-Hans-US", 4600, "2.9 mi"],
  ["de-US", 4600, "2,9 mi"],
  ["en-GB", 100, "110 yd"],
  ["en-GB", 4600, "2.9 mi"],
])("in %s, %d meters is %s", (locale, distanceM, expectedText) => {
  expect(createMeasurementFormatters(locale).formatDistance(distanceM)).toBe(expectedText);
});

test.each([
  ["fr-FR", 17.2, "62 km/h"],
  ["en-US", 17.2, "38 mph"],
  ["en-GB", 0, "0 mph"],
])("in %s, %d meters per second is %s", (locale, speedMps, expectedText) => {
  expect(createMeasurementFormatters(locale).formatSpeed(speedMps)).toBe(expectedText);
});

test.each([
  ["de-DE", 999, "500 m", 500],
  ["de-DE", 1000, "1 km", 1000],
  ["de-DE", 49_000, "20 km", 20_000],
  ["en-US", 1500, "2,000 ft", 609.6],
  ["en-GB", 3400, "2 mi", 3218.688],
])("in %s, a scale bar of up to %d meters shows %s", (locale, maxDistanceM, text, distanceM) => {
  const { getScaleDistance } = createMeasurementFormatters(locale);
  expect(getScaleDistance(maxDistanceM)).toEqual({ text, distanceM: expect.closeTo(distanceM) });
});
