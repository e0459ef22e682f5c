import { groupBy, partition, sortBy, uniq, uniqBy } from "es-toolkit";
import {
  hasSameBuilding,
  hasSameName,
  hasSimilarName,
  type PracticeIdentity,
} from "../../practices/practiceIdentity.ts";
import { normalizeSearchText } from "../../search/searchWords.ts";
import type { Listing } from "./readListings.ts";

/** Compares two listings that have the same postcode. */
export function isSamePractice(first: PracticeIdentity, second: PracticeIdentity): boolean {
  if (hasSameName(first, second)) return true;
  return hasSimilarName(first, second) && hasSameBuilding(first, second);
}

/** Returns one listing per practice. The result does not depend on the order of `listings`. */
export function mergeListings(listings: Listing[]): Listing[] {
  const sortedListings = sortBy(listings, [
    "postcode",
    // The CQC's ids grow longer over time, so this puts the oldest registration first.
    ({ registerIds }) => registerIds.join().length,
    ({ registerIds }) => registerIds.join(),
    "name",
    ({ addressLines }) => addressLines.join(),
  ]);
  return Object.values(groupBy(sortedListings, (listing) => listing.postcode))
    .flatMap(groupByPractice)
    .flatMap(combineListings);
}

function groupByPractice(listings: Listing[]): Listing[][] {
  let groups: Listing[][] = [];
  for (const listing of listings) {
    const [linkedGroups, otherGroups] = partition(groups, (group) =>
      group.some((member) => isSamePractice(member.identity, listing.identity)),
    );
    groups = [...otherGroups, [...linkedGroups.flat(), listing]];
  }
  return groups;
}

function combineListings(listings: Listing[]): Listing | [] {
  const primary = listings.find(({ name }) => !/\b(ltd|limited)\b/i.test(name)) ?? listings[0];
  if (!primary) return [];
  const names = listings.flatMap((listing) => [listing.name, ...listing.alternateNames]);
  return {
    ...primary,
    registerIds: uniq(listings.flatMap((listing) => listing.registerIds)),
    alternateNames: uniqBy([primary.name, ...names], normalizeSearchText).slice(1),
    websiteUrl: listings.findLast((listing) => listing.websiteUrl)?.websiteUrl ?? null,
  };
}
