import type { UseQueryResult } from "@tanstack/react-query";

import { type Practice, searchPractices } from "@/api/generated";
import { PracticeSearchTextSchema } from "@/api/generated/schemas.gen";
import { queryKeys } from "@/api/queryKeys";
import { type SearchInput, useSearchInput } from "@/hooks/search/useSearchInput";
import { useSearchQuery } from "@/hooks/search/useSearchQuery";

export function usePracticeSearchInput(): SearchInput {
  return useSearchInput(PracticeSearchTextSchema, queryKeys.practiceSearch);
}

export function usePracticeSearch(name: string): UseQueryResult<Practice[]> {
  return useSearchQuery(queryKeys.practiceSearch(name), (signal) =>
    searchPractices({ query: { name }, signal }),
  );
}
