import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useStartPath } from "@/hooks/auth/useStartPath";
import { useIsOnline } from "@/hooks/network/useIsOnline";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useColors } from "@/hooks/ui/useColors";
import { useStackScreenOptions } from "@/hooks/ui/useStackScreenOptions";

import { ToastHost } from "./ToastHost";

/** When a guard closes, the router falls back to the first open screen in this order. */
export function RootStack(): ReactElement {
  const { t } = useTranslation();
  const { page } = useColors();
  const screenOptions = useStackScreenOptions();
  const startPath = useStartPath();
  // Every mounted screen has its own OfflineBanner, so the announcement is made here, once.
  useAnnouncement(useIsOnline() ? undefined : t("offline.bannerTitle"));
  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
    >
      <Stack screenOptions={screenOptions}>
        <Stack.Protected guard={startPath === "/"}>
          <Stack.Screen name="(signed-in)" options={{ animation: "fade" }} />
        </Stack.Protected>
        <Stack.Protected guard={startPath === "/profile-setup"}>
          <Stack.Screen name="profile-setup" options={{ animation: "fade" }} />
        </Stack.Protected>
        <Stack.Protected guard={startPath === "/welcome"}>
          <Stack.Screen name="welcome" options={{ animation: "fade" }} />
        </Stack.Protected>
        <Stack.Screen name="urgent-help" />
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
