import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, type ListRenderItemInfo, View } from "react-native";

import type { ReadyReport } from "@/api/generated";
import { QueryState, Screen, ScreenTitle } from "@/components/app";
import { Card, EmptyState, Notice, Text } from "@/components/ui";
import { useIsOnline } from "@/hooks/network/useIsOnline";
import { useReports } from "@/hooks/reports/useReports";
import { useRefreshControl } from "@/hooks/ui/useRefreshControl";

import { ReportListItem } from "./ReportListItem";
import { ScoreChart } from "./ScoreChart";
import { StartReportButton } from "./StartReportButton";

/** In screen heights. FlatList's default of 21 would mount all of 120 rows. */
const RENDER_WINDOW_SIZE = 5;

function NoReports(): ReactElement {
  const { t } = useTranslation("reports");
  const description = t(useIsOnline() ? "list.emptyMessage" : "list.emptyOfflineMessage");
  return (
    <EmptyState icon="report" title={t("list.emptyTitle")} description={description}>
      <StartReportButton className="mt-3 min-w-44 px-6" />
    </EmptyState>
  );
}

function ListHeader({ reports }: { reports: ReadyReport[] }): ReactElement {
  const { t } = useTranslation("reports");
  return (
    <View className="gap-3">
      <ScreenTitle title={t("list.title")} />
      {reports.length > 1 && (
        <Card className="gap-1 rounded-2xl">
          <Text role="heading" variant="label">
            {t("chart.title")}
          </Text>
          <ScoreChart reports={reports} />
        </Card>
      )}
    </View>
  );
}

function renderReport({ item }: ListRenderItemInfo<ReadyReport>): ReactElement {
  return <ReportListItem report={item} />;
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation("reports");
  const query = useReports();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <Screen edges={["top"]} isScrollable={false} contentClassName="p-0">
      <FlatList
        data={query.data}
        renderItem={renderReport}
        windowSize={RENDER_WINDOW_SIZE}
        refreshControl={refreshControl}
        contentContainerClassName="grow gap-3 px-4 pb-4 pt-2"
        ListHeaderComponent={<ListHeader reports={query.data ?? []} />}
        ListFooterComponent={
          query.data?.length === 1 ? (
            <Notice tone="neutral" icon="chart" message={t("chart.pending")} />
          ) : null
        }
        ListEmptyComponent={<QueryState query={query}>{() => <NoReports />}</QueryState>}
      />
    </Screen>
  );
}
