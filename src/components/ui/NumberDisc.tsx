import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./Text";

/** The marker of one item in a numbered list. */
export function NumberDisc({ itemNumber }: { itemNumber: number }): ReactElement {
  return (
    <View className="h-7 w-7 items-center justify-center rounded-full bg-brand-tint">
      <Text variant="secondary" color="brand" maxFontSizeMultiplier={1.3} className="font-bold">
        {itemNumber}
      </Text>
    </View>
  );
}
