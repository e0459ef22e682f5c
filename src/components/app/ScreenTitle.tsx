import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Text } from "@/components/ui";

interface ScreenTitleProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  description?: string;
  className?: string;
}

/** The large title at the top of a screen's content. */
export function ScreenTitle({
  title,
  overline,
  description,
  className,
}: ScreenTitleProps): ReactElement {
  return (
    <View className={twMerge("pb-1 pt-2", className)}>
      {overline ? (
        <Text variant="secondary" color="muted">
          {overline}
        </Text>
      ) : null}
      <Text role="heading" variant="title">
        {title}
      </Text>
      {description ? (
        <Text color="muted" className="mt-1">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
