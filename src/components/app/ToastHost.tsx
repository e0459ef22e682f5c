import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Toast } from "@/components/ui";
import { dismissToast, useToastStore } from "@/stores/toastStore";
import { MOTION_DURATION_MS } from "@/tokens/scales";

const TOAST_TIMEOUT_MS = 6000;
/** Clears both the tab bar and an ActionBar with one button. */
const BOTTOM_OFFSET = 84;

export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timerId = setTimeout(dismissToast, TOAST_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [toast]);

  return (
    <View
      className="pointer-events-none absolute inset-x-4"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(MOTION_DURATION_MS.medium)}
          exiting={FadeOut.duration(MOTION_DURATION_MS.short)}
        >
          <Toast {...toast} />
        </Animated.View>
      )}
    </View>
  );
}
