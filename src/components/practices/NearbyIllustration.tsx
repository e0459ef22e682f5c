import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { ICON_PATHS } from "@/components/ui/iconSymbols";
import { useColors } from "@/hooks/ui/useColors";

const STREETS_PATH =
  "M-10 52 370 8M-10 132 370 88M48-10 72 170M138-10 162 170M232-10 256 170M312-10 336 170";
const MARKER_PATH = "M0 0C-6-10-19-20-19-34a19 19 0 0 1 38 0C19-20 6-10 0 0z";
const MARKER_TRANSFORMS = [
  "translate(104 92)",
  "translate(232 62) scale(.85)",
  "translate(286 136) scale(.75)",
];

/** A decorative street plan with practice markers around a search point. */
export function NearbyIllustration(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden className="bg-brand-tint" style={{ aspectRatio: 360 / 160 }}>
      <Svg width="100%" height="100%" viewBox="0 0 360 160">
        <Path d={STREETS_PATH} stroke={colors.card} strokeWidth={8} opacity={0.8} />
        {[120, 74, 32].map((radius) => (
          <Circle
            key={radius}
            cx={180}
            cy={96}
            r={radius}
            fill={colors.brandGraphic}
            opacity={0.1}
          />
        ))}
        <Circle cx={180} cy={96} r={8} fill={colors.info} stroke={colors.card} strokeWidth={3} />
        {MARKER_TRANSFORMS.map((transform) => (
          <G key={transform} transform={transform}>
            <Path d={MARKER_PATH} fill={colors.brand} />
            <Path
              d={ICON_PATHS.tooth}
              fill={colors.onBrand}
              fillRule="evenodd"
              transform="translate(-10.8 -44) scale(.9)"
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
