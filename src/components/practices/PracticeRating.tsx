import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Practice } from "@/api/generated";
import { Icon, IconLabel, Text } from "@/components/ui";

interface PracticeRatingProps {
  practice: Practice;
  /** Shows the count without the words "Google ratings". */
  isCompact?: boolean;
}

export function PracticeRating({ practice, isCompact = false }: PracticeRatingProps): ReactElement {
  const { t } = useTranslation("practices");
  const { googleRating, ratingCount: count } = practice;
  if (googleRating === null) return <IconLabel icon="star" label={t("rating.none")} />;

  const rating = googleRating.toFixed(1);
  const source = count === null ? t("rating.noCount") : t("rating.count", { count });
  return (
    <View
      accessible
      role="img"
      aria-label={t("rating.label", { rating, source })}
      className="max-w-full flex-row items-center gap-1.5"
    >
      <Icon name="starFilled" size={16} color="watchGraphic" />
      <Text variant="secondary" color="muted" className="shrink">
        <Text variant="secondary" className="font-semibold">{`${rating} `}</Text>
        {isCompact && count !== null ? t("rating.shortCount", { count }) : source}
      </Text>
    </View>
  );
}
