import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Logo } from "@/components/app/Logo";
import { ArchIllustration } from "@/components/teeth/ArchIllustration";
import { Text } from "@/components/ui";
import { ARCH_ASPECT_RATIO } from "@/helpers/teeth/mapGeometry";

/** The height of the name, the tagline and the spacing around them. */
const TEXT_HEIGHT = 140;
const MIN_ARCH_WIDTH = 110;
const MAX_ARCH_WIDTH = 290;
const LOGO_TO_ARCH_RATIO = 0.3;

/** The illustration shrinks to fit `availableHeight`, and is left out when it would be too small. */
export function WelcomeHero({ availableHeight }: { availableHeight: number }): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const archWidth = Math.min((availableHeight - TEXT_HEIGHT) * ARCH_ASPECT_RATIO, MAX_ARCH_WIDTH);
  return (
    <View className="grow items-center justify-center px-4 py-4">
      {archWidth >= MIN_ARCH_WIDTH && (
        <ArchIllustration variant="welcome" width={archWidth} className="mb-3">
          <Logo size={archWidth * LOGO_TO_ARCH_RATIO} />
        </ArchIllustration>
      )}
      <Text role="heading" variant="display">
        {t("common:appName")}
      </Text>
      <Text color="muted" className="mt-1 max-w-72 text-center">
        {t("tagline")}
      </Text>
    </View>
  );
}
