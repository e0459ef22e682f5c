import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReadyReport } from "@/api/generated";
import { Screen, ScreenHeader } from "@/components/app";
import { Notice } from "@/components/ui";
import { formatLongDate } from "@/helpers/dates/formatDate";
import { getReportSource } from "@/helpers/reports/reportSummary";
import { getScoreChange } from "@/helpers/reports/scoreChange";
import { useReport } from "@/hooks/reports/useReport";
import { useReports } from "@/hooks/reports/useReports";

import { AnswersSection } from "./AnswersSection";
import { FindingsSection } from "./FindingsSection";
import { QuestionsSection } from "./QuestionsSection";
import { ReportActionBar } from "./ReportActionBar";
import { ReportQueryState } from "./ReportQueryState";
import { ScoreCard } from "./ScoreCard";
import { ToothMapSection } from "./ToothMapSection";
import { UrgentReportBanner } from "./UrgentReportBanner";

function ReportContent({ report }: { report: ReadyReport }): ReactElement {
  const { t } = useTranslation("reports");
  const router = useRouter();
  const { data: reports = [] } = useReports();
  const [latestReport = report] = reports;
  return (
    <>
      {report.isUrgent && <UrgentReportBanner />}
      {latestReport.periodMonth > report.periodMonth && (
        <Notice
          tone="neutral"
          icon="clock"
          title={t("olderReport.title")}
          message={t("olderReport.message")}
          onPress={() => router.replace(`/reports/${latestReport.id}`)}
        />
      )}
      {getReportSource(report) === "unreadablePhotos" && (
        <Notice tone="watch" icon="eyeOff" message={t("unreadablePhotos")} />
      )}
      <ScoreCard report={report} scoreChange={getScoreChange(report, reports)} />
      <Notice title={t("disclaimer.title")} message={t(`disclaimer.${report.mode}`)} />
      <ToothMapSection report={report} />
      <FindingsSection findings={report.findings} />
      <QuestionsSection questions={report.questionsToAsk} />
      <AnswersSection answers={report.answers} />
    </>
  );
}

export function ReportScreen(): ReactElement {
  const { t } = useTranslation("reports");
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReport(id);
  const report = query.data;
  const title = report ? t("title", { date: formatLongDate(report.readyAt) }) : t("untitled");
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={report && <ReportActionBar report={report} />}
    >
      <ReportQueryState query={query}>
        {(readyReport) => <ReportContent report={readyReport} />}
      </ReportQueryState>
    </Screen>
  );
}
