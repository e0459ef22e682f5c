import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { useColors } from "@/hooks/ui/useColors";
import type { ColorToken } from "@/tokens/colors";

/** A decorative activity indicator. The text beside it says what is in progress. */
export function Spinner({ color = "brand" }: { color?: ColorToken }): ReactElement {
  return <ActivityIndicator aria-hidden color={useColors()[color]} />;
}
