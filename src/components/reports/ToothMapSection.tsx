import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ReadyReport } from "@/api/generated";
import { ToothMap } from "@/components/teeth/ToothMap";
import { ToothMapLegend } from "@/components/teeth/ToothMapLegend";
import { ToothRow } from "@/components/teeth/ToothRow";
import { ToothSheet } from "@/components/teeth/ToothSheet";
import { Card, Divider, IconDisc, Row, RowGroup, SectionHeading } from "@/components/ui";
import { getReportSource } from "@/helpers/reports/reportSummary";
import { getFlaggedTeeth } from "@/helpers/teeth/toothStatus";
import { useToothSelection } from "@/hooks/teeth/useToothSelection";

const MAX_FLAGGED_ROW_COUNT = 5;

export function ToothMapSection({ report }: { report: ReadyReport }): ReactElement {
  const { t } = useTranslation("reports");
  const router = useRouter();
  const { id, toothMap } = report;
  const { selectedTooth, selectTooth, clearSelection } = useToothSelection(toothMap);
  const flaggedTeeth = getFlaggedTeeth(toothMap);
  const hiddenRowCount = flaggedTeeth.length - MAX_FLAGGED_ROW_COUNT;

  return (
    <>
      <SectionHeading
        title={t("map.title")}
        description={t(`map.description.${getReportSource(report)}`)}
      />
      <Card className="gap-4 rounded-2xl">
        <View className="w-full max-w-[304px] self-center">
          <ToothMap toothMap={toothMap} selectedTooth={selectedTooth} onSelect={selectTooth} />
        </View>
        <Divider isDashed />
        <ToothMapLegend toothMap={toothMap} />
      </Card>
      <RowGroup>
        {flaggedTeeth.slice(0, MAX_FLAGGED_ROW_COUNT).map((tooth) => (
          <ToothRow key={tooth.fdi} tooth={tooth} onSelect={selectTooth} />
        ))}
        <Row
          leading={<IconDisc icon="list" />}
          color="brand"
          className="py-3"
          title={t("map.openList")}
          description={
            hiddenRowCount > 0 ? t("map.moreFlagged", { count: hiddenRowCount }) : undefined
          }
          onPress={() => router.navigate(`/reports/${id}/teeth`)}
        />
      </RowGroup>
      {selectedTooth && (
        <ToothSheet tooth={selectedTooth} onSelect={selectTooth} onClose={clearSelection} />
      )}
    </>
  );
}
