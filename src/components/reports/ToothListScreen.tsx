import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenHeader } from "@/components/app";
import { ToothList } from "@/components/teeth/ToothList";
import { useReport } from "@/hooks/reports/useReport";

import { ReportQueryState } from "./ReportQueryState";

export function ToothListScreen(): ReactElement {
  const { t } = useTranslation("reports");
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReport(id);
  return (
    <Screen header={<ScreenHeader title={t("map.listTitle")} />}>
      <ReportQueryState query={query}>
        {({ toothMap }) => <ToothList toothMap={toothMap} />}
      </ReportQueryState>
    </Screen>
  );
}
