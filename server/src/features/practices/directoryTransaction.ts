import { sql } from "kysely";
import type { Database } from "../../db/database.ts";

/**
 * Runs `update` in a transaction that excludes other writers of places and practices, so that
 * rebuildPractices never reads a source that another import is replacing. Readers are not blocked.
 */
export function runDirectoryTransaction<Result>(
  db: Database,
  update: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE dataset_editions IN EXCLUSIVE MODE`.execute(transaction);
    return update(transaction);
  });
}
