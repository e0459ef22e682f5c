import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { listReports, type ReadyReport } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";

export const reportsQueryOptions = queryOptions({
  queryKey: queryKeys.reports,
  queryFn: async ({ signal }) => (await listReports({ signal })).data,
});

/** The user's ready reports in full, newest first. */
export function useReports(): UseQueryResult<ReadyReport[]> {
  return useQuery(reportsQueryOptions);
}
