import { fileURLToPath } from "node:url";
import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";
import type { Logger } from "pino";
import { createWorkerLogger } from "../jobs/workerLogger.ts";

const MIGRATION_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Applies pending migrations of the application schema and of the job queue's schema. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    migrationsTable: "migrations",
    direction: "up",
    singleTransaction: true,
    log: (message) => logger.debug(message),
  });
  await runMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
  for (const { name } of migrations) logger.info(`Applied migration ${name}`);
}
