import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Account, ReadyReport } from "@/api/generated";
import { QueryState, Screen, ScreenTitle } from "@/components/app";
import { IconDisc, Row, RowGroup, Skeleton } from "@/components/ui";
import { formatWeekdayAndDate } from "@/helpers/dates/formatDate";
import { getGreetingName } from "@/helpers/home/greetingName";
import { getScoreChange } from "@/helpers/reports/scoreChange";
import { useAccount } from "@/hooks/account/useAccount";
import { useBookings } from "@/hooks/bookings/useBookings";
import { useReportDraft } from "@/hooks/questionnaire/useReportDraft";
import { useReports } from "@/hooks/reports/useReports";
import { useCurrentTime } from "@/hooks/ui/useCurrentTime";

import { AllowanceCard } from "./AllowanceCard";
import { DraftCard } from "./DraftCard";
import { HowItWorks } from "./HowItWorks";
import { LatestReportCard } from "./LatestReportCard";
import { SummaryTiles } from "./SummaryTiles";

const REPORTS_SKELETON = (
  <>
    <Skeleton className="h-32" />
    <Skeleton />
  </>
);

function HomeHeader({ account: { displayName, allowance } }: { account: Account }): ReactElement {
  const { t } = useTranslation("home");
  const now = useCurrentTime();
  const { progress, continueDraft, discardDraft } = useReportDraft();
  return (
    <>
      <ScreenTitle
        overline={formatWeekdayAndDate(now)}
        title={t("greeting", { name: getGreetingName(displayName ?? "") })}
      />
      {progress ? (
        <DraftCard
          allowance={allowance}
          progress={progress}
          onContinue={continueDraft}
          onDiscard={discardDraft}
        />
      ) : (
        <AllowanceCard allowance={allowance} />
      )}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation("home");
  const router = useRouter();
  const { data: account, refetch: refetchAccount } = useAccount();
  const { data: bookings, refetch: refetchBookings } = useBookings();
  const reportsQuery = useReports();

  function renderReports(reports: ReadyReport[]): ReactElement {
    const [latestReport] = reports;
    if (!latestReport) return <HowItWorks isMinor={account?.isMinor ?? false} />;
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

  return (
    <Screen
      edges={["top"]}
      onRefresh={() => Promise.all([refetchAccount(), reportsQuery.refetch(), refetchBookings()])}
    >
      {account && <HomeHeader account={account} />}
      <QueryState query={reportsQuery} skeleton={REPORTS_SKELETON}>
        {renderReports}
      </QueryState>
      <RowGroup>
        <Row
          leading={<IconDisc icon="emergency" tone="concern" />}
          title={t("urgentHelp.title")}
          description={t("urgentHelp.description")}
          onPress={() => router.navigate("/urgent-help")}
        />
      </RowGroup>
    </Screen>
  );
}
