import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { type Tone, TONES } from "@/tokens/tones";

import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";
import { Text } from "./Text";

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

/** A read-only status label. */
export function Pill({ label, tone = "neutral", icon, className }: PillProps): ReactElement {
  const { text, tintClassName } = TONES[tone];
  return (
    <View
      className={twMerge(
        "max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1",
        tintClassName,
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="caption" color={text} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
