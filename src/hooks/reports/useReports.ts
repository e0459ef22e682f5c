import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { listReports, type ReadyReport } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";

/** The user's ready reports in full, newest first. */
export function useReports(): UseQueryResult<ReadyReport[]> {
  return useQuery({
    queryKey: queryKeys.reports,
    queryFn: async ({ signal }) => (await listReports({ signal })).data,
  });
}
