import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Text } from "./Text";

interface SectionHeadingProps {
  title: string;
  description?: string;
  className?: string;
}

export function SectionHeading({
  title,
  description,
  className,
}: SectionHeadingProps): ReactElement {
  return (
    <View className={twMerge("mt-3 gap-1", className)}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {description ? (
        <Text variant="secondary" color="muted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
