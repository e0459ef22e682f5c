import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme as nativeColorScheme } from "nativewind";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";

import { useAppearanceStore } from "@/stores/appearanceStore";
import { COLORS } from "@/tokens/colors";

import { ThemeScope } from "./ThemeScope";

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;

  // The keyboard and system dialogs follow the native scheme, not ThemeScope.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);
  useEffect(() => void setBackgroundColorAsync(COLORS[scheme].page), [scheme]);

  return (
    <ThemeScope scheme={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeScope>
  );
}
