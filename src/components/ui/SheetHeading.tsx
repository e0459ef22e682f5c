import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "@/tokens/tones";

import { IconDisc } from "./IconDisc";
import type { IconName } from "./iconSymbols";
import { Text } from "./Text";

interface SheetHeadingProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** The centred heading of a Sheet with `isTitleHidden`. */
export function SheetHeading({ icon, title, message, tone }: SheetHeadingProps): ReactElement {
  return (
    <View className="items-center gap-2 pb-1">
      <IconDisc icon={icon} tone={tone} size="large" />
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
