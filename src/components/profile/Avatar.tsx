import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";
import { getInitials } from "@/helpers/profile/getInitials";

export function Avatar({ displayName }: { displayName: string }): ReactElement {
  return (
    <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-brand">
      <Text variant="heading" color="onBrand" allowFontScaling={false}>
        {getInitials(displayName)}
      </Text>
    </View>
  );
}
