import { createApp } from "./app.ts";
import { runCommand } from "./cli/runCommand.ts";
import { readConfig } from "./config.ts";
import { assertDatabaseReachable, createDatabase, createPool } from "./db/database.ts";
import { createLogger } from "./logger.ts";
import { createProductionDependencies } from "./productionDependencies.ts";
import { stopOnSignal } from "./shutdown.ts";
import { startServer } from "./startServer.ts";

await runCommand(async () => {
  const config = readConfig(process.env);
  await assertDatabaseReachable(config.DATABASE_URL);
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger);
  const dependencies = await createProductionDependencies(config, createDatabase(pool), logger);

  const { PROCESS_ROLE: role, HOST: host, PORT: port } = config;
  const stopServer = await startServer({
    dependencies,
    pool,
    app: createApp(dependencies),
    role,
    host,
    port,
  });
  logger.info({ role, host, port }, "Server started");
  await stopOnSignal([stopServer]);
});
