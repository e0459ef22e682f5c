import { limitAsync } from "es-toolkit";
import type { Database } from "../../db/database.ts";
import type { PhotoRow, ReportRow } from "../../db/reportTables.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ProblemError } from "../../http/problem.ts";
import { addDuration, DAY_MS } from "../../time/durations.ts";
import { runWithUserLock } from "../account/userLock.ts";
import { InvalidPhotoError, normalizePhoto } from "../analysis/normalizePhoto.ts";
import type { PhotoSlot } from "../analysis/photoAnalysis.ts";
import { getReport, getReportRow } from "../reports/queries.ts";
import type { Report } from "../reports/schemas.ts";
import { advanceReport, isReportEditable } from "../reports/transitions.ts";

export const PHOTO_RETENTION_MS = 30 * DAY_MS;

/** Each write holds a pooled connection, and a stalled photo store must not exhaust the pool. */
const MAX_CONCURRENT_WRITES = 6;
/** One decode at a time outpaces the analysis, and leaves CPU time for other requests. */
const MAX_CONCURRENT_DECODES = 1;

const decodeUploadWithLimit = limitAsync(decodeUpload, MAX_CONCURRENT_DECODES);
const storePhotoWithLimit = limitAsync(storePhoto, MAX_CONCURRENT_WRITES);

export async function uploadPhoto(
  dependencies: Dependencies,
  userId: string,
  reportId: string,
  { slot, photo }: { slot: PhotoSlot; photo: Buffer },
): Promise<Report> {
  await getEditableReport(dependencies.db, userId, reportId);
  const jpeg = await decodeUploadWithLimit(photo);
  return storePhotoWithLimit(dependencies, userId, reportId, { slot, jpeg });
}

/**
 * Commits the row before it writes the object, so the purge and account deletion find the object
 * even after a crash. A retake reuses the slot's storageKey and overwrites the object.
 */
async function storePhoto(
  { db, clock, photoStore }: Dependencies,
  userId: string,
  reportId: string,
  { slot, jpeg }: { slot: PhotoSlot; jpeg: Buffer },
): Promise<Report> {
  const { id, storageKey } = await runWithUserLock(db, userId, async (transaction) => {
    await getEditableReport(transaction, userId, reportId);
    return upsertPendingPhoto(transaction, reportId, slot, clock.now());
  });

  return runWithUserLock(db, userId, async (transaction) => {
    const report = await getEditableReport(transaction, userId, reportId);
    const now = clock.now();
    await markPhotoStored(transaction, id, now);
    await photoStore.writePhoto(storageKey, jpeg).catch((cause: unknown) => {
      throw new ProblemError("storage_unavailable", "The photo store failed to write", { cause });
    });
    await advanceReport(transaction, report, now);
    return getReport(transaction, userId, reportId);
  });
}

async function getEditableReport(
  db: Database,
  userId: string,
  reportId: string,
): Promise<ReportRow> {
  const report = await getReportRow(db, userId, reportId);
  if (report.mode !== "photo") {
    throw new ProblemError("mode_mismatch", `Report ${reportId} has mode "${report.mode}"`);
  }
  if (!isReportEditable(report)) {
    throw new ProblemError(
      "report_not_editable",
      `Report ${reportId} has status "${report.status}"`,
    );
  }
  return report;
}

async function decodeUpload(upload: Buffer): Promise<Buffer> {
  try {
    return (await normalizePhoto(upload)).jpeg;
  } catch (error) {
    throw error instanceof InvalidPhotoError ? new ProblemError(error.code, error.message) : error;
  }
}

/** Keeps an existing row's `purgeAfter`, which applies until its object is overwritten. */
function upsertPendingPhoto(
  transaction: Database,
  reportId: string,
  slot: PhotoSlot,
  now: Date,
): Promise<PhotoRow> {
  return transaction
    .insertInto("photos")
    .values({ reportId, slot, storageKey: `${reportId}-${slot}.jpg`, ...getTimestamps(now) })
    .onConflict((conflict) =>
      conflict.columns(["reportId", "slot"]).doUpdateSet({ isStored: false }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function markPhotoStored(transaction: Database, photoId: string, now: Date): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable("photos")
    .set({ isStored: true, ...getTimestamps(now) })
    .where("id", "=", photoId)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) {
    throw new ProblemError("storage_unavailable", "The slot's photo was deleted during the upload");
  }
}

function getTimestamps(now: Date): Pick<PhotoRow, "uploadedAt" | "purgeAfter"> {
  return { uploadedAt: now, purgeAfter: addDuration(now, PHOTO_RETENTION_MS) };
}
