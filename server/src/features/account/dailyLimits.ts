import type { DailyLimitName } from "../../db/accountTables.ts";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import { getUkDate } from "../../time/ukCalendar.ts";

export const DAILY_LIMIT = 10;

/** Counts one use on the current UK date. Throws past the limit, which rolls the count back. */
export async function consumeDailyLimit(
  transaction: Database,
  userId: string,
  limitName: DailyLimitName,
  now: Date,
): Promise<void> {
  const { usageCount } = await transaction
    .insertInto("dailyUsage")
    .values({ userId, limitName, usageDate: getUkDate(now), usageCount: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(["userId", "limitName", "usageDate"])
        .doUpdateSet((eb) => ({ usageCount: eb("dailyUsage.usageCount", "+", 1) })),
    )
    .returning("usageCount")
    .executeTakeFirstOrThrow();
  if (usageCount > DAILY_LIMIT) {
    throw new ProblemError(
      "daily_limit_reached",
      `${limitName} is limited to ${DAILY_LIMIT} a day`,
    );
  }
}

export async function deletePastDailyUsage(db: Database, now: Date): Promise<void> {
  await db.deleteFrom("dailyUsage").where("usageDate", "<", getUkDate(now)).execute();
}
