import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReadyReport } from "@/api/generated";
import { ActionBar } from "@/components/app";
import { Button } from "@/components/ui";
import { useShareReport } from "@/hooks/reports/useShareReport";

export function ReportActionBar({ report }: { report: ReadyReport }): ReactElement {
  const { t } = useTranslation("reports");
  const router = useRouter();
  const { shareReport, isSharing } = useShareReport(report);
  return (
    <ActionBar className="flex-row flex-wrap">
      <Button
        label={t("share.action")}
        aria-label={t("share.label")}
        variant="soft"
        icon="share"
        isBusy={isSharing}
        className="grow"
        onPress={shareReport}
      />
      <Button
        label={t("findClinic")}
        icon="pin"
        className="grow-[4]"
        onPress={() => router.navigate(`/reports/${report.id}/location`)}
      />
    </ActionBar>
  );
}
