import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "@/components/ui";
import { useIsOnline } from "@/hooks/network/useIsOnline";

export function OfflineBanner({ topInset }: { topInset: number }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View className="bg-watch-tint" style={{ paddingTop: topInset }}>
      <Notice
        tone="watch"
        icon="offline"
        title={t("offline.bannerTitle")}
        message={t("offline.bannerMessage")}
        className="px-4 py-2.5"
      />
    </View>
  );
}
