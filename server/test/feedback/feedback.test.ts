import { beforeEach, describe, expect, it, vi } from "vitest";
import { listJobs, runMaintenanceJob, runQueuedJobs } from "../support/jobs.ts";
import { expectProblem } from "../support/problems.ts";
import { runDuringSmtpOutage } from "../support/smtp.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser, signInTestUser, type TestUser } from "../support/users.ts";

const server = await startTestServer();

beforeEach(async () => {
  await server.db.deleteFrom("feedback").execute();
});

function postFeedback({ api }: Pick<TestUser, "api">, overrides = {}) {
  return api.post("/feedback").send({ kind: "feedback", body: "Thank you", ...overrides });
}

describe("POST /feedback", () => {
  it.each([
    ["feedback", "Feedback from Sam Taylor"],
    ["contact", "Contact message from Sam Taylor"],
  ])("mails kind %s to support with Reply-To set to the user", async (kind, expectedSubject) => {
    const user = await createTestUser(server);

    await postFeedback(user, { kind, body: "First <i>line</i>\nSecond line" }).expect(202);
    await runQueuedJobs(server);

    expect(server.smtpSink.messages).toMatchObject([
      {
        to: "support@toothnote.example.com",
        replyTo: user.profile.email,
        subject: expectedSubject,
        text: expect.stringContaining("> First <i>line</i>\n> Second line"),
      },
    ]);
  });

  it("accepts a body of 2000 characters", async () => {
    await postFeedback(await createTestUser(server), { body: "a".repeat(2000) }).expect(202);
  });

  it.each([
    ["a blank body", { body: " \n" }],
    ["a body of 2001 characters", { body: "a".repeat(2001) }],
    ["an unknown kind", { kind: "complaint" }],
  ])("returns 400 for %s", async (_name, overrides) => {
    await expectProblem(
      postFeedback(await createTestUser(server), overrides),
      400,
      "invalid_request",
    );
  });

  it("returns 403 before profile setup", async () => {
    await expectProblem(postFeedback(await signInTestUser(server)), 403, "profile_incomplete");
  });
});

describe("a support message", () => {
  it("is delivered after an SMTP outage", async () => {
    await postFeedback(await createTestUser(server)).expect(202);
    await runDuringSmtpOutage(server, () => runQueuedJobs(server));

    await runQueuedJobs(server);

    expect(server.smtpSink.messages).toHaveLength(1);
  });

  it("is queued again by the maintenance job when its attempts have run out", async () => {
    await postFeedback(await createTestUser(server)).expect(202);
    await server.pool.query(`
      SELECT graphile_worker.permanently_fail_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))
    `);

    await runMaintenanceJob(server);

    expect(server.smtpSink.messages).toHaveLength(1);
  });

  it("is not sent again by the maintenance job once delivered", async () => {
    await postFeedback(await createTestUser(server)).expect(202);
    await runQueuedJobs(server);

    await runMaintenanceJob(server);

    expect(server.smtpSink.messages).toHaveLength(1);
  });

  it("is kept as failed, without a retry, when the relay refuses it permanently", async () => {
    vi.spyOn(server.dependencies.mailer, "sendMail").mockResolvedValue("failed");
    await postFeedback(await createTestUser(server)).expect(202);

    await runQueuedJobs(server);

    const rows = await server.db.selectFrom("feedback").select(["status", "body"]).execute();
    expect(rows).toEqual([{ status: "failed", body: "Thank you" }]);
    expect(await listJobs(server)).toEqual([]);
  });
});
