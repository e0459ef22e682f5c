import { difference, intersection, isEqual, isSubset } from "es-toolkit";
import { isGenericWord, splitNameWords, stemWord } from "./nameWords.ts";

/** The parts of a name and address by which two records with one postcode are compared. */
export interface PracticeIdentity {
  nameKey: string;
  /** The name without words such as "dental" and "practice". */
  distinctiveWords: string[];
  specialties: string[];
  addressWords: string[];
  firstLineKey: string;
  buildingNumbers: string[];
}

// A specialist often rents a room in a general practice, under a similar name.
const SPECIALTY_PATTERNS = [
  /ortho|brace/,
  /oralsurg/,
  /endodon/,
  /periodon/,
  /hygien/,
  /sedation/,
  /referral/,
  /emergency|urgent|outofhour|nightdent/,
  /community|specialcare|nhs.*trust/,
];

const SERVICE_PATTERN = /^(orthodont\w*|implant|cosmetic|specialist)$/;
const ROOM_PATTERN = /\b(units?|flat|suites?|rooms?|level|floor|office) [\d &/-]+[a-z]?\b/gi;

export function buildIdentity(name: string, addressLines: string[]): PracticeIdentity {
  const nameWords = splitStemmedWords(name);
  const nameKey = nameWords.join("");
  const lines = addressLines.filter((line) => !isNameLine(line));
  const streetAddress = lines.join(", ").replace(ROOM_PATTERN, "").toLowerCase();
  return {
    nameKey,
    distinctiveWords: nameWords.filter(
      (word) => !isGenericWord(word) && !SERVICE_PATTERN.test(word),
    ),
    specialties: SPECIALTY_PATTERNS.filter((pattern) => pattern.test(nameKey)).map(String),
    addressWords: splitStemmedWords(lines.join(" ")),
    firstLineKey: lines.length > 1 ? splitStemmedWords(lines[0] ?? "").join("") : "",
    buildingNumbers: streetAddress.match(/\b\d+[a-z]?\b/g) ?? [],
  };
}

/** Some sources give a trading name as a line of the address. */
export function isNameLine(addressLine: string): boolean {
  return /^\D*(dental|dentist|orthodont|surgery)\D*$/i.test(addressLine);
}

/** A name such as "Dental Surgery" does not identify a practice in another building. */
export function hasSameName(first: PracticeIdentity, second: PracticeIdentity): boolean {
  if (first.nameKey !== second.nameKey) return false;
  return first.distinctiveWords.length > 0 || !hasDifferentBuilding(first, second);
}

/** True for "Berkeley Dental" and "Berkeley Dental Clinic, Rickmansworth". */
export function hasSimilarName(first: PracticeIdentity, second: PracticeIdentity): boolean {
  if (!hasSameSpecialties(first, second)) return false;
  if (first.distinctiveWords.join("") === second.distinctiveWords.join("")) {
    return first.distinctiveWords.length > 0;
  }
  // Neighbours share their street and town, so those words count only when there are no others.
  const addressWords = [...first.addressWords, ...second.addressWords];
  const firstWords = difference(first.distinctiveWords, addressWords);
  const secondWords = difference(second.distinctiveWords, addressWords);
  return firstWords.length === 0 && secondWords.length === 0
    ? hasNestedWords(first.distinctiveWords, second.distinctiveWords)
    : hasNestedWords(firstWords, secondWords);
}

export function hasSameSpecialties(first: PracticeIdentity, second: PracticeIdentity): boolean {
  return isEqual(first.specialties, second.specialties);
}

export function hasSameBuilding(first: PracticeIdentity, second: PracticeIdentity): boolean {
  if (intersection(first.buildingNumbers, second.buildingNumbers).length > 0) return true;
  if (hasDifferentBuilding(first, second)) return false;
  return first.firstLineKey !== "" && first.firstLineKey === second.firstLineKey;
}

/** False when either address has no building number. */
export function hasDifferentBuilding(first: PracticeIdentity, second: PracticeIdentity): boolean {
  if (first.buildingNumbers.length === 0 || second.buildingNumbers.length === 0) return false;
  return intersection(first.buildingNumbers, second.buildingNumbers).length === 0;
}

function hasNestedWords(first: string[], second: string[]): boolean {
  if (first.length === 0 || second.length === 0) return false;
  return isSubset(first, second) || isSubset(second, first);
}

function splitStemmedWords(text: string): string[] {
  return splitNameWords(text).map(stemWord);
}
