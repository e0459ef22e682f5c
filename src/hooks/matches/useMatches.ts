import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getMatches, type MatchList } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";

/** The matches for a report's confirmed criteria. Sends no request without `reportId`. */
export function useMatches(reportId = ""): UseQueryResult<MatchList> {
  return useQuery({
    queryKey: queryKeys.matches(reportId),
    queryFn: reportId
      ? async ({ signal }) => (await getMatches({ query: { reportId }, signal })).data
      : skipToken,
  });
}
