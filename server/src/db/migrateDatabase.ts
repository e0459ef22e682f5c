import { readdir } from "node:fs/promises";
import { basename } from "node:path";
import { fileURLToPath } from "node:url";
import { difference } from "es-toolkit";
import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";
import type { Logger } from "pino";
import { createWorkerLogger } from "../jobs/workerLogger.ts";
import { connectClient } from "./database.ts";

const MIGRATION_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Applies pending migrations of the job queue's schema and of the application schema. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    migrationsTable: "migrations",
    direction: "up",
    singleTransaction: true,
    log: (message) => logger.debug(message),
  });
  for (const { name } of migrations) logger.info(`Applied migration ${name}`);
}

/** Accepts migrations that this release lacks, so that it still starts during a rolling upgrade. */
export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  const pendingNames = difference(
    fileNames.map((fileName) => basename(fileName, ".sql")),
    await listAppliedMigrations(databaseUrl),
  );
  if (pendingNames.length > 0) {
    throw new Error(`The database lacks migration ${pendingNames[0]}. Run "npm run migrate".`);
  }
}

async function listAppliedMigrations(databaseUrl: string): Promise<string[]> {
  const client = await connectClient(databaseUrl);
  try {
    const { rowCount } = await client.query("SELECT WHERE to_regclass('migrations') IS NOT NULL");
    if (rowCount === 0) return [];
    const { rows } = await client.query<{ name: string }>("SELECT name FROM migrations");
    return rows.map(({ name }) => name);
  } finally {
    await client.end();
  }
}
