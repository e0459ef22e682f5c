import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useColors } from "@/hooks/ui/useColors";

/** When large text leaves less height than this, the screen scrolls. */
const MIN_SIDE = 220;

/** Four corner brackets in a 100 by 100 view box. */
const BRACKETS_PATH =
  "M4 15V8a4 4 0 0 1 4-4h7M85 4h7a4 4 0 0 1 4 4v7M96 85v7a4 4 0 0 1-4 4h-7M15 96H8a4 4 0 0 1-4-4v-7";

interface ViewfinderProps {
  tone: "brand" | "watch";
  children: ReactNode;
}

/** The largest square that fits the remaining space. It clips `children` to what the crop keeps. */
export function Viewfinder({ tone, children }: ViewfinderProps): ReactElement {
  const colors = useColors();
  const [side, setSide] = useState(MIN_SIDE);
  return (
    <View
      className="grow items-center justify-center"
      style={{ minHeight: MIN_SIDE }}
      onLayout={({ nativeEvent: { layout } }) =>
        setSide(Math.floor(Math.min(layout.width, layout.height)))
      }
    >
      <View
        className="absolute overflow-hidden rounded-2xl bg-sunken"
        style={{ width: side, height: side }}
      >
        {children}
        <Svg
          aria-hidden
          viewBox="0 0 100 100"
          style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}
        >
          <Path
            d={BRACKETS_PATH}
            fill="none"
            stroke={colors.page}
            strokeOpacity={0.35}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
          <Path
            d={BRACKETS_PATH}
            fill="none"
            stroke={colors[tone]}
            strokeWidth={1}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}
