import { describe, expect, it, vi } from "vitest";
import { runQueuedJobs } from "../support/jobs.ts";
import {
  createRejectedReport,
  createReport,
  fetchReport,
  listPhotoFiles,
  startReport,
  uploadPhotos,
} from "../support/reports.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();
const { reportGenerator } = server.dependencies;

describe("a report with an unusable photo", () => {
  it("fails with the slot and the reason", async () => {
    const report = await createRejectedReport(server, await createTestUser(server), ["upper"]);

    expect(report).toMatchObject({
      status: "failed",
      failure: { code: "photos_unusable", slots: [{ slot: "upper", reason: "too_dark" }] },
    });
  });

  it("loses only that photo", async () => {
    const report = await createRejectedReport(server, await createTestUser(server), ["upper"]);

    expect(report).toMatchObject({ uploadedSlots: ["front", "lower"] });
    expect(await listPhotoFiles(server, report.id)).toHaveLength(2);
  });

  it("stays failed when it is resumed without a retake", async () => {
    const user = await createTestUser(server);
    const report = await createRejectedReport(server, user, ["upper"]);

    await startReport(user, report).expect(200, report);
  });

  it("lists the remaining slot after one of two retakes", async () => {
    const user = await createTestUser(server);
    const { id } = await createRejectedReport(server, user, ["upper", "lower"]);

    const report = await uploadPhotos(user, id, ["upper"]);

    expect(report).toMatchObject({ status: "failed", failure: { slots: [{ slot: "lower" }] } });
  });

  it("becomes ready after the retake", async () => {
    const user = await createTestUser(server);
    const { id } = await createRejectedReport(server, user, ["upper"]);

    await uploadPhotos(user, id, ["upper"]);
    await runQueuedJobs(server);

    expect((await fetchReport(user, id)).status).toBe("ready");
  });
});

describe("skipUnusablePhotos", () => {
  it("generates the report from the remaining photos", async () => {
    const user = await createTestUser(server);
    const report = await createRejectedReport(server, user, ["upper"]);
    const generateReport = vi.spyOn(reportGenerator, "generateReport");

    await startReport(user, { ...report, skipUnusablePhotos: true }).expect(200);
    await runQueuedJobs(server);

    expect((await fetchReport(user, report.id)).status).toBe("ready");
    expect(generateReport.mock.lastCall?.[0]).toMatchObject({
      skipUnusablePhotos: true,
      photos: [{ slot: "front" }, { slot: "lower" }],
    });
  });

  it("still skips the photo on a retry after generation failed", async () => {
    const user = await createTestUser(server);
    const report = await createRejectedReport(server, user, ["upper"]);
    const input = { ...report, skipUnusablePhotos: true };
    vi.spyOn(reportGenerator, "generateReport").mockRejectedValueOnce(new Error("Out of memory"));
    await startReport(user, input).expect(200);
    await runQueuedJobs(server);

    const { body } = await startReport(user, input).expect(200);

    expect(body.status).toBe("processing");
  });

  it("does not skip a slot that was never uploaded", async () => {
    const user = await createTestUser(server);
    const draft = await uploadPhotos(user, (await createReport(user)).id, ["front", "upper"]);

    const { body } = await startReport(user, { ...draft, skipUnusablePhotos: true }).expect(200);

    expect(body.status).toBe("draft");
  });
});
