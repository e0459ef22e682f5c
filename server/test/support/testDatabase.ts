import { randomBytes } from "node:crypto";
import { afterAll } from "vitest";
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from "../../dev/databaseAdmin.ts";
import { createDatabase, createPool } from "../../src/db/database.ts";
import { migrateDatabase } from "../../src/db/migrateDatabase.ts";
import { createLogger } from "../../src/logger.ts";

/** Creates a migrated database for one test file on the server of DATABASE_URL. */
export async function createTestDatabase() {
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    `toothnote_test_${randomBytes(6).toString("hex")}`,
  );
  const logger = createLogger("silent");
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger);

  afterAll(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  return { db: createDatabase(pool), pool, databaseUrl };
}
