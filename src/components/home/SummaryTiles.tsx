import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SCORE_CHANGE_STYLES } from "@/components/reports/scoreChangeStyles";
import { TintedTile } from "@/components/ui";
import type { ScoreChange } from "@/helpers/reports/scoreChange";
import { useIsLargeText } from "@/hooks/ui/useIsLargeText";

interface SummaryTilesProps {
  scoreChange: ScoreChange | undefined;
  reportCount: number;
  /** Undefined until the booking requests have loaded. */
  sentRequestCount: number | undefined;
}

export function SummaryTiles({
  scoreChange,
  reportCount,
  sentRequestCount,
}: SummaryTilesProps): ReactElement {
  const { t } = useTranslation("home", { keyPrefix: "tiles" });
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const reportsTile = scoreChange
    ? {
        ...SCORE_CHANGE_STYLES[scoreChange.direction],
        label: t("scoreChange", { month: scoreChange.month }),
        value: t(`change.${scoreChange.direction}`, { points: scoreChange.points }),
      }
    : { icon: "report" as const, label: t("reports"), value: String(reportCount) };

  return (
    <View className={isLargeText ? "gap-3" : "flex-row gap-3"}>
      <TintedTile
        {...reportsTile}
        className={isLargeText ? "flex-none" : "flex-[5]"}
        onPress={() => router.navigate("/reports")}
      />
      <TintedTile
        icon="send"
        tone="info"
        label={t("requests")}
        value={String(sentRequestCount ?? t("unknown"))}
        className={isLargeText ? "flex-none" : "flex-[4]"}
        onPress={() => router.navigate("/bookings")}
      />
    </View>
  );
}
