import { use } from "react";

import { ColorSchemeContext } from "@/providers/ThemeScope";
import { COLORS, type Colors } from "@/tokens/colors";

/** Returns the nearest ThemeScope's hex values, for props that take no class name. */
export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}
