import type { Dayjs } from "dayjs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Practice } from "@/api/generated";
import { Chip, SectionHeading, Text } from "@/components/ui";

import { NhsStatusCard } from "./NhsStatusCard";
import { OpeningHoursCard } from "./OpeningHoursCard";
import { UnlistedDetails } from "./UnlistedDetails";

interface PracticeDetailsProps {
  practice: Practice;
  now: Dayjs;
}

/** A section for each known detail, then one for all the unknown ones. */
export function PracticeDetails({ practice, now }: PracticeDetailsProps): ReactElement {
  const { t } = useTranslation("practices");
  const { hours, treatments, nhsAccepting, nhsConfirmedOn, nation } = practice;
  return (
    <>
      {hours.length > 0 && (
        <>
          <SectionHeading title={t("hours.title")} />
          <OpeningHoursCard hours={hours} now={now} />
        </>
      )}
      {treatments.length > 0 && (
        <>
          <SectionHeading title={t("treatments.title")} />
          <View className="flex-row flex-wrap gap-2">
            {treatments.map((treatment) => (
              <Chip key={treatment} label={treatment} />
            ))}
          </View>
        </>
      )}
      {nhsAccepting !== null && (
        <>
          <SectionHeading title={t("nhs.title")} />
          <NhsStatusCard isAccepting={nhsAccepting} confirmedOn={nhsConfirmedOn} />
        </>
      )}
      <UnlistedDetails practice={practice} />
      <Text variant="caption" color="muted" className="mt-2 text-center">
        {t("page.listedBy", { publisher: t(`registers.${nation}.publisher`) })}
      </Text>
    </>
  );
}
