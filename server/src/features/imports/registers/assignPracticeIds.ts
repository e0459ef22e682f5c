import { createHash } from "node:crypto";
import { groupBy, sortBy, union } from "es-toolkit";
import type { RegisterEntry } from "../../../db/directoryTables.ts";
import { buildIdentity } from "../../practices/practiceIdentity.ts";
import { isSamePractice } from "./mergeListings.ts";
import type { Listing } from "./readListings.ts";
import type { RegisterFormat } from "./registerFormats.ts";

const HASH_LENGTH = 10;

/**
 * Converts merged `listings` to entries. A practice that is among `storedEntries` keeps its id, and
 * with it its overrides and booking requests. A new one takes its first register id, or a hash of
 * its name and postcode.
 */
export function assignPracticeIds(
  { nation, idPrefix }: RegisterFormat,
  listings: Listing[],
  storedEntries: RegisterEntry[],
): RegisterEntry[] {
  const storedByListing = pairWithStoredEntries(listings, storedEntries);
  const listedIds = new Set(listings.flatMap((listing) => listing.registerIds));
  const usedIds = new Set(storedEntries.map((entry) => entry.practiceId));

  return listings.map((listing) => {
    const { identity, ...fields } = listing;
    const stored = storedByListing.get(listing);
    const practiceId =
      stored?.practiceId ??
      listing.registerIds.find((id) => !usedIds.has(id)) ??
      createHashId(idPrefix, `${identity.nameKey} ${listing.postcode}`, usedIds);
    usedIds.add(practiceId);
    const formerIds = stored?.registerIds.filter((id) => !listedIds.has(id)) ?? [];
    const registerIds = union(listing.registerIds, formerIds);
    return { ...fields, practiceId, nation, registerIds, isOpen: true };
  });
}

/** Pairs by register id and name, then by register id (renamed), then by name (new provider). */
function pairWithStoredEntries(
  listings: Listing[],
  storedEntries: RegisterEntry[],
): Map<Listing, RegisterEntry> {
  const sortedEntries = sortBy(storedEntries, [(entry) => !entry.isOpen, "practiceId"]);
  const entriesByPostcode = groupBy(sortedEntries, (entry) => entry.postcode);
  const entryByRegisterId = new Map(
    sortedEntries.toReversed().flatMap((entry) => entry.registerIds.map((id) => [id, entry])),
  );
  const findById = ({ registerIds }: Listing): RegisterEntry[] =>
    registerIds.flatMap((id) => entryByRegisterId.get(id) ?? []);
  const findByName = ({ postcode, identity }: Listing): RegisterEntry[] =>
    (entriesByPostcode[postcode] ?? []).filter((entry) =>
      isSamePractice(identity, buildIdentity(entry.name, entry.addressLines)),
    );
  const findByIdAndName = (listing: Listing): RegisterEntry[] =>
    findByName(listing).filter((entry) => findById(listing).includes(entry));

  const storedByListing = new Map<Listing, RegisterEntry>();
  const pairedEntries = new Set<RegisterEntry>();
  for (const findEntries of [findByIdAndName, findById, findByName]) {
    for (const listing of listings.filter((candidate) => !storedByListing.has(candidate))) {
      const entry = findEntries(listing).find((candidate) => !pairedEntries.has(candidate));
      if (!entry) continue;
      storedByListing.set(listing, entry);
      pairedEntries.add(entry);
    }
  }
  return storedByListing;
}

function createHashId(prefix: string, text: string, usedIds: Set<string>): string {
  const id = `${prefix}-${createHash("sha256").update(text).digest("hex").slice(0, HASH_LENGTH)}`;
  return usedIds.has(id) ? createHashId(prefix, id, usedIds) : id;
}
