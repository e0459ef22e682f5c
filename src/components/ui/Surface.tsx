import type { ReactElement } from "react";
import { Pressable, View, type ViewProps } from "react-native";
import { twMerge } from "tailwind-merge";

export interface SurfaceProps extends ViewProps {
  onPress?: () => void;
}

/** A container that is a button with press feedback when `onPress` is set. */
export function Surface({ onPress, className, ...viewProps }: SurfaceProps): ReactElement {
  if (!onPress) return <View className={className} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={twMerge("active:opacity-70", className)}
      {...viewProps}
    />
  );
}
