import { sql } from "kysely";
import type { Database } from "../db/database.ts";
import type { Dependencies } from "../dependencies.ts";
import { failTimedOutBookings } from "../features/bookings/jobs.ts";
import { failTimedOutReports } from "../features/reports/transitions.ts";
import type { StopFunction } from "../shutdown.ts";
import { addDuration, SECOND_MS } from "../time/durations.ts";
import { startLoop } from "./startLoop.ts";

const RECOVERY_INTERVAL_MS = 5 * SECOND_MS;
export const JOB_LOCK_TIMEOUT_MS = 30 * SECOND_MS;

/** Runs in every process, so that timeouts take effect even when no worker is running. */
export function startRecovery(dependencies: Dependencies): StopFunction {
  const { logger } = dependencies;
  return startLoop({ name: "Job recovery", intervalMs: RECOVERY_INTERVAL_MS, logger }, () =>
    recoverStalledJobs(dependencies),
  );
}

export async function recoverStalledJobs({ db, clock }: Dependencies): Promise<void> {
  await releaseExpiredJobLocks(db, clock.now());
  await failTimedOutReports(db, clock.now());
  await failTimedOutBookings(db, clock.now());
}

/**
 * graphile-worker keeps a killed worker's jobs locked for four hours. Releasing the lock of a job
 * that is still running is harmless, because every task is idempotent.
 */
async function releaseExpiredJobLocks(db: Database, now: Date): Promise<void> {
  await sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at <= ${addDuration(now, -JOB_LOCK_TIMEOUT_MS)}
  `.execute(db);
}
