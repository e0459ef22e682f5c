import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ReadyReport } from "@/api/generated";
import { ReportPills } from "@/components/reports/ReportPills";
import { ScoreDial } from "@/components/reports/ScoreDial";
import { Card, Icon, Text } from "@/components/ui";
import { formatLongDate } from "@/helpers/dates/formatDate";
import { getReportSummary } from "@/helpers/reports/reportSummary";
import { useIsLargeText } from "@/hooks/ui/useIsLargeText";

export function LatestReportCard({ report }: { report: ReadyReport }): ReactElement {
  const { t } = useTranslation("home");
  const router = useRouter();
  const isLargeText = useIsLargeText();
  return (
    <Card className="gap-3" onPress={() => router.navigate(`/reports/${report.id}`)}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
          <Text variant="secondary" color="brand" className="font-semibold">
            {t("latestReport")}
          </Text>
          <Text variant="secondary" color="muted">
            {formatLongDate(report.readyAt)}
          </Text>
        </View>
        <Icon name="chevronRight" size={18} color="muted" />
      </View>
      <View className={isLargeText ? "gap-2" : "flex-row items-center gap-4"}>
        <ScoreDial report={report} size="medium" />
        <View className="shrink">
          <Text variant="label">{getReportSummary(report).headline}</Text>
          <ReportPills report={report} />
        </View>
      </View>
    </Card>
  );
}
