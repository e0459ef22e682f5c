import type { RequestListener } from "node:http";
import type { Pool } from "pg";
import type { Config } from "./config.ts";
import type { Dependencies } from "./dependencies.ts";
import type { ReportGenerator } from "./features/reports/generator/reportGenerator.ts";
import { startHttpServer } from "./http/startHttpServer.ts";
import { startRecovery } from "./jobs/recovery.ts";
import { startWorkers } from "./jobs/startWorkers.ts";
import type { StopFunction } from "./shutdown.ts";

export interface ServerOptions {
  dependencies: Dependencies;
  /** Not called for role "http", which therefore does not load the models. */
  loadReportGenerator: () => Promise<ReportGenerator>;
  pool: Pool;
  app: RequestListener;
  role: Config["PROCESS_ROLE"];
  host: string;
  port: number;
}

/** Starts HTTP, jobs or both. The returned function drains them and closes `pool`. */
export async function startServer(options: ServerOptions): Promise<StopFunction> {
  const { dependencies, loadReportGenerator, pool, app, role } = options;
  const reportGenerator = role === "http" ? undefined : await loadReportGenerator();
  const httpServer = role === "jobs" ? undefined : await startHttpServer(app, options);
  const stopWorkers =
    reportGenerator && (await startWorkers({ ...dependencies, reportGenerator }, pool));
  const stopRecovery = startRecovery(dependencies);

  return async () => {
    await Promise.all([httpServer?.stop(), stopWorkers?.(), stopRecovery()]);
    await pool.end();
  };
}
