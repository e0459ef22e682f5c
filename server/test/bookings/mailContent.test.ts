import { describe, expect, it } from "vitest";
import type { BookingInput } from "../../src/features/bookings/schemas.ts";
import { buildBookingInput, postBooking } from "../support/bookings.ts";
import { FAKE_REPORT_CONTENT } from "../support/FakeReportGenerator.ts";
import { listJobs, runQueuedJobs } from "../support/jobs.ts";
import { createTestPractice } from "../support/practices.ts";
import { createReadyReport } from "../support/reports.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser, type TestUser } from "../support/users.ts";

const server = await startTestServer();
const practice = await createTestPractice(server.db);

async function deliverBooking(user: TestUser, overrides?: Partial<BookingInput>) {
  await postBooking(user, practice.id, overrides).expect(201);
  await runQueuedJobs(server);
  return server.smtpSink.messages[0]!;
}

describe("the booking email", () => {
  it("goes from our address to the practice, with Reply-To set to the user", async () => {
    const user = await createTestUser(server);

    expect(await deliverBooking(user)).toMatchObject({
      from: "requests@toothnote.example.com",
      to: practice.bookingEmail,
      replyTo: user.profile.email,
      subject: "Appointment request from Sam Taylor",
    });
  });

  it("holds only the name, email and note when the summary is not included", async () => {
    const user = await createTestUser(server, { email: "sam@example.com" });
    const { id: reportId } = await createReadyReport(server, user);

    const { text } = await deliverBooking(user, { reportId, includeSummary: false });

    expect(text).toMatchInlineSnapshot(`
      "Dear Park Dental,

      A patient would like to book an appointment with you. Please reply to this email to offer a time, or to say if you can't see them. Your reply goes straight to them.

      Name: Sam Taylor
      Email: sam@example.com

      Preferred days and times, in their words:
      > Mornings

      Thank you,
      Toothnote

      Toothnote sent this request at the patient's wish and with their consent. No appointment is booked until you confirm it with them.
      "
    `);
  });

  it("holds the report's date, score and findings when the summary is included", async () => {
    const user = await createTestUser(server);
    const { id: reportId } = await createReadyReport(server, user);

    const { text } = await deliverBooking(user, { reportId, includeSummary: true });

    expect(text).toContain("report of 15 January 2027");
    expect(text).toContain(["Score: 78 out of 100", ...FAKE_REPORT_CONTENT.findings].join("\n- "));
  });

  it("has no paragraph for an empty note", async () => {
    const { text } = await deliverBooking(await createTestUser(server), { note: " " });

    expect(text).not.toContain("Preferred days");
  });

  it("quotes every line of a note and keeps its markup as text", async () => {
    const note = "<b>Fridays</b>\r\n.\r\nBcc: other@example.com\rEmail: other@example.com";

    const mail = await deliverBooking(await createTestUser(server), { note });

    expect(mail.to).toBe(practice.bookingEmail);
    expect(mail.text).toContain(
      "> <b>Fridays</b>\n> .\n> Bcc: other@example.com\n> Email: other@example.com\n",
    );
  });

  it.each(['Sam" <other@example.com>, "Alex', "Siân O'Néill 李 <b>"])(
    "keeps the name %s as text in the headers",
    async (displayName) => {
      const user = await createTestUser(server, { displayName });

      expect(await deliverBooking(user)).toMatchObject({
        subject: `Appointment request from ${displayName}`,
        replyTo: user.profile.email,
      });
    },
  );

  it("does not let a name be decoded as an RFC 2047 word", async () => {
    const user = await createTestUser(server, { displayName: "=?utf-8?Q?Sam=0D=0ATaylor?=" });

    const { subject } = await deliverBooking(user);

    expect(subject).toBe("Appointment request from = ?utf-8?Q?Sam=0D=0ATaylor?=");
  });
});

describe("POST /bookings/preview", () => {
  it("returns the email that the practice then receives", async () => {
    const user = await createTestUser(server);
    const input = { reportId: (await createReadyReport(server, user)).id, includeSummary: true };

    const preview = await user.api
      .post("/bookings/preview")
      .send(buildBookingInput(practice.id, input));

    const { subject, replyTo, text } = await deliverBooking(user, input);
    expect(preview.body).toEqual({ subject, replyTo, text: text.trimEnd() });
  });

  it("queues nothing", async () => {
    const user = await createTestUser(server);

    await user.api.post("/bookings/preview").send(buildBookingInput(practice.id)).expect(200);

    expect(await listJobs(server)).toEqual([]);
    await user.api.get("/bookings").expect([]);
  });
});
