import type { User } from "../../db/accountTables.ts";
import type { Database } from "../../db/database.ts";
import type { ReportRow } from "../../db/reportTables.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ProblemError } from "../../http/problem.ts";
import { consumeDailyLimit } from "../account/dailyLimits.ts";
import { assertHealthDataConsent, isMinorUser } from "../account/profile.ts";
import { runWithUserLock } from "../account/userLock.ts";
import { assertAllowance } from "./allowance.ts";
import { getReport } from "./queries.ts";
import type { Report, ReportInput, ReportMode } from "./schemas.ts";
import { advanceReport, isReportEditable } from "./transitions.ts";

/** Idempotent per questionnaire: a repeated call resumes the same report. */
export function startReport(
  { db, clock }: Dependencies,
  userId: string,
  input: ReportInput,
): Promise<Report> {
  const now = clock.now();
  return runWithUserLock(db, userId, async (transaction, user) => {
    assertHealthDataConsent(user);
    const report =
      (await findReport(transaction, userId, input.questionnaireId)) ??
      (await createDraft(transaction, user, input, now));

    if (isReportEditable(report)) {
      await assertAllowance(transaction, userId, now);
      const updatedReport = await transaction
        .updateTable("reports")
        .set({ skipUnusablePhotos: input.skipUnusablePhotos ?? false })
        .where("id", "=", report.id)
        .returningAll()
        .executeTakeFirstOrThrow();
      await advanceReport(transaction, updatedReport, now);
    }
    return getReport(transaction, userId, report.id);
  });
}

function findReport(
  db: Database,
  userId: string,
  questionnaireId: string,
): Promise<ReportRow | undefined> {
  return db
    .selectFrom("reports")
    .selectAll()
    .where("userId", "=", userId)
    .where("questionnaireId", "=", questionnaireId)
    .executeTakeFirst();
}

async function createDraft(
  transaction: Database,
  user: User,
  { questionnaireId, mode }: ReportInput,
  now: Date,
): Promise<ReportRow> {
  const questionnaire = await transaction
    .selectFrom("questionnaires")
    .select("id")
    .where("id", "=", questionnaireId)
    .where("userId", "=", user.id)
    .executeTakeFirst();
  if (!questionnaire) {
    throw new ProblemError("not_found", `Questionnaire ${questionnaireId} does not exist`);
  }
  const expectedMode: ReportMode = isMinorUser(user, now) ? "answersOnly" : "photo";
  if (mode !== expectedMode) {
    throw new ProblemError("mode_mismatch", `mode must be "${expectedMode}", received "${mode}"`);
  }

  await consumeDailyLimit(transaction, user.id, "reportDrafts", now);
  return transaction
    .insertInto("reports")
    .values({ userId: user.id, questionnaireId, mode, status: "draft", createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}
