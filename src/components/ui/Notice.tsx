import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { type Tone, TONES } from "@/tokens/tones";

import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";
import { Surface } from "./Surface";
import { Text } from "./Text";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  brand: "checkCircle",
  watch: "warning",
  concern: "alert",
  info: "info",
  neutral: "info",
};

interface NoticeProps {
  message: string;
  /** A bold lead-in on the same line as `message`. */
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Announces the notice to screen readers when it appears. */
  isAlert?: boolean;
  onPress?: () => void;
  className?: string;
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = "info",
  icon = DEFAULT_ICONS[tone],
  isAlert = false,
  onPress,
  className,
  children,
}: NoticeProps): ReactElement {
  const { text, tintClassName } = TONES[tone];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join(" ") : undefined);
  return (
    <Surface
      onPress={onPress}
      className={twMerge("flex-row gap-3 rounded-xl p-3", tintClassName, className)}
    >
      <Icon name={icon} size={20} color={text} />
      <View className="flex-1 gap-2">
        <Text role={isAlert ? "alert" : undefined} variant="secondary" color={text}>
          {title !== undefined && (
            <Text variant="secondary" color={text} className="font-semibold">{`${title} `}</Text>
          )}
          <Text variant="secondary" color={text}>
            {message}
          </Text>
        </Text>
        {children}
      </View>
      {onPress && (
        <View className="self-center">
          <Icon name="chevronRight" size={18} color={text} />
        </View>
      )}
    </Surface>
  );
}
