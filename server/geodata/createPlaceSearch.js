import { and, eq, sql } from "drizzle-orm";
import { placeNames, placeNameSearch, places, regions, regionSearch } from "./geodataSchema.js";
import { normalizeSearchText } from "./normalizeSearchText.js";

const MAX_RESULT_COUNT = 8;
/** Exceeds MAX_RESULT_COUNT because several matching names can belong to one place. */
const MAX_CANDIDATE_COUNT = 64;

// These adjust `placeNames.score`, in which 1 is a factor of 10 in population.
const EXACT_NAME_BONUS = 1.5;
const PARTIAL_NAME_PENALTY = 1;
const REGION_QUERY_PENALTY = 1;

const matchExpression = (table, parameterName) =>
  sql`${table} MATCH ${sql.placeholder(parameterName)}`;

/** Matches `words` in any order. The last word may be incomplete. */
const buildWordsExpression = (words) => `${words.map((word) => `"${word}"`).join(" ")}*`;

/** Returns every division of `words` into a name followed or preceded by a region. */
const splitNameAndRegion = (words) =>
  words.slice(1).flatMap((_, index) => {
    const [head, tail] = [words.slice(0, index + 1), words.slice(index + 1)];
    return [
      { nameWords: head, regionWords: tail, penalty: REGION_QUERY_PENALTY },
      { nameWords: tail, regionWords: head, penalty: 3 * REGION_QUERY_PENALTY },
    ];
  });

const prepareNameQueries = (database, condition) => {
  const { placeId, regionId, score } = placeNames;
  return {
    exact: database
      .select({ placeId, regionId, score })
      .from(placeNames)
      .where(and(eq(placeNames.searchText, sql.placeholder("name")), condition))
      .orderBy(placeNames.id)
      .limit(MAX_CANDIDATE_COUNT)
      .prepare(),
    fullText: database
      .select({ placeId, regionId, score })
      .from(placeNameSearch)
      .innerJoin(placeNames, eq(placeNames.id, placeNameSearch.id))
      .where(and(matchExpression(placeNameSearch, "name"), condition))
      .orderBy(placeNameSearch.id)
      .limit(MAX_CANDIDATE_COUNT)
      .prepare(),
  };
};

const adjustScores = (candidates, adjustment) =>
  candidates.map((candidate) => ({ ...candidate, score: candidate.score + adjustment }));

/** Returns `searchPlaces(query)`, which returns `[{name, region, lat, lon}]`, best first. */
export const createPlaceSearch = (database) => {
  const selectRegionIds = () =>
    database
      .select({ id: regionSearch.id })
      .from(regionSearch)
      .where(matchExpression(regionSearch, "region"));
  const regionQuery = selectRegionIds().limit(1).prepare();
  const worldQueries = prepareNameQueries(database);
  const regionalQueries = prepareNameQueries(
    database,
    sql`${placeNames.regionId} IN ${selectRegionIds()}`,
  );
  const placeQuery = database
    .select({ name: places.name, region: regions.name, lat: places.lat, lon: places.lon })
    .from(places)
    .innerJoin(regions, eq(regions.id, sql.placeholder("regionId")))
    .where(eq(places.id, sql.placeholder("placeId")))
    .prepare();

  const findByName = (words) => {
    const { exact, fullText } = worldQueries;
    const name = words.join(" ");
    return [
      ...adjustScores(exact.all({ name }), EXACT_NAME_BONUS),
      ...fullText.all({ name: `^"${name}"*` }),
      ...adjustScores(fullText.all({ name: buildWordsExpression(words) }), -PARTIAL_NAME_PENALTY),
    ];
  };

  const findByNameAndRegion = ({ nameWords, regionWords, penalty }) => {
    const { exact, fullText } = regionalQueries;
    const name = nameWords.join(" ");
    const region = buildWordsExpression(regionWords);
    if (!regionQuery.get({ region })) return [];
    return [
      ...adjustScores(exact.all({ name, region }), EXACT_NAME_BONUS - penalty),
      ...adjustScores(
        fullText.all({ name: `^"${name}"`, region }),
        -PARTIAL_NAME_PENALTY - penalty,
      ),
    ];
  };

  return (query) => {
    const searchText = normalizeSearchText(query);
    if (!searchText) return [];
    const words = searchText.split(" ");
    const candidates = [
      ...findByName(words),
      ...splitNameAndRegion(words).flatMap(findByNameAndRegion),
    ].sort((first, second) => second.score - first.score);
    // A Map keeps each key at the index of its first insertion, which is its best score.
    const regionIdsByPlaceId = new Map(
      candidates.map(({ placeId, regionId }) => [placeId, regionId]),
    );
    return [...regionIdsByPlaceId]
      .slice(0, MAX_RESULT_COUNT)
      .map(([placeId, regionId]) => placeQuery.get({ placeId, regionId }));
  };
};
