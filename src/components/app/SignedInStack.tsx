import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useStackScreenOptions } from "@/hooks/ui/useStackScreenOptions";

export function SignedInStack(): ReactElement {
  return (
    <Stack screenOptions={useStackScreenOptions()}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
