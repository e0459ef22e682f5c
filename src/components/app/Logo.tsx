import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { COLORS } from "@/tokens/colors";

const TOOTH_PATH =
  "M48 27c-5 0-8-4-14-4-8 0-12 7-12 14 0 9 5 13 6 22 1 8 3 15 8 15 7 0 4-19 12-19s5 19 12 19c5 0 7-7 8-15 1-9 6-13 6-22 0-7-4-14-12-14-6 0-9 4-14 4z";

/** The app icon, which is the same in both colour schemes. */
export function Logo({ size }: { size: number }): ReactElement {
  const { brand, brandGraphic, onBrand } = COLORS.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={brand} />
        <Path d={TOOTH_PATH} fill={onBrand} />
        <Path d="M37 38h22M37 46h14" stroke={brandGraphic} strokeWidth={4} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
