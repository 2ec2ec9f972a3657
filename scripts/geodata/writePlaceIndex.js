import { sql } from "drizzle-orm";
import {
  CREATE_INDEX_STATEMENT,
  placeNames,
  placeNameSearch,
  places,
  regions,
  regionSearch,
} from "../../server/geodata/geodataSchema.js";
import {
  APOSTROPHE_PATTERN,
  normalizeSearchText,
} from "../../server/geodata/normalizeSearchText.js";
import { prepareInsert } from "./prepareInsert.js";

/**
 * Added to a place's score when a query matches a part or the whole of one of its names. Without
 * them, "sao p" would rank São Petersburgo (Saint Petersburg) beside São Paulo.
 */
const NAME_WEIGHTS = {
  primary: { partial: 0, exact: 1.5 },
  spelling: { partial: -0.3, exact: 1.2 },
  alternate: { partial: -2, exact: 0.5 },
};

const WORD_VARIANTS = {
  saint: "st",
  sankt: "st",
  sint: "st",
  sainte: "ste",
  mount: "mt",
  fort: "ft",
  st: "saint",
  ste: "sainte",
  mt: "mount",
  ft: "fort",
};
const VARIANT_WORD_PATTERN = new RegExp(`\\b(${Object.keys(WORD_VARIANTS).join("|")})\\b`, "g");

/** "St. John's" is also typed as "st john s" and "saint johns". */
const listSpellings = (name) => [
  normalizeSearchText(name).replace(VARIANT_WORD_PATTERN, (word) => WORD_VARIANTS[word]),
  normalizeSearchText(name.replace(APOSTROPHE_PATTERN, " ")),
];

/** "La Guardia" is also written "LaGuardia". */
const joinLeadingParticle = (searchText) => searchText.replace(/^(de|du|la|le|mc) /, "$1");

const getWeightsBySearchText = ({ primaryNames, alternateNames }) => {
  const weights = new Map();
  const addSearchTexts = (searchTexts, weight) => {
    for (const searchText of searchTexts) if (searchText) weights.set(searchText, weight);
  };
  const primarySearchTexts = primaryNames.map(normalizeSearchText);
  addSearchTexts(primarySearchTexts.map(joinLeadingParticle), NAME_WEIGHTS.alternate);
  addSearchTexts(alternateNames.map(normalizeSearchText), NAME_WEIGHTS.alternate);
  addSearchTexts(listSpellings(primaryNames[0]), NAME_WEIGHTS.spelling);
  addSearchTexts(primarySearchTexts, NAME_WEIGHTS.primary);
  return weights;
};

/** Returns a Map from each region object of `placeRecords` to its id. */
const writeRegions = (database, placeRecords) => {
  const inserts = [regions, regionSearch].map((table) => prepareInsert(database, table));
  const uniqueRegions = [...new Set(placeRecords.map(({ region }) => region))];
  uniqueRegions.forEach(({ name, aliases }, id) => {
    const searchText = normalizeSearchText([name, ...aliases].join(" "));
    for (const insert of inserts) insert.run({ id, name, searchText });
  });
  return new Map(uniqueRegions.map((region, id) => [region, id]));
};

export const writePlaceIndex = (database, placeRecords) => {
  const regionIds = writeRegions(database, placeRecords);
  const placeInsert = prepareInsert(database, places);
  const nameRows = [];
  placeRecords.forEach((place, placeId) => {
    placeInsert.run({ id: placeId, name: place.name, lat: place.lat, lon: place.lon });
    const regionId = regionIds.get(place.region);
    for (const [searchText, weights] of getWeightsBySearchText(place)) {
      nameRows.push({
        // SQLite replaces a null id with the next integer.
        id: null,
        searchText,
        placeId,
        regionId,
        score: place.score + weights.partial,
        exactScore: place.score + weights.exact,
        isAlternate: weights === NAME_WEIGHTS.alternate,
      });
    }
  });

  const nameInsert = prepareInsert(database, placeNames);
  nameRows.sort((first, second) => second.score - first.score);
  for (const row of nameRows) nameInsert.run(row);
  database.run(CREATE_INDEX_STATEMENT);

  const { id, searchText } = placeNames;
  database
    .insert(placeNameSearch)
    .select(database.select({ id, searchText }).from(placeNames).orderBy(id))
    .run();
  database.run(sql`INSERT INTO ${placeNameSearch} (${placeNameSearch}) VALUES ('optimize')`);
};
