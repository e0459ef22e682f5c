import { sql } from "kysely";
import type { Database } from "../db/database.ts";

export type RowTaskName =
  "generatePhotoReport" | "generateAnswersOnlyReport" | "sendBooking" | "sendFeedback";

/**
 * Enqueues a job in the caller's transaction, so the job exists exactly when its row does. The
 * payload holds only `rowId`: deleting the row cancels the job and leaves no personal data queued.
 */
export async function enqueueJob(
  transaction: Database,
  taskName: RowTaskName,
  rowId: string,
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      ${taskName}, ${JSON.stringify({ rowId })}::json, job_key => ${`${taskName}:${rowId}`}
    )
  `.execute(transaction);
}

export async function enqueueMaintenanceJob(db: Database): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job('runMaintenance', job_key => 'runMaintenance')
  `.execute(db);
}
