import { describe, expect, it, vi } from "vitest";
import { createBooking, fetchBooking } from "../support/bookings.ts";
import { suspendNextCall, waitForBlockedQuery } from "../support/concurrency.ts";
import { listJobs, runQueuedJobs } from "../support/jobs.ts";
import {
  listAppleRefreshTokens,
  signInWithApple,
  startProviderOutage,
} from "../support/oauthFlows.ts";
import { expectProblem } from "../support/problems.ts";
import {
  createProcessingReport,
  createReadyReport,
  createReport,
  fetchReport,
  listPhotoFiles,
  uploadPhoto,
} from "../support/reports.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser, fetchAccount, signInTestUser } from "../support/users.ts";

const server = await startTestServer();
const { photoStore, reportGenerator, mailer } = server.dependencies;

/** The user has a ready report with photos, a queued booking request and queued feedback. */
async function createUserWithData() {
  const user = await createTestUser(server);
  const report = await createReadyReport(server, user);
  const booking = await createBooking(server, user, { reportId: report.id });
  await user.api.post("/feedback").send({ kind: "contact", body: "Hello" }).expect(202);
  return { user, report, booking };
}

/** Searches every table, so that a table added later is covered too. */
async function listTablesContaining(values: string[]) {
  const tableNames = [];
  for (const { schema, name } of await server.db.introspection.getTables()) {
    const query = `SELECT FROM ${schema}.${name} AS record WHERE record::text ~ ANY($1)`;
    if ((await server.pool.query(query, [values])).rowCount) tableNames.push(name);
  }
  return tableNames;
}

describe("DELETE /account", () => {
  it("has removed the photo objects when it responds", async () => {
    const { user, report } = await createUserWithData();
    expect(await listPhotoFiles(server, report.id)).toHaveLength(3);

    await user.api.delete("/account").expect(204);

    expect(await listPhotoFiles(server, report.id)).toEqual([]);
  });

  it("leaves no row that refers to the user", async () => {
    const { user, report } = await createUserWithData();
    const identifiers = [user.id, user.subject, report.id];
    expect(await listTablesContaining(identifiers)).toContain("photos");

    await user.api.delete("/account").expect(204);

    expect(await listTablesContaining(identifiers)).toEqual([]);
  });

  it("cancels queued mail", async () => {
    const { user } = await createUserWithData();

    await user.api.delete("/account").expect(204);
    await runQueuedJobs(server);

    expect(server.smtpSink.messages).toEqual([]);
    expect(await listJobs(server)).toEqual([]);
  });

  it("keeps another user's data", async () => {
    const { user } = await createUserWithData();
    const other = await createUserWithData();

    await user.api.delete("/account").expect(204);

    expect(await listPhotoFiles(server, other.report.id)).toHaveLength(3);
    expect(await fetchReport(other.user, other.report.id)).toEqual(other.report);
    expect(await fetchBooking(other.user, other.booking.id)).toEqual(other.booking);
  });

  it("gives the same identity an empty account on the next sign-in", async () => {
    const { user } = await createUserWithData();
    await user.api.delete("/account").expect(204);

    const newUser = await signInTestUser(server, user.subject);

    expect(await fetchAccount(newUser)).toMatchObject({
      isProfileComplete: false,
      allowance: { remainingCount: 1 },
    });
    await newUser.api.get("/reports").expect([]);
    await newUser.api.get("/bookings").expect([]);
  });

  it("reports a storage failure and can be repeated", async () => {
    const { user, report } = await createUserWithData();
    vi.spyOn(photoStore, "deletePhoto").mockRejectedValueOnce(new Error("EIO"));
    await expectProblem(user.api.delete("/account"), 503, "storage_unavailable");

    await user.api.delete("/account").expect(204);

    expect(await listPhotoFiles(server, report.id)).toEqual([]);
  });
});

describe("DELETE /account for an Apple user", () => {
  it("revokes the refresh token", async () => {
    const user = await signInWithApple(server);
    expect(listAppleRefreshTokens(server, user.subject)).toHaveLength(1);

    await user.api.delete("/account").expect(204);

    expect(listAppleRefreshTokens(server, user.subject)).toEqual([]);
  });

  it("succeeds when Apple is down", async () => {
    const user = await signInWithApple(server);
    startProviderOutage(server, "apple");

    await user.api.delete("/account").expect(204);

    expect(await listTablesContaining([user.id])).toEqual([]);
  });
});

describe("DELETE /account in a race", () => {
  it("removes the object of an upload in progress", async () => {
    const user = await createTestUser(server);
    const draft = await createReport(user);
    const writeLatch = suspendNextCall(photoStore, "writePhoto");
    const upload = uploadPhoto(user, draft.id, "front").expect(200).then();
    await writeLatch.waitForCaller();

    const deletion = user.api.delete("/account").expect(204).then();
    await waitForBlockedQuery(server);
    writeLatch.release();
    await Promise.all([upload, deletion]);

    expect(await listPhotoFiles(server, draft.id)).toEqual([]);
  });

  it("refuses an upload that arrives while photos are being deleted", async () => {
    const user = await createTestUser(server);
    const draft = await createReport(user);
    await uploadPhoto(user, draft.id, "front").expect(200);
    const deleteLatch = suspendNextCall(photoStore, "deletePhoto");
    const deletion = user.api.delete("/account").expect(204).then();
    await deleteLatch.waitForCaller();

    const upload = uploadPhoto(user, draft.id, "upper").expect(401).then();
    await waitForBlockedQuery(server);
    deleteLatch.release();
    await Promise.all([upload, deletion]);

    expect(await listPhotoFiles(server, draft.id)).toEqual([]);
  });

  it("discards the result of a generation in progress", async () => {
    const user = await createTestUser(server);
    const report = await createProcessingReport(user);
    const generationLatch = suspendNextCall(reportGenerator, "generateReport");
    const jobs = runQueuedJobs(server);
    await generationLatch.waitForCaller();

    await user.api.delete("/account").expect(204);
    generationLatch.release();
    await jobs;

    expect(await listTablesContaining([user.id, report.id])).toEqual([]);
  });

  it("responds only after a delivery in progress has ended", async () => {
    const user = await createTestUser(server);
    await createBooking(server, user);
    const deliveryLatch = suspendNextCall(mailer, "sendMail");
    const jobs = runQueuedJobs(server);
    await deliveryLatch.waitForCaller();

    const deletion = user.api.delete("/account").expect(204).then();
    await waitForBlockedQuery(server);
    deliveryLatch.release();
    await deletion;

    expect(server.smtpSink.messages).toHaveLength(1);
    await jobs;
  });
});
