import type { Database } from "../../db/database.ts";
import type { ReportRow } from "../../db/reportTables.ts";
import { enqueueJob } from "../../jobs/enqueueJob.ts";
import { addDuration, SECOND_MS } from "../../time/durations.ts";
import { getPeriodMonth } from "../../time/ukCalendar.ts";
import { PHOTO_SLOTS, type PhotoSlot } from "../analysis/photoAnalysis.ts";
import { listStoredPhotos } from "../photos/queries.ts";
import type { ReportContent, ReportFailure } from "./schemas.ts";

/** Shorter than the app's 90 s polling timeout, so that the app receives the failure. */
export const PROCESSING_TIMEOUT_MS = 75 * SECOND_MS;

/** A draft or failed report accepts photos and can be resumed. */
export function isReportEditable({ status }: ReportRow): boolean {
  return status === "draft" || status === "failed";
}

/** Lists the slots that generation requires and that `photos` lacks. */
export function listMissingSlots(report: ReportRow, photos: { slot: PhotoSlot }[]): PhotoSlot[] {
  if (report.mode === "answersOnly") return [];
  const skippedPhotos = report.skipUnusablePhotos ? report.rejectedPhotos : [];
  return PHOTO_SLOTS.filter((slot) => !hasSlot(photos, slot) && !hasSlot(skippedPhotos, slot));
}

function hasSlot(photos: { slot: PhotoSlot }[], slot: PhotoSlot): boolean {
  return photos.some((photo) => photo.slot === slot);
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
  const rejectedPhotos = report.rejectedPhotos.filter(({ slot }) => !hasSlot(photos, slot));
  const update = transaction
    .updateTable("reports")
    .set({ rejectedPhotos: JSON.stringify(rejectedPhotos) })
    .where("id", "=", report.id);

  if (listMissingSlots(report, photos).length === 0) {
    await update.set({ status: "processing", failureCode: null, queuedAt: now }).execute();
    const taskName = report.mode === "photo" ? "generatePhotoReport" : "generateAnswersOnlyReport";
    await enqueueJob(transaction, taskName, report.id);
  } else if (rejectedPhotos.length > 0 && !report.skipUnusablePhotos) {
    await update.set({ status: "failed", failureCode: "photos_unusable" }).execute();
  } else {
    await update.set({ status: "draft", failureCode: null }).execute();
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
  report: ReportRow,
  { code, slots }: ReportFailure,
): Promise<void> {
  const rejectedPhotos = JSON.stringify([...report.rejectedPhotos, ...slots]);
  await transaction
    .updateTable("reports")
    .set({ status: "failed", failureCode: code, rejectedPhotos })
    .where("id", "=", report.id)
    .execute();
}

export async function failTimedOutReports(db: Database, now: Date): Promise<void> {
  // SKIP LOCKED leaves a report alone while its result is being saved or it is being deleted.
  const timedOutIds = db
    .selectFrom("reports")
    .select("id")
    .where("status", "=", "processing")
    .where("queuedAt", "<=", addDuration(now, -PROCESSING_TIMEOUT_MS))
    .forUpdate()
    .skipLocked();
  await db
    .updateTable("reports")
    .set({ status: "failed", failureCode: "generation_failed" })
    .where("id", "in", timedOutIds)
    .execute();
}
