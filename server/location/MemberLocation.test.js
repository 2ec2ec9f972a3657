import moveNorth from "../../test/support/moveNorth.js";
import { MemberLocation } from "./MemberLocation.js";

const MINUTE_MS = 60_000;
const JOINED_AT = 0;
const DESTINATION = { lat: 46.5, lon: 8 };

/** Applies fixes that are `distanceM` from the destination, and returns the status after each. */
const listStatuses = (fixes, destination = DESTINATION) => {
  const location = new MemberLocation();
  return fixes.map(({ minute = 0, distanceM = 5000, accuracyM = 5, speedMps = null }) => {
    const at = minute * MINUTE_MS;
    location.applyFix(
      { ...moveNorth(DESTINATION, distanceM), accuracyM, speedMps },
      at,
      destination,
    );
    return location.deriveStatus(at, JOINED_AT);
  });
};

describe("offline", () => {
  test("begins after 3 minutes, counted from joinedAt or the last fix, and overrides arrived", () => {
    const location = new MemberLocation();
    expect(location.deriveStatus(3 * MINUTE_MS, JOINED_AT)).toBe("on_the_way");
    expect(location.deriveStatus(3 * MINUTE_MS + 1, JOINED_AT)).toBe("offline");
    location.applyFix({ ...DESTINATION, accuracyM: 5 }, MINUTE_MS, DESTINATION);
    expect(location.deriveStatus(4 * MINUTE_MS, JOINED_AT)).toBe("arrived");
    expect(location.deriveStatus(4 * MINUTE_MS + 1, JOINED_AT)).toBe("offline");
  });
});

describe("arrived", () => {
  test.each([
    [149, 150, "arrived"],
    [151, 5, "on_the_way"],
    [0, 151, "on_the_way"],
  ])("at %i m with accuracyM %i, the status becomes %s", (distanceM, accuracyM, status) => {
    expect(listStatuses([{ distanceM, accuracyM }])).toEqual([status]);
  });

  test.each([
    [169, 20, "arrived"],
    [171, 20, "on_the_way"],
    [249, 900, "arrived"],
    [251, 900, "on_the_way"],
  ])(
    "after arrival, at %i m with accuracyM %i, the status is %s",
    (distanceM, accuracyM, status) => {
      expect(listStatuses([{ distanceM: 0 }, { distanceM, accuracyM }])).toEqual([
        "arrived",
        status,
      ]);
    },
  );

  test("is never set without a destination", () => {
    expect(listStatuses([{ distanceM: 0 }], null)).toEqual(["on_the_way"]);
  });
});

describe("idle", () => {
  const getFinalStatus = (createFix) =>
    listStatuses([0, 1, 2, 3, 4, 5].map((minute) => ({ minute, ...createFix(minute) }))).at(-1);

  test.each([
    ["0.49 m/s", () => ({ speedMps: 0.49 }), "idle"],
    ["0.5 m/s", () => ({ speedMps: 0.5 }), "on_the_way"],
    [
      "a stop that began in minute 1",
      (minute) => ({ speedMps: minute === 0 ? 3 : 0 }),
      "on_the_way",
    ],
    ["a stop at the destination", () => ({ speedMps: 0, distanceM: 0 }), "arrived"],
    [
      "unknown speed within 25 m",
      (minute) => ({ speedMps: -1, distanceM: 5000 + minute * 4.9 }),
      "idle",
    ],
    [
      "unknown speed beyond 25 m",
      (minute) => ({ speedMps: -1, distanceM: 5000 + minute * 5.1 }),
      "on_the_way",
    ],
    [
      "unknown speed within accuracyM",
      (minute) => ({ accuracyM: 80, distanceM: 5000 + minute * 15 }),
      "idle",
    ],
  ])("after 5 minutes of %s", (_name, createFix, status) => {
    expect(getFinalStatus(createFix)).toBe(status);
  });

  test("two stops at different positions, with a gap between them, are not one stop", () => {
    const firstStop = { speedMps: 0 };
    expect(listStatuses([firstStop, { speedMps: 0, minute: 10, distanceM: 900 }])[1]).toBe(
      "on_the_way",
    );
    expect(listStatuses([firstStop, { speedMps: 0, minute: 10 }])[1]).toBe("idle");
  });
});
