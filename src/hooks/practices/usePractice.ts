import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getPractice, type Practice } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";

export function usePractice(practiceId: string): UseQueryResult<Practice> {
  return useQuery({
    queryKey: queryKeys.practice(practiceId),
    queryFn: async ({ signal }) => (await getPractice({ path: { id: practiceId }, signal })).data,
  });
}
