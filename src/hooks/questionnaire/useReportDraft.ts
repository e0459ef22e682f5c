import { useIsFocused, useRouter } from "expo-router";
import { useEffect } from "react";

import {
  type DraftProgress,
  getDraftProgress,
  isDraftExpired,
} from "@/helpers/questionnaire/reportDraft";
import { useReports } from "@/hooks/reports/useReports";
import { useServices } from "@/services/services";
import { deleteDraft, getDraft, useReportDraftStore } from "@/stores/reportDraftStore";

import { discardDraft } from "./discardDraft";
import { useQuestions } from "./useQuestions";

interface ReportDraftControls {
  /** Null when there is no draft to continue. */
  progress: DraftProgress | null;
  continueDraft: () => void;
  discardDraft: () => void;
}

/** The unfinished report, for the screens outside the flow. Deletes a finished or expired draft. */
export function useReportDraft(): ReportDraftControls {
  const router = useRouter();
  const { photoFiles } = useServices();
  const isFocused = useIsFocused();
  const draft = useReportDraftStore((state) => state.draft);
  const { data: questions = [] } = useQuestions({ isEnabled: draft !== null });
  const { data: reports = [] } = useReports();

  // The server finishes a report even when the user has left Processing.
  const isReportReady = reports.some((report) => report.id === draft?.reportId);
  useEffect(() => {
    if (isFocused && draft && (isReportReady || isDraftExpired(draft))) {
      void deleteDraft(photoFiles);
    }
  }, [draft, isReportReady, isFocused, photoFiles]);

  return {
    progress: draft && !isReportReady ? getDraftProgress(draft, questions.length) : null,
    continueDraft: () => router.navigate(`/new-report/${getDraft().step}`),
    discardDraft: () => void discardDraft(photoFiles),
  };
}
