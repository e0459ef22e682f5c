import { describe, expect, it, vi } from "vitest";
import { runSendBookingJob } from "../../src/features/bookings/jobs.ts";
import { SECOND_MS } from "../../src/time/durations.ts";
import { createBooking, fetchBooking } from "../support/bookings.ts";
import { sendInParallel, suspendNextCall } from "../support/concurrency.ts";
import { listJobs, runQueuedJobs, runRecoveryAfter } from "../support/jobs.ts";
import { runDuringSmtpOutage } from "../support/smtp.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();
const { mailer } = server.dependencies;

async function queueBooking() {
  const user = await createTestUser(server);
  const booking = await createBooking(server, user);
  return { booking, refetchBooking: () => fetchBooking(user, booking.id) };
}

describe("a queued booking request", () => {
  it("becomes sent, with the time at which the relay accepted it", async () => {
    const { refetchBooking } = await queueBooking();
    server.clock.advanceTime(SECOND_MS);

    await runQueuedJobs(server);

    expect(await refetchBooking()).toMatchObject({
      status: "sent",
      sentAt: "2027-01-15T12:00:01.000Z",
    });
  });

  it("is sent once when its job runs 50 times in parallel", async () => {
    const { booking } = await queueBooking();

    await sendInParallel(() => runSendBookingJob(server.dependencies, booking.id));

    expect(server.smtpSink.messages).toHaveLength(1);
  });

  it("is sent after an SMTP outage, with a Message-ID derived from its id", async () => {
    const { booking } = await queueBooking();
    await runDuringSmtpOutage(server, () => runQueuedJobs(server));

    await runQueuedJobs(server);

    expect(server.smtpSink.messages).toMatchObject([
      { messageId: `<${booking.id}@toothnote.example.com>` },
    ]);
  });

  it("is retried with exponential backoff", async () => {
    await queueBooking();
    vi.spyOn(mailer, "sendMail").mockRejectedValue(new Error("ECONNREFUSED"));
    const backoffSeconds = [];

    for (let attempt = 1; attempt <= 4; attempt += 1) {
      await runQueuedJobs(server);
      backoffSeconds.push((await listJobs(server))[0]!.backoffSeconds);
    }

    expect(backoffSeconds[0]).toBeGreaterThan(2);
    expect(backoffSeconds[3]).toBeGreaterThan(50);
  });

  it("fails without a retry when the relay refuses it permanently", async () => {
    const { refetchBooking } = await queueBooking();
    vi.spyOn(mailer, "sendMail").mockResolvedValue("failed");

    await runQueuedJobs(server);

    expect(await refetchBooking()).toMatchObject({ status: "failed", nextRequestAt: null });
    expect(await listJobs(server)).toEqual([]);
  });

  it("fails when the practice has closed since it was queued", async () => {
    const { booking, refetchBooking } = await queueBooking();
    await server.db
      .updateTable("practices")
      .set({ isOpen: false })
      .where("id", "=", booking.practiceId)
      .execute();

    await runQueuedJobs(server);

    expect((await refetchBooking()).status).toBe("failed");
    expect(server.smtpSink.messages).toEqual([]);
  });
});

describe("the delivery timeout", () => {
  it.each([
    [99, "queued"],
    [100, "failed"],
  ])("leaves an undelivered request, after %i s, as %s", async (seconds, expectedStatus) => {
    const { refetchBooking } = await queueBooking();

    await runRecoveryAfter(server, seconds * SECOND_MS);

    expect((await refetchBooking()).status).toBe(expectedStatus);
  });

  it("cancels the remaining attempts, so a request shown as failed is never sent", async () => {
    await queueBooking();
    await runRecoveryAfter(server, 100 * SECOND_MS);

    await runQueuedJobs(server);

    expect(server.smtpSink.messages).toEqual([]);
  });

  it("does not fail a request that is being delivered", async () => {
    const { refetchBooking } = await queueBooking();
    const deliveryLatch = suspendNextCall(mailer, "sendMail");
    const jobs = runQueuedJobs(server);
    await deliveryLatch.waitForCaller();

    await runRecoveryAfter(server, 100 * SECOND_MS);
    const { status } = await refetchBooking();
    deliveryLatch.release();
    await jobs;

    expect(status).toBe("queued");
  });
});
