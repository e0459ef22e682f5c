import { chunk, difference, snakeCase } from "es-toolkit";
import { sql, type RawBuilder, type Selectable } from "kysely";
import type { Database, Tables } from "./database.ts";

const BATCH_SIZE = 2000;

/**
 * Inserts `rows`, and updates those whose `keyColumns` exist and whose values differ. Returns the
 * number of rows written. Each batch is one JSON parameter, which PostgreSQL converts to the
 * table's column types.
 */
export async function upsertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  keyColumns: (keyof Tables[Table] & string)[],
  rows: Selectable<Tables[Table]>[],
): Promise<number> {
  const columns = Object.keys(rows[0] ?? {});
  const valueColumns = difference(columns, keyColumns);
  const sqlNames = columns.map((column) => [column, snakeCase(column)] as const);
  let writtenCount = 0;
  for (const batch of chunk(rows as Record<string, unknown>[], BATCH_SIZE)) {
    const records = batch.map((row) =>
      Object.fromEntries(sqlNames.map(([column, sqlName]) => [sqlName, row[column]])),
    );
    // Unchanged rows are filtered out first, because ON CONFLICT locks each row that it meets.
    const result = await sql`
      INSERT INTO ${sql.table(table)} (${joinColumns(columns)})
      SELECT ${joinColumns(columns)}
      FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)}) AS given
      WHERE (
        SELECT (${joinColumns(columns, "stored.")})
          IS DISTINCT FROM (${joinColumns(columns, "given.")})
        FROM ${sql.table(table)} AS stored
        WHERE (${joinColumns(keyColumns, "stored.")}) = (${joinColumns(keyColumns, "given.")})
      ) IS NOT FALSE
      ON CONFLICT (${joinColumns(keyColumns)}) DO UPDATE
      SET (${joinColumns(valueColumns)}) = ROW(${joinColumns(valueColumns, "excluded.")})
    `.execute(db);
    writtenCount += Number(result.numAffectedRows);
  }
  return writtenCount;
}

function joinColumns(columns: string[], qualifier = ""): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.ref(qualifier + column)));
}
