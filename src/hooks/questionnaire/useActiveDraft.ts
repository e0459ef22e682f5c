import { createContext, use } from "react";

import type { ReportDraft } from "@/helpers/questionnaire/reportDraft";

export const ActiveDraftContext = createContext<ReportDraft | null>(null);

/** The draft, for the screens of the new-report flow. */
export function useActiveDraft(): ReportDraft {
  const draft = use(ActiveDraftContext);
  if (!draft) throw new Error("useActiveDraft must be called below NewReportStack");
  return draft;
}
