import { difference, uniq } from "es-toolkit";
import { listPrefixes, splitSearchWords } from "../search/searchWords.ts";

const IGNORED_WORDS = new Set(["the", "and", "ltd", "limited", "llp"]);

/** Distinguishes address terms from name terms, so that an address alone matches nothing. */
const ADDRESS_MARKER = "@";

export interface SearchablePractice {
  name: string;
  alternateNames: string[];
  addressLines: string[];
  towns: string[];
  postcode: string;
}

/** Omits words such as "the" and "ltd", unless `name` has no other word. */
export function splitNameWords(name: string): string[] {
  const words = splitSearchWords(name);
  const significantWords = words.filter((word) => !IGNORED_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

/** Returns each copy of `words` in which one pair of adjacent words is concatenated. */
export function joinAdjacentWords(words: string[]): string[][] {
  return words.slice(1).map((word, index) => words.toSpliced(index, 2, words[index] + word));
}

/**
 * Builds the values of search_name and search_terms. Every prefix is a term of its own, because
 * GIN evaluates `dent:*` by reading all of its rows, whereas it skips through a plain term's.
 * Whole words have weight A.
 */
export function buildSearchColumns(practice: SearchablePractice): {
  searchName: string;
  searchTerms: string;
} {
  const names = [practice.name, ...practice.alternateNames].map(splitNameWords);
  const townWords = practice.towns.flatMap(splitSearchWords);
  const [outward = "", inward = ""] = splitSearchWords(practice.postcode);
  const addressWords = [
    ...practice.addressLines.flatMap(splitSearchWords),
    ...townWords,
    outward,
    inward,
    outward + inward,
  ];
  const addressPrefixes = [
    ...[...townWords, inward].flatMap((word) => listPrefixes(word)),
    ...listPrefixes(outward.replace(/\d.*/, "")),
    outward + inward.slice(0, -1),
  ];
  const words = uniq([
    ...names.flat(),
    ...names.flatMap(joinAdjacentWords).flat(),
    ...addressWords.map((word) => ADDRESS_MARKER + word),
  ]);
  const prefixes = uniq([
    ...names.flat().flatMap((word) => listPrefixes(word)),
    ...addressPrefixes.map((prefix) => ADDRESS_MARKER + prefix),
  ]);
  return {
    searchName: splitNameWords(practice.name).join(""),
    searchTerms: [...words.map((word) => `${word}:1A`), ...difference(prefixes, words)].join(" "),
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
      .map((term, index) => (index === 0 ? term : `(${term} | ${ADDRESS_MARKER}${term})`))
      .join(" & "),
  );
  return conjunctions.join(" | ");
}
