import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { type Tone, TONES } from "@/tokens/tones";

import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";

const SIZES = {
  small: { discClassName: "h-8 w-8", iconSize: 18 },
  medium: { discClassName: "h-10 w-10", iconSize: 22 },
  large: { discClassName: "h-12 w-12", iconSize: 24 },
  hero: { discClassName: "h-20 w-20", iconSize: 36 },
};

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
  className?: string;
}

export function IconDisc({
  icon,
  tone = "brand",
  size = "medium",
  className,
}: IconDiscProps): ReactElement {
  const { discClassName, iconSize } = SIZES[size];
  const { text, tintClassName } = TONES[tone];
  return (
    <View
      className={twMerge(
        "items-center justify-center rounded-full",
        discClassName,
        tintClassName,
        className,
      )}
    >
      <Icon name={icon} size={iconSize} color={text} />
    </View>
  );
}
