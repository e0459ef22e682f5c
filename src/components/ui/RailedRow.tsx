import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { useColors } from "@/hooks/ui/useColors";
import { type Tone, TONES } from "@/tokens/tones";

interface RailedRowProps {
  tone?: Tone;
  className?: string;
  children: ReactNode;
}

/** Content beside a coloured vertical rail, for use inside a Card or a RowGroup. */
export function RailedRow({ tone = "brand", className, children }: RailedRowProps): ReactElement {
  const backgroundColor = useColors()[TONES[tone].graphic];
  return (
    <View className={twMerge("flex-row gap-3", className)}>
      <View className="w-1 rounded-full" style={{ backgroundColor }} />
      <View className="flex-1">{children}</View>
    </View>
  );
}
