import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";
import { twMerge } from "tailwind-merge";

import type { ColorToken } from "@/tokens/colors";

import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

type ButtonVariant = "solid" | "soft" | "outline" | "ghost" | "onHero";
type ButtonTone = "brand" | "concern" | "neutral";

const getButtonClassName = cva(
  "flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-70",
  {
    variants: {
      variant: {
        solid: "",
        soft: "",
        outline: "border border-outline",
        ghost: "",
        onHero: "bg-on-hero",
      },
      tone: { brand: "", concern: "", neutral: "" },
      size: { regular: "min-h-[52px]", compact: "min-h-11" },
    },
    compoundVariants: [
      { variant: "solid", tone: "brand", class: "bg-brand" },
      { variant: "solid", tone: "concern", class: "bg-concern" },
      { variant: "solid", tone: "neutral", class: "bg-foreground" },
      { variant: "soft", tone: "brand", class: "bg-brand-tint" },
      { variant: "soft", tone: "concern", class: "bg-concern-tint" },
      { variant: "soft", tone: "neutral", class: "bg-sunken" },
    ],
  },
);

function getLabelColor(variant: ButtonVariant, tone: ButtonTone): ColorToken {
  if (variant === "onHero") return "heroStart";
  if (variant === "solid") return tone === "brand" ? "onBrand" : "card";
  return tone === "neutral" ? "foreground" : tone;
}

export interface ButtonProps extends Omit<PressableProps, "children" | "disabled"> {
  label: string;
  variant?: ButtonVariant;
  tone?: ButtonTone;
  size?: "regular" | "compact";
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  variant = "solid",
  tone = "brand",
  size = "regular",
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  className,
  ...pressableProps
}: ButtonProps): ReactElement {
  const color = getLabelColor(variant, tone);
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={twMerge(
        getButtonClassName({ variant, tone, size }),
        isDisabled && "opacity-40",
        className,
      )}
      {...pressableProps}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="label" color={color} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Pressable>
  );
}
