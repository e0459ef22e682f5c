import type { Dayjs } from "dayjs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Practice } from "@/api/generated";
import { IconLabel, Text } from "@/components/ui";
import { formatDisplayAddress } from "@/helpers/practices/formatAddress";
import { formatDistance } from "@/helpers/practices/formatDistance";

import { PracticePills } from "./PracticePills";
import { PracticeRating } from "./PracticeRating";

/** A longer name takes more than two lines at the title size. */
const MAX_TITLE_LENGTH = 36;

interface PracticeSummaryProps {
  practice: Practice;
  distanceKm?: number;
  now: Dayjs;
}

export function PracticeSummary({ practice, distanceKm, now }: PracticeSummaryProps): ReactElement {
  const { t } = useTranslation("practices");
  return (
    <View className="gap-1">
      <Text
        role="heading"
        variant={practice.name.length > MAX_TITLE_LENGTH ? "heading" : "title"}
        className="font-bold"
      >
        {practice.name}
      </Text>
      <Text selectable color="muted">
        {formatDisplayAddress(practice)}
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-x-4 gap-y-1">
        <PracticeRating practice={practice} />
        {distanceKm !== undefined && (
          <IconLabel
            icon="distance"
            label={t("distance.straightLine", {
              distance: formatDistance(distanceKm, practice.isLocationApproximate),
            })}
          />
        )}
      </View>
      {practice.isListed && <PracticePills practice={practice} now={now} />}
    </View>
  );
}
