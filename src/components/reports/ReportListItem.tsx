import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ReadyReport } from "@/api/generated";
import { Card, RailedRow, Text } from "@/components/ui";
import { formatLongDate } from "@/helpers/dates/formatDate";
import { getReportSummary, TIMEFRAME_TONES } from "@/helpers/reports/reportSummary";
import { useIsLargeText } from "@/hooks/ui/useIsLargeText";

import { ReportPills } from "./ReportPills";
import { ScoreDial } from "./ScoreDial";

export function ReportListItem({ report }: { report: ReadyReport }): ReactElement {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={() => router.navigate(`/reports/${report.id}`)}>
      <RailedRow tone={TIMEFRAME_TONES[report.visitTimeframe]}>
        <View className={isLargeText ? "gap-3" : "flex-row items-center justify-between gap-2"}>
          <View className="shrink">
            <Text variant="label">{formatLongDate(report.readyAt)}</Text>
            <Text variant="secondary" color="muted">
              {getReportSummary(report).headline}
            </Text>
            <ReportPills report={report} />
          </View>
          <ScoreDial report={report} size="small" />
        </View>
      </RailedRow>
    </Card>
  );
}
