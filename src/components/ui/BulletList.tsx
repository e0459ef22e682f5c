import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorToken } from "@/tokens/colors";

import { Text } from "./Text";

interface BulletListProps {
  items: readonly string[];
  bulletColor?: ColorToken;
}

export function BulletList({ items, bulletColor = "brand" }: BulletListProps): ReactElement {
  return (
    <View role="list" className="gap-1.5">
      {items.map((item) => (
        <View key={item} role="listitem" className="flex-row gap-2.5">
          <Text aria-hidden variant="secondary" color={bulletColor} className="font-bold">
            •
          </Text>
          <Text variant="secondary" className="flex-1">
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}
