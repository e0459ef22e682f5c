import type { Task } from "graphile-worker";
import { z } from "zod";
import type { Dependencies } from "../dependencies.ts";
import { deletePastDailyUsage } from "../features/account/dailyLimits.ts";
import { deleteExpiredNonces } from "../features/auth/nonces.ts";
import { deleteExpiredSessions } from "../features/auth/sessions.ts";
import { runSendBookingJob } from "../features/bookings/jobs.ts";
import { runSendFeedbackJob } from "../features/feedback/jobs.ts";
import { purgeExpiredPhotos } from "../features/photos/purgeExpiredPhotos.ts";
import { runGenerateReportJob } from "../features/reports/generateReportJob.ts";
import type { RowTaskName } from "./enqueueJob.ts";

type RowJob = (dependencies: Dependencies, rowId: string) => Promise<void>;

const payloadSchema = z.object({ rowId: z.uuid() });

export function createTasks(
  dependencies: Dependencies,
): Record<RowTaskName | "purgeExpiredData", Task> {
  function createRowTask(runJob: RowJob): Task {
    return (payload) => runJob(dependencies, payloadSchema.parse(payload).rowId);
  }

  return {
    generatePhotoReport: createRowTask(runGenerateReportJob),
    generateAnswersOnlyReport: createRowTask(runGenerateReportJob),
    sendBooking: createRowTask(runSendBookingJob),
    sendFeedback: createRowTask(runSendFeedbackJob),
    purgeExpiredData: () => purgeExpiredData(dependencies),
  };
}

async function purgeExpiredData(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  await purgeExpiredPhotos(dependencies);
  await deleteExpiredSessions(db, clock.now());
  await deleteExpiredNonces(db, clock.now());
  await deletePastDailyUsage(db, clock.now());
}
