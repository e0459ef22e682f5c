import type { ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { getToothViewBox, LEGEND_FDI } from "@/helpers/teeth/mapGeometry";
import { drawTooth } from "@/helpers/teeth/toothDrawing";
import type { ToothStatus } from "@/helpers/teeth/toothStatus";
import { useColors } from "@/hooks/ui/useColors";

import { Paths } from "./Paths";

interface ToothIconProps {
  status: ToothStatus;
  size: number;
  fdi?: number;
}

/** One crown, exactly as the map draws it. */
export function ToothIcon({ status, size, fdi = LEGEND_FDI }: ToothIconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={getToothViewBox(fdi)}>
        <Paths paths={drawTooth(fdi, status, colors)} />
      </Svg>
    </View>
  );
}
