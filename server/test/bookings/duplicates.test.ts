import { describe, expect, it } from "vitest";
import { DAY_MS, HOUR_MS } from "../../src/time/durations.ts";
import {
  createBooking,
  createFailedBooking,
  fetchBooking,
  postBooking,
  resendBooking,
} from "../support/bookings.ts";
import { countStatuses, sendInParallel } from "../support/concurrency.ts";
import { runQueuedJobs } from "../support/jobs.ts";
import { createTestPractice } from "../support/practices.ts";
import { expectProblem } from "../support/problems.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();

describe("a second request to a practice", () => {
  it("is refused within 24 hours, with the time at which it is allowed", async () => {
    const user = await createTestUser(server);
    const { practiceId } = await createBooking(server, user);
    server.clock.advanceTime(DAY_MS - 1);

    const problem = await expectProblem(postBooking(user, practiceId), 409, "duplicate_booking");

    expect(problem.nextRequestAt).toBe("2027-01-16T12:00:00.000Z");
  });

  it("is accepted after 24 hours", async () => {
    const user = await createTestUser(server);
    const { practiceId } = await createBooking(server, user);

    server.clock.advanceTime(DAY_MS);

    await postBooking(user, practiceId).expect(201);
  });

  it("is accepted from another user", async () => {
    const { practiceId } = await createBooking(server, await createTestUser(server));

    await postBooking(await createTestUser(server), practiceId).expect(201);
  });

  it("is accepted when the first one failed", async () => {
    const user = await createTestUser(server);
    const { practiceId } = await createFailedBooking(server, user);

    await postBooking(user, practiceId).expect(201);
  });

  it("is refused in 49 of 50 parallel attempts", async () => {
    const user = await createTestUser(server);
    const practice = await createTestPractice(server.db);

    const responses = await sendInParallel(() => postBooking(user, practice.id));

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 49 });
  });
});

describe("POST /bookings/:id/resend", () => {
  it("delivers a failed request", async () => {
    const user = await createTestUser(server);
    const { id } = await createFailedBooking(server, user);

    await resendBooking(user, id).expect(200);
    await runQueuedJobs(server);

    expect((await fetchBooking(user, id)).status).toBe("sent");
  });

  it("starts a new 24-hour window", async () => {
    const user = await createTestUser(server);
    const { id } = await createFailedBooking(server, user);
    server.clock.advanceTime(HOUR_MS);

    const { body } = await resendBooking(user, id).expect(200);

    expect(body.nextRequestAt).toBe("2027-01-16T13:00:00.000Z");
  });

  it("refuses a request that has not failed", async () => {
    const user = await createTestUser(server);
    const { id } = await createBooking(server, user);

    await expectProblem(resendBooking(user, id), 409, "booking_not_failed");
  });

  it("obeys the 24-hour rule", async () => {
    const user = await createTestUser(server);
    const { id, practiceId } = await createFailedBooking(server, user);
    await postBooking(user, practiceId).expect(201);

    await expectProblem(resendBooking(user, id), 409, "duplicate_booking");
  });

  it("is refused in 49 of 50 parallel attempts", async () => {
    const user = await createTestUser(server);
    const { id } = await createFailedBooking(server, user);

    const responses = await sendInParallel(() => resendBooking(user, id));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 49 });
  });
});
