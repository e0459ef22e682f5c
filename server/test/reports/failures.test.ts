import { describe, expect, it, vi } from "vitest";
import { runGenerateReportJob } from "../../src/features/reports/generateReportJob.ts";
import type { Report } from "../../src/features/reports/schemas.ts";
import { SECOND_MS } from "../../src/time/durations.ts";
import { suspendNextCall } from "../support/concurrency.ts";
import { runQueuedJobs, runRecoveryAfter } from "../support/jobs.ts";
import {
  createProcessingReport,
  createReadyReport,
  fetchReport,
  startReport,
  uploadPhotos,
} from "../support/reports.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser, type TestUser } from "../support/users.ts";

const server = await startTestServer();
const { reportGenerator, photoStore } = server.dependencies;

const FAILED_GENERATION = { status: "failed", failure: { code: "generation_failed", slots: [] } };

async function retryReport(user: TestUser, report: Report) {
  await startReport(user, report).expect(200);
  await runQueuedJobs(server);
  return fetchReport(user, report.id);
}

describe.each([
  ["the generator throws", () => vi.spyOn(reportGenerator, "generateReport")],
  ["the photo store cannot be read", () => vi.spyOn(photoStore, "readPhoto")],
])("when %s", (_name, createSpy) => {
  it("the report fails and a retry completes it", async () => {
    const user = await createTestUser(server);
    const report = await createProcessingReport(user);
    createSpy().mockRejectedValueOnce(new Error("Injected fault"));

    await runQueuedJobs(server);

    expect(await fetchReport(user, report.id)).toMatchObject(FAILED_GENERATION);
    expect((await retryReport(user, report)).status).toBe("ready");
  });
});

describe("a report that no worker finishes", () => {
  it("is still processing after 74 s", async () => {
    const user = await createTestUser(server);
    const { id } = await createProcessingReport(user);

    await runRecoveryAfter(server, 74 * SECOND_MS);

    expect((await fetchReport(user, id)).status).toBe("processing");
  });

  it("fails after 75 s and a retry completes it", async () => {
    const user = await createTestUser(server);
    const report = await createProcessingReport(user);

    await runRecoveryAfter(server, 75 * SECOND_MS);

    expect(await fetchReport(user, report.id)).toMatchObject(FAILED_GENERATION);
    expect((await retryReport(user, report)).status).toBe("ready");
  });

  it("ignores a late result computed before a retake", async () => {
    const user = await createTestUser(server);
    const { id } = await createProcessingReport(user);
    const generationLatch = suspendNextCall(reportGenerator, "generateReport");
    const staleJob = runGenerateReportJob(server.dependencies, id);
    await generationLatch.waitForCaller();
    await runRecoveryAfter(server, 75 * SECOND_MS);
    await uploadPhotos(user, id, ["front"]);

    generationLatch.release();
    await staleJob;

    expect((await fetchReport(user, id)).status).toBe("processing");
  });
});

describe("a report whose photo object is missing", () => {
  async function createReportWithoutUpperObject(user: TestUser) {
    const report = await createProcessingReport(user);
    await photoStore.deletePhoto(`${report.id}-upper.jpg`);
    await runQueuedJobs(server);
    return report;
  }

  it("fails and no longer lists the slot as uploaded", async () => {
    const user = await createTestUser(server);

    const { id } = await createReportWithoutUpperObject(user);

    expect(await fetchReport(user, id)).toMatchObject({
      ...FAILED_GENERATION,
      uploadedSlots: ["front", "lower"],
    });
  });

  it("becomes ready when a retry uploads the slot again", async () => {
    const user = await createTestUser(server);
    const report = await createReportWithoutUpperObject(user);

    await startReport(user, report).expect(200);
    await uploadPhotos(user, report.id, ["upper"]);
    await runQueuedJobs(server);

    expect((await fetchReport(user, report.id)).status).toBe("ready");
  });
});

it("leaves a ready report unchanged when its job runs again", async () => {
  const user = await createTestUser(server);
  const report = await createReadyReport(server, user);
  server.clock.advanceTime(SECOND_MS);

  await runGenerateReportJob(server.dependencies, report.id);

  expect(await fetchReport(user, report.id)).toEqual(report);
});
