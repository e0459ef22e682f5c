import assert from "node:assert/strict";
import type { SelectQueryBuilder } from "kysely";
import type { Database, Tables } from "../../db/database.ts";
import type { ReportRow } from "../../db/reportTables.ts";
import { ProblemError } from "../../http/problem.ts";
import { listStoredPhotos } from "../photos/queries.ts";
import type { LabelledAnswer } from "../questionnaires/schemas.ts";
import type { ReadyReport, Report, ReportBase, ReportFailure } from "./schemas.ts";

export type ReportWithAnswers = ReportRow & { answers: LabelledAnswer[] };

export function selectReports(
  db: Database,
): SelectQueryBuilder<Tables, "reports" | "questionnaires", ReportWithAnswers> {
  return db
    .selectFrom("reports")
    .innerJoin("questionnaires", "questionnaires.id", "reports.questionnaireId")
    .selectAll("reports")
    .select("questionnaires.answers");
}

/** Throws 404 for another user's report, as for an unknown id. */
export async function getReportRow(
  db: Database,
  userId: string,
  reportId: string,
): Promise<ReportWithAnswers> {
  const row = await selectReports(db)
    .where("reports.id", "=", reportId)
    .where("reports.userId", "=", userId)
    .executeTakeFirst();
  if (!row) throw new ProblemError("not_found", `Report ${reportId} does not exist`);
  return row;
}

export async function getReport(db: Database, userId: string, reportId: string): Promise<Report> {
  const row = await getReportRow(db, userId, reportId);
  if (row.status === "ready") return toReadyReport(row);
  const photos = await listStoredPhotos(db, reportId);
  return {
    ...toReportBase(row),
    status: row.status,
    uploadedSlots: photos.map((photo) => photo.slot),
    failure: toReportFailure(row),
  };
}

export async function getReadyReport(
  db: Database,
  userId: string,
  reportId: string,
): Promise<ReadyReport> {
  const row = await getReportRow(db, userId, reportId);
  if (row.status !== "ready") {
    throw new ProblemError("report_not_ready", `Report ${reportId} has status "${row.status}"`);
  }
  return toReadyReport(row);
}

export async function listReadyReports(db: Database, userId: string): Promise<ReadyReport[]> {
  const rows = await selectReports(db)
    .where("reports.userId", "=", userId)
    .where("status", "=", "ready")
    .orderBy("periodMonth", "desc")
    .execute();
  return rows.map(toReadyReport);
}

function toReportBase({ id, questionnaireId, mode, createdAt }: ReportRow): ReportBase {
  return { id, questionnaireId, mode, createdAt: createdAt.toISOString() };
}

function toReportFailure({ failureCode: code, rejectedPhotos }: ReportRow): ReportFailure | null {
  return code && { code, slots: code === "photos_unusable" ? rejectedPhotos : [] };
}

function toReadyReport(row: ReportWithAnswers): ReadyReport {
  const { content, answers, periodMonth, readyAt } = row;
  assert(content && periodMonth && readyAt, `Report ${row.id} is ready but has no content`);
  return {
    ...toReportBase(row),
    ...content,
    status: "ready",
    answers,
    periodMonth,
    readyAt: readyAt.toISOString(),
  };
}
