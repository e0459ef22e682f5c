import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import type { ColorToken } from "@/tokens/colors";

import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";
import { Surface, type SurfaceProps } from "./Surface";
import { Text } from "./Text";

interface RowProps extends SurfaceProps {
  title: string;
  description?: string;
  value?: string;
  icon?: IconName;
  color?: ColorToken;
  leading?: ReactNode;
  /** Defaults to a chevron when `onPress` is set. Pass null for none. */
  trailing?: ReactNode;
}

/** One row of a RowGroup. */
export function Row({
  title,
  description,
  value,
  icon,
  color,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevronRight" size={18} color="muted" />,
  className,
  ...surfaceProps
}: RowProps): ReactElement {
  return (
    <Surface
      onPress={onPress}
      className={twMerge(
        "min-h-[52px] flex-row items-center gap-3",
        description ? "py-3" : "py-2",
        className,
      )}
      {...surfaceProps}
    >
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View className="flex-1">
        <Text color={color} className={description ? "font-semibold" : "font-medium"}>
          {title}
        </Text>
        {description ? (
          <Text variant="secondary" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" className="max-w-[50%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
    </Surface>
  );
}
