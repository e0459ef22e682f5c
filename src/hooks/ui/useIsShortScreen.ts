import { useWindowDimensions } from "react-native";

const SHORT_SCREEN_HEIGHT = 700;

/** Returns true when a small phone or large text leaves no height for decoration. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_SCREEN_HEIGHT;
}
