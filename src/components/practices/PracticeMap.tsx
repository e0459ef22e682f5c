import { Image } from "expo-image";
import { type ReactElement, use } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import type { Practice } from "@/api/generated";
import { IconLabel } from "@/components/ui";
import { ColorSchemeContext } from "@/providers/ThemeScope";
import { useServices } from "@/services/services";

interface PracticeMapProps {
  practice: Practice;
  height: number;
  onError: () => void;
}

/** The image's bottom edge holds Google's logo and credits, so nothing may crop or overlap it. */
export function PracticeMap({ practice, height, onError }: PracticeMapProps): ReactElement {
  const { t } = useTranslation("practices", { keyPrefix: "page" });
  const { staticMap } = useServices();
  const { width } = useWindowDimensions();
  const colorScheme = use(ColorSchemeContext);
  const { name, lat, lng, isLocationApproximate: isApproximate } = practice;
  return (
    <View className="border-b border-divider bg-sunken">
      <Image
        accessible
        accessibilityLabel={t(isApproximate ? "areaMapLabel" : "mapLabel", { name })}
        source={staticMap.getImageSource({ lat, lng, isApproximate, width, height, colorScheme })}
        // The Maps Platform terms forbid storing the image.
        cachePolicy="none"
        contentFit="contain"
        style={{ width, height }}
        onError={onError}
      />
      {isApproximate && (
        <IconLabel icon="info" label={t("approximateLocation")} className="bg-card px-4 py-2" />
      )}
    </View>
  );
}
