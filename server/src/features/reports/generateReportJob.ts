import type { Dependencies } from "../../dependencies.ts";
import { runWithUserLock } from "../account/userLock.ts";
import { deleteReportPhotos } from "../photos/deletePhotos.ts";
import { listStoredPhotos } from "../photos/queries.ts";
import { getAllowance } from "./allowance.ts";
import type { GenerationResult } from "./generator/reportGenerator.ts";
import { selectReports, type ReportWithAnswers } from "./queries.ts";
import { GENERATION_FAILURE, markReportFailed, markReportReady } from "./transitions.ts";

/** Safe to repeat: it changes only a report that is still `processing`. */
export async function runGenerateReportJob(
  dependencies: Dependencies,
  reportId: string,
): Promise<void> {
  const report = await selectReports(dependencies.db)
    .where("reports.id", "=", reportId)
    .where("status", "=", "processing")
    .executeTakeFirst();
  if (!report) return;
  await saveResult(dependencies, report, await generateResult(dependencies, report));
}

async function generateResult(
  { db, photoStore, reportGenerator, logger }: Dependencies,
  { id, mode, answers, skipUnusablePhotos }: ReportWithAnswers,
): Promise<GenerationResult> {
  const photoRows = await listStoredPhotos(db, id);
  try {
    const photos = await Promise.all(
      photoRows.map(async ({ slot, storageKey }) => ({
        slot,
        jpeg: await photoStore.readPhoto(storageKey),
      })),
    );
    return await reportGenerator.generateReport({ mode, answers, photos, skipUnusablePhotos });
  } catch (error) {
    logger.error({ err: error, reportId: id }, "Report generation failed");
    return { status: "failed", failure: GENERATION_FAILURE };
  }
}

function saveResult(
  { db, clock, photoStore }: Dependencies,
  { id, userId, queuedAt }: ReportWithAnswers,
  result: GenerationResult,
): Promise<void> {
  return runWithUserLock(db, userId, async (transaction) => {
    // During generation the report may have been discarded, timed out or queued again.
    const unchangedReport = await transaction
      .selectFrom("reports")
      .select("id")
      .where("id", "=", id)
      .where("status", "=", "processing")
      .where("queuedAt", "=", queuedAt)
      .executeTakeFirst();
    if (!unchangedReport) return;

    const now = clock.now();
    const { remainingCount } = await getAllowance(transaction, userId, now);
    if (result.status === "failed") {
      const rejectedSlots = result.failure.slots.map(({ slot }) => slot);
      await deleteReportPhotos(transaction, photoStore, id, rejectedSlots);
      await markReportFailed(transaction, id, result.failure);
    } else if (remainingCount === 0) {
      await markReportFailed(transaction, id, { code: "allowance_used", slots: [] });
    } else {
      await markReportReady(transaction, id, result.content, now);
    }
  });
}
