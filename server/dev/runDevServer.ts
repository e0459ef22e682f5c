import { tmpdir } from "node:os";
import { join } from "node:path";
import express from "express";
import pretty from "pino-pretty";
import { z } from "zod";
import { createApp } from "../src/app.ts";
import { databaseUrlSchema, logLevelSchema, parseEnvironment, portSchema } from "../src/config.ts";
import { createDatabase, createPool } from "../src/db/database.ts";
import { migrateDatabase } from "../src/db/migrateDatabase.ts";
import { loadBundledGazetteer } from "../src/features/places/loadBundledGazetteer.ts";
import { createLogger } from "../src/logger.ts";
import { stopOnSignal } from "../src/shutdown.ts";
import { startServer, type ServerOptions } from "../src/startServer.ts";
import { systemClock } from "../src/time/clock.ts";
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from "./databaseAdmin.ts";
import { createLocalDependencies } from "./localDependencies.ts";
import { seedPractices } from "./seedPractices.ts";
import { seedTestLogins } from "./seedTestLogins.ts";
import { previewCors, startStandIns } from "./standIns/startStandIns.ts";

const devConfigSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default(DEFAULT_DATABASE_URL),
  HOST: z.string().default("127.0.0.1"),
  PORT: portSchema.default(4000),
  PHOTO_DIRECTORY: z.string().default(join(tmpdir(), "toothnote-photos")),
  LOG_LEVEL: logLevelSchema.default("info"),
});

/** Serves the API and jobs on PORT, and the stand-ins on PORT + 1, until SIGTERM or SIGINT. */
export async function runDevServer(
  loadReportGenerator: ServerOptions["loadReportGenerator"],
): Promise<void> {
  const config = parseEnvironment(devConfigSchema, process.env);
  const { DATABASE_URL: databaseUrl, HOST: host, PORT: port } = config;
  const logger = createLogger(
    config.LOG_LEVEL,
    pretty({ singleLine: true, ignore: "pid,hostname" }),
  );

  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger);
  const db = createDatabase(pool);
  await loadBundledGazetteer(db);
  await seedPractices(db);
  await seedTestLogins(db, systemClock.now());

  const apiUrl = `http://127.0.0.1:${port}`;
  const standIns = await startStandIns({ host, port: port + 1 });
  const dependencies = await createLocalDependencies({
    db,
    logger,
    clock: systemClock,
    photoDirectory: config.PHOTO_DIRECTORY,
    smtpPort: standIns.smtpSink.port,
    standInUrl: standIns.url,
    apiUrl,
  });

  const stopServer = await startServer({
    dependencies,
    loadReportGenerator,
    pool,
    app: express().use(previewCors, createApp(dependencies)),
    role: "all",
    host,
    port,
  });
  logger.info(`API ready at ${apiUrl}, dev inbox at ${standIns.url}`);
  await stopOnSignal([stopServer, standIns.stop]);
}
