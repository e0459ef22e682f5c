import type { ReactElement, ReactNode } from "react";
import { type DimensionValue, View } from "react-native";
import Svg from "react-native-svg";

import { ARCH_ASPECT_RATIO, ARCH_VIEW_BOXES } from "@/helpers/teeth/mapGeometry";
import {
  drawCrown,
  drawGroove,
  drawGum,
  drawTooth,
  type PathAttributes,
} from "@/helpers/teeth/toothDrawing";
import { type Arch, ARCH_FDI_NUMBERS } from "@/helpers/teeth/toothNumbering";
import { useColors } from "@/hooks/ui/useColors";
import type { Colors } from "@/tokens/colors";

import { Paths } from "./Paths";

const WELCOME_WATCH_FDI = 16;

export const ARCH_TOOTH_COUNT = ARCH_FDI_NUMBERS.upper.length;

type ArchVariant = "welcome" | "hero" | "processing" | "guide";

interface ArchIllustrationProps {
  variant: ArchVariant;
  /** The height follows from ARCH_ASPECT_RATIO. */
  width: DimensionValue;
  arch?: Arch;
  /** For `processing`: the number of solid teeth, clockwise, up to ARCH_TOOTH_COUNT. */
  filledToothCount?: number;
  className?: string;
  /** Centred in the opening of the upper arch. */
  children?: ReactNode;
}

function drawArch(
  variant: ArchVariant,
  arch: Arch,
  filledToothCount: number,
  colors: Colors,
): PathAttributes[] {
  const fdiNumbers = ARCH_FDI_NUMBERS[arch];
  const translucentGum = drawGum(arch, `${colors.brandGraphic}2e`);
  switch (variant) {
    case "welcome":
      return [
        translucentGum,
        ...fdiNumbers.flatMap((fdi) =>
          drawTooth(fdi, fdi === WELCOME_WATCH_FDI ? "watch" : "nothingSpotted", colors),
        ),
      ];
    case "processing":
      return [
        translucentGum,
        ...fdiNumbers.flatMap((fdi, index) =>
          drawTooth(fdi, index < filledToothCount ? "nothingSpotted" : "notAssessed", colors),
        ),
      ];
    case "hero":
      return [
        drawGum(arch, `${colors.onHero}14`),
        ...fdiNumbers.flatMap((fdi) => [
          drawCrown(fdi, { fill: `${colors.onHero}d9`, stroke: colors.heroEnd }),
          drawGroove(fdi, colors.heroStart),
        ]),
      ];
    case "guide":
      return fdiNumbers.map((fdi) => drawCrown(fdi, { stroke: colors.onHero, isDashed: true }));
  }
}

/** One decorative arch of the tooth map. `hero` and `guide` are white, for dark backgrounds. */
export function ArchIllustration({
  variant,
  width,
  arch = "upper",
  filledToothCount = 0,
  className,
  children,
}: ArchIllustrationProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden className={className} style={{ width, aspectRatio: ARCH_ASPECT_RATIO }}>
      <Svg width="100%" height="100%" viewBox={ARCH_VIEW_BOXES[arch]}>
        <Paths paths={drawArch(variant, arch, filledToothCount, colors)} />
      </Svg>
      <View className="absolute inset-x-0 bottom-0 top-1/3 items-center justify-center">
        {children}
      </View>
    </View>
  );
}
