import { range, uniq } from "es-toolkit";
import { sql } from "kysely";
import type { Database } from "../../db/database.ts";
import type { Vocabulary } from "../../db/directoryTables.ts";

const CORRECTABLE_WORD_PATTERN = /^(?=.*[a-z])[a-z0-9]{1,30}$/;

/** Makes `words` available as corrections. A word that no row uses any more is harmless. */
export async function addVocabularyWords(
  db: Database,
  vocabulary: Vocabulary,
  words: string[],
): Promise<void> {
  const alphabeticWords = uniq(words).filter((word) => /^[a-z]{2,30}$/.test(word));
  await sql`
    INSERT INTO spelling_patterns (pattern, vocabulary, word)
    SELECT CASE index WHEN 0 THEN word ELSE overlay(word PLACING '?' FROM index) END AS pattern,
      ${vocabulary}, word
    FROM (
      SELECT unnest(${alphabeticWords}::text[]) COLLATE "C" AS word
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
  return patternsByIndex.flatMap((patterns, index) => {
    const replacements = rows.filter((row) => patterns.includes(row.pattern));
    return uniq(replacements.map((row) => row.word))
      .filter((word) => word !== words[index])
      .map((word) => words.with(index, word));
  });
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
