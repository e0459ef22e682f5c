import type { Config } from "tailwindcss";

import { COLORS, getColorClassName, getColorVariableName } from "./src/tokens/colors";
import { FONT_SIZES, RADII } from "./src/tokens/scales";

// ThemeScope sets these variables, so one class serves both colour schemes.
const tokenColors = Object.fromEntries(
  Object.keys(COLORS.light).map((token) => [
    getColorClassName(token),
    `var(${getColorVariableName(token)})`,
  ]),
);

export default {
  content: ["./src/**/*.{ts,tsx}", "./dev/**/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...tokenColors, transparent: "transparent", black: "#000000", white: "#ffffff" },
    fontSize: FONT_SIZES,
    extend: { borderRadius: RADII },
  },
} satisfies Config;
