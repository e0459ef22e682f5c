import type { Database } from "../../db/database.ts";
import type { BookingRow } from "../../db/messageTables.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ProblemError } from "../../http/problem.ts";
import type { DeliveryStatus, Mailer } from "../../mail/mailer.ts";
import { addDuration, SECOND_MS } from "../../time/durations.ts";
import { getUser } from "../account/queries.ts";
import { composeBookingMail } from "./composeBookingMail.ts";

/** Allows five delivery attempts with the job queue's exponential backoff. */
export const DELIVERY_TIMEOUT_MS = 100 * SECOND_MS;

/** Throws on a temporary SMTP failure, so that the job queue retries. */
export function runSendBookingJob(
  { db, clock, mailer }: Dependencies,
  bookingId: string,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    // FOR UPDATE is held during delivery, so two workers cannot send the same request.
    const booking = await transaction
      .selectFrom("bookingRequests")
      .selectAll()
      .where("id", "=", bookingId)
      .where("status", "=", "queued")
      .forUpdate()
      .executeTakeFirst();
    if (!booking) return;

    const status = await deliverBooking(transaction, mailer, booking);
    await transaction
      .updateTable("bookingRequests")
      .set({ status, sentAt: status === "sent" ? clock.now() : null })
      .where("id", "=", bookingId)
      .execute();
  });
}

async function deliverBooking(
  db: Database,
  mailer: Mailer,
  booking: BookingRow,
): Promise<DeliveryStatus> {
  try {
    const mail = await composeBookingMail(db, await getUser(db, booking.userId), booking);
    return await mailer.sendMail({ id: booking.id, ...mail });
  } catch (error) {
    // The practice closed or lost its booking email after the request was queued.
    if (error instanceof ProblemError) return "failed";
    throw error;
  }
}

export async function failTimedOutBookings(db: Database, now: Date): Promise<void> {
  // SKIP LOCKED leaves a request alone while a worker is delivering it.
  const timedOutIds = db
    .selectFrom("bookingRequests")
    .select("id")
    .where("status", "=", "queued")
    .where("queuedAt", "<=", addDuration(now, -DELIVERY_TIMEOUT_MS))
    .forUpdate()
    .skipLocked();
  await db
    .updateTable("bookingRequests")
    .set({ status: "failed" })
    .where("id", "in", timedOutIds)
    .execute();
}
