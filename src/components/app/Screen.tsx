import { type ReactElement, type ReactNode, type RefObject, useRef } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { twMerge } from "tailwind-merge";

import { useFocusedInputScroll } from "@/hooks/ui/useFocusedInputScroll";
import { useRefreshControl } from "@/hooks/ui/useRefreshControl";

import { OfflineBanner } from "./OfflineBanner";

interface ScreenProps {
  /** Pinned above the content; usually a ScreenHeader. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard; usually an ActionBar. */
  footer?: ReactNode;
  /** The safe-area edges to pad. A tab screen passes `["top"]`, as the tab bar pads the bottom. */
  edges?: readonly ("top" | "bottom")[];
  /** Pass false when the content is a FlatList or must not scroll. */
  isScrollable?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  contentClassName?: string;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The frame of every screen: safe areas, offline banner, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  edges = ["top", "bottom"],
  isScrollable = true,
  onRefresh,
  contentClassName,
  scrollRef: externalScrollRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const internalScrollRef = useRef<ScrollView>(null);
  const scrollRef = externalScrollRef ?? internalScrollRef;
  const contentRef = useRef<View>(null);
  const handleScrollViewLayout = useFocusedInputScroll(scrollRef, contentRef);
  const paddingTop = edges.includes("top") ? insets.top : 0;
  const paddingBottom = edges.includes("bottom") && !footer ? insets.bottom : 0;
  const content = (
    <View
      ref={contentRef}
      className={twMerge(
        "gap-3 px-4 pb-4 pt-2",
        isScrollable ? "grow" : "flex-1",
        contentClassName,
      )}
    >
      {children}
    </View>
  );

  return (
    <View className="flex-1 bg-page" style={{ paddingTop }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <OfflineBanner topInset={insets.top - paddingTop} />
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            onLayout={handleScrollViewLayout}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            refreshControl={refreshControl}
            contentContainerStyle={{ flexGrow: 1, paddingBottom }}
          >
            {content}
          </ScrollView>
        ) : (
          <View className="flex-1" style={{ paddingBottom }}>
            {content}
          </View>
        )}
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}
