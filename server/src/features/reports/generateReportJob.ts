import type { Dependencies, JobDependencies } from "../../dependencies.ts";
import { lockUser } from "../account/userLock.ts";
import { deleteReportPhotos } from "../photos/deletePhotos.ts";
import { readReportPhotos } from "../photos/readReportPhotos.ts";
import { getAllowance } from "./allowance.ts";
import type { GenerationResult } from "./generator/reportGenerator.ts";
import { selectReports, type ReportWithAnswers } from "./queries.ts";
import { listMissingSlots, markReportFailed, markReportReady } from "./transitions.ts";

/** Safe to repeat: it changes only a report that is still `processing`. */
export async function runGenerateReportJob(
  dependencies: JobDependencies,
  reportId: string,
): Promise<void> {
  const report = await selectReports(dependencies.db)
    .where("reports.id", "=", reportId)
    .where("status", "=", "processing")
    .executeTakeFirst();
  if (!report) return;

  const result = await generateResult(dependencies, report).catch(
    (error: unknown): GenerationResult => {
      dependencies.logger.error({ err: error, reportId }, "Report generation failed");
      return { status: "failed", failure: { code: "generation_failed", slots: [] } };
    },
  );
  await saveResult(dependencies, report, result);
}

async function generateResult(
  dependencies: JobDependencies,
  report: ReportWithAnswers,
): Promise<GenerationResult> {
  const { id, mode, answers, skipUnusablePhotos } = report;
  const photos = await readReportPhotos(dependencies, id);
  const missingSlots = listMissingSlots(report, photos);
  if (missingSlots.length > 0) {
    throw new Error(`The photo store has no object for slots ${missingSlots.join(", ")}`);
  }
  return dependencies.reportGenerator.generateReport({ mode, answers, photos, skipUnusablePhotos });
}

function saveResult(
  { db, clock, photoStore }: Dependencies,
  report: ReportWithAnswers,
  result: GenerationResult,
): Promise<void> {
  const { id, userId, queuedAt } = report;
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    // During generation the report may have been deleted, timed out or queued again.
    const unchangedReport = await transaction
      .selectFrom("reports")
      .select("id")
      .where("id", "=", id)
      .where("status", "=", "processing")
      .where("queuedAt", "=", queuedAt)
      .forUpdate()
      .executeTakeFirst();
    if (!unchangedReport) return;

    const now = clock.now();
    const { remainingCount } = await getAllowance(transaction, userId, now);
    if (result.status === "failed") {
      const rejectedSlots = result.failure.slots.map(({ slot }) => slot);
      await deleteReportPhotos(transaction, photoStore, id, rejectedSlots);
      await markReportFailed(transaction, report, result.failure);
    } else if (remainingCount === 0) {
      await markReportFailed(transaction, report, { code: "allowance_used", slots: [] });
    } else {
      await markReportReady(transaction, id, result.content, now);
    }
  });
}
