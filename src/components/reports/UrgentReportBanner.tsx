import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Icon, Text } from "@/components/ui";

export function UrgentReportBanner(): ReactElement {
  const { t } = useTranslation("reports");
  const router = useRouter();
  return (
    <View className="gap-2 rounded-2xl bg-concern-tint p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="emergency" color="concern" />
        <Text role="heading" variant="heading" color="concern" className="flex-1">
          {t("urgent.title")}
        </Text>
      </View>
      <Text variant="secondary">{t("urgent.message")}</Text>
      <Button
        label={t("urgent.action")}
        tone="concern"
        size="compact"
        trailingIcon="chevronRight"
        className="mt-1"
        onPress={() => router.navigate("/urgent-help")}
      />
    </View>
  );
}
