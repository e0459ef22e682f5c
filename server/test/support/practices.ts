import { randomUUID } from "node:crypto";
import type { Database } from "../../src/db/database.ts";
import type { PracticeRow } from "../../src/db/directoryTables.ts";
import { upsertRows } from "../../src/db/upsertRows.ts";
import {
  buildSearchColumns,
  listVocabularyWords,
} from "../../src/features/practices/searchTerms.ts";
import { addVocabularyWords } from "../../src/features/search/spelling.ts";

type PracticeFields = Omit<PracticeRow, "searchName" | "searchTerms">;

function convertToSearchable(practice: PracticeFields) {
  return { ...practice, alternateNames: [], towns: practice.town ? [practice.town] : [] };
}

/** Builds the row of an open practice in central Leeds that accepts booking requests. */
export function buildTestPractice(overrides: Partial<PracticeFields> = {}): PracticeRow {
  const id = overrides.id ?? `test-${randomUUID()}`;
  const practice: PracticeFields = {
    id,
    nation: "england",
    name: "Park Dental",
    addressLines: ["12 Park Row", "Leeds"],
    town: "Leeds",
    postcode: "LS1 4AP",
    registerUrl: `https://www.cqc.org.uk/location/${id}`,
    websiteUrl: null,
    isOpen: true,
    lat: 53.797,
    lng: -1.547,
    isLocationApproximate: false,
    isReferralOnly: false,
    nhsAcceptingAdults: null,
    nhsAcceptingChildren: null,
    nhsAdultsConfirmedOn: null,
    nhsChildrenConfirmedOn: null,
    googleRating: null,
    ratingCount: null,
    bookingEmail: `reception-${id}@example.com`,
    bookingEmailExpiresOn: null,
    treatments: [],
    hours: [],
    ...overrides,
  };
  return { ...practice, ...buildSearchColumns(convertToSearchable(practice)) };
}

export async function createTestPractice(
  db: Database,
  overrides: Partial<PracticeFields> = {},
): Promise<PracticeRow> {
  const practice = buildTestPractice(overrides);
  await upsertRows(db, "practices", ["id"], [practice]);
  await addVocabularyWords(db, "practices", listVocabularyWords(convertToSearchable(practice)));
  return practice;
}
