import { sql } from "drizzle-orm";
import {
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

/** Without it, "sao p" would rank São Petersburgo (Saint Petersburg) beside São Paulo. */
const ALTERNATE_NAME_PENALTY = 1.5;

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

/** "St. John's" is typed as "st johns", "st john s" and "saint johns". */
const listSpellings = (name) => {
  const searchText = normalizeSearchText(name);
  const spacedName = name.replace(APOSTROPHE_PATTERN, " ");
  return [
    searchText,
    searchText.replace(VARIANT_WORD_PATTERN, (word) => WORD_VARIANTS[word]),
    spacedName === name ? searchText : normalizeSearchText(spacedName),
  ];
};

const getScoresBySearchText = ({ primaryNames, alternateNames, score }) => {
  const scores = new Map();
  for (const name of alternateNames) {
    scores.set(normalizeSearchText(name), score - ALTERNATE_NAME_PENALTY);
  }
  for (const name of new Set(primaryNames)) {
    for (const searchText of listSpellings(name)) scores.set(searchText, score);
  }
  scores.delete("");
  return scores;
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
    for (const [searchText, score] of getScoresBySearchText(place)) {
      // SQLite replaces a null id with the next integer.
      nameRows.push({ id: null, searchText, placeId, regionId, score });
    }
  });

  const nameInsert = prepareInsert(database, placeNames);
  nameRows.sort((first, second) => second.score - first.score);
  for (const row of nameRows) nameInsert.run(row);

  const { id, searchText } = placeNames;
  database
    .insert(placeNameSearch)
    .select(database.select({ id, searchText }).from(placeNames).orderBy(id))
    .run();
  database.run(sql`INSERT INTO ${placeNameSearch} (${placeNameSearch}) VALUES ('optimize')`);
};
