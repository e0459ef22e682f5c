import { uniq, uniqBy } from "es-toolkit";
import { sql } from "kysely";
import type { Database } from "../../db/database.ts";
import { findCorrections } from "../search/spelling.ts";
import { selectPractices, type AgeGroup } from "./repository.ts";
import type { Practice } from "./schemas.ts";
import { buildTermQuery, joinAdjacentWords, splitNameWords } from "./searchTerms.ts";

const MAX_RESULT_COUNT = 20;

/** Bounds the ranking work for a query such as "clinic", which thousands of names contain. */
const MAX_CANDIDATE_COUNT = 100;

/**
 * Returns the open practices whose name starts with `text`, then those that contain its words.
 * One typing error is corrected only when nothing matches as typed.
 */
export async function searchPractices(
  db: Database,
  text: string,
  ageGroup: AgeGroup,
): Promise<Practice[]> {
  const words = splitNameWords(text);
  const searchName = words.join("");
  if (searchName.length < 2) return [];

  const prefixMatches = await findByNamePrefix(db, searchName, ageGroup);
  if (prefixMatches.length === MAX_RESULT_COUNT) return prefixMatches;

  // Joining the first two words makes "my dentist leeds" equal to "mydentist leeds".
  const joinedPhrases = joinAdjacentWords(words);
  const wordMatches = await findByWords(db, [words, ...joinedPhrases.slice(0, 1)], ageGroup);
  const matches = uniqBy([...prefixMatches, ...wordMatches], (practice) => practice.id);
  if (matches.length > 0) return matches.slice(0, MAX_RESULT_COUNT);

  const phrases = [...(await findCorrections(db, "practices", words)), ...joinedPhrases.slice(1)];
  return phrases.length > 0 ? findByWords(db, phrases, ageGroup) : [];
}

function findByNamePrefix(db: Database, prefix: string, ageGroup: AgeGroup): Promise<Practice[]> {
  return selectPractices(db, ageGroup)
    .where(sql<boolean>`is_open AND search_name ^@ ${prefix}`)
    .orderBy("searchName")
    .orderBy("id")
    .limit(MAX_RESULT_COUNT)
    .execute();
}

function findByWords(db: Database, phrases: string[][], ageGroup: AgeGroup): Promise<Practice[]> {
  const leadingTexts = uniq(
    phrases.flatMap((words) => words.map((_, index) => words.slice(0, index + 1).join(""))),
  );
  const hasPrefixes = sql`search_terms @@ ${buildTermQuery(phrases, "prefixes")}::tsquery`;
  const hasWholeWords = sql`search_terms @@ ${buildTermQuery(phrases, "wholeWords")}::tsquery`;
  const isWholeNameTyped = sql`search_name = ANY(${leadingTexts})`;
  const commonPrefixLength = sql`(
    SELECT coalesce(max(length(leading_text)), 0)
    FROM unnest(${leadingTexts}::text[]) AS leading_text WHERE search_name ^@ leading_text
  )`;
  const isCandidate = sql<boolean>`id = ANY(ARRAY(
    (SELECT id FROM practices WHERE is_open AND ${hasPrefixes} AND ${isWholeNameTyped}
      LIMIT ${MAX_CANDIDATE_COUNT})
    UNION ALL
    (SELECT id FROM practices WHERE is_open AND ${hasPrefixes} LIMIT ${MAX_CANDIDATE_COUNT})
  ))`;
  return selectPractices(db, ageGroup)
    .where(isCandidate)
    .orderBy(hasWholeWords, "desc")
    .orderBy(commonPrefixLength, "desc")
    .orderBy(sql`length(search_name)`)
    .orderBy("id")
    .limit(MAX_RESULT_COUNT)
    .execute();
}
