import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useStartPath } from "@/hooks/auth/useStartPath";
import { useStackScreenOptions } from "@/hooks/ui/useStackScreenOptions";

import { ToastHost } from "./ToastHost";

/** When a guard closes, the router falls back to the first open screen in this order. */
export function RootStack(): ReactElement {
  const screenOptions = useStackScreenOptions();
  const startPath = useStartPath();
  return (
    <>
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
    </>
  );
}
