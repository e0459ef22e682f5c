import type { UseQueryResult } from "@tanstack/react-query";

import { type Place, searchPlaces } from "@/api/generated";
import { PlaceSearchTextSchema } from "@/api/generated/schemas.gen";
import { queryKeys } from "@/api/queryKeys";
import { type SearchInput, useSearchInput } from "@/hooks/search/useSearchInput";
import { useSearchQuery } from "@/hooks/search/useSearchQuery";

export function usePlaceSearchInput(): SearchInput {
  return useSearchInput(PlaceSearchTextSchema, queryKeys.places);
}

export function usePlaceSearch(searchText: string): UseQueryResult<Place[]> {
  return useSearchQuery(queryKeys.places(searchText), (signal) =>
    searchPlaces({ query: { q: searchText }, signal }),
  );
}
