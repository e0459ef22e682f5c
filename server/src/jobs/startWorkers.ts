import { run, type RunnerOptions } from "graphile-worker";
import type { Pool } from "pg";
import type { Dependencies } from "../dependencies.ts";
import type { StopFunction } from "../shutdown.ts";
import { createTasks } from "./tasks.ts";
import { createWorkerLogger } from "./workerLogger.ts";

/** Runs separate worker pools, so a burst of photos or a slow SMTP relay delays no other job. */
export async function startWorkers(dependencies: Dependencies, pool: Pool): Promise<StopFunction> {
  const { generatePhotoReport, sendBooking, sendFeedback, ...otherTasks } =
    createTasks(dependencies);
  const options: RunnerOptions = {
    pgPool: pool,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
    crontab: "",
  };

  const photoRunner = await run({ ...options, concurrency: 2, taskList: { generatePhotoReport } });
  const mailRunner = await run({
    ...options,
    concurrency: 4,
    taskList: { sendBooking, sendFeedback },
  });
  const otherRunner = await run({
    ...options,
    concurrency: 2,
    taskList: otherTasks,
    crontab: "0 3 * * * purgeExpiredData",
  });
  // Catches up on the nightly runs that were missed while no worker was running.
  await otherRunner.addJob("purgeExpiredData", {}, { jobKey: "purgeExpiredData" });

  return async () => {
    await Promise.all([photoRunner.stop(), mailRunner.stop(), otherRunner.stop()]);
  };
}
