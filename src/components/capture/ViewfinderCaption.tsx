import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName, Spinner, Text } from "@/components/ui";
import type { ColorToken } from "@/tokens/colors";

export interface ViewfinderCaptionProps {
  label: string;
  /** A spinner is shown when this is undefined. */
  icon?: IconName;
  color?: ColorToken;
}

export function ViewfinderCaption({
  label,
  icon,
  color = "foreground",
}: ViewfinderCaptionProps): ReactElement {
  return (
    <View className="absolute inset-x-5 bottom-[7%] items-center">
      <View className="max-w-full flex-row items-center gap-1.5 rounded-2xl bg-black/80 px-3 py-1.5">
        {icon ? <Icon name={icon} size={16} color={color} /> : <Spinner color={color} />}
        <Text
          variant="secondary"
          color={color}
          maxFontSizeMultiplier={1.3}
          className="shrink font-semibold"
        >
          {label}
        </Text>
      </View>
    </View>
  );
}
