import { describe, expect, it, onTestFinished } from "vitest";
import type { ProcessConfig } from "../../dev/runServerProcess.ts";
import { findFreePort, startServerProcess } from "../../dev/serverProcess.ts";
import { runWithUserLock } from "../../src/features/account/userLock.ts";
import { JOB_LOCK_TIMEOUT_MS } from "../../src/jobs/recovery.ts";
import { HOUR_MS } from "../../src/time/durations.ts";
import { createBooking, fetchBooking } from "../support/bookings.ts";
import { createLatch, waitForBlockedQuery, waitUntil } from "../support/concurrency.ts";
import { runQueuedJobs, runRecoveryAfter } from "../support/jobs.ts";
import { createProcessingReport, fetchReport } from "../support/reports.ts";
import { startTestRelay } from "../support/smtp.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();

async function startProcess(role: ProcessConfig["PROCESS_ROLE"], smtpPort = server.smtpSink.port) {
  const child = await startServerProcess(new URL("../serverProcessMain.ts", import.meta.url), {
    DATABASE_URL: server.databaseUrl,
    PROCESS_ROLE: role,
    PORT: await findFreePort(),
    PHOTO_DIRECTORY: server.photoDirectory,
    SMTP_PORT: smtpPort,
    STAND_IN_URL: server.standInUrl,
  });
  onTestFinished(async () => void (await child.stop("SIGKILL")));
  synchronizeClock();
  return child;
}

/** The child process and PostgreSQL use the system clock. */
function synchronizeClock() {
  server.clock.setTime(new Date().toISOString());
}

/** Returns when the process is in the middle of delivering a booking request. */
async function startSuspendedDelivery(role: ProcessConfig["PROCESS_ROLE"]) {
  const relayLatch = createLatch();
  const relay = await startTestRelay({
    onRcptTo: (_address, _session, callback) => void relayLatch.wait().then(() => callback()),
  });
  const child = await startProcess(role, relay.port);
  const user = await createTestUser(server);
  const booking = await createBooking(server, user);
  await relayLatch.waitForCaller();
  return { child, relayLatch, user, booking };
}

async function runJobsAfterLockTimeout() {
  synchronizeClock();
  await runRecoveryAfter(server, JOB_LOCK_TIMEOUT_MS);
  await runQueuedJobs(server);
}

function isListening(url: string) {
  return fetch(`${url}/health`).then(
    () => true,
    () => false,
  );
}

describe("after SIGKILL in mid-job", () => {
  it("another worker finishes the report once the job's lock times out", async () => {
    synchronizeClock();
    // A queuedAt in the future keeps a slow process start from timing the report out.
    server.clock.advanceTime(HOUR_MS);
    const user = await createTestUser(server);
    const { id } = await createProcessingReport(user);
    // The job cannot save its result while this transaction holds the user's lock.
    await runWithUserLock(server.db, user.id, async () => {
      const child = await startProcess("jobs");
      await waitForBlockedQuery(server);
      await child.stop("SIGKILL");
    });

    await runJobsAfterLockTimeout();

    expect((await fetchReport(user, id)).status).toBe("ready");
  });

  it("another worker sends the booking request once the job's lock times out", async () => {
    const { child, user, booking } = await startSuspendedDelivery("jobs");
    await child.stop("SIGKILL");

    await runJobsAfterLockTimeout();

    expect((await fetchBooking(user, booking.id)).status).toBe("sent");
    expect(server.smtpSink.messages).toHaveLength(1);
  });
});

describe("on SIGTERM", () => {
  it("the process finishes its job and exits with 0", async () => {
    const { child, relayLatch, user, booking } = await startSuspendedDelivery("all");

    const exitCode = child.stop("SIGTERM");
    await waitUntil(async () => !(await isListening(child.url)));
    relayLatch.release();

    expect(await exitCode).toBe(0);
    expect((await fetchBooking(user, booking.id)).status).toBe("sent");
  });
});
