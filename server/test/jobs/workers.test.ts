import { range } from "es-toolkit";
import { parseCrontab } from "graphile-worker";
import { expect, it, onTestFinished, vi } from "vitest";
import { CRONTAB, startWorkers } from "../../src/jobs/startWorkers.ts";
import { createTasks } from "../../src/jobs/tasks.ts";
import { DAY_MS } from "../../src/time/durations.ts";
import { createBooking } from "../support/bookings.ts";
import { createLatch, suspendNextCall, waitUntil } from "../support/concurrency.ts";
import { runDuringDatabaseOutage } from "../support/databaseOutage.ts";
import { listJobs } from "../support/jobs.ts";
import {
  createProcessingReport,
  createReadyReport,
  listPhotoFiles,
  waitForReport,
} from "../support/reports.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();

async function startTestWorkers() {
  onTestFinished(await startWorkers(server.dependencies, server.pool));
}

it("schedules maintenance nightly, with backfill for a missed run", () => {
  const [cronItem] = parseCrontab(CRONTAB);
  const hours = range(24).filter((hour) =>
    cronItem!.match({ min: 0, hour, date: 15, month: 1, dow: 5 }),
  );

  expect(createTasks(server.dependencies)).toHaveProperty(cronItem!.task);
  expect(hours).toEqual([3]);
  expect(cronItem!.options.backfillPeriod).toBe(DAY_MS);
});

it("purges at start-up the photos that expired while no worker was running", async () => {
  const { id } = await createReadyReport(server, await createTestUser(server));
  server.clock.advanceTime(31 * DAY_MS);

  await startTestWorkers();
  await waitUntil(async () => (await listJobs(server)).length === 0);

  expect(await listPhotoFiles(server, id)).toEqual([]);
});

it("generates reports while the SMTP relay blocks every mail worker", async () => {
  await startTestWorkers();
  const relayLatch = createLatch();
  onTestFinished(() => relayLatch.release());
  vi.spyOn(server.dependencies.mailer, "sendMail").mockImplementation(() =>
    relayLatch.wait().then(() => "sent"),
  );
  const user = await createTestUser(server);
  await Promise.all(range(10).map(() => createBooking(server, user)));

  const { id } = await createProcessingReport(user);

  expect((await waitForReport(user, id)).status).toBe("ready");
});

it("runs new jobs after a job ended during a database outage", async () => {
  await startTestWorkers();
  const generationLatch = suspendNextCall(server.dependencies.reportGenerator, "generateReport");
  await createProcessingReport(await createTestUser(server));
  await generationLatch.waitForCaller();
  await runDuringDatabaseOutage(server, () => {
    generationLatch.release();
    return waitUntil(() => server.logLines.some((line) => line.includes("Worker pool failed")));
  });
  const user = await createTestUser(server);

  const { id } = await createProcessingReport(user);

  expect((await waitForReport(user, id)).status).toBe("ready");
});
