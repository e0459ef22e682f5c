import { orderBy, range, uniq, uniqBy } from "es-toolkit";
import { sql } from "kysely";
import type { Database } from "../../db/database.ts";
import { listWordRuns } from "../search/searchWords.ts";
import { findCorrections } from "../search/spelling.ts";
import { normalizeAreaWords } from "./areaNames.ts";
import { LARGE_TOWN_SCORE, MIN_TOWN_SCORE, WHOLE_TOWN_NAME_SCORE } from "./placeNames.ts";
import { MAX_SUGGESTION_COUNT, type Place } from "./schemas.ts";

type ScoredPlace = Place & { score: number };

const MAX_WORD_COUNT = 12;
const MAX_NAME_WORD_COUNT = 6;
const MIN_CORRECTABLE_LENGTH = 3;

/** Several names of one place can match, so more names are read than places are suggested. */
const MAX_NAME_COUNT = 3 * MAX_SUGGESTION_COUNT;

/** Reads `words` as typed, else with one typing error, else as a mention of a town or an area. */
export async function searchPlaceNames(db: Database, words: string[]): Promise<Place[]> {
  const places = await findScoredPlaces(db, words.slice(0, MAX_WORD_COUNT));
  return uniqBy(places, (place) => place.placeId)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ placeId, label, lat, lng }) => ({ placeId, label, lat, lng }));
}

async function findScoredPlaces(db: Database, words: string[]): Promise<ScoredPlace[]> {
  const matches = await findByPhrases(db, [words]);
  const isCorrectable = words.join("").length >= MIN_CORRECTABLE_LENGTH;
  if (!isCorrectable || matches.some((place) => place.score >= MIN_TOWN_SCORE)) return matches;

  const corrections = await findCorrections(db, "places", words);
  const correctedMatches = await findByPhrases(db, [...corrections, [words.join("")]]);
  if (matches.length > 0) {
    // "Leds" is likelier to be Leeds misspelt than the start of the village Ledsham.
    const minScore = WHOLE_TOWN_NAME_SCORE + LARGE_TOWN_SCORE;
    return [...correctedMatches.filter((place) => place.score >= minScore), ...matches];
  }
  if (correctedMatches.length > 0) return correctedMatches;
  const mentionedTowns = await findMentionedTowns(db, words);
  return mentionedTowns.length > 0 ? mentionedTowns : findTownsInArea(db, words);
}

/** A phrase is the start of a name, or a name and the start of its area: "newport isle of w". */
async function findByPhrases(db: Database, phrases: string[][]): Promise<ScoredPlace[]> {
  const prefixMatches = await findByPrefix(db, phrases);
  const areaMatches = await findByNameAndArea(db, phrases);
  return orderBy([...prefixMatches, ...areaMatches], ["score"], ["desc"]);
}

async function findByPrefix(db: Database, phrases: string[][]): Promise<ScoredPlace[]> {
  const prefixes = uniq(phrases.map((words) => words.join(" ")));
  // "~" sorts after every letter and digit, so the range holds the names that start with prefix.
  const { rows } = await sql<ScoredPlace>`
    SELECT place_id, label, lat, lng, score
    FROM (
      SELECT prefix_matches.* FROM unnest(${prefixes}::text[]) AS prefix, LATERAL (
        SELECT place_id, search_name,
          CASE search_name WHEN prefix THEN exact_score ELSE prefix_score END AS score
        FROM place_names
        WHERE search_name >= prefix AND search_name < prefix || '~'
          AND min_prefix_length <= length(prefix)
        ORDER BY score DESC, search_name, place_id
        LIMIT ${MAX_NAME_COUNT}
      ) AS prefix_matches
      ORDER BY score DESC, search_name, place_id
      LIMIT ${MAX_NAME_COUNT}
    ) AS names
    JOIN places ON id = place_id
    ORDER BY score DESC, search_name, label
  `.execute(db);
  return rows;
}

async function findByNameAndArea(db: Database, phrases: string[][]): Promise<ScoredPlace[]> {
  const splits = phrases.flatMap((words) =>
    range(1, Math.min(words.length, MAX_NAME_WORD_COUNT + 1)).map((index) => ({
      typed_name: words.slice(0, index).join(" "),
      area_words: normalizeAreaWords(words.slice(index)),
    })),
  );
  if (splits.length === 0) return [];
  // ANY repeats the join condition, so that the planner knows how few names match.
  const { rows } = await sql<ScoredPlace>`
    SELECT place_id, label, lat, lng, exact_score AS score
    FROM json_to_recordset(${JSON.stringify(splits)}) AS split(typed_name text, area_words text[])
    JOIN place_names ON search_name = typed_name
    JOIN places ON id = place_id
    WHERE search_name = ANY(${uniq(splits.map((split) => split.typed_name))})
      AND 0 < ALL(SELECT strpos(' ' || search_areas, ' ' || word) FROM unnest(area_words) AS word)
    ORDER BY score DESC, label
    LIMIT ${MAX_NAME_COUNT}
  `.execute(db);
  return rows;
}

/** Finds Leeds in "leeds city centre". A name with more words is the stronger evidence. */
function findMentionedTowns(db: Database, words: string[]): Promise<ScoredPlace[]> {
  const names = listWordRuns(words, MAX_NAME_WORD_COUNT).map((run) => run.join(" "));
  return db
    .selectFrom("placeNames")
    .innerJoin("places", "id", "placeId")
    .select(["placeId", "label", "lat", "lng", "exactScore as score"])
    .where("searchName", "in", names)
    .where("exactScore", ">=", WHOLE_TOWN_NAME_SCORE)
    .orderBy(sql`cardinality(string_to_array(search_name, ' '))`, "desc")
    .orderBy("score", "desc")
    .limit(MAX_NAME_COUNT)
    .execute();
}

/** Finds the towns of an island or a council area, such as "anglesey" or "wirral". */
function findTownsInArea(db: Database, words: string[]): Promise<ScoredPlace[]> {
  const area = ` ${normalizeAreaWords(words).join(" ")} `;
  return db
    .selectFrom("places")
    .innerJoin("placeNames", "placeId", "id")
    .select(["placeId", "label", "lat", "lng", "exactScore as score"])
    .where("source", "=", "bundled")
    .where(sql<number>`strpos(' ' || search_areas || ' ', ${area})`, ">", 0)
    .orderBy("score", "desc")
    .limit(MAX_NAME_COUNT)
    .execute();
}
