const KILOMETER = { symbol: "km", speedSymbol: "km/h", lengthM: 1000 };
const MILE = { symbol: "mi", speedSymbol: "mph", lengthM: 1609.344 };

/** A distance uses `shortUnit` while its value is below `shortUnit.limit`. */
const METRIC_UNITS = { longUnit: KILOMETER, shortUnit: { symbol: "m", lengthM: 1, limit: 1000 } };
const US_UNITS = { longUnit: MILE, shortUnit: { symbol: "ft", lengthM: 0.3048, limit: 1000 } };
const UK_UNITS = { longUnit: MILE, shortUnit: { symbol: "yd", lengthM: 0.9144, limit: 500 } };
const UNITS_BY_REGION = { US: US_UNITS, LR: US_UNITS, MM: US_UNITS, GB: UK_UNITS };

const REGION_PATTERN = /^[a-z]+(?:-[A-Z][a-z]{3})?-([A-Z]{2})\b/;
/** Finer steps would show GPS noise. */
const SHORT_DISTANCE_STEP = 10;

/** Returns formatters that use the road units and the number format of `locale`. */
export const createMeasurementFormatters = (locale) => {
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const region = REGION_PATTERN.exec(locale)?.[1];
  const { longUnit, shortUnit } = UNITS_BY_REGION[region] ?? METRIC_UNITS;

  return {
    /** Returns text such as "80 m", "4.6 km" or "16 km". */
    formatDistance(distanceM) {
      const shortValue =
        Math.round(distanceM / shortUnit.lengthM / SHORT_DISTANCE_STEP) * SHORT_DISTANCE_STEP;
      if (shortValue < shortUnit.limit) {
        return `${integerFormat.format(shortValue)} ${shortUnit.symbol}`;
      }
      const value = distanceM / longUnit.lengthM;
      return `${(value < 9.95 ? decimalFormat : integerFormat).format(value)} ${longUnit.symbol}`;
    },
    /** Returns `{distanceM, text}` for a scale bar: 1, 2 or 5 units times a power of ten. */
    getScaleDistance(maxDistanceM) {
      const { symbol, lengthM } = maxDistanceM < longUnit.lengthM ? shortUnit : longUnit;
      const maxValue = maxDistanceM / lengthM;
      const magnitude = 10 ** Math.floor(Math.log10(maxValue));
      const value = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
      return { distanceM: value * lengthM, text: `${integerFormat.format(value)} ${symbol}` };
    },
    /** Returns text such as "62 km/h". */
    formatSpeed: (speedMps) =>
      `${integerFormat.format((speedMps * 3600) / longUnit.lengthM)} ${longUnit.speedSymbol}`,
  };
};

/** These follow the device's locale. */
export const { formatDistance, formatSpeed, getScaleDistance } = createMeasurementFormatters(
  new Intl.NumberFormat().resolvedOptions().locale,
);
