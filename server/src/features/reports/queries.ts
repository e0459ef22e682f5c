import assert from "node:assert/strict";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Database, Tables } from "../../db/database.ts";
import type { ReportRow } from "../../db/reportTables.ts";
import { ProblemError } from "../../http/problem.ts";
import type { PhotoSlot } from "../analysis/photoAnalysis.ts";
import type { LabelledAnswer } from "../questionnaires/schemas.ts";
import type { ReadyReport, Report, ReportBase, ReportFailure } from "./schemas.ts";

export type ReportWithAnswers = ReportRow & { answers: LabelledAnswer[] };

const UPLOADED_SLOTS = sql<PhotoSlot[]>`ARRAY(
  SELECT slot FROM photos WHERE report_id = reports.id AND is_stored ORDER BY slot
)`;

export function selectReports(
  db: Database,
): SelectQueryBuilder<Tables, "reports" | "questionnaires", ReportWithAnswers> {
  return db
    .selectFrom("reports")
    .innerJoin("questionnaires", "questionnaires.id", "reports.questionnaireId")
    .selectAll("reports")
    .select("questionnaires.answers");
}

export function getReportRow(db: Database, userId: string, reportId: string): Promise<ReportRow> {
  return db
    .selectFrom("reports")
    .selectAll()
    .where("id", "=", reportId)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow(() => createNotFoundError(reportId));
}

/** Uses one query, because the app polls this five times a second during processing. */
export async function getReport(db: Database, userId: string, reportId: string): Promise<Report> {
  const row = await selectReports(db)
    .select(UPLOADED_SLOTS.as("uploadedSlots"))
    .where("reports.id", "=", reportId)
    .where("reports.userId", "=", userId)
    .executeTakeFirstOrThrow(() => createNotFoundError(reportId));
  if (row.status === "ready") return toReadyReport(row);
  const { status, uploadedSlots } = row;
  return { ...toReportBase(row), status, uploadedSlots, failure: toReportFailure(row) };
}

export async function getReadyReport(
  db: Database,
  userId: string,
  reportId: string,
): Promise<ReadyReport> {
  const report = await getReport(db, userId, reportId);
  if (report.status !== "ready") throw createNotReadyError(report);
  return report;
}

/** Throws as getReadyReport does, without reading the report's content and answers. */
export async function assertReportReady(
  db: Database,
  userId: string,
  reportId: string,
): Promise<void> {
  const report = await db
    .selectFrom("reports")
    .select(["id", "status"])
    .where("id", "=", reportId)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow(() => createNotFoundError(reportId));
  if (report.status !== "ready") throw createNotReadyError(report);
}

export async function listReadyReports(db: Database, userId: string): Promise<ReadyReport[]> {
  const rows = await selectReports(db)
    .where("reports.userId", "=", userId)
    .where("status", "=", "ready")
    .orderBy("periodMonth", "desc")
    .execute();
  return rows.map(toReadyReport);
}

/** Another user's report gives the same error as an unknown id. */
function createNotFoundError(reportId: string): ProblemError {
  return new ProblemError("not_found", `Report ${reportId} does not exist`);
}

function createNotReadyError({ id, status }: Pick<ReportRow, "id" | "status">): ProblemError {
  return new ProblemError("report_not_ready", `Report ${id} has status "${status}"`);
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
