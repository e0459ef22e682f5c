import type { Database } from "../../db/database.ts";
import { runDirectoryTransaction } from "../practices/directoryTransaction.ts";
import { importPlaceNames } from "./gazetteer/importPlaceNames.ts";
import { importPostcodes } from "./gazetteer/importPostcodes.ts";
import type { ImportCounts, Importer, ImportInput } from "./importer.ts";
import { importNhsWebsite } from "./nhs/importNhsWebsite.ts";
import { importServiceSearch } from "./nhs/importServiceSearch.ts";
import { importOverrides } from "./overrides/importOverrides.ts";
import { createRegisterImporter } from "./registers/importRegister.ts";
import {
  CQC_FORMAT,
  NORTHERN_IRELAND_FORMAT,
  SCOTLAND_FORMAT,
  WALES_FORMAT,
} from "./registers/registerFormats.ts";

const IMPORTERS = {
  cqc: createRegisterImporter(CQC_FORMAT),
  scotland: createRegisterImporter(SCOTLAND_FORMAT),
  wales: createRegisterImporter(WALES_FORMAT),
  "northern-ireland": createRegisterImporter(NORTHERN_IRELAND_FORMAT),
  "nhs-website": importNhsWebsite,
  "nhs-service-search": importServiceSearch,
  "practice-overrides": importOverrides,
  postcodes: importPostcodes,
  "place-names": importPlaceNames,
} satisfies Record<string, Importer>;

export type ImportFormat = keyof typeof IMPORTERS;

export const IMPORT_FORMATS = Object.keys(IMPORTERS) as ImportFormat[];

export interface ImportResult extends ImportCounts {
  summary: string;
}

/** Imports `input.paths` in one transaction. */
export async function runImport(
  db: Database,
  format: ImportFormat,
  input: ImportInput,
): Promise<ImportResult> {
  const counts = await runDirectoryTransaction(db, (transaction) =>
    IMPORTERS[format](transaction, input),
  );
  const { log } = input;
  const totals =
    `Imported ${format}: read ${log.rowCount} rows, added ${counts.addedCount}, ` +
    `updated ${counts.updatedCount}, closed ${counts.closedCount}, skipped ${log.skippedCount}`;
  return { ...counts, summary: [totals, ...log.formatSkipped()].join("\n") };
}
