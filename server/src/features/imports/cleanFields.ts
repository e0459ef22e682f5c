import { capitalize, uniqBy } from "es-toolkit";
import { replace as replacePostcodes } from "postcode";
import { z } from "zod";
import { normalizeSearchText } from "../search/searchWords.ts";

const PHONE_LABEL = String.raw`\b(?:tel(?:ephone)?|phone|mob(?:ile)?|fax|call|t(?=:))(?: no| us| on)*[.:\s]*`;
const PHONE_NUMBER = String.raw`(?:\+|\(|\b)(?:(?:00)?44[ .-]?(?:\(0\))?|0)(?:[ .()-]{0,3}\d){9,10}\b|\d{10,}`;
const PHONE_PATTERN = new RegExp(
  String.raw`(?:${PHONE_LABEL})?(?:${PHONE_NUMBER})|${PHONE_LABEL}\d[\d ]{4,}\d`,
  "gi",
);

const LOWER_CASE_WORDS = /^(and|at|by|de|for|in|le|of|on|the|under|upon)$/;
const ACRONYMS = /^(ni|uk|(?!(st|rd|dr|mrs?|ms|ltd|sq|ln|ct|pl|str)$)[^aeiouy]+)$/;
const websiteSchema = z.url({ protocol: /^https?$/, hostname: z.regexes.domain, normalize: true });

/** Removes phone numbers from a name or an address, and converts upper-case text to title case. */
export function cleanDisplayText(text: string): string {
  const cleanedText = text
    .replace(PHONE_PATTERN, "")
    .replace(/\( ?\)/g, "")
    .replace(/ ?(, ?)+/g, ", ")
    .replace(/ {2,}/g, " ")
    .replace(/^[ ,:;/–-]+|[ ,:;/–-]+$/g, "");
  return /\p{Lowercase_Letter}/u.test(cleanedText) ? cleanedText : convertToTitleCase(cleanedText);
}

/** Splits `fields` at commas, and omits postcodes, placeholders and repeated lines. */
export function parseAddressLines(fields: string[]): string[] {
  const lines = fields
    .join(",")
    // "95-99,Station Road" is one line.
    .replace(/(^|,) ?(\d{1,4}[a-z]?(?: ?[-/&] ?\d+[a-z]?)?) ?,+/gi, "$1$2 ")
    .split(",")
    .map((line) => cleanDisplayText(replacePostcodes(line).result))
    .filter((line) => !/^(n\/?a|null|\p{Punctuation}*)$/iu.test(line));
  return uniqBy(lines, normalizeSearchText);
}

export function parseWebsiteUrl(text: string): string | null {
  if (/[\s@]|\d{10}/.test(text)) return null;
  return websiteSchema.safeParse(text.includes(":") ? text : `https://${text}`).data ?? null;
}

function convertToTitleCase(text: string): string {
  return text.toLowerCase().replace(/[\p{Letter}\d][\p{Letter}\d'’]*/gu, (word, offset: number) => {
    const isAfterWord = /\p{Letter}[ -]$/u.test(text.slice(0, offset));
    if (/^\d+(st|nd|rd|th)$/.test(word) || (isAfterWord && LOWER_CASE_WORDS.test(word)))
      return word;
    if (/\d/.test(word) || ACRONYMS.test(word.normalize("NFD"))) return word.toUpperCase();
    return capitalize(word).replace(/(?<=^Mc|^O['’])./, (letter) => letter.toUpperCase());
  });
}
