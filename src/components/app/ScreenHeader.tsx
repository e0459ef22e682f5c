import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Text } from "@/components/ui";
import { useGoBack } from "@/hooks/ui/useGoBack";

interface ScreenHeaderProps {
  title?: string;
  leading?: "back" | "none";
  /** Defaults to navigating back. */
  onLeadingPress?: () => void;
  /** Usually one IconButton. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = "back",
  onLeadingPress,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View className="min-h-[52px] flex-row items-center gap-1 px-1.5">
      <View className="min-w-11">
        {leading !== "none" && (
          <IconButton
            icon={leading}
            label={t(`actions.${leading}`)}
            onPress={() => (onLeadingPress ?? goBack)()}
          />
        )}
      </View>
      <View className="flex-1">
        {title ? (
          <Text role="heading" variant="label" maxFontSizeMultiplier={1.5} className="text-center">
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11">{trailing}</View>
    </View>
  );
}
