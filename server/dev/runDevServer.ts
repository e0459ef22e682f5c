import { tmpdir } from "node:os";
import { join } from "node:path";
import pretty from "pino-pretty";
import { z } from "zod";
import express from "express";
import { createApp } from "../src/app.ts";
import { databaseUrlSchema, logLevelSchema, parseEnvironment, portSchema } from "../src/config.ts";
import { createDatabase, createPool } from "../src/db/database.ts";
import { migrateDatabase } from "../src/db/migrateDatabase.ts";
import { loadBundledGazetteer } from "../src/features/places/loadBundledGazetteer.ts";
import type { ReportGenerator } from "../src/features/reports/generator/reportGenerator.ts";
import { startHttpServer } from "../src/http/startHttpServer.ts";
import { createLogger } from "../src/logger.ts";
import { stopOnSignal } from "../src/shutdown.ts";
import { startServer } from "../src/startServer.ts";
import { systemClock } from "../src/time/clock.ts";
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from "./databaseAdmin.ts";
import { createLocalDependencies } from "./localDependencies.ts";
import { seedPractices } from "./seedPractices.ts";
import { seedTestLogins } from "./seedTestLogins.ts";
import { createLocalIdentityProvider } from "./standIns/identityProvider.ts";
import { startSmtpSink } from "./standIns/smtpSink.ts";
import { createStandInApp, previewCors } from "./standIns/standInApp.ts";

const devConfigSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default(DEFAULT_DATABASE_URL),
  HOST: z.string().default("127.0.0.1"),
  PORT: portSchema.default(4000),
  PHOTO_DIRECTORY: z.string().default(join(tmpdir(), "toothnote-photos")),
  LOG_LEVEL: logLevelSchema.default("info"),
});

/** Serves the API and jobs on PORT, and the stand-ins on PORT + 1, until SIGTERM or SIGINT. */
export async function runDevServer(reportGenerator: ReportGenerator): Promise<void> {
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
  const standInUrl = `http://127.0.0.1:${port + 1}`;
  const smtpSink = await startSmtpSink();
  const dependencies = await createLocalDependencies({
    db,
    logger,
    reportGenerator,
    clock: systemClock,
    photoDirectory: config.PHOTO_DIRECTORY,
    smtpPort: smtpSink.port,
    standInUrl,
    apiUrl,
  });

  const standInApp = createStandInApp(await createLocalIdentityProvider(), smtpSink);
  const standInServer = await startHttpServer(standInApp, { host, port: port + 1 });
  const app = express().use(previewCors, createApp(dependencies));
  const stopServer = await startServer({ dependencies, pool, app, role: "all", host, port });
  logger.info(`API ready at ${apiUrl}, dev inbox at ${standInUrl}`);
  await stopOnSignal([stopServer, standInServer.stop, smtpSink.stop]);
}
