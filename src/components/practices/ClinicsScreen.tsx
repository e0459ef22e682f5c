import { useIsFetching } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PracticeSearchTextSchema } from "@/api/generated/schemas.gen";
import { queryKeys } from "@/api/queryKeys";
import { Screen, ScreenTitle } from "@/components/app";
import { SearchHint } from "@/components/search/SearchHint";
import { EmptyState, SearchField } from "@/components/ui";
import { useIsOnline } from "@/hooks/network/useIsOnline";
import { useSearchInput } from "@/hooks/search/useSearchInput";

import { MatchesPrompt } from "./MatchesPrompt";
import { PracticeSearchResults } from "./PracticeSearchResults";

export function ClinicsScreen(): ReactElement {
  const { t } = useTranslation("practices");
  const isOnline = useIsOnline();
  const { searchText, status, minLength, fieldProps } = useSearchInput(PracticeSearchTextSchema);
  const isFetching = useIsFetching({ queryKey: queryKeys.practiceSearch(searchText) }) > 0;

  function renderContent(): ReactElement {
    if (!isOnline) {
      return (
        <EmptyState
          icon="offline"
          tone="watch"
          title={t("search.offlineTitle")}
          description={t("search.offlineMessage")}
        />
      );
    }
    if (status === "empty") return <MatchesPrompt />;
    if (status === "tooShort")
      return <SearchHint message={t("search.tooShort", { count: minLength })} />;
    return <PracticeSearchResults searchText={searchText} />;
  }

  return (
    <Screen edges={["top"]}>
      <ScreenTitle title={t("search.title")} />
      <SearchField
        label={t("search.label")}
        placeholder={t("search.label")}
        autoCapitalize="words"
        isBusy={isFetching}
        {...fieldProps}
      />
      {renderContent()}
    </Screen>
  );
}
