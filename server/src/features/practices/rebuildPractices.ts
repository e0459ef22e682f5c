import { sql } from "kysely";
import type { Database } from "../../db/database.ts";
import type { PracticeRow, RegisterEntry } from "../../db/directoryTables.ts";
import { upsertRows } from "../../db/upsertRows.ts";
import { addVocabularyWords } from "../search/spelling.ts";
import { createGeocoder, type PracticeLocation } from "./geocoder.ts";
import type { PracticeDetails } from "./practiceDetails.ts";
import { resolveDetails, type ResolvedDetails } from "./resolveDetails.ts";
import { buildSearchColumns, listVocabularyWords } from "./searchTerms.ts";

export interface RebuildResult extends Omit<ResolvedDetails, "detailsByPracticeId"> {
  writtenCount: number;
  unlocatedEntries: RegisterEntry[];
}

/**
 * Derives the practices table from the register entries, the gazetteer, the NHS records and the
 * overrides. Every import ends with it, so the result does not depend on the order of imports.
 */
export async function rebuildPractices(db: Database): Promise<RebuildResult> {
  // Postcode order stores neighbouring practices on the same pages.
  const entries = await db.selectFrom("registerEntries").selectAll().orderBy("postcode").execute();
  const { detailsByPracticeId, ...joinResults } = await resolveDetails(db, entries);
  const geocode = await createGeocoder(db, entries);

  const rows: PracticeRow[] = [];
  const words: string[] = [];
  const unlocatedEntries: RegisterEntry[] = [];
  for (const entry of entries) {
    const location = geocode(entry);
    if (location) {
      rows.push(buildPracticeRow(entry, location, detailsByPracticeId.get(entry.practiceId) ?? {}));
      words.push(...listVocabularyWords({ ...entry, towns: location.towns }));
    } else {
      unlocatedEntries.push(entry);
    }
  }

  const writtenCount = await upsertRows(db, "practices", ["id"], rows);
  await db
    .updateTable("practices")
    .set({ isOpen: false })
    .where(sql<boolean>`id = ANY(${unlocatedEntries.map((entry) => entry.practiceId)})`)
    .execute();
  await addVocabularyWords(db, "practices", words);
  // Every search scans the GIN pending list linearly until it is merged into the index.
  await sql`SELECT gin_clean_pending_list('practices_search_terms_index')`.execute(db);
  await sql`ANALYZE practices`.execute(db);
  return { writtenCount, unlocatedEntries, ...joinResults };
}

function buildPracticeRow(
  entry: RegisterEntry,
  location: PracticeLocation,
  details: PracticeDetails,
): PracticeRow {
  const isAcceptingPatients = details.nhsAdults?.isAccepting || details.nhsChildren?.isAccepting;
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
    isReferralOnly: details.isReferralOnly === true && !isAcceptingPatients,
    nhsAcceptingAdults: details.nhsAdults?.isAccepting ?? null,
    nhsAcceptingChildren: details.nhsChildren?.isAccepting ?? null,
    nhsAdultsConfirmedOn: details.nhsAdults?.confirmedOn ?? null,
    nhsChildrenConfirmedOn: details.nhsChildren?.confirmedOn ?? null,
    googleRating: details.googleRating ?? null,
    ratingCount: details.googleRating ? (details.ratingCount ?? null) : null,
    bookingEmail: details.bookingEmail?.address ?? null,
    bookingEmailExpiresOn: details.bookingEmail?.expiresOn ?? null,
    treatments: details.treatments ?? [],
    hours: details.hours ?? [],
    ...buildSearchColumns({ ...entry, towns: location.towns }),
  };
}
