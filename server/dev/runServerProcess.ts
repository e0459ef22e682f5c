import { z } from "zod";
import { createApp } from "../src/app.ts";
import {
  databaseUrlSchema,
  parseEnvironment,
  portSchema,
  processRoleSchema,
} from "../src/config.ts";
import { createDatabase, createServerPool } from "../src/db/database.ts";
import { createLogger } from "../src/logger.ts";
import { stopOnSignal } from "../src/shutdown.ts";
import { startServer, type ServerOptions } from "../src/startServer.ts";
import { systemClock } from "../src/time/clock.ts";
import { createLocalDependencies } from "./localDependencies.ts";

const processConfigSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  PROCESS_ROLE: processRoleSchema,
  PORT: portSchema,
  PHOTO_DIRECTORY: z.string(),
  SMTP_PORT: portSchema,
  STAND_IN_URL: z.url(),
});

export type ProcessConfig = z.infer<typeof processConfigSchema>;

/** The child's side of startServerProcess: a server that uses its parent's stand-ins. */
export async function runServerProcess(
  loadReportGenerator: ServerOptions["loadReportGenerator"],
): Promise<void> {
  process.on("disconnect", () => process.exit(1));
  process.channel?.unref();

  const config = parseEnvironment(processConfigSchema, process.env);
  const logger = createLogger("info");
  const pool = createServerPool(config.DATABASE_URL, logger);
  const dependencies = await createLocalDependencies({
    db: createDatabase(pool),
    logger,
    clock: systemClock,
    photoDirectory: config.PHOTO_DIRECTORY,
    smtpPort: config.SMTP_PORT,
    standInUrl: config.STAND_IN_URL,
    apiUrl: `http://127.0.0.1:${config.PORT}`,
  });
  const stopServer = await startServer({
    dependencies,
    loadReportGenerator,
    pool,
    app: createApp(dependencies),
    role: config.PROCESS_ROLE,
    host: "127.0.0.1",
    port: config.PORT,
  });
  const shutdown = stopOnSignal([stopServer]);
  process.send?.("started");
  await shutdown;
}
