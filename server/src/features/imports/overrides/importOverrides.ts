import { compact, isEqual, omitBy, without } from "es-toolkit";
import type { Database } from "../../../db/database.ts";
import { upsertRows } from "../../../db/upsertRows.ts";
import type { PracticeDetails } from "../../practices/practiceDetails.ts";
import { rebuildPractices } from "../../practices/rebuildPractices.ts";
import { createPracticeIdLookup } from "../../practices/resolveDetails.ts";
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
    const columns = await readValueColumns(path);
    const detailsById = await readOverrides(path, input.log);
    await saveOverrides(db, detailsById, columns);
    for (const id of detailsById.keys()) importedIds.add(id);
  }
  assertUsableRows(input, importedIds.size);

  const { writtenCount, unmatchedOverrideIds } = await rebuildPractices(db);
  for (const practiceId of unmatchedOverrideIds.filter((id) => importedIds.has(id))) {
    input.log.skipRow("unknown practice id; applies once a register lists it", practiceId);
  }
  return { addedCount: 0, updatedCount: writtenCount, closedCount: 0 };
}

async function readValueColumns(path: string): Promise<string[]> {
  const { columns } = await findHeader(path, [OVERRIDES_FORMAT]);
  const valueColumns = without(compact(columns), "practiceId");
  if (valueColumns.length > 0) return valueColumns;
  throw new Error(`${path} is not ${OVERRIDES_FORMAT.description}: it has no column to import`);
}

/** Replaces `columns` of each practice, under whichever of its ids they were stored. */
async function saveOverrides(
  db: Database,
  detailsById: Map<string, PracticeDetails>,
  columns: string[],
): Promise<void> {
  const findPracticeId = createPracticeIdLookup(
    await db.selectFrom("registerEntries").select(["practiceId", "registerIds"]).execute(),
  );
  const resolveId = (id: string): string => findPracticeId(id) ?? id;
  const practiceIds = new Set([...detailsById.keys()].map(resolveId));

  const mergedById = new Map(detailsById);
  for (const stored of await db.selectFrom("practiceOverrides").selectAll().execute()) {
    if (!practiceIds.has(resolveId(stored.practiceId))) continue;
    const keptDetails = omitBy(stored.details, (_, key) => columns.includes(key));
    mergedById.set(stored.practiceId, { ...detailsById.get(stored.practiceId), ...keptDetails });
  }
  const rows = [...mergedById].map(([practiceId, details]) => ({ practiceId, details }));
  await upsertRows(db, "practiceOverrides", ["practiceId"], rows);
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
      log.skipRow("invalid value", `${position}: ${messages.join("; ")}`);
      continue;
    }
    const { practiceId } = result.data;
    const details = convertToDetails(result.data, dateByText.get(cells.nhsConfirmedOn) ?? null);
    if (!isEqual(detailsById.get(practiceId) ?? details, details)) {
      throw new Error(`${position} repeats practice_id ${cells.practiceId} with other values`);
    }
    detailsById.set(practiceId, details);
  }
  return detailsById;
}
