import type { User } from "../../db/accountTables.ts";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import type { Mail } from "../../mail/mailer.ts";
import { assertProfile } from "../account/profile.ts";
import { findBookingRecipient } from "../practices/queries.ts";
import { getReadyReport } from "../reports/queries.ts";
import { renderBookingMail } from "./bookingMailTemplate.ts";
import type { BookingInput } from "./schemas.ts";

/** Builds the mail for both preview and delivery. Throws a ProblemError if it cannot be sent. */
export async function composeBookingMail(
  db: Database,
  user: User,
  { practiceId, reportId, note, includeSummary }: BookingInput,
): Promise<Omit<Mail, "id">> {
  assertProfile(user);
  if (includeSummary && !reportId) {
    throw new ProblemError("invalid_request", "reportId is required when includeSummary is true");
  }
  const report = reportId ? await getReadyReport(db, user.id, reportId) : undefined;
  const practice = await findBookingRecipient(db, practiceId);
  if (!practice) throw new ProblemError("not_found", `Practice ${practiceId} does not exist`);
  if (!practice.bookingEmail) {
    throw new ProblemError("no_booking_email", `Practice ${practiceId} has no booking email`);
  }

  return {
    to: practice.bookingEmail,
    replyTo: { name: user.displayName, address: user.email },
    ...renderBookingMail({
      profile: user,
      practiceName: practice.name,
      note,
      report: includeSummary ? report : undefined,
    }),
  };
}
