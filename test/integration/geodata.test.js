import fc from "fast-check";
import createLandLookup from "../../dev/demo/createLandLookup.js";
import { openGeodata } from "../../server/geodata/openGeodata.js";

const geodata = openGeodata("data/geodata.sqlite");
const listResults = (query) =>
  geodata.searchPlaces(query).map(({ name, region }) => `${name}, ${region}`);

afterAll(() => geodata.close());

describe("searchPlaces", () => {
  test.each([
    ["mun", "Munich, Bavaria"],
    ["münchen", "Munich, Bavaria"],
    ["ZURICH", "Zürich, Zurich"],
    ["sao p", "São Paulo, São Paulo"],
    ["st moritz", "St. Moritz, Grisons"],
    ["springfield illinois", "Springfield, Illinois"],
    // Prefixes
    ["los a", "Los Angeles, California"],
    ["rio", "Rio de Janeiro"],
    ["garmisch", "Garmisch-Partenkirchen"],
    ["vegas", "Las Vegas, Nevada"],
    // Alternate names and spellings
    ["muenchen", "Munich, Bavaria"],
    ["firen", "Florence, Tuscany"],
    ["bombay", "Mumbai"],
    ["москва", "Moscow, Moscow"],
    ["saint moritz", "St. Moritz"],
    ["val d isere", "Val-d'Isère"],
    ["lodz", "Łódź"],
    ["tromso", "Tromsø"],
    ["s lake tahoe", "South Lake Tahoe"],
    // Regions
    ["paris", "Paris, Île-de-France"],
    ["Paris, TX", "Paris, Texas"],
    ["portland me", "Portland, Maine"],
    ["santa cruz ca", "Santa Cruz, California"],
    ["london ont", "London, Ontario"],
    ["cambridge uk", "Cambridge, England"],
    ["Washington, D.C.", "Washington, District of Columbia"],
    ["illinois springfield", "Springfield, Illinois"],
    ["Mill Valley, California, United States", "Mill Valley, California"],
    ["Prague Czech Republic", "Prague, Prague"],
    ["amsterdam the netherlands", "Amsterdam, North Holland"],
    // Addresses, and regions that the index does not hold
    ["austin tx 78701", "Austin, Texas"],
    ["Bath BA1 1LZ, UK", "Bath, England"],
    ["Newport, Shropshire, England", "Newport, England"],
    ["Miami, Fla.", "Miami, Florida"],
    ["1 Ferry Building, San Francisco, CA 94111", "San Francisco, California"],
    ["Marienplatz 1, 80331 München", "Munich, Bavaria"],
    // Airports
    ["SFO", "San Francisco International Airport"],
    ["heathrow", "London Heathrow Airport"],
    ["munich airport", "Munich Airport"],
    ["sydney airport", "Sydney Kingsford Smith"],
    ["paris cdg", "Charles de Gaulle"],
    ["London Heathrow (LHR)", "London Heathrow Airport"],
    ["jfk terminal 4", "John F Kennedy"],
    ["denver int'l", "Denver International Airport"],
    ["aeropuerto de madrid", "Adolfo Suárez Madrid–Barajas Airport"],
    ["flughafen wien", "Vienna International Airport"],
    ["laguardia", "La Guardia Airport"],
  ])("%s ranks %s first", (query, expected) => {
    expect(listResults(query)[0].slice(0, expected.length)).toBe(expected);
  });

  test.each(["SÃO PAULO", "  sao   paulo ", "Sao-Paulo!", "sa\u0303o paulo", "ｓａｏ ｐａｕｌｏ"])(
    "%j has the results of the plain spelling",
    (query) => {
      expect(listResults(query)).toEqual(listResults("sao paulo"));
    },
  );

  test("lists a city for a part of its alternate name", () => {
    expect(listResults("colog")).toContain("Köln, North Rhine-Westphalia, Germany");
  });

  test("omits a weak match of a former name, which the result would not explain", () => {
    expect(listResults("mill v")[0]).toMatch(/^Mill Valley, California/);
    expect(listResults("mill v").filter((result) => !result.includes("Mill"))).toEqual([]);
  });

  test.each(['"munich', "munich*", "^munich", "(munich)", "-munich", "{munich}:", "munich' --"])(
    "treats the FTS5 syntax in %s as punctuation",
    (query) => {
      expect(listResults(query)).toEqual(listResults("munich"));
    },
  );

  test.each([
    "munich OR berlin",
    "munich NOT berlin",
    "NEAR(munich berlin)",
    "search_text:munich",
    "Pier 39",
    "94111",
    "qqqzzz, Texas, USA",
    "***",
    "🙂🙂🙂",
  ])("finds nothing for %s", (query) => {
    expect(listResults(query)).toEqual([]);
  });

  test("returns at most 8 distinct places for any text", () => {
    const fragment = fc.oneof(
      fc.constantFrom('"', "*", "^", ":", " ", "(", "AND", "san", "de", "a", "\0"),
      fc.string({ unit: "binary", maxLength: 2 }),
    );
    fc.assert(
      fc.property(fc.string({ unit: fragment, maxLength: 20 }), (query) => {
        const results = geodata.searchPlaces(query).map((place) => JSON.stringify(place));
        expect([...new Set(results)].slice(0, 8)).toEqual(results);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe("findTile", () => {
  const isOnLand = createLandLookup(geodata);

  test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
    "the tile of Munich at zoom level %i is under 150 KB",
    (z) => {
      const [x, y] = [136, 88].map((index) => Math.floor(index / 2 ** (8 - z)));
      expect(geodata.findTile({ z, x, y }).length).toBeLessThan(150_000);
    },
  );

  test.each([
    ["Munich", true, 48.137, 11.575],
    ["Angel Island", true, 37.862, -122.431],
    ["Taveuni, west of the antimeridian", true, -16.93, 179.97],
    ["Taveuni, east of the antimeridian", true, -16.82, -179.93],
    ["San Francisco Bay", false, 37.7, -122.3],
    ["Lake Geneva", false, 46.45, 6.55],
    ["Lake Tahoe", false, 39.09, -120.04],
    ["the Atlantic", false, 30, -40],
  ])("%s is on land: %s", (_, expected, lat, lon) => {
    expect(isOnLand({ lat, lon })).toBe(expected);
  });
});
