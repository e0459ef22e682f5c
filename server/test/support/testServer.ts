import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import supertest from "supertest";
import { afterAll, beforeEach, onTestFinished } from "vitest";
import { createLocalDependencies } from "../../dev/localDependencies.ts";
import { FREE_LOOPBACK_ADDRESS, startStandIns } from "../../dev/standIns/startStandIns.ts";
import { createApp } from "../../src/app.ts";
import type { Dependencies, JobDependencies } from "../../src/dependencies.ts";
import { startHttpServer } from "../../src/http/startHttpServer.ts";
import { createLogger } from "../../src/logger.ts";
import { FakeReportGenerator } from "./FakeReportGenerator.ts";
import { TEST_START_TIME, TestClock } from "./TestClock.ts";
import { createTestDatabase } from "./testDatabase.ts";

export const TEST_PUBLIC_URL = "https://api.toothnote.example.com";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the API and its stand-ins for one test file. Jobs run only when a test runs them. Each
 * test starts at TEST_START_TIME with no jobs, mail or log lines; other rows persist.
 */
export async function startTestServer() {
  const database = await createTestDatabase();
  const photoDirectory = await mkdtemp(join(tmpdir(), "toothnote-test-"));
  const { url: standInUrl, identityProvider, smtpSink, stop: stopStandIns } = await startStandIns();
  const clock = new TestClock();
  const logLines: string[] = [];

  const localDependencies = await createLocalDependencies({
    db: database.db,
    clock,
    logger: createLogger("debug", { write: (line) => logLines.push(line) }),
    photoDirectory,
    smtpPort: smtpSink.port,
    standInUrl,
    apiUrl: TEST_PUBLIC_URL,
  });
  const dependencies: JobDependencies = {
    ...localDependencies,
    reportGenerator: new FakeReportGenerator(),
  };
  const apiServer = await startHttpServer(createApp(dependencies), FREE_LOOPBACK_ADDRESS);
  const url = `http://127.0.0.1:${apiServer.port}`;

  beforeEach(async () => {
    clock.setTime(TEST_START_TIME);
    smtpSink.messages.length = 0;
    logLines.length = 0;
    await database.pool.query(
      "SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))",
    );
  });
  afterAll(async () => {
    await Promise.all([apiServer.stop(), stopStandIns()]);
    await rm(photoDirectory, { recursive: true });
  });

  return {
    ...database,
    url,
    standInUrl,
    api: supertest(url),
    dependencies,
    clock,
    identityProvider,
    smtpSink,
    photoDirectory,
    logLines,
  };
}

/** Serves another API on the same database and stand-ins, until the current test ends. */
export async function startServerVariant(
  server: TestServer,
  overrides: Partial<Dependencies>,
): Promise<TestServer> {
  const dependencies = { ...server.dependencies, ...overrides };
  const apiServer = await startHttpServer(createApp(dependencies), FREE_LOOPBACK_ADDRESS);
  onTestFinished(apiServer.stop);
  const url = `http://127.0.0.1:${apiServer.port}`;
  return { ...server, dependencies, url, api: supertest(url) };
}
