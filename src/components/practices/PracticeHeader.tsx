import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Text } from "@/components/ui";
import { useGoBack } from "@/hooks/ui/useGoBack";

export const HEADER_HEIGHT = 56;

interface PracticeHeaderProps {
  title: string;
  topInset: number;
  /** False leaves only the back button, floating above the map. */
  isOpaque: boolean;
}

export function PracticeHeader({ title, topInset, isOpaque }: PracticeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View
      className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-3 border-b px-3 ${isOpaque ? "border-divider bg-page" : "border-transparent bg-transparent"}`}
      style={{ paddingTop: topInset, height: topInset + HEADER_HEIGHT }}
    >
      <IconButton
        icon="back"
        variant={isOpaque ? "ghost" : "raised"}
        label={t("actions.back")}
        onPress={goBack}
      />
      {isOpaque && (
        <Text
          aria-hidden
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="flex-1 pr-14 text-center"
        >
          {title}
        </Text>
      )}
    </View>
  );
}
