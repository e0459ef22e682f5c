import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Place } from "@/api/generated";
import { QueryState } from "@/components/app";
import { SearchResultRow } from "@/components/search/SearchResultRow";
import { SearchSkeleton } from "@/components/search/SearchSkeleton";
import { EmptyState, RowGroup } from "@/components/ui";
import { splitPlaceLabel } from "@/helpers/matches/splitPlaceLabel";
import { usePlaceSearch } from "@/hooks/matches/usePlaceSearch";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

interface PlaceSuggestionsProps {
  searchText: string;
  onSelect: (place: Place) => void;
}

export function PlaceSuggestions({ searchText, onSelect }: PlaceSuggestionsProps): ReactElement {
  const { t } = useTranslation("matches", { keyPrefix: "location" });
  const query = usePlaceSearch(searchText);
  useAnnouncement(query.data && t("suggestionCount", { count: query.data.length }));

  if (query.data?.length === 0) {
    return <EmptyState icon="searchOff" title={t("noneTitle")} description={t("noneMessage")} />;
  }
  return (
    <QueryState query={query} skeleton={<SearchSkeleton />}>
      {(places) => (
        <RowGroup>
          {places.map((place) => {
            const { name, area } = splitPlaceLabel(place.label);
            return (
              <SearchResultRow
                key={place.placeId}
                icon="pin"
                title={name}
                description={area}
                searchText={searchText}
                onPress={() => onSelect(place)}
              />
            );
          })}
        </RowGroup>
      )}
    </QueryState>
  );
}
