import type { ReactElement } from "react";
import { twMerge } from "tailwind-merge";

import { type Tone, TONES } from "@/tokens/tones";

import { Icon } from "./Icon";
import type { IconName } from "./iconSymbols";
import { Surface, type SurfaceProps } from "./Surface";
import { Text } from "./Text";

interface TintedTileProps extends SurfaceProps {
  icon: IconName;
  label: string;
  value: string;
  tone?: Tone;
}

/** A labelled figure. Tiles in a row share its width equally. */
export function TintedTile({
  icon,
  label,
  value,
  tone = "brand",
  className,
  ...surfaceProps
}: TintedTileProps): ReactElement {
  const { text, tintClassName } = TONES[tone];
  return (
    <Surface
      accessible
      className={twMerge("flex-1 rounded-xl p-3", tintClassName, className)}
      {...surfaceProps}
    >
      <Icon name={icon} color={text} />
      <Text variant="secondary" color="muted" className="mt-2">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </Surface>
  );
}
