import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { listQuestions, type Question } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";

/** The questions for the user's age, in the order asked. */
export function useQuestions({ isEnabled = true } = {}): UseQueryResult<Question[]> {
  return useQuery({
    queryKey: queryKeys.questions,
    queryFn: async ({ signal }) => (await listQuestions({ signal })).data,
    enabled: isEnabled,
  });
}
