import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/tokens/tones";

import { Button, type ButtonProps } from "./Button";
import { IconDisc } from "./IconDisc";
import type { IconName } from "./iconSymbols";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Centres an icon, an explanation and one action in the remaining space. */
export function EmptyState({
  icon,
  title,
  description,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <IconDisc icon={icon} tone={tone} size="hero" className="mb-2" />
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {description ? (
        <Text color="muted" className="max-w-80 text-center">
          {description}
        </Text>
      ) : null}
      {action && <Button className="mt-3 min-w-44 px-6" {...action} />}
      {children}
    </View>
  );
}
