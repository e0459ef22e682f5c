import { SymbolView } from "expo-symbols";
import type { ReactElement } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useColors } from "@/hooks/ui/useColors";
import type { ColorToken } from "@/tokens/colors";

import { ICON_PATHS, ICON_SYMBOLS, type IconName } from "./iconSymbols";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

function isPathIcon(name: IconName): name is keyof typeof ICON_PATHS {
  return name in ICON_PATHS;
}

function Glyph({ name, size, color }: Required<IconProps>): ReactElement {
  const tintColor = useColors()[color];
  const { fontScale } = useWindowDimensions();
  if (isPathIcon(name)) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={ICON_PATHS[name]} fill={tintColor} fillRule="evenodd" />
      </Svg>
    );
  }
  const [sfSymbol, materialSymbol] = ICON_SYMBOLS[name];
  return (
    <SymbolView
      name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
      // Android draws symbols as text, which would outgrow the box at large font sizes.
      size={Platform.OS === "android" ? size / fontScale : size}
      style={{ width: size, height: size }}
      tintColor={tintColor}
    />
  );
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = "foreground" }: IconProps): ReactElement {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Glyph name={name} size={size} color={color} />
    </View>
  );
}
