import { runOnce } from "graphile-worker";
import { enqueueMaintenanceJob } from "../../src/jobs/enqueueJob.ts";
import { recoverStalledJobs } from "../../src/jobs/recovery.ts";
import { getRunnerOptions } from "../../src/jobs/startWorkers.ts";
import { createTasks } from "../../src/jobs/tasks.ts";
import type { TestServer } from "./testServer.ts";

/** Gives every unlocked job one attempt, without waiting for its backoff. */
export async function runQueuedJobs({ dependencies, pool }: TestServer) {
  await pool.query(`
    SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())
  `);
  const taskList = createTasks(dependencies);
  await runOnce({ ...getRunnerOptions(pool, dependencies.logger), taskList });
}

export async function runMaintenanceJob(server: TestServer) {
  await enqueueMaintenanceJob(server.db);
  await runQueuedJobs(server);
}

export async function runRecoveryAfter(server: TestServer, durationMs: number) {
  server.clock.advanceTime(durationMs);
  await recoverStalledJobs(server.dependencies);
}

/** `backoffSeconds` is the time from a job's creation to its next attempt. */
export async function listJobs({ pool }: TestServer) {
  const { rows } = await pool.query<{ taskName: string; backoffSeconds: number }>(`
    SELECT task_identifier AS "taskName",
      extract(epoch FROM run_at - created_at)::float AS "backoffSeconds"
    FROM graphile_worker.jobs ORDER BY id
  `);
  return rows;
}
