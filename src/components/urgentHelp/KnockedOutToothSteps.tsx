import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Notice, NumberDisc, Text } from "@/components/ui";

export function KnockedOutToothSteps(): ReactElement {
  const { t } = useTranslation("urgentHelp", { keyPrefix: "knockedOutTooth" });
  return (
    <Card className="gap-3">
      {t("steps", { returnObjects: true }).map((step, index) => (
        <View key={step} accessible className="flex-row items-center gap-3">
          <NumberDisc itemNumber={index + 1} />
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
      <Notice tone="watch" title={t("babyToothTitle")} message={t("babyToothMessage")} />
    </Card>
  );
}
