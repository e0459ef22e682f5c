import type { NativeStackNavigationOptions } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";

export function useStackScreenOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? "fade" : "default",
  };
}
