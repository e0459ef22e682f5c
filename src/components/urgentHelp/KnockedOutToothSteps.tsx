import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Notice, Text } from "@/components/ui";

export function KnockedOutToothSteps(): ReactElement {
  const { t } = useTranslation("urgentHelp", { keyPrefix: "knockedOutTooth" });
  return (
    <Card className="gap-3">
      {t("steps", { returnObjects: true }).map((step, index) => (
        <View key={step} accessible className="flex-row items-center gap-3">
          <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-brand-tint">
            <Text variant="secondary" color="brand" className="font-semibold">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
      <Notice tone="watch" title={t("babyToothTitle")} message={t("babyToothMessage")} />
    </Card>
  );
}
