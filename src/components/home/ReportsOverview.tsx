import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errorMessages";
import type { ReadyReport } from "@/api/generated";
import { QueryState } from "@/components/app";
import { Button, Card, Notice, Skeleton } from "@/components/ui";
import { getScoreChange } from "@/helpers/reports/scoreChange";
import { useBookings } from "@/hooks/bookings/useBookings";
import { useReports } from "@/hooks/reports/useReports";

import { HowItWorks } from "./HowItWorks";
import { LatestReportCard } from "./LatestReportCard";
import { SummaryTiles } from "./SummaryTiles";

const SKELETON = (
  <>
    <Skeleton className="h-32" />
    <Skeleton />
  </>
);

export function ReportsOverview({ isMinor }: { isMinor: boolean }): ReactElement {
  const { t } = useTranslation(["home", "common"]);
  const query = useReports();
  const { data: bookings } = useBookings();

  function renderReports(reports: ReadyReport[]): ReactElement {
    const [latestReport] = reports;
    if (!latestReport) return <HowItWorks isMinor={isMinor} />;
    return (
      <>
        <LatestReportCard report={latestReport} />
        <SummaryTiles
          scoreChange={getScoreChange(latestReport, reports)}
          reportCount={reports.length}
          sentRequestCount={bookings?.filter(({ status }) => status === "sent").length}
        />
      </>
    );
  }

  // QueryState's full-screen error would push Urgent help out of view.
  if (query.isLoadingError) {
    return (
      <Card className="gap-3">
        <Notice
          isAlert
          tone="concern"
          title={t("reportsError")}
          message={getErrorMessage(query.error)}
        />
        <Button
          label={t("common:actions.retry")}
          variant="soft"
          size="compact"
          icon="refresh"
          onPress={() => void query.refetch()}
        />
      </Card>
    );
  }
  return (
    <QueryState query={query} skeleton={SKELETON}>
      {renderReports}
    </QueryState>
  );
}
