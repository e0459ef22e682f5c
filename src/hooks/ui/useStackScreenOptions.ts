import type { NativeStackNavigationOptions } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";

import { useColors } from "./useColors";

export function useStackScreenOptions(): NativeStackNavigationOptions {
  const { page } = useColors();
  return {
    headerShown: false,
    contentStyle: { backgroundColor: page },
    animation: useReducedMotion() ? "fade" : "default",
  };
}
