import { isTransientError } from "@/api/apiError";
import { getReport, type Report } from "@/api/generated";
import { SubmissionError } from "@/helpers/processing/submissionFailure";
import { waitForMs } from "@/helpers/timing/timers";

export const REPORT_POLL_TIMEOUT_MS = 90_000;
/** A report takes longer only when the server is busy, and fast polling would add to its load. */
const FAST_POLL_DURATION_MS = 3000;
const FAST_POLL_INTERVAL_MS = 200;
const SLOW_POLL_INTERVAL_MS = 1000;

/** The OS drops a request that is in flight when the app goes to the background. */
const MAX_CONSECUTIVE_ERROR_COUNT = 3;

/** Resolves with the report once its status is no longer `processing`. */
export async function pollReport(reportId: string, signal: AbortSignal): Promise<Report> {
  const startTime = Date.now();
  let consecutiveErrorCount = 0;
  let elapsedMs = 0;
  while (elapsedMs < REPORT_POLL_TIMEOUT_MS) {
    await waitForMs(
      elapsedMs < FAST_POLL_DURATION_MS ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS,
    );
    // Read before the request, so that an app suspended past the timeout polls once more.
    elapsedMs = Date.now() - startTime;
    try {
      const { data: report } = await getReport({ path: { id: reportId }, signal });
      if (report.status !== "processing") return report;
      consecutiveErrorCount = 0;
    } catch (error) {
      consecutiveErrorCount++;
      const canRetry = !signal.aborted && isTransientError(error);
      if (!canRetry || consecutiveErrorCount === MAX_CONSECUTIVE_ERROR_COUNT) throw error;
    }
  }
  throw new SubmissionError("timeout");
}
