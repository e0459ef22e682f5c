import { isEqual, omitBy } from "es-toolkit";
import type { Database } from "../../../db/database.ts";
import { upsertRows } from "../../../db/upsertRows.ts";
import type { PracticeDetails } from "../../practices/practiceDetails.ts";
import { rebuildPractices } from "../../practices/rebuildPractices.ts";
import { assertUsableRows } from "../editions.ts";
import { findHeader } from "../files/findHeader.ts";
import { parseDateColumn } from "../files/parseDates.ts";
import { readAllRows } from "../files/readTable.ts";
import type { ImportCounts, ImportInput } from "../importer.ts";
import type { ImportLog } from "../importLog.ts";
import {
  convertToDetails,
  overrideCellsSchema,
  OVERRIDES_FORMAT,
  type OverrideColumn,
} from "./overrideRow.ts";

/** Practices and columns that a file omits keep their earlier overrides. */
export async function importOverrides(db: Database, input: ImportInput): Promise<ImportCounts> {
  const importedIds = new Set<string>();
  for (const path of input.paths) {
    const { columns } = await findHeader(path, [OVERRIDES_FORMAT]);
    const storedRows = await db.selectFrom("practiceOverrides").selectAll().execute();
    const storedById = new Map(storedRows.map((row) => [row.practiceId, row.details]));
    const rows = [...(await readOverrides(path, input.log))].map(([practiceId, details]) => {
      const keptDetails = omitBy(storedById.get(practiceId) ?? {}, (_, key) =>
        columns.includes(key),
      );
      importedIds.add(practiceId);
      return { practiceId, details: { ...details, ...keptDetails } };
    });
    await upsertRows(db, "practiceOverrides", ["practiceId"], rows);
  }
  assertUsableRows(input, importedIds.size);

  const { writtenCount, unmatchedOverrideIds } = await rebuildPractices(db);
  for (const practiceId of unmatchedOverrideIds.filter((id) => importedIds.has(id))) {
    input.log.skip("unknown practice id; applies once a register lists it", practiceId);
  }
  return { addedCount: 0, updatedCount: writtenCount, closedCount: 0 };
}

async function readOverrides(path: string, log: ImportLog): Promise<Map<string, PracticeDetails>> {
  const rows = await readAllRows([path], OVERRIDES_FORMAT, log);
  const dateTexts = rows.map(({ cells }) => cells.nhsConfirmedOn);
  const dateByText = parseDateColumn("nhs_confirmed_on", dateTexts);

  const detailsById = new Map<string, PracticeDetails>();
  for (const { position, cells } of rows) {
    const result = overrideCellsSchema.safeParse(cells);
    if (!result.success) {
      const messages = result.error.issues.map(
        (issue) =>
          `${OVERRIDES_FORMAT.columns[issue.path[0] as OverrideColumn][0]} ${issue.message}`,
      );
      log.skip("invalid value", `${position}: ${messages.join("; ")}`);
      continue;
    }
    const details = convertToDetails(result.data, dateByText.get(cells.nhsConfirmedOn) ?? null);
    if (!isEqual(detailsById.get(cells.practiceId) ?? details, details)) {
      throw new Error(`${position} repeats practice_id ${cells.practiceId} with other values`);
    }
    detailsById.set(cells.practiceId, details);
  }
  return detailsById;
}
