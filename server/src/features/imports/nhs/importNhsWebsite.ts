import type { Database } from "../../../db/database.ts";
import type { NhsRecord } from "../../../db/directoryTables.ts";
import { upsertRows } from "../../../db/upsertRows.ts";
import { recordEdition } from "../editions.ts";
import { findHeader, type TableFormat } from "../files/findHeader.ts";
import type { ImportCounts, ImportInput } from "../importer.ts";
import { buildNhsRecords, requireSourceDate, saveNhsRecords } from "./nhsSource.ts";
import {
  ACCEPTANCE_FORMAT,
  DENTISTS_FORMAT,
  OPENING_TIMES_FORMAT,
  readAcceptance,
  readDentists,
  readOpeningTimes,
} from "./websiteFiles.ts";

const FORMATS: TableFormat[] = [DENTISTS_FORMAT, OPENING_TIMES_FORMAT, ACCEPTANCE_FORMAT];
const RECORD_FILES = [
  { format: DENTISTS_FORMAT, source: "dentists", readRows: readDentists },
  { format: ACCEPTANCE_FORMAT, source: "acceptance", readRows: readAcceptance },
] as const;

/** Imports any of the three files, in any order. Each replaces the previous file of its kind. */
export async function importNhsWebsite(db: Database, input: ImportInput): Promise<ImportCounts> {
  const datedInput = requireSourceDate(input);
  const headers = await Promise.all(input.paths.map((path) => findHeader(path, FORMATS)));
  const filterPaths = (format: TableFormat): string[] =>
    input.paths.filter((_, index) => headers[index]?.format === format);

  const timesInput = { ...datedInput, paths: filterPaths(OPENING_TIMES_FORMAT) };
  if (timesInput.paths.length > 0) {
    const openingTimes = await readOpeningTimes(timesInput);
    const keys = openingTimes.map((row) => row.organisationId);
    await recordEdition(db, timesInput, { dataset: "opening times", keyCount: keys.length, keys });
    await db.deleteFrom("nhsOpeningTimes").execute();
    await upsertRows(db, "nhsOpeningTimes", ["organisationId"], openingTimes);
  }

  const recordLists: NhsRecord[][] = [];
  for (const { format, source, readRows } of RECORD_FILES) {
    const fileInput = { ...datedInput, paths: filterPaths(format) };
    if (fileInput.paths.length === 0) continue;
    const records = buildNhsRecords(await readRows(fileInput), fileInput);
    const keys = records.map((record) => record.nhsCode);
    await recordEdition(db, fileInput, { dataset: source, keyCount: keys.length, keys });
    await db.deleteFrom("nhsRecords").where("source", "=", source).execute();
    recordLists.push(records);
  }
  return saveNhsRecords(db, recordLists.flat(), input);
}
