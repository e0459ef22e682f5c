import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconDisc, Row, RowGroup } from "@/components/ui";
import { formatLongDate } from "@/helpers/dates/formatDate";
import { useAccount } from "@/hooks/account/useAccount";

interface NhsStatusCardProps {
  /** The API gives this for the user's age group. */
  isAccepting: boolean;
  confirmedOn: string | null;
}

export function NhsStatusCard({ isAccepting, confirmedOn }: NhsStatusCardProps): ReactElement {
  const { t } = useTranslation("practices", { keyPrefix: "nhs" });
  const ageGroup = useAccount().data?.isMinor ? "children" : "adults";
  return (
    <RowGroup>
      <Row
        accessible
        leading={<IconDisc icon="shieldHealth" tone={isAccepting ? "info" : "neutral"} />}
        title={t(`${ageGroup}.${isAccepting ? "accepting" : "notAccepting"}`)}
        description={
          confirmedOn ? t("confirmedOn", { date: formatLongDate(confirmedOn) }) : t("undated")
        }
      />
    </RowGroup>
  );
}
