import { range, uniq, uniqBy } from "es-toolkit";
import { sql } from "kysely";
import type { Database } from "../../db/database.ts";
import { normalizeAreaWords } from "./areaNames.ts";
import type { Place } from "./schemas.ts";

const MAX_NAME_WORD_COUNT = 7;

/** Several names of one place can match, so more names are read than places are returned. */
const NAMES_PER_PLACE = 4;

/**
 * Suggests places for any of `phrases`. A phrase is the start of a name, or a name followed by
 * the start of its area: "newport isle of w".
 */
export async function searchPlaceNames(
  db: Database,
  phrases: string[][],
  limit: number,
): Promise<Place[]> {
  const places = [
    ...(await findByPrefix(db, phrases, limit * NAMES_PER_PLACE)),
    ...(await findByNameAndArea(db, phrases, limit * NAMES_PER_PLACE)),
  ].sort((first, second) => second.score - first.score);
  return uniqBy(places, (place) => place.placeId)
    .slice(0, limit)
    .map(({ placeId, label, lat, lng }) => ({ placeId, label, lat, lng }));
}

type ScoredPlace = Place & { score: number };

async function findByPrefix(
  db: Database,
  phrases: string[][],
  limit: number,
): Promise<ScoredPlace[]> {
  const prefixes = uniq(phrases.map((words) => words.join(" ")));
  // "~" sorts after every letter and digit, so the range holds the names that start with prefix.
  const { rows } = await sql<ScoredPlace>`
    SELECT place_id, label, lat, lng, score
    FROM (
      SELECT place_id, search_name,
        CASE search_name WHEN prefix THEN exact_score ELSE prefix_score END AS score
      FROM unnest(${prefixes}::text[]) AS prefix
      JOIN place_names ON search_name >= prefix AND search_name < prefix || '~'
      WHERE min_prefix_length <= length(prefix)
      ORDER BY score DESC, search_name, place_id
      LIMIT ${limit}
    ) AS names
    JOIN places ON id = place_id
    ORDER BY score DESC, search_name, label
  `.execute(db);
  return rows;
}

async function findByNameAndArea(
  db: Database,
  phrases: string[][],
  limit: number,
): Promise<ScoredPlace[]> {
  const splits = phrases.flatMap((words) =>
    range(1, Math.min(words.length, MAX_NAME_WORD_COUNT + 1)).map((index) => ({
      typed_name: words.slice(0, index).join(" "),
      area_words: normalizeAreaWords(words.slice(index)),
    })),
  );
  if (splits.length === 0) return [];
  const { rows } = await sql<ScoredPlace>`
    SELECT place_id, label, lat, lng, exact_score AS score
    FROM json_to_recordset(${JSON.stringify(splits)}) AS split(typed_name text, area_words text[])
    JOIN place_names ON search_name = typed_name
    JOIN places ON id = place_id
    WHERE search_name = ANY(${splits.map((split) => split.typed_name)})
      AND 0 < ALL(SELECT strpos(' ' || search_areas, ' ' || word) FROM unnest(area_words) AS word)
    ORDER BY score DESC, label
    LIMIT ${limit}
  `.execute(db);
  return rows;
}
