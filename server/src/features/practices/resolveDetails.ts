import { pick, sortBy } from "es-toolkit";
import type { Database } from "../../db/database.ts";
import type { NhsRecord, RegisterEntry } from "../../db/directoryTables.ts";
import { joinNhsRecords, type NhsJoin } from "./joinNhsRecords.ts";
import type { PracticeDetails } from "./practiceDetails.ts";

export interface ResolvedDetails {
  detailsByPracticeId: Map<string, PracticeDetails>;
  nhsJoins: NhsJoin[];
  unmatchedOverrideIds: string[];
}

/** Combines the stored NHS records and overrides for each of `entries`. Overrides win. */
export async function resolveDetails(
  db: Database,
  entries: RegisterEntry[],
): Promise<ResolvedDetails> {
  const detailsByPracticeId = new Map<string, PracticeDetails>();
  const nhsJoins = joinNhsRecords(await loadNhsRecords(db), entries);
  for (const join of nhsJoins) {
    if (join.status === "joined") {
      detailsByPracticeId.set(join.practiceId, mergeNhsDetails(join.records));
    }
  }

  const findPracticeId = createPracticeIdLookup(entries);
  const overrides = await db.selectFrom("practiceOverrides").selectAll().execute();
  // An override under the practice's own id wins over one under another of its register ids.
  const sortedOverrides = sortBy(overrides, [
    ({ practiceId }) => findPracticeId(practiceId) === practiceId,
    "practiceId",
  ]);
  const unmatchedOverrideIds: string[] = [];
  for (const override of sortedOverrides) {
    const id = findPracticeId(override.practiceId);
    if (id) detailsByPracticeId.set(id, { ...detailsByPracticeId.get(id), ...override.details });
    else unmatchedOverrideIds.push(override.practiceId);
  }
  return { detailsByPracticeId, nhsJoins, unmatchedOverrideIds };
}

/** The lookup accepts a practice's own id or any of its register ids, in any letter case. */
export function createPracticeIdLookup(
  entries: Pick<RegisterEntry, "practiceId" | "registerIds">[],
): (id: string) => string | undefined {
  const practiceIdByKey = new Map([
    ...entries.flatMap(({ registerIds, practiceId }) =>
      registerIds.map((id) => [id.toLowerCase(), practiceId] as const),
    ),
    ...entries.map(({ practiceId }) => [practiceId.toLowerCase(), practiceId] as const),
  ]);
  return (id) => practiceIdByKey.get(id.toLowerCase());
}

async function loadNhsRecords(db: Database): Promise<NhsRecord[]> {
  const rows = await db
    .selectFrom("nhsRecords")
    .leftJoin("nhsOpeningTimes", "nhsOpeningTimes.organisationId", "nhsRecords.organisationId")
    .selectAll("nhsRecords")
    .select("hours")
    .orderBy("sourceDate", "desc")
    .orderBy("source")
    .execute();
  return rows.map(({ hours, ...record }) =>
    hours ? { ...record, details: { ...record.details, hours } } : record,
  );
}

/** Takes each detail from the newest source that has it. `records` are sorted newest first. */
function mergeNhsDetails(records: NhsRecord[]): PracticeDetails {
  const statusRecords = records.filter(({ details }) => details.isReferralOnly !== undefined);
  const latestStatus = sortBy(statusRecords, [
    ({ details, sourceDate }) =>
      (details.nhsAdults ?? details.nhsChildren)?.confirmedOn ?? sourceDate,
  ]).at(-1)?.details;
  return {
    ...records.reduceRight<PracticeDetails>(
      (merged, { details }) => ({ ...merged, ...details }),
      {},
    ),
    ...pick(latestStatus ?? {}, ["nhsAdults", "nhsChildren", "isReferralOnly"]),
  };
}
