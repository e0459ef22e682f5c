import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { twMerge } from "tailwind-merge";

import { useColors } from "@/hooks/ui/useColors";

interface DividerProps {
  isDashed?: boolean;
  className?: string;
}

export function Divider({ isDashed = false, className }: DividerProps): ReactElement {
  const { divider } = useColors();
  if (!isDashed) return <View className={twMerge("h-px bg-divider", className)} />;
  // iOS cannot dash a single border edge.
  return (
    <View aria-hidden className={twMerge("h-px", className)}>
      <Svg width="100%" height={1}>
        <Line x1={0} y1={0.5} x2="100%" y2={0.5} stroke={divider} strokeDasharray="4 3" />
      </Svg>
    </View>
  );
}
