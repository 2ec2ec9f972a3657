import { decodeLocationRecord, encodeLocationRecord, RECORD_BYTE_COUNT } from "./locationRecord.js";
import { MemberLocation } from "./MemberLocation.js";

test.each([
  ["no fix and location off", { isEnabled: false }],
  ["a fix at 0, 0", { at: 0, lat: 0, lon: 0, accuracyM: 0, speedMps: 0, headingDeg: 0 }],
  ["an arrival", { hasArrived: true, at: 1799450066784, lat: 37.46375, stopLon: -122.42875 }],
])("a location with %s is decoded as it was encoded", (_name, fields) => {
  const location = { ...new MemberLocation(fields) };
  expect(decodeLocationRecord(encodeLocationRecord(location))).toEqual(location);
});

test("an erased record is decoded as null", () => {
  expect(decodeLocationRecord(Buffer.alloc(RECORD_BYTE_COUNT))).toBeNull();
});
