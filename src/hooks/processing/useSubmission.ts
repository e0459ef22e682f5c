import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import type { ReadyReport } from "@/api/generated";
import { type FailureKind, getFailureKind } from "@/helpers/processing/submissionFailure";
import type { SubmissionProgress } from "@/helpers/processing/submissionProgress";
import { useServices } from "@/services/services";

import { submitDraft } from "./submitDraft";

interface SubmissionState {
  progress: SubmissionProgress;
  report: ReadyReport | null;
  failureKind: FailureKind | null;
}

const INITIAL_STATE: SubmissionState = {
  progress: { stage: "answers", sentPhotoCount: 0 },
  report: null,
  failureKind: null,
};

/** These failures show that the cached age, consent or allowance is out of date. */
const STALE_ACCOUNT_FAILURE_KINDS: FailureKind[] = ["answers", "consent", "allowance"];

/** Submits the draft while the calling screen is mounted and shows no failure. */
export function useSubmission(): SubmissionState & { retrySubmission: () => void } {
  const { photoFiles, haptics } = useServices();
  const queryClient = useQueryClient();
  const [state, setState] = useState(INITIAL_STATE);
  const { failureKind } = state;

  useEffect(() => {
    if (failureKind !== null) return;
    const controller = new AbortController();

    function updateProgress(changes: Partial<SubmissionProgress>): void {
      setState((current) => ({ ...current, progress: { ...current.progress, ...changes } }));
    }

    function recordReport(report: ReadyReport): void {
      haptics.playCue("success");
      updateProgress({ stage: "ready" });
      setState((current) => ({ ...current, report }));
    }

    function recordFailure(error: unknown): void {
      if (controller.signal.aborted) return;
      const kind = getFailureKind(error);
      haptics.playCue("warning");
      setState((current) => ({ ...current, failureKind: kind }));
      if (STALE_ACCOUNT_FAILURE_KINDS.includes(kind)) void queryClient.invalidateQueries();
    }

    submitDraft({ photoFiles, signal: controller.signal, onProgress: updateProgress }).then(
      recordReport,
      recordFailure,
    );
    return () => controller.abort();
  }, [failureKind, haptics, photoFiles, queryClient]);

  useEffect(() => {
    if (failureKind !== "network") return;
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) setState(INITIAL_STATE);
    });
  }, [failureKind]);

  return { ...state, retrySubmission: () => setState(INITIAL_STATE) };
}
