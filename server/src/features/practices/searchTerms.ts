import { difference, uniq } from "es-toolkit";
import { listPrefixes, splitSearchWords } from "../search/searchWords.ts";
import { splitNameWords } from "./nameWords.ts";

export interface SearchablePractice {
  name: string;
  alternateNames: string[];
  addressLines: string[];
  towns: string[];
  postcode: string;
}

/** Returns each copy of `words` in which one pair of adjacent words is concatenated. */
export function joinAdjacentWords(words: string[]): string[][] {
  return words.slice(1).map((word, index) => words.toSpliced(index, 2, words[index] + word));
}

/**
 * Builds the values of search_name and search_terms. Every prefix is a term of its own, because
 * GIN evaluates `dent:*` by reading all of its rows, whereas it skips through a plain term's.
 * The whole words of the name, the town and the postcode have weight A.
 */
export function buildSearchColumns(practice: SearchablePractice): {
  searchName: string;
  searchTerms: string;
} {
  const names = [practice.name, ...practice.alternateNames].map(splitNameWords);
  const townWords = uniq(practice.towns).flatMap(splitSearchWords);
  const [outward = "", inward = ""] = splitSearchWords(practice.postcode);
  const words = uniq([
    ...names.flat(),
    ...names.flatMap(joinAdjacentWords).flat(),
    ...[...townWords, outward, inward, outward + inward].map(markAsAddress),
  ]);
  const addressTerms = [
    ...splitSearchWords(practice.addressLines.join(" ")),
    ...[...townWords, inward, outward.replace(/\d.*/, "")].flatMap((word) => listPrefixes(word)),
    outward + inward.slice(0, -1),
  ];
  const otherTerms = uniq([
    ...names.flat().flatMap((word) => listPrefixes(word)),
    ...addressTerms.map(markAsAddress),
  ]);
  return {
    searchName: splitNameWords(practice.name).join(""),
    searchTerms: [
      ...words.map((word) => `${word}:1A`),
      // A term without a position would match every weight.
      ...difference(otherTerms, words).map((term) => `${term}:1`),
    ].join(" "),
  };
}

export function listVocabularyWords(practice: SearchablePractice): string[] {
  const { name, alternateNames, addressLines, towns } = practice;
  return splitSearchWords([name, ...alternateNames, ...addressLines, ...towns].join(" "));
}

/**
 * Builds a tsquery that matches any of `phrases`. The first word of a phrase must be in the name,
 * and each later word in the name or the address.
 */
export function buildTermQuery(phrases: string[][], match: "prefixes" | "wholeWords"): string {
  const weight = match === "wholeWords" ? ":A" : "";
  const conjunctions = phrases.map((words) =>
    words
      .map((word) => word + weight)
      .map((term, index) => (index === 0 ? term : `(${term} | ${markAsAddress(term)})`))
      .join(" & "),
  );
  return conjunctions.join(" | ");
}

/** Builds a tsquery that matches when a phrase ends in a word of the town or the postcode. */
export function buildTownQuery(phrases: string[][]): string {
  const lastWords = uniq(phrases.flatMap((words) => words.slice(-1)));
  return lastWords.map((word) => `${markAsAddress(word)}:A`).join(" | ");
}

/** Distinguishes address terms from name terms, so that an address alone matches nothing. */
function markAsAddress(term: string): string {
  return `@${term}`;
}
