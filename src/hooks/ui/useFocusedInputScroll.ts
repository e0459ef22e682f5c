import { type RefObject, useEffect, useState } from "react";
import { type LayoutChangeEvent, type ScrollView, TextInput, type View } from "react-native";

import { useIsKeyboardVisible } from "./useIsKeyboardVisible";

/**
 * Centres the focused input when the keyboard shrinks the scroll view, which iOS does not do for
 * multiline inputs. Returns the scroll view's `onLayout` handler.
 */
export function useFocusedInputScroll(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): (event: LayoutChangeEvent) => void {
  const isKeyboardVisible = useIsKeyboardVisible();
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (!isKeyboardVisible || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, top + (height - viewportHeight) / 2) });
      },
    );
  }, [isKeyboardVisible, viewportHeight, scrollRef, contentRef]);

  return ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height);
}
