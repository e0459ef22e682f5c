import type { SelectQueryBuilder } from "kysely";
import type { Database, Tables } from "../../db/database.ts";
import type { BookingRow } from "../../db/messageTables.ts";
import { ProblemError } from "../../http/problem.ts";
import type { BookingRequest } from "./schemas.ts";

type BookingWithPractice = BookingRow & { practiceName: string };

export async function listBookings(db: Database, userId: string): Promise<BookingRequest[]> {
  const rows = await selectBookings(db, userId).orderBy("queuedAt", "desc").execute();
  return rows.map(toBookingRequest);
}

/** Throws 404 for another user's request, as for an unknown id. */
export async function getBooking(
  db: Database,
  userId: string,
  bookingId: string,
): Promise<BookingRequest> {
  const row = await selectBookings(db, userId)
    .where("bookingRequests.id", "=", bookingId)
    .executeTakeFirst();
  if (!row) throw new ProblemError("not_found", `Booking request ${bookingId} does not exist`);
  return toBookingRequest(row);
}

function selectBookings(
  db: Database,
  userId: string,
): SelectQueryBuilder<Tables, "bookingRequests" | "practices", BookingWithPractice> {
  return db
    .selectFrom("bookingRequests")
    .innerJoin("practices", "practices.id", "bookingRequests.practiceId")
    .selectAll("bookingRequests")
    .select("practices.name as practiceName")
    .where("userId", "=", userId);
}

function toBookingRequest(row: BookingWithPractice): BookingRequest {
  return {
    id: row.id,
    practiceId: row.practiceId,
    practiceName: row.practiceName,
    reportId: row.reportId,
    note: row.note,
    includeSummary: row.includeSummary,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
    sentAt: row.sentAt?.toISOString() ?? null,
    nextRequestAt: row.status === "failed" ? null : row.nextRequestAt.toISOString(),
  };
}
