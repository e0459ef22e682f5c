import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import { getPeriodMonth, getResetDate } from "../../time/ukCalendar.ts";
import type { Allowance } from "../account/schemas.ts";

/** One ready report per UK month. The unique index `reports_allowance_index` enforces it. */
export async function getAllowance(db: Database, userId: string, now: Date): Promise<Allowance> {
  const periodMonth = getPeriodMonth(now);
  const readyReport = await db
    .selectFrom("reports")
    .select("id")
    .where("userId", "=", userId)
    .where("periodMonth", "=", periodMonth)
    .where("status", "=", "ready")
    .executeTakeFirst();
  return { remainingCount: readyReport ? 0 : 1, resetDate: getResetDate(periodMonth) };
}

export async function assertAllowance(db: Database, userId: string, now: Date): Promise<void> {
  const { remainingCount, resetDate } = await getAllowance(db, userId, now);
  if (remainingCount === 0) {
    throw new ProblemError("allowance_used", `The allowance resets on ${resetDate}`, { resetDate });
  }
}
