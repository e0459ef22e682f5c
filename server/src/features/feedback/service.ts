import type { Dependencies } from "../../dependencies.ts";
import { enqueueJob } from "../../jobs/enqueueJob.ts";
import { consumeDailyLimit } from "../account/dailyLimits.ts";
import { assertProfile } from "../account/profile.ts";
import { runWithUserLock } from "../account/userLock.ts";
import type { FeedbackInput } from "./schemas.ts";

export function createFeedback(
  { db, clock }: Dependencies,
  userId: string,
  input: FeedbackInput,
): Promise<void> {
  const now = clock.now();
  return runWithUserLock(db, userId, async (transaction, user) => {
    assertProfile(user);
    await consumeDailyLimit(transaction, userId, "supportMessages", now);
    const { id } = await transaction
      .insertInto("feedback")
      .values({ ...input, userId, createdAt: now })
      .returning("id")
      .executeTakeFirstOrThrow();
    await enqueueJob(transaction, "sendFeedback", id);
  });
}
