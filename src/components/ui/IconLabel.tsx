import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import type { ColorToken } from "@/tokens/colors";

import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";
import { Text } from "./Text";

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  className?: string;
}

/** A line of secondary text after a small icon. */
export function IconLabel({
  icon,
  label,
  color = "muted",
  className,
}: IconLabelProps): ReactElement {
  return (
    <View className={twMerge("max-w-full flex-row items-center gap-1.5", className)}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="secondary" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
