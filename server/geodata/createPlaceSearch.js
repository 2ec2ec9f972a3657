import { and, eq, sql } from "drizzle-orm";
import { placeNames, placeNameSearch, places, regions, regionSearch } from "./geodataSchema.js";
import { listQueryVariants } from "./listQueryVariants.js";
import { normalizeSearchText } from "./normalizeSearchText.js";

const MAX_RESULT_COUNT = 8;
/** Exceeds MAX_RESULT_COUNT because several matching names can belong to one place. */
const MAX_CANDIDATE_COUNT = 64;
/** Further words are ignored, since the time of a search is quadratic in their number. */
const MAX_WORD_COUNT = 8;

// These adjust `placeNames.score`, in which 1 is a factor of 10 in population.
const PARTIAL_NAME_PENALTY = 1;
const TRAILING_REGION_PENALTY = 1;
const LEADING_REGION_PENALTY = 3;
const PARTIAL_REGION_PENALTY = 0.5;
const MAX_ALTERNATE_NAME_DEFICIT = 1.5;

const matchExpression = (table, parameterName) =>
  sql`${table} MATCH ${sql.placeholder(parameterName)}`;

/** Matches `words` in any order. With a `*` appended, the last word may be incomplete. */
const buildWordsExpression = (words) => words.map((word) => `"${word}"`).join(" ");

/** Returns every division of `words` into a name followed or preceded by a region. */
const splitNameAndRegion = (words) =>
  words.slice(1).flatMap((_, index) => {
    const [head, tail] = [words.slice(0, index + 1), words.slice(index + 1)];
    return [
      { nameWords: head, regionWords: tail, isRegionLast: true },
      { nameWords: tail, regionWords: head, isRegionLast: false },
    ];
  });

const prepareNameQueries = (database, condition) => {
  const { placeId, regionId, score, exactScore, isAlternate } = placeNames;
  return {
    exact: database
      .select({ placeId, regionId, score: exactScore, isAlternate })
      .from(placeNames)
      .where(and(eq(placeNames.searchText, sql.placeholder("name")), condition))
      .orderBy(placeNames.id)
      .limit(MAX_CANDIDATE_COUNT)
      .prepare(),
    fullText: database
      .select({ placeId, regionId, score, isAlternate })
      .from(placeNameSearch)
      .innerJoin(placeNames, eq(placeNames.id, placeNameSearch.id))
      .where(and(matchExpression(placeNameSearch, "name"), condition))
      .orderBy(placeNameSearch.id)
      .limit(MAX_CANDIDATE_COUNT)
      .prepare(),
  };
};

const sortByScore = (candidates) => candidates.sort((first, second) => second.score - first.score);

const adjustScores = (candidates, adjustment) =>
  candidates.map((candidate) => ({ ...candidate, score: candidate.score + adjustment }));

/**
 * A result does not show which alternate name matched, as "mill v" does for Rutland, once Mill
 * Village. Such a candidate is kept only if its score is near the best one.
 */
const omitWeakMatches = (sortedCandidates) =>
  sortedCandidates.filter(
    ({ isAlternate, score }) =>
      !isAlternate || sortedCandidates[0].score - score <= MAX_ALTERNATE_NAME_DEFICIT,
  );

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
      ...exact.all({ name }),
      ...fullText.all({ name: `^"${name}"*` }),
      ...adjustScores(
        fullText.all({ name: `${buildWordsExpression(words)}*` }),
        -PARTIAL_NAME_PENALTY,
      ),
    ];
  };

  const findByNameAndRegion = ({ nameWords, regionWords, isRegionLast }) => {
    const { exact, fullText } = regionalQueries;
    const name = nameWords.join(" ");
    const wholeRegion = buildWordsExpression(regionWords);
    // Only the last word of a query can be incomplete.
    const region = isRegionLast ? `${wholeRegion}*` : wholeRegion;
    const penalty = isRegionLast ? TRAILING_REGION_PENALTY : LEADING_REGION_PENALTY;
    if (!regionQuery.get({ region })) return [];
    // After a partial name, one letter is more likely the next word of the name than a region.
    const isInitial = regionWords.join("").length === 1;
    const partialMatches = isInitial ? [] : fullText.all({ name: `^"${name}"`, region });
    return [
      ...adjustScores(exact.all({ name, region: wholeRegion }), -penalty),
      ...adjustScores(exact.all({ name, region }), -PARTIAL_REGION_PENALTY - penalty),
      ...adjustScores(partialMatches, -PARTIAL_NAME_PENALTY - penalty),
    ];
  };

  /** An airport is indexed under one name of its town, so "wien airport" needs "vienna airport". */
  const findAirportsByTown = (words) => {
    if (!words.includes("airport")) return [];
    const name = words.filter((word) => word !== "airport").join(" ");
    const [town] = sortByScore(worldQueries.exact.all({ name }));
    if (!town) return [];
    const townName = normalizeSearchText(placeQuery.get(town).name);
    return worldQueries.exact.all({ name: `${townName} airport` });
  };

  const findPlaces = (searchText) => {
    const words = searchText.split(" ", MAX_WORD_COUNT);
    const candidates = sortByScore([
      ...findByName(words),
      ...splitNameAndRegion(words).flatMap(findByNameAndRegion),
      ...findAirportsByTown(words),
    ]);
    // A Map keeps each key at the index of its first insertion, which is its best score.
    const regionIdsByPlaceId = new Map(
      omitWeakMatches(candidates).map(({ placeId, regionId }) => [placeId, regionId]),
    );
    return [...regionIdsByPlaceId]
      .slice(0, MAX_RESULT_COUNT)
      .map(([placeId, regionId]) => placeQuery.get({ placeId, regionId }));
  };

  return (query) => {
    for (const searchText of listQueryVariants(query)) {
      const results = findPlaces(searchText);
      if (results.length > 0) return results;
    }
    return [];
  };
};
