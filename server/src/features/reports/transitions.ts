import type { Database } from "../../db/database.ts";
import type { ReportRow } from "../../db/reportTables.ts";
import { enqueueJob } from "../../jobs/enqueueJob.ts";
import { addDuration, SECOND_MS } from "../../time/durations.ts";
import { getPeriodMonth } from "../../time/ukCalendar.ts";
import { PHOTO_SLOTS } from "../analysis/photoAnalysis.ts";
import { listStoredPhotos } from "../photos/queries.ts";
import type { ReportContent, ReportFailure } from "./schemas.ts";

/** Shorter than the app's 90 s polling timeout, so that the app receives the failure. */
export const PROCESSING_TIMEOUT_MS = 75 * SECOND_MS;

export const GENERATION_FAILURE: ReportFailure = { code: "generation_failed", slots: [] };

/** A draft or failed report accepts photos and can be resumed. */
export function isReportEditable({ status }: ReportRow): boolean {
  return status === "draft" || status === "failed";
}

/**
 * Sets the status of an editable report from its stored photos: `processing` when no required
 * photo is missing, `failed` while a rejected photo is not replaced, and `draft` otherwise.
 */
export async function advanceReport(
  transaction: Database,
  report: ReportRow,
  now: Date,
): Promise<void> {
  const photos = await listStoredPhotos(transaction, report.id);
  const missingSlots = PHOTO_SLOTS.filter((slot) => !photos.some((photo) => photo.slot === slot));
  const rejections = report.failure?.slots.filter(({ slot }) => missingSlots.includes(slot)) ?? [];
  const skippedSlotCount = report.skipUnusablePhotos ? rejections.length : 0;
  const update = transaction.updateTable("reports").where("id", "=", report.id);

  if (report.mode === "answersOnly" || missingSlots.length === skippedSlotCount) {
    await update.set({ status: "processing", failure: null, queuedAt: now }).execute();
    const taskName = report.mode === "photo" ? "generatePhotoReport" : "generateAnswersOnlyReport";
    await enqueueJob(transaction, taskName, report.id);
  } else if (rejections.length > 0) {
    await markReportFailed(transaction, report.id, { code: "photos_unusable", slots: rejections });
  } else {
    await update.set({ status: "draft", failure: null }).execute();
  }
}

export async function markReportReady(
  transaction: Database,
  reportId: string,
  content: ReportContent,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable("reports")
    .set({
      status: "ready",
      content: JSON.stringify(content),
      periodMonth: getPeriodMonth(now),
      readyAt: now,
    })
    .where("id", "=", reportId)
    .execute();
}

export async function markReportFailed(
  transaction: Database,
  reportId: string,
  failure: ReportFailure,
): Promise<void> {
  await transaction
    .updateTable("reports")
    .set({ status: "failed", failure: JSON.stringify(failure) })
    .where("id", "=", reportId)
    .execute();
}

export async function failTimedOutReports(db: Database, now: Date): Promise<void> {
  await db
    .updateTable("reports")
    .set({ status: "failed", failure: JSON.stringify(GENERATION_FAILURE) })
    .where("status", "=", "processing")
    .where("queuedAt", "<=", addDuration(now, -PROCESSING_TIMEOUT_MS))
    .execute();
}
