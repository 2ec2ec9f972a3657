/** The stored format of a MemberLocation: one big-endian double per field, with NaN for null. */
const FLAG_NAMES = ["isEnabled", "hasArrived"];
const FIELD_NAMES = [
  ...FLAG_NAMES,
  "at",
  "lat",
  "lon",
  "accuracyM",
  "speedMps",
  "headingDeg",
  "stoppedAt",
  "stopLat",
  "stopLon",
];
const FIELD_BYTE_COUNT = Float64Array.BYTES_PER_ELEMENT;

export const RECORD_BYTE_COUNT = FIELD_NAMES.length * FIELD_BYTE_COUNT;

export const encodeLocationRecord = (location) => {
  const record = Buffer.allocUnsafe(RECORD_BYTE_COUNT);
  FIELD_NAMES.forEach((name, index) =>
    record.writeDoubleBE(Number(location[name] ?? NaN), index * FIELD_BYTE_COUNT),
  );
  return record;
};

/** Returns the fields of a MemberLocation, or null if `record` is erased, which is all zeros. */
export const decodeLocationRecord = (record) => {
  if (record.every((byte) => byte === 0)) return null;
  return Object.fromEntries(
    FIELD_NAMES.map((name, index) => {
      const value = record.readDoubleBE(index * FIELD_BYTE_COUNT);
      if (FLAG_NAMES.includes(name)) return [name, value === 1];
      return [name, Number.isNaN(value) ? null : value];
    }),
  );
};
