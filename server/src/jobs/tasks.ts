import type { Task } from "graphile-worker";
import { z } from "zod";
import type { JobDependencies } from "../dependencies.ts";
import { runSendBookingJob } from "../features/bookings/jobs.ts";
import { runSendFeedbackJob } from "../features/feedback/jobs.ts";
import { runGenerateReportJob } from "../features/reports/generateReportJob.ts";
import type { RowTaskName } from "./enqueueJob.ts";
import { runMaintenance } from "./maintenance.ts";

type RowJob = (dependencies: JobDependencies, rowId: string) => Promise<void>;

const payloadSchema = z.object({ rowId: z.uuid() });

export function createTasks(
  dependencies: JobDependencies,
): Record<RowTaskName | "runMaintenance", Task> {
  function createRowTask(runJob: RowJob): Task {
    return (payload) => runJob(dependencies, payloadSchema.parse(payload).rowId);
  }

  return {
    generatePhotoReport: createRowTask(runGenerateReportJob),
    generateAnswersOnlyReport: createRowTask(runGenerateReportJob),
    sendBooking: createRowTask(runSendBookingJob),
    sendFeedback: createRowTask(runSendFeedbackJob),
    runMaintenance: () => runMaintenance(dependencies),
  };
}
