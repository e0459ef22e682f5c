import type { Database } from "../../db/database.ts";
import type { PhotoRow } from "../../db/reportTables.ts";
import { ProblemError } from "../../http/problem.ts";
import { PHOTO_SLOTS, type PhotoSlot } from "../analysis/photoAnalysis.ts";
import type { PhotoStore } from "./photoStore.ts";

// Each function deletes rows and then their objects in the caller's transaction. A storage failure
// or a crash rolls the rows back, so an object never exists without its row.

export async function deleteReportPhotos(
  transaction: Database,
  photoStore: PhotoStore,
  reportId: string,
  slots: readonly PhotoSlot[] = PHOTO_SLOTS,
): Promise<void> {
  if (slots.length === 0) return;
  const photos = await transaction
    .deleteFrom("photos")
    .where("reportId", "=", reportId)
    .where("slot", "in", slots)
    .returningAll()
    .execute();
  await deleteObjects(photoStore, photos);
}

export async function deleteUserPhotos(
  transaction: Database,
  photoStore: PhotoStore,
  userId: string,
): Promise<void> {
  const reportIds = transaction.selectFrom("reports").select("id").where("userId", "=", userId);
  const photos = await transaction
    .deleteFrom("photos")
    .where("reportId", "in", reportIds)
    .returningAll()
    .execute();
  await deleteObjects(photoStore, photos);
}

/** Spares a photo whose retake has moved `purgeAfter` past `cutoff`. */
export async function deleteExpiredPhoto(
  transaction: Database,
  photoStore: PhotoStore,
  photoId: string,
  cutoff: Date,
): Promise<void> {
  const photos = await transaction
    .deleteFrom("photos")
    .where("id", "=", photoId)
    .where("purgeAfter", "<=", cutoff)
    .returningAll()
    .execute();
  await deleteObjects(photoStore, photos);
}

async function deleteObjects(photoStore: PhotoStore, photos: PhotoRow[]): Promise<void> {
  try {
    for (const { storageKey } of photos) await photoStore.deletePhoto(storageKey);
  } catch (cause) {
    throw new ProblemError("storage_unavailable", "The photo store failed to delete", { cause });
  }
}
