import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useEffect } from "react";

import type { Account, ReadyReport } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";
import { useServices } from "@/services/services";
import { deleteDraft } from "@/stores/reportDraftStore";

/** Updates the cache at once, so that it is right even when the refetches fail. */
function cacheReadyReport(queryClient: QueryClient, report: ReadyReport): void {
  queryClient.setQueryData<ReadyReport[]>(queryKeys.reports, (reports = []) => [
    report,
    ...reports.filter(({ id }) => id !== report.id),
  ]);
  queryClient.setQueryData<Account>(
    queryKeys.account,
    (account) => account && { ...account, allowance: { ...account.allowance, remainingCount: 0 } },
  );
  void queryClient.invalidateQueries({ queryKey: queryKeys.reports });
  void queryClient.invalidateQueries({ queryKey: queryKeys.account });
}

/** Replaces the whole flow with `report` once it is set, so that Back cannot return to the flow. */
export function useOpenReadyReport(report: ReadyReport | null): void {
  const router = useRouter();
  const queryClient = useQueryClient();
  const { photoFiles } = useServices();

  useEffect(() => {
    if (!report) return;
    cacheReadyReport(queryClient, report);
    router.replace(`/reports/${report.id}`);
    // NewReportStack exits to Home without a draft, so the draft is deleted after it unmounts.
    return () => void deleteDraft(photoFiles);
  }, [report, photoFiles, queryClient, router]);
}
