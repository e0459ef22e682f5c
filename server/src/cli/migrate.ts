import { readDatabaseUrl } from "../config.ts";
import { assertDatabaseReachable, createDatabase, createPool } from "../db/database.ts";
import { migrateDatabase } from "../db/migrateDatabase.ts";
import { loadBundledGazetteer } from "../features/places/loadBundledGazetteer.ts";
import { createLogger } from "../logger.ts";
import { runCommand } from "./runCommand.ts";

await runCommand(async () => {
  const databaseUrl = readDatabaseUrl(process.env);
  const logger = createLogger("info");
  await assertDatabaseReachable(databaseUrl);
  await migrateDatabase(databaseUrl, logger);

  const db = createDatabase(createPool(databaseUrl, logger));
  await loadBundledGazetteer(db);
  await db.destroy();
  logger.info("The database is up to date");
});
