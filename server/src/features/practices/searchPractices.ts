import { uniq, uniqBy } from "es-toolkit";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../db/database.ts";
import { findCorrections } from "../search/spelling.ts";
import { isGenericWord, splitNameWords } from "./nameWords.ts";
import { selectPractices, type AgeGroup } from "./queries.ts";
import type { Practice } from "./schemas.ts";
import { buildTermQuery, buildTownQuery, joinAdjacentWords } from "./searchTerms.ts";

const MAX_RESULT_COUNT = 20;
const MAX_WORD_COUNT = 12;

/** Bounds the ranking work for a query such as "clinic", which thousands of names contain. */
const MAX_CANDIDATE_COUNT = 60;

/** Without its suffix, "orthodontist" is a prefix of "orthodontics". */
const SPECIALTY_SUFFIX_PATTERN = /(?<=dont)i(sts?|cs)$/;

/**
 * Returns the open practices whose name starts with `text` or contains its words. Words such as
 * "dentist" are omitted when no such name starts with the first word, and one typing error is
 * corrected when there is no such name at all.
 */
export async function searchPractices(
  db: Database,
  text: string,
  ageGroup: AgeGroup,
): Promise<Practice[]> {
  const words = splitNameWords(text).slice(0, MAX_WORD_COUNT);
  if (words.join("").length < 2) return [];

  // Joining the first two words makes "my dentist leeds" equal to "mydentist leeds".
  const joinedPhrases = joinAdjacentWords(words);
  const matches = await findByPhrases(db, [words, ...joinedPhrases.slice(0, 1)], ageGroup);
  const [firstWord = "", ...laterWords] = words;
  if (matches.some(({ name }) => splitNameWords(name).join("").startsWith(firstWord))) {
    return matches;
  }

  // "Mydentist, Abbey Parade" matches "abbey dentist", and must not hide "Abbey Dental".
  const keywords = [firstWord, ...laterWords.filter((word) => !isGenericWord(word))].map((word) =>
    word.replace(SPECIALTY_SUFFIX_PATTERN, ""),
  );
  if (matches.length > 0) {
    const keywordMatches = await findByPhrases(db, [keywords], ageGroup);
    return uniqBy([...matches, ...keywordMatches], ({ id }) => id).slice(0, MAX_RESULT_COUNT);
  }

  const corrections = await findCorrections(db, "practices", words);
  const relaxedPhrases = [
    ...corrections.map((phrase) => splitNameWords(phrase.join(" "))),
    ...joinedPhrases.slice(1),
    keywords,
  ];
  return findByPhrases(db, relaxedPhrases, ageGroup);
}

function findByPhrases(db: Database, phrases: string[][], ageGroup: AgeGroup): Promise<Practice[]> {
  const texts = uniq(phrases.map((words) => words.join("")));
  const leadingTexts = uniq(
    phrases.flatMap((words) => words.map((_, index) => words.slice(0, index + 1).join(""))),
  );
  const hasWords = matchTerms(buildTermQuery(phrases, "prefixes"));
  // The branches find: names that start with a phrase ("~" sorts after every letter and digit);
  // whole names followed by an address; and any other names that have a phrase's words.
  const isCandidate = sql<boolean>`id = ANY(ARRAY(
    SELECT id FROM unnest(${texts}::text[]) AS prefix, LATERAL (
      SELECT id FROM practices
      WHERE is_open AND search_name >= prefix AND search_name < prefix || '~'
      ORDER BY search_name, id LIMIT ${MAX_RESULT_COUNT}
    ) AS prefix_matches
    UNION ALL
    (SELECT id FROM practices WHERE is_open AND search_name = ANY(${leadingTexts}) AND ${hasWords}
      LIMIT ${MAX_RESULT_COUNT})
    UNION ALL
    (SELECT id FROM practices WHERE is_open AND ${hasWords} LIMIT ${MAX_CANDIDATE_COUNT})
  ))`;
  const commonPrefixLength = sql`(
    SELECT coalesce(max(length(leading_text)), 0)
    FROM unnest(${leadingTexts}::text[]) AS leading_text WHERE search_name ^@ leading_text
  )`;
  return selectPractices(db, ageGroup)
    .where(isCandidate)
    .orderBy(sql`search_name = ANY(${texts})`, "desc")
    .orderBy(matchTerms(buildTownQuery(phrases)), "desc")
    .orderBy(commonPrefixLength, "desc")
    .orderBy(matchTerms(buildTermQuery(phrases, "wholeWords")), "desc")
    .orderBy(sql`length(search_name)`)
    .orderBy("id")
    .limit(MAX_RESULT_COUNT)
    .execute();
}

function matchTerms(query: string): RawBuilder<boolean> {
  return sql`search_terms @@ ${query}::tsquery`;
}
