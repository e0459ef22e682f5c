import dayjs from "dayjs";
import { groupBy, isEqual } from "es-toolkit";
import type { Database } from "../../../db/database.ts";
import type { NhsRecord } from "../../../db/directoryTables.ts";
import { upsertRows } from "../../../db/upsertRows.ts";
import type { NhsAcceptance } from "../../practices/practiceDetails.ts";
import { rebuildPractices } from "../../practices/rebuildPractices.ts";
import { cleanText, parseEmail, parsePostcode } from "../files/parseFields.ts";
import type { ImportCounts, ImportInput } from "../importer.ts";
import { cleanDisplayText, parseAddressLines } from "../cleanFields.ts";

export type DatedInput = ImportInput & { sourceDate: string };

/** One organisation as a source gives it, before its text is cleaned. */
export interface NhsRow extends Pick<
  NhsRecord,
  "source" | "nhsCode" | "name" | "postcode" | "details"
> {
  position: string;
  organisationId?: string;
  addressFields: string[];
  email?: string;
}

const SKIP_REASON_BY_STATUS = {
  ambiguous: "ambiguous join",
  unmatched: "no registered practice with this postcode and name or address",
};

export function requireSourceDate(input: ImportInput): DatedInput {
  const { sourceDate, currentDate } = input;
  if (!sourceDate) {
    throw new Error("NHS files are undated: pass the date of their download as --date YYYY-MM-DD");
  }
  if (sourceDate > currentDate) throw new Error(`--date ${sourceDate} is in the future`);
  return { ...input, sourceDate };
}

export function buildAcceptance(
  isAccepting: boolean | null | undefined,
  confirmedOn: string | null,
): NhsAcceptance | null {
  return typeof isAccepting === "boolean" ? { isAccepting, confirmedOn } : null;
}

/** Validates `rows`. An email is taken only within a year of `sourceDate`, and then expires. */
export function buildNhsRecords(rows: NhsRow[], input: DatedInput): NhsRecord[] {
  const { sourceDate, currentDate, log } = input;
  const expiresOn = dayjs(sourceDate).add(1, "year").format("YYYY-MM-DD");
  const isRecent = currentDate <= expiresOn;
  if (!isRecent && rows.some((row) => row.email)) {
    log.reportProgress(`Took no email: the source date ${sourceDate} is over a year ago`);
  }

  const records = rows.flatMap((row) => {
    const postcode = parsePostcode(row.postcode);
    if (!postcode || !row.nhsCode) {
      log.skipRow("no NHS code or invalid postcode", row.position);
      return [];
    }
    const address = isRecent ? parseEmail(row.email ?? "") : undefined;
    return {
      source: row.source,
      nhsCode: row.nhsCode.toUpperCase(),
      sourceDate,
      organisationId: row.organisationId ?? null,
      name: cleanDisplayText(cleanText(row.name)),
      addressLines: parseAddressLines(row.addressFields.map(cleanText)),
      postcode,
      details: address ? { ...row.details, bookingEmail: { address, expiresOn } } : row.details,
    };
  });

  return Object.values(groupBy(records, (record) => record.nhsCode)).flatMap((copies) => {
    if (copies.every((copy) => isEqual(copy, copies[0]))) return copies.slice(0, 1);
    for (const { nhsCode } of copies) log.skipRow("NHS code repeated with other values", nhsCode);
    return [];
  });
}

/** Stores `records`, joins every stored record again, and logs those of `records` that failed. */
export async function saveNhsRecords(
  db: Database,
  records: NhsRecord[],
  { log }: ImportInput,
): Promise<ImportCounts> {
  await upsertRows(db, "nhsRecords", ["source", "nhsCode"], records);
  const { writtenCount, nhsJoins } = await rebuildPractices(db);

  const importedKeys = new Set(records.map(({ source, nhsCode }) => `${source} ${nhsCode}`));
  for (const join of nhsJoins) {
    for (const { source, nhsCode, name, postcode } of join.records) {
      if (join.status !== "joined" && importedKeys.has(`${source} ${nhsCode}`)) {
        log.skipRow(SKIP_REASON_BY_STATUS[join.status], `${nhsCode} ${name}, ${postcode}`);
      }
    }
  }
  return { addedCount: 0, updatedCount: writtenCount, closedCount: 0 };
}
