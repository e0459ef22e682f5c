import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Icon } from "./Icon";

interface SelectionMarkProps {
  kind: "checkbox" | "radio";
  isSelected: boolean;
}

/** The decorative box or circle of a choice. Its parent carries the role and state. */
export function SelectionMark({ kind, isSelected }: SelectionMarkProps): ReactElement {
  return (
    <View
      className={twMerge(
        "h-6 w-6 items-center justify-center border-2",
        kind === "radio" ? "rounded-full" : "rounded-md",
        isSelected ? "border-brand bg-brand" : "border-outline bg-card",
      )}
    >
      {isSelected && <Icon name="check" size={16} color="onBrand" />}
    </View>
  );
}
