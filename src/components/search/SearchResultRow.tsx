import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, IconDisc, type IconName, Surface } from "@/components/ui";
import { useIsLargeText } from "@/hooks/ui/useIsLargeText";

import { HighlightedText } from "./HighlightedText";

interface SearchResultRowProps {
  icon: IconName;
  title: string;
  description: string;
  searchText: string;
  onPress: () => void;
}

/** One row of a RowGroup, with the words that match `searchText` highlighted. */
export function SearchResultRow({
  icon,
  title,
  description,
  searchText,
  onPress,
}: SearchResultRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Surface onPress={onPress} className="flex-row items-center gap-3 py-3">
      {!isLargeText && <IconDisc icon={icon} />}
      <View className="flex-1">
        <HighlightedText variant="label" text={title} searchText={searchText} />
        {description !== "" && (
          <HighlightedText
            variant="secondary"
            color="muted"
            text={description}
            searchText={searchText}
          />
        )}
      </View>
      <Icon name="chevronRight" size={18} color="muted" />
    </Surface>
  );
}
