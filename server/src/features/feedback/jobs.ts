import type { Database } from "../../db/database.ts";
import type { Dependencies } from "../../dependencies.ts";
import { enqueueJob } from "../../jobs/enqueueJob.ts";
import { quoteText } from "../../mail/quoteText.ts";
import { assertProfile } from "../account/profile.ts";
import { getUser } from "../account/queries.ts";
import type { FeedbackKind } from "./schemas.ts";

const SUBJECTS: Record<FeedbackKind, string> = { feedback: "Feedback", contact: "Contact message" };

/** Throws on a temporary SMTP failure, so that the job queue retries. */
export function runSendFeedbackJob(
  { db, mailer, settings }: Dependencies,
  feedbackId: string,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const feedback = await transaction
      .selectFrom("feedback")
      .selectAll()
      .where("id", "=", feedbackId)
      .where("status", "=", "queued")
      .forUpdate()
      .executeTakeFirst();
    if (!feedback) return;

    const user = await getUser(transaction, feedback.userId);
    assertProfile(user);
    const status = await mailer.sendMail({
      id: feedbackId,
      to: settings.supportEmail,
      replyTo: { name: user.displayName, address: user.email },
      subject: `${SUBJECTS[feedback.kind]} from ${user.displayName}`,
      text: `Name: ${user.displayName}\nEmail: ${user.email}\n\n${quoteText(feedback.body)}`,
    });
    await transaction
      .updateTable("feedback")
      .set({ status })
      .where("id", "=", feedbackId)
      .execute();
  });
}

/** Resets each unsent message's attempts. A user cannot resend one, so they must not run out. */
export async function enqueueUnsentFeedback(db: Database): Promise<void> {
  const rows = await db
    .selectFrom("feedback")
    .select("id")
    .where("status", "=", "queued")
    .execute();
  for (const { id } of rows) await enqueueJob(db, "sendFeedback", id);
}
