import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "../../src/time/durations.ts";
import { buildBookingInput, createBooking, postBooking } from "../support/bookings.ts";
import { listJobs } from "../support/jobs.ts";
import { createTestPractice } from "../support/practices.ts";
import { expectProblem } from "../support/problems.ts";
import { createReport } from "../support/reports.ts";
import { TEST_START_TIME } from "../support/TestClock.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser, MINOR_DATE_OF_BIRTH, signInTestUser } from "../support/users.ts";

const server = await startTestServer();
const practice = await createTestPractice(server.db);

describe("POST /bookings", () => {
  it("returns the queued request before any mail is sent", async () => {
    const { body } = await postBooking(await createTestUser(server), practice.id).expect(201);

    expect(body).toMatchObject({
      practiceName: practice.name,
      status: "queued",
      createdAt: TEST_START_TIME,
      sentAt: null,
    });
    expect(server.smtpSink.messages).toEqual([]);
  });

  it("accepts a minor's request", async () => {
    const user = await createTestUser(server, { dateOfBirth: MINOR_DATE_OF_BIRTH });

    await postBooking(user, practice.id).expect(201);
  });

  it("accepts a note of 300 characters", async () => {
    await postBooking(await createTestUser(server), practice.id, { note: "a".repeat(300) }).expect(
      201,
    );
  });

  it.each([
    ["a note of 301 characters", { note: "a".repeat(301) }],
    ["a NUL byte in the note", { note: "a\0b" }],
    ["hasConsent false", { hasConsent: false }],
    ["includeSummary without reportId", { includeSummary: true }],
  ])("returns 400 for %s and queues nothing", async (_name, changes) => {
    const user = await createTestUser(server);

    const request = user.api
      .post("/bookings")
      .send({ ...buildBookingInput(practice.id), ...changes });

    await expectProblem(request, 400, "invalid_request");
    expect(await listJobs(server)).toEqual([]);
  });

  it.each([
    ["has no booking email", { bookingEmail: null }],
    ["has an expired booking email", { bookingEmailExpiresOn: "2020-01-01" }],
    ["is closed", { isOpen: false }],
  ])("returns 409 when the practice %s", async (_name, overrides) => {
    const { id } = await createTestPractice(server.db, overrides);

    await expectProblem(postBooking(await createTestUser(server), id), 409, "no_booking_email");
  });

  it("returns 404 for an unknown practice", async () => {
    await expectProblem(postBooking(await createTestUser(server), "unknown"), 404, "not_found");
  });

  it("returns 409 for the summary of an unfinished report", async () => {
    const user = await createTestUser(server);
    const { id: reportId } = await createReport(user);

    const request = postBooking(user, practice.id, { reportId, includeSummary: true });

    await expectProblem(request, 409, "report_not_ready");
  });

  it("returns 403 before profile setup", async () => {
    const { api } = await signInTestUser(server);

    const request = api.post("/bookings").send(buildBookingInput(practice.id));

    await expectProblem(request, 403, "profile_incomplete");
  });
});

describe("GET /bookings", () => {
  it("lists requests newest first", async () => {
    const user = await createTestUser(server);
    const firstBooking = await createBooking(server, user);
    server.clock.advanceTime(MINUTE_MS);
    const secondBooking = await createBooking(server, user);

    await user.api.get("/bookings").expect(200, [secondBooking, firstBooking]);
  });
});
