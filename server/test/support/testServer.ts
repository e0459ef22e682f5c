import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runOnce } from "graphile-worker";
import supertest from "supertest";
import { afterAll, beforeEach } from "vitest";
import { createLocalDependencies } from "../../dev/localDependencies.ts";
import { createLocalIdentityProvider } from "../../dev/standIns/identityProvider.ts";
import { startSmtpSink } from "../../dev/standIns/smtpSink.ts";
import { createStandInApp } from "../../dev/standIns/standInApp.ts";
import { createApp } from "../../src/app.ts";
import { startHttpServer } from "../../src/http/startHttpServer.ts";
import { createTasks } from "../../src/jobs/tasks.ts";
import { createWorkerLogger } from "../../src/jobs/workerLogger.ts";
import { createLogger } from "../../src/logger.ts";
import { FakeReportGenerator } from "./FakeReportGenerator.ts";
import { TEST_START_TIME, TestClock } from "./TestClock.ts";
import { createTestDatabase } from "./testDatabase.ts";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

const FREE_LOOPBACK_PORT = { host: "127.0.0.1", port: 0 };

/** Starts the API and its stand-ins for one test file. Jobs run only in `runQueuedJobs`. */
export async function startTestServer() {
  const database = await createTestDatabase();
  const photoDirectory = await mkdtemp(join(tmpdir(), "toothnote-test-"));
  const smtpSink = await startSmtpSink();
  const identityProvider = await createLocalIdentityProvider();
  const standInApp = createStandInApp(identityProvider, smtpSink);
  const standInServer = await startHttpServer(standInApp, FREE_LOOPBACK_PORT);
  const standInUrl = `http://127.0.0.1:${standInServer.port}`;
  const clock = new TestClock();
  const logLines: string[] = [];

  const dependencies = await createLocalDependencies({
    db: database.db,
    clock,
    logger: createLogger("debug", { write: (line) => logLines.push(line) }),
    reportGenerator: new FakeReportGenerator(),
    photoDirectory,
    smtpPort: smtpSink.port,
    standInUrl,
    apiUrl: "https://api.toothnote.example.com",
  });
  const apiServer = await startHttpServer(createApp(dependencies), FREE_LOOPBACK_PORT);
  const url = `http://127.0.0.1:${apiServer.port}`;

  beforeEach(() => clock.setTime(TEST_START_TIME));
  afterAll(async () => {
    await Promise.all([apiServer.stop(), standInServer.stop(), smtpSink.stop()]);
    await rm(photoDirectory, { recursive: true });
  });

  const api = supertest(url);
  return {
    ...database,
    url,
    standInUrl,
    api,
    dependencies,
    clock,
    identityProvider,
    smtpSink,
    photoDirectory,
    logLines,
  };
}

/** Runs every job that is due. A job that throws is rescheduled with backoff. */
export async function runQueuedJobs({ dependencies, pool }: TestServer) {
  await runOnce({
    pgPool: pool,
    taskList: createTasks(dependencies),
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
  });
}
