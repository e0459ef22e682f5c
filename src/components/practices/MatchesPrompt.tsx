import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, Skeleton, Text } from "@/components/ui";
import { formatDayAndMonth } from "@/helpers/dates/formatDate";
import { useReports } from "@/hooks/reports/useReports";

import { NearbyIllustration } from "./NearbyIllustration";

/** Points to the latest report's matches, or to a first report. */
export function MatchesPrompt(): ReactElement | null {
  const { t } = useTranslation("practices", { keyPrefix: "search.idle" });
  const router = useRouter();
  const { data: reports, isError } = useReports();
  if (!reports) return isError ? null : <Skeleton className="mt-1 h-80 rounded-2xl" />;

  const [report] = reports;
  return (
    <Card className="mt-1 overflow-hidden rounded-2xl p-0">
      <NearbyIllustration />
      <View className="gap-1 p-4">
        <Text role="heading" variant="heading">
          {t("title")}
        </Text>
        <Text color="muted" className="mb-3">
          {report
            ? t("withReport", { date: formatDayAndMonth(report.readyAt) })
            : t("withoutReport")}
        </Text>
        {report ? (
          <Button
            label={t("withReportAction")}
            icon="pin"
            onPress={() => router.navigate(`/reports/${report.id}/location`)}
          />
        ) : (
          <Button
            label={t("withoutReportAction")}
            variant="soft"
            onPress={() => router.navigate("/")}
          />
        )}
      </View>
    </Card>
  );
}
