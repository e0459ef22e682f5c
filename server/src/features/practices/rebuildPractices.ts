import { sql } from "kysely";
import type { Database } from "../../db/database.ts";
import type { PracticeRow, RegisterEntry } from "../../db/directoryTables.ts";
import { upsertRows } from "../../db/upsertRows.ts";
import { addVocabularyWords } from "../search/spelling.ts";
import { createGeocoder, type PracticeLocation } from "./geocoder.ts";
import type { PracticeDetails } from "./practiceDetails.ts";
import { buildSearchColumns, listVocabularyWords } from "./searchTerms.ts";

export async function rebuildPractices(db: Database): Promise<void> {
  const entries = await db.selectFrom("registerEntries").selectAll().orderBy("postcode").execute();
  const overrides = await db.selectFrom("practiceOverrides").selectAll().execute();
  const detailsById = new Map(overrides.map((row) => [row.practiceId, row.details]));
  const geocode = await createGeocoder(db, entries);
  const rows: PracticeRow[] = [];
  const words: string[] = [];
  for (const entry of entries) {
    const location = geocode(entry);
    if (!location) continue;
    rows.push(buildPracticeRow(entry, location, detailsById.get(entry.practiceId) ?? {}));
    words.push(...listVocabularyWords({ ...entry, towns: location.towns }));
  }
  await upsertRows(db, "practices", ["id"], rows);
  await addVocabularyWords(db, "practices", words);
  await sql`SELECT gin_clean_pending_list('practices_search_terms_index')`.execute(db);
  await sql`ANALYZE practices`.execute(db);
}

function buildPracticeRow(
  entry: RegisterEntry,
  location: PracticeLocation,
  details: PracticeDetails,
): PracticeRow {
  return {
    id: entry.practiceId,
    nation: entry.nation,
    name: entry.name,
    addressLines: entry.addressLines,
    town: location.towns[0] ?? null,
    postcode: entry.postcode,
    registerUrl: entry.registerUrl,
    websiteUrl: entry.websiteUrl,
    isOpen: entry.isOpen,
    lat: location.lat,
    lng: location.lng,
    isLocationApproximate: location.isApproximate,
    isReferralOnly: details.isReferralOnly ?? false,
    nhsAcceptingAdults: details.nhsAdults?.isAccepting ?? null,
    nhsAcceptingChildren: details.nhsChildren?.isAccepting ?? null,
    nhsAdultsConfirmedOn: details.nhsAdults?.confirmedOn ?? null,
    nhsChildrenConfirmedOn: details.nhsChildren?.confirmedOn ?? null,
    googleRating: details.googleRating ?? null,
    ratingCount: details.ratingCount ?? null,
    bookingEmail: details.bookingEmail?.address ?? null,
    bookingEmailExpiresOn: details.bookingEmail?.expiresOn ?? null,
    treatments: details.treatments ?? [],
    hours: details.hours ?? [],
    ...buildSearchColumns({ ...entry, towns: location.towns }),
  };
}
