import { fix, toNormalised } from "postcode";
import { z } from "zod";
import type { Coordinates } from "../../places/spatialIndex.ts";

// These two patterns let the millions of clean cells in the postcode directory skip conversion.
const IRREGULAR_TEXT_PATTERN = /[^ -~]| {2}/;
const NORMALIZED_POSTCODE_PATTERN = /^[A-Z]{1,2}[1-9]\d? \d[A-Z]{2}$/;
const emailSchema = z.email().max(254);

/** Trims `text`, and replaces each run of whitespace or control characters with one space. */
export function cleanText(text: string): string {
  if (!IRREGULAR_TEXT_PATTERN.test(text)) return text.trim();
  return text
    .normalize()
    .replace(/\p{Format}/gu, "")
    .replace(/[\s\p{Control}]+/gu, " ")
    .trim();
}

/** Returns the postcode in the form "LS1 4AP". */
export function parsePostcode(text: string): string | undefined {
  if (NORMALIZED_POSTCODE_PATTERN.test(text)) return text;
  return toNormalised(fix(text.replace(/\s/g, ""))) ?? undefined;
}

/** Accepts a decimal point or a decimal comma, and no thousands separator. */
export function parseDecimal(text: string): number | undefined {
  const value = Number(text.replace(",", ".").replace("−", "-"));
  return text !== "" && Number.isFinite(value) ? value : undefined;
}

/** Rejects points outside the UK, such as the 99.999999 and 0 that the ONS gives for "unknown". */
export function parseUkCoordinates(latText: string, lngText: string): Coordinates | undefined {
  const lat = parseDecimal(latText);
  const lng = parseDecimal(lngText);
  if (lat === undefined || lng === undefined) return undefined;
  return lat > 49 && lat < 61 && lng > -9 && lng < 2 ? { lat, lng } : undefined;
}

export function parseBoolean(text: string): boolean | undefined {
  if (/^(true|t|yes|y|1)$/i.test(text)) return true;
  if (/^(false|f|no|n|0)$/i.test(text)) return false;
  return undefined;
}

export function parseEmail(text: string): string | undefined {
  return emailSchema.safeParse(text.toLowerCase()).data;
}
