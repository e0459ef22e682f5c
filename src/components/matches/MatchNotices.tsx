import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MatchList } from "@/api/generated";
import { Notice } from "@/components/ui";
import { hasPriorityData } from "@/helpers/matches/priority";

const DEFAULT_RADIUS_KM = 25;

/** The caveats that apply to a whole list of matches. */
export function MatchNotices({ matchList }: { matchList: MatchList }): ReactElement {
  const { t } = useTranslation("matches", { keyPrefix: "list" });
  const { priority, treatment = "", radiusKm, matches } = matchList;
  return (
    <>
      {radiusKm > DEFAULT_RADIUS_KM && (
        <Notice icon="map" title={t("widenedTitle")} message={t("widenedMessage", { radiusKm })} />
      )}
      {matches.every(({ practice }) => practice.isLocationApproximate) && (
        <Notice icon="distance" title={t("approximateTitle")} message={t("approximateMessage")} />
      )}
      {priority !== "distance" && !hasPriorityData(matchList) && (
        <Notice
          tone="neutral"
          message={t(`noPriorityData.${priority}`, { treatment: treatment.toLowerCase() })}
        />
      )}
    </>
  );
}
