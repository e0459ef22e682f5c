import type { User } from "../../db/accountTables.ts";
import type { Database } from "../../db/database.ts";
import type { BookingRow } from "../../db/messageTables.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ProblemError } from "../../http/problem.ts";
import { enqueueJob } from "../../jobs/enqueueJob.ts";
import { addDuration, DAY_MS } from "../../time/durations.ts";
import { consumeDailyLimit } from "../account/dailyLimits.ts";
import { runWithUserLock } from "../account/userLock.ts";
import { composeBookingMail } from "./composeBookingMail.ts";
import { getBooking } from "./queries.ts";
import type { BookingInput, BookingPreview, BookingRequest } from "./schemas.ts";

const DUPLICATE_WINDOW_MS = DAY_MS;

export async function previewBooking(
  db: Database,
  user: User,
  input: BookingInput,
): Promise<BookingPreview> {
  const { subject, text, replyTo } = await composeBookingMail(db, user, input);
  return { subject, text, replyTo: replyTo.address };
}

export function createBooking(
  { db, clock }: Dependencies,
  userId: string,
  input: BookingInput,
): Promise<BookingRequest> {
  const { practiceId, reportId, note, includeSummary } = input;
  return runWithUserLock(db, userId, async (transaction, user) => {
    const now = clock.now();
    await assertSendable(transaction, user, input, now);
    await consumeDailyLimit(transaction, userId, "bookingRequests", now);
    const { id } = await transaction
      .insertInto("bookingRequests")
      .values({
        userId,
        practiceId,
        reportId,
        note,
        includeSummary,
        createdAt: now,
        ...getQueuedState(now),
      })
      .returning("id")
      .executeTakeFirstOrThrow();
    await enqueueJob(transaction, "sendBooking", id);
    return getBooking(transaction, userId, id);
  });
}

export function resendBooking(
  { db, clock }: Dependencies,
  userId: string,
  bookingId: string,
): Promise<BookingRequest> {
  return runWithUserLock(db, userId, async (transaction, user) => {
    const booking = await getBooking(transaction, userId, bookingId);
    if (booking.status !== "failed") {
      throw new ProblemError(
        "booking_not_failed",
        `Booking request ${bookingId} has status "${booking.status}"`,
      );
    }
    const now = clock.now();
    await assertSendable(transaction, user, booking, now);
    await transaction
      .updateTable("bookingRequests")
      .set(getQueuedState(now))
      .where("id", "=", bookingId)
      .execute();
    await enqueueJob(transaction, "sendBooking", bookingId);
    return getBooking(transaction, userId, bookingId);
  });
}

function getQueuedState(now: Date): Pick<BookingRow, "status" | "queuedAt" | "nextRequestAt"> {
  return { status: "queued", queuedAt: now, nextRequestAt: addDuration(now, DUPLICATE_WINDOW_MS) };
}

/** The constraint `booking_requests_duplicate_window` also enforces the 24-hour rule. */
async function assertSendable(
  transaction: Database,
  user: User,
  input: BookingInput,
  now: Date,
): Promise<void> {
  await composeBookingMail(transaction, user, input);
  const recentBooking = await transaction
    .selectFrom("bookingRequests")
    .select("nextRequestAt")
    .where("userId", "=", user.id)
    .where("practiceId", "=", input.practiceId)
    .where("status", "!=", "failed")
    .where("nextRequestAt", ">", now)
    .executeTakeFirst();
  if (recentBooking) {
    const nextRequestAt = recentBooking.nextRequestAt.toISOString();
    throw new ProblemError(
      "duplicate_booking",
      `Practice ${input.practiceId} can be sent another request at ${nextRequestAt}`,
      { nextRequestAt },
    );
  }
}
