import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Place } from "@/api/generated";
import { Card, Icon, IconDisc, Text } from "@/components/ui";
import { splitPlaceLabel } from "@/helpers/matches/splitPlaceLabel";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useIsLargeText } from "@/hooks/ui/useIsLargeText";

interface PlaceCardProps {
  place: Place;
  isRemembered: boolean;
}

export function PlaceCard({ place, isRemembered }: PlaceCardProps): ReactElement {
  const { t } = useTranslation("matches", { keyPrefix: "location" });
  const isLargeText = useIsLargeText();
  const { name, area } = splitPlaceLabel(place.label);
  const overline = t(isRemembered ? "lastPlace" : "chosenPlace");
  useAnnouncement(`${overline} ${place.label}`);
  return (
    <Card accessible className="flex-row items-center gap-3">
      {!isLargeText && <IconDisc icon="pin" size="large" />}
      <View className="flex-1">
        <Text variant="caption" color="brand" className="font-semibold">
          {overline}
        </Text>
        <Text variant="heading">{name}</Text>
        {area !== "" && (
          <Text variant="secondary" color="muted">
            {area}
          </Text>
        )}
      </View>
      <Icon name="checkCircleFilled" size={24} color="brand" />
    </Card>
  );
}
