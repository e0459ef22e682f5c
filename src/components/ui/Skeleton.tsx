import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { twMerge } from "tailwind-merge";

import { useColors } from "@/hooks/ui/useColors";

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder, sized by `className`. Reanimated stops it under reduced motion. */
export function Skeleton({ className }: { className?: string }): ReactElement {
  const { divider } = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View aria-hidden className={twMerge("h-24 overflow-hidden rounded-xl", className)}>
      <Animated.View style={[{ flex: 1, backgroundColor: divider }, pulseStyle]} />
    </View>
  );
}
