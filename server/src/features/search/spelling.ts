import { range, uniq } from "es-toolkit";
import { sql } from "kysely";
import type { Database } from "../../db/database.ts";
import type { Vocabulary } from "../../db/directoryTables.ts";

const CORRECTABLE_WORD_PATTERN = /^(?=.*[a-z])[a-z0-9]{2,30}$/;

/** Bounds the work for a text of many short words, each of which has dozens of corrections. */
const MAX_CORRECTION_COUNT = 40;

/** Makes `words` available as corrections. A word that no row uses any more is harmless. */
export async function addVocabularyWords(
  db: Database,
  vocabulary: Vocabulary,
  words: string[],
): Promise<void> {
  const correctableWords = uniq(words).filter((word) => CORRECTABLE_WORD_PATTERN.test(word));
  await sql`
    INSERT INTO spelling_patterns (pattern, vocabulary, word)
    SELECT CASE index WHEN 0 THEN word ELSE overlay(word PLACING '?' FROM index) END AS pattern,
      ${vocabulary}, word
    FROM (
      SELECT unnest(${correctableWords}::text[]) COLLATE "C" AS word
      EXCEPT SELECT word FROM spelling_patterns WHERE vocabulary = ${vocabulary} AND pattern = word
    ) AS new_words, generate_series(0, length(word)) AS index
    ORDER BY pattern
    ON CONFLICT DO NOTHING
  `.execute(db);
}

/**
 * Returns each copy of `words` in which one word is replaced by a vocabulary word that differs
 * from it by one inserted, deleted or substituted character, or by two transposed characters.
 */
export async function findCorrections(
  db: Database,
  vocabulary: Vocabulary,
  words: string[],
): Promise<string[][]> {
  const patternsByIndex = words.map(listEditPatterns);
  const rows = await db
    .selectFrom("spellingPatterns")
    .select(["pattern", "word"])
    .where(sql<boolean>`pattern = ANY(${patternsByIndex.flat()})`)
    .where("vocabulary", "=", vocabulary)
    .execute();

  const isUnknown = (word: string): boolean =>
    CORRECTABLE_WORD_PATTERN.test(word) && !rows.some((row) => row.word === word);
  // An unknown word must be the misspelt one, unless it is the last, which may be incomplete.
  const unknownIndex = words.slice(0, -1).findIndex(isUnknown);
  const suspectIndexes = unknownIndex >= 0 ? [unknownIndex] : range(words.length).reverse();
  return suspectIndexes
    .flatMap((index) => {
      const replacements = rows.filter((row) => patternsByIndex[index]?.includes(row.pattern));
      return uniq(replacements.map((row) => row.word))
        .filter((word) => word !== words[index])
        .map((word) => words.with(index, word));
    })
    .slice(0, MAX_CORRECTION_COUNT);
}

function listEditPatterns(word: string): string[] {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) return [];
  const patterns = range(word.length + 1).flatMap((index) => {
    const [head, tail] = [word.slice(0, index), word.slice(index)];
    return [
      `${head}?${tail}`,
      `${head}?${tail.slice(1)}`,
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
    ];
  });
  return uniq(patterns);
}
