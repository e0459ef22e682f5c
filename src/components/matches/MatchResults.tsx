import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MatchList } from "@/api/generated";
import { ScreenTitle } from "@/components/app";
import { EmptyState, Text } from "@/components/ui";
import { hasPriorityData } from "@/helpers/matches/priority";
import { splitPlaceLabel } from "@/helpers/matches/splitPlaceLabel";
import { useOpenPractice } from "@/hooks/practices/useOpenPractice";
import { useCurrentTime } from "@/hooks/ui/useCurrentTime";

import { MatchCard } from "./MatchCard";
import { MatchNotices } from "./MatchNotices";

interface MatchResultsProps {
  reportId: string;
  matchList: MatchList;
  onChangePlace: () => void;
}

export function MatchResults({
  reportId,
  matchList,
  onChangePlace,
}: MatchResultsProps): ReactElement {
  const { t } = useTranslation("matches", { keyPrefix: "list" });
  const openPractice = useOpenPractice(reportId);
  const now = useCurrentTime();
  const { location, priority, radiusKm, matches } = matchList;
  const place = splitPlaceLabel(location.label).name;
  const treatment = matchList.treatment?.toLowerCase() ?? "";
  const appliedPriority = hasPriorityData(matchList) ? priority : "distance";

  if (matches.length === 0) {
    return (
      <EmptyState
        icon="map"
        title={t("noneTitle", { radiusKm })}
        description={t("noneMessage", { place })}
        action={{ label: t("noneAction"), onPress: onChangePlace }}
      />
    );
  }
  return (
    <>
      <View className="pb-1">
        <ScreenTitle title={t("title", { place })} className="pt-0" />
        <Text variant="secondary" color="muted">
          {t("summary", {
            count: matches.length,
            order: t(`order.${appliedPriority}`, { treatment }),
          })}
        </Text>
      </View>
      <MatchNotices matchList={matchList} />
      {matches.map((match) => (
        <MatchCard
          key={match.practice.id}
          match={match}
          now={now}
          treatment={matchList.treatment}
          onPress={() => openPractice(match.practice)}
        />
      ))}
      {matches.some(({ practice }) => practice.googleRating !== null) && (
        <Text variant="caption" color="muted" className="mt-1 text-center">
          {t("ratingSource")}
        </Text>
      )}
    </>
  );
}
