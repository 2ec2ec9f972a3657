import { selectDraft, selectUnreadCount } from "@redux/selectors/chatSelectors";
import { selectMembers } from "@redux/selectors/memberSelectors";
import {
  getTripPhase,
  selectLiveTrip,
  selectTripRecordsById,
} from "@redux/selectors/tripSelectors";
import { selectServerTimeOffsetMs } from "@redux/slices/connectionSlice";
import { selectIsLocationPaused } from "@redux/slices/locationSlice";
import { selectIsSignedIn, selectToken, selectUser } from "@redux/slices/sessionSlice";
import { selectSettings } from "@redux/slices/settingsSlice";
import { getOrCreateDeviceKey } from "@redux/thunks/sessionThunks";
import { StorageKey, StoragePrefix } from "@utils/storageKeyNames";
import fixture from "./fixtures/deviceStorage-1.0.0.json";
import createMemoryStorage from "../support/createMemoryStorage.js";
import createTestClient from "../support/createTestClient.js";
import selectChatLines from "../support/selectChatLines.js";

// A fixture is what a release wrote, so it is never edited. A new format adds a new fixture.

afterEach(() => jest.restoreAllMocks());

test("the device storage of release 1.0.0 opens whole", async () => {
  jest.spyOn(Date, "now").mockReturnValue(fixture.capturedAt);
  const { select, services } = await createTestClient({
    serverUrl: "http://127.0.0.1",
    isOnline: false,
    storage: createMemoryStorage(fixture.storage),
    secureStorage: createMemoryStorage(fixture.secureStorage),
  });

  expect(await getOrCreateDeviceKey(services.secureStorage)).toBe(fixture.secureStorage.deviceKey);
  expect(select(selectToken)).toBe(fixture.secureStorage.token);
  expect(select(selectIsSignedIn)).toBe(true);
  expect(select(selectUser)).toMatchObject({ displayName: "Jo", freeTripsUsed: 2 });
  expect(select(selectSettings)).toEqual({ incomingTone: true, haptics: false, gloveMode: true });
  expect(Math.round(select(selectServerTimeOffsetMs) / 60_000)).toBe(10);

  const records = Object.values(select(selectTripRecordsById));
  expect(
    records.map((record) => [record.trip.name, getTripPhase(record), record.access]).sort(),
  ).toEqual([
    ["Coast weekend", "active", "member"],
    ["Convoy", "removed", "removed"],
    ["Festival", "absent", "leaving"],
    ["Ridge loop", "ended", "member"],
  ]);

  const { id: tripId, destination } = select(selectLiveTrip);
  expect(destination).toEqual({ name: "Zürich", lat: 47.36667, lon: 8.55 });
  expect(select(selectMembers, tripId).map(({ displayName }) => displayName)).toEqual([
    "Jo",
    "Ria",
  ]);
  expect(select(selectChatLines, tripId)).toEqual([
    "Read 🚐",
    "Unread",
    "Rejected (failed)",
    "Queued (pending)",
  ]);
  expect(select(selectUnreadCount, tripId)).toBe(1);
  expect(select(selectDraft, tripId)).toBe("Draft");
  expect(select(selectIsLocationPaused, tripId)).toBe(true);
});

test("the newest fixture has every kind of storage key", () => {
  const keyKinds = Object.keys(fixture.storage).map((key) => key.replace(/:.*/, ":"));
  expect(new Set(keyKinds)).toEqual(new Set(Object.values({ ...StorageKey, ...StoragePrefix })));
});
