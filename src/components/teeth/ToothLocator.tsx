import type { ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import type { ToothEntry } from "@/api/generated";
import { ARCH_ASPECT_RATIO, ARCH_VIEW_BOXES } from "@/helpers/teeth/mapGeometry";
import { drawCrown, drawSelectedTooth } from "@/helpers/teeth/toothDrawing";
import { ARCH_FDI_NUMBERS, getArch } from "@/helpers/teeth/toothNumbering";
import { useColors } from "@/hooks/ui/useColors";

import { Paths } from "./Paths";

const WIDTH = 96;

/** A miniature arch that shows where `tooth` is, since its sheet may cover the map. */
export function ToothLocator({ tooth }: { tooth: ToothEntry }): ReactElement {
  const colors = useColors();
  const arch = getArch(tooth.fdi);
  const silhouettes = ARCH_FDI_NUMBERS[arch].map((fdi) =>
    drawCrown(fdi, { fill: `${colors.outline}59`, stroke: colors.card }),
  );
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={WIDTH / ARCH_ASPECT_RATIO} viewBox={ARCH_VIEW_BOXES[arch]}>
        <Paths paths={[...silhouettes, ...drawSelectedTooth(tooth, colors)]} />
      </Svg>
    </View>
  );
}
