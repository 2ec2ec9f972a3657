import fc from "fast-check";
import { formatCoordinates, InputError, parseDestinationInput } from "./destinationInput";

const MEETING_POINT = { name: "Meeting point", lat: 37.906, lon: -122.545 };

test.each([
  "37.906, -122.545",
  " 37.906 -122.545 ",
  "(37.906,-122.545)",
  "37,906; −122,545",
  "37.906° N, 122.545° W",
  "n37.906 w122.545",
  "122.545 West 37.906 North",
  `37°54'21.6"N 122°32'42.0"W`,
  "37° 54′ 21.6″ N, 122° 32′ 42″ W",
  "N 37° 54.36 W 122° 32.7",
  '{"lat": 37.906, "lng": -122.545}',
  "lon: -122.545 lat: 37.906",
  "37.906，-122.545",
  "GPS: 37.906, -122.545",
  "Let's meet at 37.906, -122.545 at 5 pm",
  "@37.906,-122.545,15z",
  "37°54′21.6″N 122°32′42″W\uFEFF / \uFEFF37.906°N 122.545°W",
  "geo:37.906,-122.545?z=12",
  "waze://?ll=37.906,-122.545&navigate=yes",
  "<https://maps.google.com?q=37.906,-122.545>",
  "maps.google.com?saddr=37.7,-122.4&daddr=37.8,-122.5+to:37.906,-122.545",
  "https://www.openstreetmap.org/directions?route=37.7%2C-122.4%3B37.906%2C-122.545#map=9/37.8/-122.5",
  "https://www.google.com/maps/@37.906,-122.545,15z",
  "google.com/maps?q=37.906,-122.545",
  "https://www.google.com/maps/dir/?api=1&destination=37.906%2C-122.545",
  "https://www.google.com/maps/dir/37.7,-122.4/37.906,-122.545/@37.8,-122.5,12z",
  "Meet here: https://maps.apple.com/?daddr=37.906,-122.545&dirflg=w",
  "https://waze.com/ul?ll=37.906%2C-122.545&navigate=yes",
  "https://www.openstreetmap.org/?mlat=37.906&mlon=-122.545#map=12/37.8/-122.4",
])("parses %s", (text) => {
  expect(parseDestinationInput(text)).toEqual({ destination: MEETING_POINT });
});

test.each([
  "https://www.google.com/maps/place/Caf%C3%A9+Rio/@37.8,-122.4,13z/data=!4m6!8m2!3d37.906!4d-122.545",
  "https://maps.apple.com/?ll=37.906,-122.545&q=Caf%C3%A9%20Rio",
  "https://maps.apple.com/place?coordinate=37.906,-122.545&name=Caf%C3%A9%20Rio",
  "geo:0,0?q=37.906,-122.545(Caf%C3%A9+Rio)",
])("takes the name and the position of the place from %s", (text) => {
  expect(parseDestinationInput(text)).toEqual({
    destination: { ...MEETING_POINT, name: "Café Rio" },
  });
});

test.each([
  ["-122.545, 37.906", InputError.INVALID_COORDINATES],
  ["37.906, 190", InputError.INVALID_COORDINATES],
  ["37°61'N 122°32'W", InputError.INVALID_COORDINATES],
  ["37.9 N 22.5 S", InputError.INVALID_COORDINATES],
  ["40,41678° N, 3,70379° O", InputError.INVALID_COORDINATES],
  ["Meet at 37.906, 122.545 W", InputError.INVALID_COORDINATES],
  ["From 37.701, -122.401 to 37.906, -122.545", InputError.INVALID_COORDINATES],
  ["https://yandex.com/maps/?ll=37.6177%2C55.7558&z=10", InputError.UNSUPPORTED_LINK],
  ["https://maps.app.goo.gl/Ab12Cd", InputError.UNSUPPORTED_LINK],
  ["https://www.google.com/maps/search/pizza/@37.8,-122.4,9z", InputError.UNSUPPORTED_LINK],
  ["https://maps.apple.com/?q=Caf%C3", InputError.UNSUPPORTED_LINK],
])("rejects %s as %s", (text, error) => {
  expect(parseDestinationInput(text)).toEqual({ error });
});

test.each([
  [" mu ", {}],
  ["  St.  Moritz ", { query: "St. Moritz" }],
  ["29 Palms", { query: "29 Palms" }],
  ["Biel/Bienne", { query: "Biel/Bienne" }],
  ["m".repeat(150), { query: "m".repeat(100) }],
])("derives the query of %j", (text, expected) => {
  expect(parseDestinationInput(text)).toEqual(expected);
});

test("parses the coordinates that the app displays", () => {
  const createAngle = (limit) =>
    fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((value) => value / 1e4);
  fc.assert(
    fc.property(createAngle(90), createAngle(180), (lat, lon) => {
      const { destination } = parseDestinationInput(formatCoordinates({ lat, lon }));
      expect(destination).toEqual({ name: "Meeting point", lat, lon });
    }),
    { seed: 1 },
  );
});
