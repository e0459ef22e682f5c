import { describe, expect, it } from "vitest";
import { insertReadyReport } from "../../dev/insertReadyReport.ts";
import { createBooking, createFailedBooking, postBooking } from "../support/bookings.ts";
import { sendInParallel } from "../support/concurrency.ts";
import { createProcessingReport, createReport } from "../support/reports.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser } from "../support/users.ts";

const server = await startTestServer();
const { db } = server;

const CHECK_VIOLATION = { code: "23514" };

describe("the database, when the services are bypassed,", () => {
  it("admits one of 50 parallel ready reports for a user and month", async () => {
    const user = await createTestUser(server);

    const results = await sendInParallel(() =>
      insertReadyReport(db, user.id, { readyAt: server.clock.now() }).catch(
        (error) => error.constraint,
      ),
    );

    expect(results.filter((result) => result === "reports_allowance_index")).toHaveLength(49);
  });

  it("refuses two active requests to a practice within 24 hours", async () => {
    const user = await createTestUser(server);
    const { id, practiceId } = await createFailedBooking(server, user);
    await postBooking(user, practiceId).expect(201);

    const update = db.updateTable("bookingRequests").set({ status: "queued" }).where("id", "=", id);

    await expect(update.execute()).rejects.toMatchObject({
      constraint: "booking_requests_duplicate_window",
    });
  });

  it("refuses to delete a user who still has photo rows", async () => {
    const user = await createTestUser(server);
    await createProcessingReport(user);

    const deletion = db.deleteFrom("users").where("id", "=", user.id);

    await expect(deletion.execute()).rejects.toMatchObject({ constraint: "photos_report_id_fkey" });
  });

  it.each([
    ["ready", "content"],
    ["failed", "a failure code"],
  ] as const)("refuses a %s report without %s", async (status) => {
    const { id } = await createReport(await createTestUser(server));

    const update = db.updateTable("reports").set({ status }).where("id", "=", id);

    await expect(update.execute()).rejects.toMatchObject(CHECK_VIOLATION);
  });

  it("refuses a sent request without sentAt", async () => {
    const { id } = await createBooking(server, await createTestUser(server));

    const update = db.updateTable("bookingRequests").set({ status: "sent" }).where("id", "=", id);

    await expect(update.execute()).rejects.toMatchObject(CHECK_VIOLATION);
  });
});
