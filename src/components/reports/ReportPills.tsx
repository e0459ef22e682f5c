import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ReadyReport } from "@/api/generated";
import { Pill } from "@/components/ui";
import { getReportSource } from "@/helpers/reports/reportSummary";
import { formatStatusCount } from "@/helpers/teeth/toothLabels";
import { countToothStatuses, getFlaggedTeeth } from "@/helpers/teeth/toothStatus";

/** Renders nothing when photos contributed to the report. */
export function AnswersOnlyPill({ report }: { report: ReadyReport }): ReactElement | null {
  const { t } = useTranslation("reports");
  if (getReportSource(report) === "photos") return null;
  return <Pill label={t("answersOnly")} tone="info" icon="checklist" className="self-center" />;
}

/** Summarizes the tooth map on a report's card. */
export function ReportPills({ report }: { report: ReadyReport }): ReactElement | null {
  const statusCounts = countToothStatuses(getFlaggedTeeth(report.toothMap));
  if (statusCounts.length === 0 && getReportSource(report) === "photos") return null;
  return (
    <View className="mt-2 flex-row flex-wrap gap-1.5">
      <AnswersOnlyPill report={report} />
      {statusCounts.map((statusCount) => (
        <Pill
          key={statusCount.status}
          label={formatStatusCount(statusCount)}
          tone={statusCount.status === "concern" ? "concern" : "watch"}
        />
      ))}
    </View>
  );
}
