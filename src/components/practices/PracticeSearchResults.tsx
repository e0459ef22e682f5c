import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Practice } from "@/api/generated";
import { QueryState } from "@/components/app";
import { SearchResultRow } from "@/components/search/SearchResultRow";
import { SearchSkeleton } from "@/components/search/SearchSkeleton";
import { EmptyState, Notice, RowGroup } from "@/components/ui";
import { formatDisplayAddress } from "@/helpers/practices/formatAddress";
import { useOpenPractice } from "@/hooks/practices/useOpenPractice";
import { usePracticeSearch } from "@/hooks/practices/usePracticeSearch";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

/** GET /practices returns at most this many results, and has no paging. */
const MAX_RESULT_COUNT = 20;

interface ResultListProps {
  practices: Practice[];
  searchText: string;
}

function ResultList({ practices, searchText }: ResultListProps): ReactElement {
  const { t } = useTranslation("practices", { keyPrefix: "search" });
  const openPractice = useOpenPractice();
  const count = practices.length;
  const isTruncated = count === MAX_RESULT_COUNT;
  useAnnouncement(t("resultCount", { count }));

  if (count === 0)
    return <EmptyState icon="searchOff" title={t("noneTitle")} description={t("noneMessage")} />;
  return (
    <>
      {isTruncated && (
        <Notice title={t("truncatedTitle", { count })} message={t("truncatedMessage")} />
      )}
      <RowGroup title={isTruncated ? undefined : t("resultCount", { count })}>
        {practices.map((practice) => (
          <SearchResultRow
            key={practice.id}
            icon="tooth"
            title={practice.name}
            description={formatDisplayAddress(practice)}
            searchText={searchText}
            onPress={() => openPractice(practice)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function PracticeSearchResults({ searchText }: { searchText: string }): ReactElement {
  return (
    <QueryState query={usePracticeSearch(searchText)} skeleton={<SearchSkeleton />}>
      {(practices) => <ResultList practices={practices} searchText={searchText} />}
    </QueryState>
  );
}
