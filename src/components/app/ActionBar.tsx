import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { twMerge } from "tailwind-merge";

import { useIsKeyboardVisible } from "@/hooks/ui/useIsKeyboardVisible";

const VERTICAL_PADDING = 12;

interface ActionBarProps {
  className?: string;
  children: ReactNode;
}

/** The pinned bar that holds a screen's primary action. Pass it as Screen's `footer`. */
export function ActionBar({ className, children }: ActionBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The keyboard covers the bottom inset.
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View
      className={twMerge("gap-2 border-t border-divider bg-card px-4", className)}
      style={{
        paddingTop: VERTICAL_PADDING,
        paddingBottom: Math.max(bottomInset + 4, VERTICAL_PADDING),
      }}
    >
      {children}
    </View>
  );
}
