import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { twMerge } from "tailwind-merge";

import { useColors } from "@/hooks/ui/useColors";
import type { ColorToken } from "@/tokens/colors";

const getTextClassName = cva("", {
  variants: {
    variant: {
      display: "text-4xl font-bold tracking-[-0.8px]",
      title: "text-3xl font-bold tracking-[-0.5px]",
      heading: "text-xl font-semibold tracking-[-0.2px]",
      label: "text-base font-semibold",
      body: "text-base",
      secondary: "text-sm",
      caption: "text-xs",
    },
  },
  defaultVariants: { variant: "body" },
});

export interface TextProps extends NativeTextProps, VariantProps<typeof getTextClassName> {
  color?: ColorToken;
}

export function Text({
  variant,
  color = "foreground",
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const isLarge = variant === "display" || variant === "title";
  return (
    <NativeText
      // Large type scales less than body type, as it does in both operating systems.
      maxFontSizeMultiplier={isLarge ? 1.5 : undefined}
      className={twMerge(getTextClassName({ variant }), className)}
      style={[{ color: colors[color] }, style]}
      {...textProps}
    />
  );
}
