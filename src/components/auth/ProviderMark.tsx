import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { AuthProvider } from "@/api/generated";
import { useColors } from "@/hooks/ui/useColors";

const APPLE_PATH =
  "M17.05 12.54c-.03-2.75 2.25-4.07 2.35-4.13-1.28-1.87-3.27-2.13-3.98-2.16-1.69-.17-3.3 1-4.16 1-.86 0-2.18-.98-3.59-.95-1.84.03-3.55 1.07-4.5 2.73-1.92 3.33-.49 8.26 1.38 10.96.91 1.32 2 2.81 3.43 2.75 1.38-.05 1.9-.89 3.56-.89s2.13.89 3.59.86c1.48-.02 2.42-1.34 3.33-2.67 1.05-1.53 1.48-3.02 1.5-3.09-.03-.02-2.88-1.11-2.91-4.41zM14.31 4.46c.76-.92 1.27-2.2 1.13-3.46-1.09.04-2.42.73-3.2 1.64-.7.81-1.32 2.12-1.15 3.36 1.22.1 2.46-.62 3.22-1.54z";

const GOOGLE_PATHS_BY_COLOR = {
  "#4285f4":
    "M22.56 12.25c0-.78-.07-1.53-.2-2.25H12v4.26h5.92a5.06 5.06 0 0 1-2.2 3.32v2.76h3.56c2.08-1.92 3.28-4.74 3.28-8.09z",
  "#34a853":
    "M12 23c2.97 0 5.46-.98 7.28-2.66l-3.56-2.76A6.6 6.6 0 0 1 5.84 14.1H2.18v2.84A11 11 0 0 0 12 23z",
  "#fbbc05": "M5.84 14.1a6.6 6.6 0 0 1 0-4.2V7.06H2.18a11 11 0 0 0 0 9.88z",
  "#ea4335":
    "M12 5.38c1.62 0 3.06.56 4.2 1.64l3.16-3.15A10.6 10.6 0 0 0 12 1a11 11 0 0 0-9.82 6.06L5.84 9.9A6.56 6.56 0 0 1 12 5.38z",
};

interface ProviderMarkProps {
  provider: AuthProvider;
  size: number;
  /** The fill of Apple's mark. Google's has fixed colours. */
  monochromeColor?: string;
}

export function ProviderMark({ provider, size, monochromeColor }: ProviderMarkProps): ReactElement {
  const { foreground } = useColors();
  const pathsByColor =
    provider === "apple" ? { [monochromeColor ?? foreground]: APPLE_PATH } : GOOGLE_PATHS_BY_COLOR;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {Object.entries(pathsByColor).map(([color, path]) => (
          <Path key={color} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
