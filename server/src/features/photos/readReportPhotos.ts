import type { Dependencies } from "../../dependencies.ts";
import type { PhotoSlot } from "../analysis/photoAnalysis.ts";
import { listStoredPhotos } from "./queries.ts";

/**
 * An interrupted deletion or a database restore leaves a row without its object. Such a row is
 * omitted and marked as not stored, so that the app uploads its slot again.
 */
export async function readReportPhotos(
  { db, photoStore }: Dependencies,
  reportId: string,
): Promise<{ slot: PhotoSlot; jpeg: Buffer }[]> {
  const rows = await listStoredPhotos(db, reportId);
  const photos = await Promise.all(
    rows.map(async ({ id, slot, storageKey }) => {
      const jpeg = await photoStore.readPhoto(storageKey);
      if (jpeg) return { slot, jpeg };
      await db.updateTable("photos").set({ isStored: false }).where("id", "=", id).execute();
      return null;
    }),
  );
  return photos.filter((photo) => photo !== null);
}
