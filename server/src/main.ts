import { createApp } from "./app.ts";
import { runCommand } from "./cli/runCommand.ts";
import { readConfig } from "./config.ts";
import { createDatabase, createServerPool } from "./db/database.ts";
import { assertDatabaseMigrated } from "./db/migrateDatabase.ts";
import { createLogger } from "./logger.ts";
import { createProductionDependencies, loadReportGenerator } from "./productionDependencies.ts";
import { stopOnSignal } from "./shutdown.ts";
import { startServer } from "./startServer.ts";

await runCommand(async () => {
  const config = readConfig(process.env);
  await assertDatabaseMigrated(config.DATABASE_URL);
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createServerPool(config.DATABASE_URL, logger);
  const dependencies = await createProductionDependencies(config, createDatabase(pool), logger);

  const { PROCESS_ROLE: role, HOST: host, PORT: port } = config;
  const stopServer = await startServer({
    dependencies,
    loadReportGenerator,
    pool,
    app: createApp(dependencies),
    role,
    host,
    port,
  });
  const shutdown = stopOnSignal([stopServer]);
  logger.info({ role, host, port }, "Server started");
  await shutdown;
});
