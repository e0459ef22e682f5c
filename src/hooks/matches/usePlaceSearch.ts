import type { UseQueryResult } from "@tanstack/react-query";

import { type Place, searchPlaces } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";
import { useSearchQuery } from "@/hooks/search/useSearchQuery";

export function usePlaceSearch(searchText: string): UseQueryResult<Place[]> {
  return useSearchQuery(queryKeys.places(searchText), (signal) =>
    searchPlaces({ query: { q: searchText }, signal }),
  );
}
