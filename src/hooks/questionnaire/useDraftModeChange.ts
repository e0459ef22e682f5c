import { useQueryClient } from "@tanstack/react-query";

import type { ReportMode } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";
import { createDraft } from "@/helpers/questionnaire/reportDraft";
import { useServices } from "@/services/services";
import { getDraft, setDraft } from "@/stores/reportDraftStore";

/** Returns a function that moves the draft to `mode`, with its answers and without its photos. */
export function useDraftModeChange(): (mode: ReportMode) => void {
  const queryClient = useQueryClient();
  const { photoFiles } = useServices();
  return (mode) => {
    const { answers, questionIndex, reportId } = getDraft();
    // The questions differ by age.
    void queryClient.resetQueries({ queryKey: queryKeys.questions });
    void photoFiles.deleteAllPhotos();
    setDraft({ ...createDraft(mode), answers, questionIndex, reportId });
  };
}
