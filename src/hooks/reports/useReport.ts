import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ReadyReport } from "@/api/generated";

import { reportsQueryOptions } from "./useReports";

/** `data` is null when the user has no ready report with the id. */
export type ReportQuery = UseQueryResult<ReadyReport | null>;

/** Reads one report from the stored list, so that it opens offline. */
export function useReport(reportId: string): ReportQuery {
  return useQuery({
    ...reportsQueryOptions,
    select: (reports) => reports.find(({ id }) => id === reportId) ?? null,
  });
}
