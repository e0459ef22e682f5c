import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Account } from "@/api/generated";
import { QueryState, Screen, ScreenTitle } from "@/components/app";
import { IconDisc, Row, RowGroup } from "@/components/ui";
import { formatWeekdayAndDate } from "@/helpers/dates/formatDate";
import { getGreetingName } from "@/helpers/home/greetingName";
import { useAccount } from "@/hooks/account/useAccount";
import { useBookings } from "@/hooks/bookings/useBookings";
import { useReportDraft } from "@/hooks/questionnaire/useReportDraft";
import { useReports } from "@/hooks/reports/useReports";
import { useCurrentTime } from "@/hooks/ui/useCurrentTime";

import { AllowanceCard } from "./AllowanceCard";
import { DraftCard } from "./DraftCard";
import { ReportsOverview } from "./ReportsOverview";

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
  const accountQuery = useAccount();
  const { refetch: refetchBookings } = useBookings();
  const { refetch: refetchReports } = useReports();

  return (
    <Screen
      edges={["top"]}
      onRefresh={() => Promise.all([accountQuery.refetch(), refetchReports(), refetchBookings()])}
    >
      <QueryState query={accountQuery}>
        {(account) => (
          <>
            <HomeHeader account={account} />
            <ReportsOverview isMinor={account.isMinor} />
          </>
        )}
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
