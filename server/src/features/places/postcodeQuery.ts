import { sortBy } from "es-toolkit";
import { listWordRuns } from "../search/searchWords.ts";

/** A complete outward code ("LS1") and the first 0 to 3 characters of an inward code ("4AP"). */
export interface PartialPostcode {
  outward: string;
  inward: string;
}

// "A" stands for a letter and "9" for a digit. Longer formats come first, so "LS14" is read as the
// district LS14 before the sector LS1 4.
const OUTWARD_FORMATS = ["AA99", "AA9A", "AA9", "A99", "A9A", "A9"];
const INWARD_FORMAT = "9AA";
const LETTER_BY_DIGIT: Record<string, string> = { "0": "O", "1": "I" };
const DIGIT_BY_LETTER: Record<string, string> = { O: "0", I: "1", L: "1" };
const MAX_WORD_COUNT = 4;

/**
 * Returns the postcodes that consecutive `words` can be read as, the likeliest first: the longest,
 * then the one with the fewest look-alike characters replaced.
 */
export function parsePostcodeQuery(words: string[]): PartialPostcode[] {
  const readings = listWordRuns(words, MAX_WORD_COUNT).flatMap(listReadings);
  return sortBy(readings, [
    ({ outward, inward }) => -(outward + inward).length,
    "replacementCount",
  ]).map(({ outward, inward }) => ({ outward, inward }));
}

function listReadings(words: string[]): (PartialPostcode & { replacementCount: number })[] {
  const characters = [...words.join("").toUpperCase()];
  if (!characters.some((character) => /\d/.test(character))) return [];
  // A space after a digit ends the outward code: "SK1 2" is not SK12.
  const [firstWord = ""] = words;
  const hasOutwardBoundary = words.length === 2 && /\d/.test(firstWord);

  return OUTWARD_FORMATS.flatMap((outwardFormat) => {
    const format = outwardFormat + INWARD_FORMAT;
    if (characters.length < outwardFormat.length || characters.length > format.length) return [];
    if (hasOutwardBoundary && firstWord.length !== outwardFormat.length) return [];
    const code = characters
      .map((character, index) => {
        const replacements = format[index] === "A" ? LETTER_BY_DIGIT : DIGIT_BY_LETTER;
        return replacements[character] ?? character;
      })
      .join("");
    if (!format.startsWith(code.replace(/[A-Z]/g, "A").replace(/\d/g, "9"))) return [];
    return {
      outward: code.slice(0, outwardFormat.length),
      inward: code.slice(outwardFormat.length),
      replacementCount: characters.filter((character, index) => character !== code[index]).length,
    };
  });
}
