import { splitSearchWords } from "../search/searchWords.ts";

const IGNORED_WORDS = new Set(["the", "and", "ltd", "limited", "llp"]);

const GENERIC_STEMS = new Set(
  `associate at branch care center centre clinic dental dentalcare dentist dentistry dr family group
  health healthcare house in miss mr mrs ms near of partner partnership practice practise service
  studio surgeon surgery`.split(/\s+/),
);

const ABBREVIATIONS = new Map(Object.entries({ road: "rd", street: "st", avenue: "ave" }));

/** Omits words such as "the" and "ltd", unless `name` has no other word. */
export function splitNameWords(name: string): string[] {
  const words = splitSearchWords(name);
  const significantWords = words.filter((word) => !IGNORED_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

/** Gives the words of "Kings Road Surgeries" and of "King Rd Surgery" the same stems. */
export function stemWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word.replace(/ies$/, "y").replace(/(?<=..[^s])s$/, "");
}

/** True for a word that does not tell one practice from another. */
export function isGenericWord(word: string): boolean {
  return GENERIC_STEMS.has(stemWord(word));
}
