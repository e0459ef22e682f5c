import type { Dependencies } from "../../dependencies.ts";
import { addDuration, DAY_MS, HOUR_MS } from "../../time/durations.ts";
import { deleteReportPhotos } from "./deletePhotos.ts";

/** The interval to the next nightly run, plus time for retries. */
const PURGE_LOOKAHEAD_MS = DAY_MS + HOUR_MS;

/**
 * Deletes every photo whose `purgeAfter` falls before the next run. Continues past a failed
 * deletion and throws at the end, so that the job queue retries the remainder.
 */
export async function purgeExpiredPhotos(dependencies: Dependencies): Promise<void> {
  const { db, clock, photoStore, logger } = dependencies;
  const photos = await db
    .selectFrom("photos")
    .select(["reportId", "slot"])
    .where("purgeAfter", "<", addDuration(clock.now(), PURGE_LOOKAHEAD_MS))
    .execute();

  let failureCount = 0;
  for (const { reportId, slot } of photos) {
    try {
      await db
        .transaction()
        .execute((transaction) => deleteReportPhotos(transaction, photoStore, reportId, [slot]));
    } catch (error) {
      failureCount += 1;
      logger.error({ err: error, reportId, slot }, "Photo purge failed");
    }
  }
  if (failureCount > 0)
    throw new Error(`${failureCount} of ${photos.length} photos were not purged`);
}
