import { addAbortListener } from "node:events";
import { noop } from "es-toolkit";
import { run, type RunnerOptions } from "graphile-worker";
import type { Pool } from "pg";
import type { Logger } from "pino";
import type { JobDependencies } from "../dependencies.ts";
import type { StopFunction } from "../shutdown.ts";
import { SECOND_MS } from "../time/durations.ts";
import { enqueueMaintenanceJob } from "./enqueueJob.ts";
import { startLoop } from "./startLoop.ts";
import { createTasks } from "./tasks.ts";
import { createWorkerLogger } from "./workerLogger.ts";

/** 03:00 UTC. `fill` enqueues a run that was missed while PostgreSQL was unreachable. */
export const CRONTAB = "0 3 * * * runMaintenance ?fill=1d";

/** Runs separate worker pools, so a burst of photos or a slow SMTP relay delays no other job. */
export async function startWorkers(
  dependencies: JobDependencies,
  pool: Pool,
): Promise<StopFunction> {
  const { db, logger } = dependencies;
  const { generatePhotoReport, sendBooking, sendFeedback, ...otherTasks } =
    createTasks(dependencies);
  const workerPools: RunnerOptions[] = [
    { concurrency: 2, taskList: { generatePhotoReport } },
    { concurrency: 4, taskList: { sendBooking, sendFeedback } },
    { concurrency: 2, taskList: otherTasks, crontab: CRONTAB },
  ];

  // Catches up on the nightly runs that were missed while no worker was running.
  await enqueueMaintenanceJob(db);
  const stopFunctions = workerPools.map((options) =>
    startLoop({ name: "Worker pool", intervalMs: SECOND_MS, logger }, (signal) =>
      runWorkerPool({ ...getRunnerOptions(pool, logger), ...options }, signal),
    ),
  );
  return async () => {
    await Promise.all(stopFunctions.map((stop) => stop()));
  };
}

export function getRunnerOptions(pool: Pool, logger: Logger): RunnerOptions {
  return {
    pgPool: pool,
    logger: createWorkerLogger(logger),
    noHandleSignals: true,
    // Without batching, a job that ends while PostgreSQL is down causes an unhandled rejection,
    // which terminates the process. With it, only the worker pool stops, and its loop restarts it.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

/** Resolves when the pool has stopped, because of `signal` or of a database error. */
async function runWorkerPool(options: RunnerOptions, signal: AbortSignal): Promise<void> {
  const runner = await run(options);
  // stop() rejects when the pool is already stopping.
  const abortListener = addAbortListener(signal, () => void runner.stop().catch(noop));
  await runner.promise.finally(() => abortListener[Symbol.dispose]());
}
