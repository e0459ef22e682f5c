import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenTitle } from "@/components/app";
import { SearchHint } from "@/components/search/SearchHint";
import { EmptyState, SearchField } from "@/components/ui";
import { useIsOnline } from "@/hooks/network/useIsOnline";
import { usePracticeSearchInput } from "@/hooks/practices/usePracticeSearch";

import { MatchesPrompt } from "./MatchesPrompt";
import { PracticeSearchResults } from "./PracticeSearchResults";

export function ClinicsScreen(): ReactElement {
  const { t } = useTranslation("practices");
  const isOnline = useIsOnline();
  const { searchText, status, minLength, fieldProps } = usePracticeSearchInput();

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
    if (status === "empty" || status === "tooShort") return <MatchesPrompt />;
    return <PracticeSearchResults searchText={searchText} />;
  }

  return (
    <Screen edges={["top"]}>
      <ScreenTitle title={t("search.title")} />
      <SearchField
        label={t("search.label")}
        placeholder={t("search.label")}
        autoCapitalize="words"
        {...fieldProps}
      />
      {isOnline && status === "tooShort" && (
        <SearchHint message={t("search.tooShort", { count: minLength })} />
      )}
      {renderContent()}
    </Screen>
  );
}
