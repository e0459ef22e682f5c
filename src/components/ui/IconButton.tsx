import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";
import { twMerge } from "tailwind-merge";

import type { ColorToken } from "@/tokens/colors";

import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";

const getIconButtonClassName = cva("items-center justify-center rounded-full active:opacity-60", {
  variants: {
    variant: {
      ghost: "",
      soft: "bg-sunken",
      raised: "border border-divider bg-card",
      solid: "bg-brand",
    },
    size: { regular: "h-11 w-11", large: "h-14 w-14" },
  },
  defaultVariants: { variant: "ghost", size: "regular" },
});

interface IconButtonProps
  extends
    Omit<PressableProps, "children" | "disabled">,
    VariantProps<typeof getIconButtonClassName> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant,
  size,
  color = variant === "solid" ? "onBrand" : "foreground",
  isDisabled = false,
  className,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={twMerge(
        getIconButtonClassName({ variant, size }),
        isDisabled && "opacity-40",
        className,
      )}
      {...pressableProps}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
