import { vars } from "nativewind";
import { createContext, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { COLORS, type ColorScheme, getColorVariableName } from "@/tokens/colors";

export const ColorSchemeContext = createContext<ColorScheme>("light");

function createColorVariables(scheme: ColorScheme): ReturnType<typeof vars> {
  const entries = Object.entries(COLORS[scheme]);
  return vars(
    Object.fromEntries(entries.map(([token, hex]) => [getColorVariableName(token), hex])),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables("light"),
  dark: createColorVariables("dark"),
};

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Fills its parent and resolves colour classes and `useColors` below it against `scheme`. */
export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
