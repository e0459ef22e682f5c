import { Redirect, useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/apiError";
import { QueryState, Screen, ScreenHeader } from "@/components/app";
import { IconButton, Skeleton } from "@/components/ui";
import { useMatches } from "@/hooks/matches/useMatches";

import { MatchResults } from "./MatchResults";

const SKELETON = (
  <>
    <Skeleton className="h-8 w-1/2" />
    <Skeleton className="mb-2 h-5 w-5/6" />
    {[0, 1, 2, 3].map((index) => (
      <Skeleton key={index} className="h-36" />
    ))}
  </>
);

export function MatchesScreen(): ReactElement {
  const { t } = useTranslation("matches", { keyPrefix: "list" });
  const router = useRouter();
  const { id: reportId } = useLocalSearchParams<{ id: string }>();
  const query = useMatches(reportId);
  const locationPath = `/reports/${reportId}/location` as const;

  function openLocationStep(): void {
    router.dismissTo(locationPath);
  }

  if (hasErrorCode(query.error, "match_criteria_missing")) return <Redirect href={locationPath} />;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t("header")}
          trailing={<IconButton icon="filter" label={t("change")} onPress={openLocationStep} />}
        />
      }
    >
      <QueryState query={query} skeleton={SKELETON} offlineMessage={t("offlineMessage")}>
        {(matchList) => (
          <MatchResults
            reportId={reportId}
            matchList={matchList}
            onChangePlace={openLocationStep}
          />
        )}
      </QueryState>
    </Screen>
  );
}
