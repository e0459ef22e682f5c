import type { Database } from "../../db/database.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ProblemError } from "../../http/problem.ts";
import { runWithUserLock } from "../account/userLock.ts";
import { deleteReportPhotos } from "../photos/deletePhotos.ts";
import { getReportRow } from "./queries.ts";

/** Deletes an unfinished report with its photos and answers. */
export function discardReport(
  { db, photoStore }: Dependencies,
  userId: string,
  reportId: string,
): Promise<void> {
  return runWithUserLock(db, userId, async (transaction) => {
    const { status, questionnaireId } = await getReportRow(transaction, userId, reportId);
    if (status === "ready") {
      throw new ProblemError("report_not_editable", `Report ${reportId} has status "ready"`);
    }
    await deleteReportPhotos(transaction, photoStore, reportId);
    await transaction.deleteFrom("questionnaires").where("id", "=", questionnaireId).execute();
  });
}

/** Deletes each questionnaire without a ready report. The caller deletes the photos first. */
export async function discardUnfinishedReports(
  transaction: Database,
  userId: string,
): Promise<void> {
  const finishedQuestionnaireIds = transaction
    .selectFrom("reports")
    .select("questionnaireId")
    .where("userId", "=", userId)
    .where("status", "=", "ready");
  await transaction
    .deleteFrom("questionnaires")
    .where("userId", "=", userId)
    .where("id", "not in", finishedQuestionnaireIds)
    .execute();
}
