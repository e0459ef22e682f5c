import dayjs from "dayjs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Allowance } from "@/api/generated";
import { StartReportButton } from "@/components/reports/StartReportButton";
import { Text } from "@/components/ui";
import { formatDayAndMonth } from "@/helpers/dates/formatDate";
import { useIsOnline } from "@/hooks/network/useIsOnline";

import { HeroCard } from "./HeroCard";

const NO_BREAK_SPACE = "\u00a0";

export function AllowanceCard({ allowance }: { allowance: Allowance }): ReactElement {
  const { t } = useTranslation("home");
  const isOnline = useIsOnline();
  // Offline, the cached allowance may be older than its own reset date.
  const hasReset = !isOnline && dayjs().isAfter(allowance.resetDate);
  const remainingCount = hasReset ? 1 : allowance.remainingCount;
  const date = formatDayAndMonth(allowance.resetDate).replace(" ", NO_BREAK_SPACE);
  return (
    <HeroCard
      title={t("allowance.remaining", { count: remainingCount })}
      description={remainingCount === 0 ? t("allowance.reset", { date }) : t("allowance.duration")}
    >
      <StartReportButton variant="onHero" />
      {!isOnline && (
        <Text variant="secondary" color="onHero" className="-my-1 text-center">
          {t("start.offlineReason")}
        </Text>
      )}
    </HeroCard>
  );
}
