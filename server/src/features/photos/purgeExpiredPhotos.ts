import type { Dependencies } from "../../dependencies.ts";
import { addDuration, DAY_MS, HOUR_MS } from "../../time/durations.ts";
import { deleteExpiredPhoto } from "./deletePhotos.ts";

/** How late a nightly run may complete before a photo outlives its `purgeAfter`. */
export const MAX_PURGE_DELAY_MS = 12 * HOUR_MS;

/**
 * Deletes every photo whose `purgeAfter` may fall before the next run. Continues past a failed
 * deletion and throws at the end, so that the job queue retries the remainder.
 */
export async function purgeExpiredPhotos(dependencies: Dependencies): Promise<void> {
  const { db, clock, photoStore, logger } = dependencies;
  const cutoff = addDuration(clock.now(), DAY_MS + MAX_PURGE_DELAY_MS);
  const photos = await db
    .selectFrom("photos")
    .select("id")
    .where("purgeAfter", "<=", cutoff)
    .execute();

  let failureCount = 0;
  for (const { id } of photos) {
    try {
      await db
        .transaction()
        .execute((transaction) => deleteExpiredPhoto(transaction, photoStore, id, cutoff));
    } catch (error) {
      failureCount += 1;
      logger.error({ err: error, photoId: id }, "Photo purge failed");
    }
  }
  if (failureCount > 0) {
    throw new Error(`${failureCount} of ${photos.length} photos were not purged`);
  }
}
