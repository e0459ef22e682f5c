import type { Dependencies } from "../dependencies.ts";
import { deletePastDailyUsage } from "../features/account/dailyLimits.ts";
import { deleteExpiredNonces } from "../features/auth/nonces.ts";
import { deleteExpiredSessions } from "../features/auth/sessions.ts";
import { enqueueUnsentFeedback } from "../features/feedback/jobs.ts";
import { purgeExpiredPhotos } from "../features/photos/purgeExpiredPhotos.ts";

/** Runs nightly and at start-up. The purge is last, so that a storage outage blocks no other step. */
export async function runMaintenance(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  await deleteExpiredSessions(db, clock.now());
  await deleteExpiredNonces(db, clock.now());
  await deletePastDailyUsage(db, clock.now());
  await enqueueUnsentFeedback(db);
  await purgeExpiredPhotos(dependencies);
}
