import type { Database } from "../../db/database.ts";
import type { ReportRow } from "../../db/reportTables.ts";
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

/**
 * Commits the row before it writes the object, so the purge and account deletion find the object
 * even after a crash. A retake reuses the slot's storageKey and overwrites the object.
 */
export async function uploadPhoto(
  { db, clock, photoStore }: Dependencies,
  userId: string,
  reportId: string,
  { slot, photo }: { slot: PhotoSlot; photo: Buffer },
): Promise<Report> {
  await getEditableReport(db, userId, reportId);
  const jpeg = await decodeUpload(photo);

  await runWithUserLock(db, userId, async (transaction) => {
    await getEditableReport(transaction, userId, reportId);
    await upsertPhoto(transaction, { reportId, slot, isStored: false }, clock.now());
  });

  return runWithUserLock(db, userId, async (transaction) => {
    const report = await getEditableReport(transaction, userId, reportId);
    const now = clock.now();
    const storageKey = await upsertPhoto(transaction, { reportId, slot, isStored: true }, now);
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

/** Returns the storageKey. */
async function upsertPhoto(
  transaction: Database,
  { reportId, slot, isStored }: { reportId: string; slot: PhotoSlot; isStored: boolean },
  now: Date,
): Promise<string> {
  const storageKey = `${reportId}-${slot}.jpg`;
  const timestamps = { uploadedAt: now, purgeAfter: addDuration(now, PHOTO_RETENTION_MS) };
  // Until the new object is stored, the previous object's purgeAfter must stay in force.
  const changes = isStored ? { isStored, ...timestamps } : { isStored };
  await transaction
    .insertInto("photos")
    .values({ reportId, slot, storageKey, isStored, ...timestamps })
    .onConflict((conflict) => conflict.columns(["reportId", "slot"]).doUpdateSet(changes))
    .execute();
  return storageKey;
}
