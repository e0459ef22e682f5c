import { describe, expect, it, vi } from "vitest";
import { sendInParallel } from "../support/concurrency.ts";
import { FAKE_REPORT_CONTENT } from "../support/FakeReportGenerator.ts";
import { listJobs, runQueuedJobs } from "../support/jobs.ts";
import { expectProblem } from "../support/problems.ts";
import {
  createProcessingReport,
  createQuestionnaire,
  createReadyReport,
  createReport,
  fetchReport,
  listPhotoFiles,
  startReport,
  uploadPhoto,
  uploadPhotos,
} from "../support/reports.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser, MINOR_DATE_OF_BIRTH } from "../support/users.ts";

const server = await startTestServer();

describe("a photo report", () => {
  it("is a draft without a job until its third photo", async () => {
    const user = await createTestUser(server);
    const { id } = await createReport(user);

    const report = await uploadPhotos(user, id, ["front", "upper"]);

    expect(report).toMatchObject({ status: "draft", uploadedSlots: ["front", "upper"] });
    expect(await listJobs(server)).toEqual([]);
  });

  it("is processing with one job after three parallel uploads", async () => {
    const user = await createTestUser(server);
    const { id } = await createReport(user);

    const report = await uploadPhotos(user, id);

    expect(report.status).toBe("processing");
    expect(await listJobs(server)).toMatchObject([{ taskName: "generatePhotoReport" }]);
  });

  it("is generated from the answers and all three photos", async () => {
    const generateReport = vi.spyOn(server.dependencies.reportGenerator, "generateReport");

    await createReadyReport(server, await createTestUser(server));

    expect(generateReport.mock.lastCall?.[0]).toMatchObject({
      answers: expect.arrayContaining([expect.objectContaining({ questionId: "pain" })]),
      photos: [{ slot: "front" }, { slot: "lower" }, { slot: "upper" }],
    });
  });

  it("is ready with the generator's content once its job has run", async () => {
    const report = await createReadyReport(server, await createTestUser(server));

    expect(report).toMatchObject({ ...FAKE_REPORT_CONTENT, status: "ready", mode: "photo" });
  });
});

describe("a minor's report", () => {
  it("becomes ready from answers alone", async () => {
    const user = await createTestUser(server, { dateOfBirth: MINOR_DATE_OF_BIRTH });

    const report = await createReadyReport(server, user);

    expect(report).toMatchObject({ status: "ready", mode: "answersOnly" });
  });

  it("refuses a photo", async () => {
    const user = await createTestUser(server, { dateOfBirth: MINOR_DATE_OF_BIRTH });
    const { id } = await createReport(user);

    await expectProblem(uploadPhoto(user, id, "front"), 409, "mode_mismatch");

    expect(await listPhotoFiles(server, id)).toEqual([]);
  });

  it("keeps its mode when the user turns 18 during processing", async () => {
    server.clock.setTime("2027-01-15T23:59:59Z");
    const user = await createTestUser(server, { dateOfBirth: "2009-01-16" });
    const { id } = await createReport(user);

    server.clock.setTime("2027-01-16T00:00:01Z");
    await runQueuedJobs(server);

    expect(await fetchReport(user, id)).toMatchObject({ status: "ready", mode: "answersOnly" });
  });
});

describe("POST /reports", () => {
  it.each([
    ["photo", "the day before the 18th birthday", "2009-01-16"],
    ["answersOnly", "the 18th birthday", "2009-01-15"],
  ] as const)("refuses mode %s on %s", async (mode, _name, dateOfBirth) => {
    const user = await createTestUser(server, { dateOfBirth });
    const questionnaireId = await createQuestionnaire(user);

    await expectProblem(startReport(user, { questionnaireId, mode }), 409, "mode_mismatch");
  });

  it("creates one report from 50 parallel requests with one questionnaire", async () => {
    const user = await createTestUser(server);
    const input = { questionnaireId: await createQuestionnaire(user), mode: "photo" } as const;

    const responses = await sendInParallel(() => startReport(user, input).expect(200));

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  it("resumes a draft with its uploaded slots", async () => {
    const user = await createTestUser(server);
    const draft = await uploadPhotos(user, (await createReport(user)).id, ["upper"]);

    await startReport(user, draft).expect(200, draft);
  });

  it("returns a ready report again when the app missed the result", async () => {
    const user = await createTestUser(server);
    const report = await createReadyReport(server, user);

    await startReport(user, report).expect(200, report);
  });
});

describe("GET /reports", () => {
  it("lists only ready reports, newest first", async () => {
    const user = await createTestUser(server);
    const januaryReport = await createReadyReport(server, user);
    server.clock.setTime("2027-02-01T09:00:00Z");
    await createReport(user);
    const februaryReport = await createReadyReport(server, user);

    await user.api.get("/reports").expect(200, [februaryReport, januaryReport]);
  });
});

describe("DELETE /reports/:id", () => {
  it("discards an unfinished report and its photos", async () => {
    const user = await createTestUser(server);
    const { id } = await createProcessingReport(user);

    await user.api.delete(`/reports/${id}`).expect(204);
    await runQueuedJobs(server);

    await user.api.get(`/reports/${id}`).expect(404);
    expect(await listPhotoFiles(server, id)).toEqual([]);
  });

  it("discards the report's answers", async () => {
    const user = await createTestUser(server);
    const draft = await createReport(user);

    await user.api.delete(`/reports/${draft.id}`).expect(204);

    await expectProblem(startReport(user, draft), 404, "not_found");
  });

  it("refuses a ready report, whose deletion would restore the allowance", async () => {
    const user = await createTestUser(server);
    const { id } = await createReadyReport(server, user);

    await expectProblem(user.api.delete(`/reports/${id}`), 409, "report_not_editable");
  });
});
