import type { Dayjs } from "dayjs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Match, Treatment } from "@/api/generated";
import { PracticePills } from "@/components/practices/PracticePills";
import { PracticeRating } from "@/components/practices/PracticeRating";
import { Card, Divider, IconLabel, Text } from "@/components/ui";
import { formatDisplayAddress } from "@/helpers/practices/formatAddress";
import { formatDistance } from "@/helpers/practices/formatDistance";
import { useIsLargeText } from "@/hooks/ui/useIsLargeText";

interface MatchCardProps {
  match: Match;
  now: Dayjs;
  /** The treatment that the matches are ordered by. */
  treatment?: Treatment;
  onPress: () => void;
}

export function MatchCard({ match, now, treatment, onPress }: MatchCardProps): ReactElement {
  const { t } = useTranslation("practices");
  const isLargeText = useIsLargeText();
  const { practice, distanceKm } = match;
  return (
    <Card onPress={onPress} className="gap-0.5 pb-3 pt-3.5">
      <View className={isLargeText ? "" : "flex-row justify-between gap-3"}>
        <Text variant="label" className="shrink">
          {practice.name}
        </Text>
        <Text variant="label" color="brand" className="shrink-0">
          {formatDistance(distanceKm, practice.isLocationApproximate)}
        </Text>
      </View>
      <Text variant="secondary" color="muted">
        {formatDisplayAddress(practice)}
      </Text>
      {treatment && practice.treatments.includes(treatment) && (
        <IconLabel
          icon="tooth"
          color="brand"
          label={t("treatments.offered", { treatment: treatment.toLowerCase() })}
          className="mt-1"
        />
      )}
      <PracticePills practice={practice} now={now} />
      <Divider isDashed className="my-2.5" />
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
        <PracticeRating practice={practice} isCompact />
        {practice.acceptsRequests ? (
          <IconLabel icon="send" color="brand" label={t("requests.accepted")} />
        ) : (
          <IconLabel icon="mailOff" label={t("requests.notAccepted")} />
        )}
      </View>
    </Card>
  );
}
