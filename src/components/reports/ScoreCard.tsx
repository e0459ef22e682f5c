import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ReadyReport } from "@/api/generated";
import { Card, Divider, IconDisc, Text } from "@/components/ui";
import { getReportSummary, TIMEFRAME_TONES } from "@/helpers/reports/reportSummary";
import type { ScoreChange } from "@/helpers/reports/scoreChange";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { AnswersOnlyPill } from "./ReportPills";
import { ScoreChangePill } from "./ScoreChangePill";
import { ScoreDial } from "./ScoreDial";

interface ScoreCardProps {
  report: ReadyReport;
  scoreChange: ScoreChange | undefined;
}

export function ScoreCard({ report, scoreChange }: ScoreCardProps): ReactElement {
  const { t } = useTranslation("reports");
  const { score, visitTimeframe } = report;
  const { headline, advice } = getReportSummary(report);
  useAnnouncement(`${t("score.label", { score })}. ${headline}.`);

  return (
    <Card className="gap-4 rounded-2xl pt-6">
      <View className="items-center gap-3">
        <ScoreDial report={report} size="large" />
        <View className="items-center gap-1">
          <Text role="heading" variant="heading" className="text-center">
            {headline}
          </Text>
          <Text variant="secondary" color="muted" className="max-w-64 text-center">
            {advice}
          </Text>
        </View>
        <AnswersOnlyPill report={report} />
        {scoreChange && <ScoreChangePill scoreChange={scoreChange} />}
      </View>
      <Divider isDashed />
      <View accessible className="flex-row items-center gap-3">
        <IconDisc icon="calendar" tone={TIMEFRAME_TONES[visitTimeframe]} />
        <View className="flex-1">
          <Text variant="secondary" color="muted">
            {t("timeframe.title")}
          </Text>
          <Text variant="label">{t(`timeframe.${visitTimeframe}`)}</Text>
        </View>
      </View>
    </Card>
  );
}
