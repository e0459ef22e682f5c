import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useState } from "react";

import { hasErrorCode } from "@/api/apiError";
import {
  type MatchCriteriaInput,
  type Place,
  type Priority,
  setMatchCriteria,
  type Treatment,
} from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";
import { getAnsweredPriority } from "@/helpers/matches/priority";
import { useReport } from "@/hooks/reports/useReport";
import { setLastPlace, useLastPlaceStore } from "@/stores/lastPlaceStore";

interface Selection {
  place: Place | null;
  priority: Priority;
  treatment?: Treatment;
}

export interface MatchCriteriaForm extends Selection {
  /** True while `place` is the stored last place, and not one chosen on this screen. */
  isPlaceRemembered: boolean;
  /** True when the server no longer has `place` in its gazetteer. */
  isPlaceUnknown: boolean;
  isSubmitting: boolean;
  error: Error | null;
  updateSelection: (changes: Partial<Selection>) => void;
  submitCriteria: () => void;
}

/** The location step's state. It defaults to the last place and the report's priority answer. */
export function useMatchCriteriaForm(reportId: string): MatchCriteriaForm {
  const router = useRouter();
  const queryClient = useQueryClient();
  const { data: report } = useReport(reportId);
  const lastPlace = useLastPlaceStore((state) => state.lastPlace);
  const [selection, setSelection] = useState<Partial<Selection>>({});
  const { place = lastPlace, priority = getAnsweredPriority(report?.answers ?? []) } = selection;
  const treatment = priority === "treatment" ? selection.treatment : undefined;

  const mutation = useMutation({
    mutationFn: (body: MatchCriteriaInput) => setMatchCriteria({ path: { id: reportId }, body }),
    // Invalidation would keep the previous place's matches on screen during the refetch.
    onSuccess: () => void queryClient.resetQueries({ queryKey: queryKeys.matches(reportId) }),
  });

  const isPlaceUnknown = hasErrorCode(mutation.error, "not_found");

  function updateSelection(changes: Partial<Selection>): void {
    mutation.reset();
    setSelection({ ...selection, ...changes });
  }

  function openMatches(): void {
    setLastPlace(place);
    router.navigate({ pathname: "/reports/[id]/matches", params: { id: reportId } });
  }

  function submitCriteria(): void {
    if (!place) return;
    mutation.mutate({ placeId: place.placeId, priority, treatment }, { onSuccess: openMatches });
  }

  return {
    place,
    priority,
    treatment,
    isPlaceRemembered: !selection.place,
    isPlaceUnknown,
    isSubmitting: mutation.isPending,
    error: isPlaceUnknown ? null : mutation.error,
    updateSelection,
    submitCriteria,
  };
}
