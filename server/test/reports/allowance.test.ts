import { countBy, range } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { runGenerateReportJob } from "../../src/features/reports/generateReportJob.ts";
import { sendInParallel } from "../support/concurrency.ts";
import { runQueuedJobs } from "../support/jobs.ts";
import { expectProblem } from "../support/problems.ts";
import {
  createProcessingReport,
  createQuestionnaire,
  createReadyReport,
  createRejectedReport,
  fetchReport,
  startReport,
} from "../support/reports.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser, fetchAccount, MINOR_DATE_OF_BIRTH } from "../support/users.ts";

const server = await startTestServer();

describe("the monthly allowance", () => {
  it("is used by a ready report", async () => {
    const user = await createTestUser(server);

    await createReadyReport(server, user);

    const { allowance } = await fetchAccount(user);
    expect(allowance).toEqual({ remainingCount: 0, resetDate: "2027-02-01" });
  });

  it("is not used by failed or processing reports", async () => {
    const user = await createTestUser(server);

    await createRejectedReport(server, user, ["front"]);
    await createProcessingReport(user);

    expect((await fetchAccount(user)).allowance.remainingCount).toBe(1);
  });

  it("refuses a second report with the reset date", async () => {
    const user = await createTestUser(server);
    await createReadyReport(server, user);
    const questionnaireId = await createQuestionnaire(user);

    const request = startReport(user, { questionnaireId, mode: "photo" });

    expect((await expectProblem(request, 409, "allowance_used")).resetDate).toBe("2027-02-01");
  });

  it("resets at UK midnight in summer time", async () => {
    server.clock.setTime("2027-06-30T22:59:59Z");
    const user = await createTestUser(server);
    const juneReport = await createReadyReport(server, user);

    server.clock.setTime("2027-06-30T23:00:00Z");
    const julyReport = await createReadyReport(server, user);

    expect(juneReport).toMatchObject({ periodMonth: "2027-06" });
    expect(julyReport).toMatchObject({ periodMonth: "2027-07" });
  });

  it("counts a report in the month in which it becomes ready", async () => {
    server.clock.setTime("2027-01-31T23:59:59Z");
    const user = await createTestUser(server);
    const { id } = await createProcessingReport(user);

    server.clock.setTime("2027-02-01T00:00:01Z");
    await runQueuedJobs(server);

    expect(await fetchReport(user, id)).toMatchObject({ periodMonth: "2027-02" });
  });

  it("gives one ready report when 50 jobs for 10 reports run in parallel", async () => {
    const user = await createTestUser(server, { dateOfBirth: MINOR_DATE_OF_BIRTH });
    const reports = await Promise.all(range(10).map(() => createProcessingReport(user)));

    await sendInParallel((index) =>
      runGenerateReportJob(server.dependencies, reports[index % 10]!.id),
    );

    const results = await Promise.all(reports.map(({ id }) => fetchReport(user, id)));
    const outcomeCounts = countBy(results, (report) =>
      report.status === "failed" ? report.failure!.code : report.status,
    );
    expect(outcomeCounts).toEqual({ ready: 1, allowance_used: 9 });
  });
});
