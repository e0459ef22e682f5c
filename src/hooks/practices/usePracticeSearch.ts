import type { UseQueryResult } from "@tanstack/react-query";

import { type Practice, searchPractices } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";
import { useSearchQuery } from "@/hooks/search/useSearchQuery";

export function usePracticeSearch(name: string): UseQueryResult<Practice[]> {
  return useSearchQuery(queryKeys.practiceSearch(name), (signal) =>
    searchPractices({ query: { name }, signal }),
  );
}
