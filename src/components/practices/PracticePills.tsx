import type { Dayjs } from "dayjs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Practice } from "@/api/generated";
import { Pill } from "@/components/ui";
import { getOpeningStatus } from "@/helpers/practices/openingHours";

interface PracticePillsProps {
  practice: Practice;
  now: Dayjs;
}

/** The NHS and opening statuses that are known. */
export function PracticePills({ practice, now }: PracticePillsProps): ReactElement | null {
  const { t } = useTranslation("practices");
  const { nhsAccepting, hours } = practice;
  const openingStatus = getOpeningStatus(hours, now);
  if (nhsAccepting === null && !openingStatus) return null;
  return (
    <View className="mt-2 flex-row flex-wrap gap-2">
      {nhsAccepting === true && <Pill tone="info" icon="check" label={t("nhs.accepting")} />}
      {nhsAccepting === false && <Pill label={t("nhs.notAccepting")} />}
      {openingStatus && (
        <Pill tone={openingStatus.isOpen ? "brand" : "neutral"} label={openingStatus.label} />
      )}
    </View>
  );
}
