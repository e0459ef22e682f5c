const CANONICAL_WORDS = new Map(Object.entries({ saint: "st", rd: "road" }));

/**
 * Splits `text` into lower-case words without diacritics or punctuation, and applies
 * CANONICAL_WORDS. "&" becomes "and". "%" and "_" are ordinary characters of a word.
 */
export function splitSearchWords(text: string): string[] {
  const words = text
    .replace(/['’‘`´ʼ]/g, "")
    .normalize("NFKD")
    .replace(/\p{Mark}/gu, "")
    .toLowerCase()
    .replace(/[&+]/g, " and ")
    .match(/[\p{Letter}\p{Number}%_]+/gu);
  return (words ?? []).map((word) => CANONICAL_WORDS.get(word) ?? word);
}

export function normalizeSearchText(text: string): string {
  return splitSearchWords(text).join(" ");
}

/** Returns every run of 1 to `maxLength` consecutive `words`. */
export function listWordRuns(words: string[], maxLength: number): string[][] {
  return words.flatMap((_, startIndex) =>
    words
      .slice(startIndex, startIndex + maxLength)
      .map((_, offset) => words.slice(startIndex, startIndex + offset + 1)),
  );
}

/** Returns the prefixes of `word` that have at least `minLength` characters, including `word`. */
export function listPrefixes(word: string, minLength = 1): string[] {
  const prefixes = [];
  for (let length = minLength; length <= word.length; length++) {
    prefixes.push(word.slice(0, length));
  }
  return prefixes;
}
