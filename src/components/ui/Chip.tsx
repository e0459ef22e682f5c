import type { ReactElement } from "react";
import { twMerge } from "tailwind-merge";

import { Icon } from "./Icon";
import { Surface } from "./Surface";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  /** Makes the chip a selectable control. Without it, the chip is a read-only tag. */
  onPress?: () => void;
  isSelected?: boolean;
  role?: "checkbox" | "radio";
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = "checkbox",
}: ChipProps): ReactElement {
  return (
    <Surface
      {...(onPress && { onPress, role, "aria-checked": isSelected })}
      className={twMerge(
        "max-w-full flex-row items-center gap-1 rounded-full bg-sunken px-3 py-2",
        onPress && "min-h-11 border border-divider bg-card px-4",
        isSelected && "border-brand bg-brand-tint pl-3",
      )}
    >
      {isSelected && <Icon name="check" size={16} color="brand" />}
      <Text
        variant="secondary"
        color={isSelected ? "brand" : "foreground"}
        className="shrink font-medium"
      >
        {label}
      </Text>
    </Surface>
  );
}
