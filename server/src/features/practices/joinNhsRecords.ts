import { groupBy } from "es-toolkit";
import type { NhsRecord, RegisterEntry } from "../../db/directoryTables.ts";
import {
  buildIdentity,
  hasDifferentBuilding,
  hasSameBuilding,
  hasSameName,
  hasSameSpecialties,
  hasSimilarName,
  isNameLine,
  type PracticeIdentity,
} from "./practiceIdentity.ts";

/** The outcome for the records that share an NHS code and a postcode. */
export type NhsJoin = { records: NhsRecord[] } & (
  { status: "joined"; practiceId: string; rank: number } | { status: "unmatched" | "ambiguous" }
);

type JoinRule = (
  nhs: PracticeIdentity,
  entry: PracticeIdentity,
  isReferralOnly: boolean,
) => boolean;

/** In descending order of strength. */
const JOIN_RULES: JoinRule[] = [
  (nhs, entry) => hasSameName(nhs, entry) && !hasDifferentBuilding(nhs, entry),
  (nhs, entry) => hasSimilarName(nhs, entry) && !hasDifferentBuilding(nhs, entry),
  // One rule, so that a name and an address that point to different practices are ambiguous.
  (nhs, entry, isReferralOnly) => hasSameName(nhs, entry) || isOccupier(nhs, entry, isReferralOnly),
];

/**
 * Joins an NHS organisation to an open practice with its postcode, only when each is the other's
 * single strongest candidate.
 */
export function joinNhsRecords(records: NhsRecord[], entries: RegisterEntry[]): NhsJoin[] {
  const openEntries = entries.filter((entry) => entry.isOpen);
  const entriesByPostcode = groupBy(openEntries, (entry) => entry.postcode);
  const organisations = groupBy(records, (record) => `${record.nhsCode} ${record.postcode}`);
  const joins = Object.values(organisations).map((group) =>
    findStrongestEntry(group, entriesByPostcode[group[0]?.postcode ?? ""] ?? []),
  );

  const joined = joins.filter((join) => join.status === "joined");
  const joinsByPracticeId = groupBy(joined, (join) => join.practiceId);
  return joins.map((join) => {
    const isContested =
      join.status === "joined" &&
      joinsByPracticeId[join.practiceId]?.some(
        (other) => other !== join && other.rank <= join.rank,
      );
    return isContested ? { records: join.records, status: "ambiguous" } : join;
  });
}

function findStrongestEntry(records: NhsRecord[], entries: RegisterEntry[]): NhsJoin {
  const identities = buildNhsIdentities(records);
  const isReferralOnly = records.some((record) => record.details.isReferralOnly);
  const candidates = entries.map((entry) => ({
    practiceId: entry.practiceId,
    pairs: [entry.name, ...entry.alternateNames]
      .map((name) => buildIdentity(name, entry.addressLines))
      .flatMap((second) => identities.map((first) => [first, second] as const)),
  }));

  for (const [ruleIndex, isMatch] of JOIN_RULES.entries()) {
    const [match, ...others] = candidates.filter(({ pairs }) =>
      pairs.some((pair) => isMatch(...pair, isReferralOnly)),
    );
    if (!match) continue;
    if (others.length > 0) return { records, status: "ambiguous" };
    // Of a practice's general contract and its referral contract, the general one describes it.
    const rank = 2 * ruleIndex + Number(isReferralOnly);
    return { records, status: "joined", practiceId: match.practiceId, rank };
  }
  return { records, status: "unmatched" };
}

function buildNhsIdentities(records: NhsRecord[]): PracticeIdentity[] {
  // The acceptance file has no address, so its record uses that of another source.
  const addressLines = records.find((record) => record.addressLines.length > 0)?.addressLines ?? [];
  // "Mr J Smith" at "Park Orthodontics, 12 Park Row" is an orthodontist.
  const tradingName = addressLines.filter(isNameLine).join(" ");
  return records.map(({ name }) => ({
    ...buildIdentity(name, addressLines),
    specialties: buildIdentity(`${name} ${tradingName}`, []).specialties,
  }));
}

/** A referral service at a general practice's address, under another name, is its tenant. */
function isOccupier(
  nhs: PracticeIdentity,
  entry: PracticeIdentity,
  isReferralOnly: boolean,
): boolean {
  if (isReferralOnly && entry.specialties.length === 0) return false;
  return hasSameBuilding(nhs, entry) && hasSameSpecialties(nhs, entry);
}
