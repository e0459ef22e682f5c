import { hasErrorCode } from "@/api/apiError";
import {
  createQuestionnaire,
  discardReport,
  type ReadyReport,
  type RejectedPhoto,
  type Report,
  startReport,
} from "@/api/generated";
import { isSkipAgreed, listUnconfirmedSlots } from "@/helpers/capture/draftPhotos";
import { SubmissionError } from "@/helpers/processing/submissionFailure";
import { getDraft, updateDraft, updateDraftPhoto } from "@/stores/reportDraftStore";

import { pollReport } from "./pollReport";
import type { SubmissionContext } from "./submissionContext";
import { uploadPhotos } from "./uploadPhotos";

/** Returns true when the server has discarded the report, or has moved it past the upload stage. */
function isStaleReportError(error: unknown): boolean {
  return hasErrorCode(error, "not_found") || hasErrorCode(error, "report_not_editable");
}

/** Replaces the draft's outdated report, if it has one, and returns the new questionnaire's id. */
async function saveAnswers({ signal }: SubmissionContext): Promise<string> {
  const draft = getDraft();
  if (draft.reportId !== null) {
    await discardReport({ path: { id: draft.reportId }, signal }).catch((error: unknown) => {
      if (!isStaleReportError(error)) throw error;
    });
  }
  const answers = Object.entries(draft.answers).map(([questionId, value]) => ({
    questionId,
    value,
  }));
  const { data: questionnaire } = await createQuestionnaire({ body: { answers }, signal });
  updateDraft({ questionnaireId: questionnaire.id, reportId: null });
  return questionnaire.id;
}

async function startOrResumeReport(
  context: SubmissionContext,
  { skipUnusablePhotos }: { skipUnusablePhotos?: true } = {},
): Promise<Report> {
  const questionnaireId = getDraft().questionnaireId ?? (await saveAnswers(context));
  const { data: report } = await startReport({
    body: { questionnaireId, mode: getDraft().mode, skipUnusablePhotos },
    signal: context.signal,
  });
  updateDraft({ reportId: report.id });
  return report;
}

async function waitForResult(
  { signal, onProgress }: SubmissionContext,
  report: Report,
): Promise<Report> {
  if (report.status !== "processing") return report;
  onProgress({ stage: "analysis" });
  return pollReport(report.id, signal);
}

/** Records the rejections that the user has not agreed to skip, and throws when there is one. */
function assertSkipAgreed(rejectedPhotos: RejectedPhoto[]): void {
  const { photos } = getDraft();
  const newRejections = rejectedPhotos.filter(({ slot }) => !isSkipAgreed(photos[slot]));
  for (const { slot, reason } of newRejections) {
    updateDraftPhoto(slot, {
      issue: reason,
      isConfirmed: false,
      rejectionCount: photos[slot].rejectionCount + 1,
    });
  }
  if (newRejections.length > 0) throw new SubmissionError("photos");
}

async function generateReport(context: SubmissionContext): Promise<ReadyReport> {
  let report = await startOrResumeReport(context);
  if (report.status === "draft" || report.status === "failed")
    report = await uploadPhotos(context, report);
  report = await waitForResult(context, report);

  if (report.status === "failed" && report.failure?.code === "photos_unusable") {
    assertSkipAgreed(report.failure.slots);
    report = await waitForResult(
      context,
      await startOrResumeReport(context, { skipUnusablePhotos: true }),
    );
  }
  if (report.status === "ready") return report;
  throw new SubmissionError(report.failure?.code === "allowance_used" ? "allowance" : "server");
}

/** Turns the draft into a ready report. A repeated call resumes from what the server already has. */
export async function submitDraft(context: SubmissionContext): Promise<ReadyReport> {
  const { mode, photos } = getDraft();
  if (mode === "photo" && listUnconfirmedSlots(photos).length > 0)
    throw new SubmissionError("photos");

  try {
    return await generateReport(context);
  } catch (error) {
    if (!isStaleReportError(error)) throw error;
    // The server deletes a questionnaire together with its report.
    if (hasErrorCode(error, "not_found")) updateDraft({ questionnaireId: null, reportId: null });
    return generateReport(context);
  }
}
