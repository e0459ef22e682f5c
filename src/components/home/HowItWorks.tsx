import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, IconDisc, Text } from "@/components/ui";

const STEP_ICONS = {
  questions: "checklist",
  photos: "camera",
  report: "report",
  clinic: "pin",
} as const;
const ADULT_STEPS = ["questions", "photos", "report"] as const;
const MINOR_STEPS = ["questions", "report", "clinic"] as const;

export function HowItWorks({ isMinor }: { isMinor: boolean }): ReactElement {
  const { t } = useTranslation("home", { keyPrefix: "howItWorks" });
  const steps = isMinor ? MINOR_STEPS : ADULT_STEPS;
  return (
    <Card className="pb-0">
      <Text role="heading" variant="label" className="mb-3">
        {t("title")}
      </Text>
      {steps.map((step, index) => (
        <View key={step} accessible className="flex-row gap-3">
          <View className="items-center">
            <IconDisc icon={STEP_ICONS[step]} />
            {index < steps.length - 1 && <View className="w-0.5 flex-1 bg-brand-tint" />}
          </View>
          <View className="flex-1 pb-4">
            <Text className="font-semibold">{t(`${step}.title`)}</Text>
            <Text variant="secondary" color="muted">
              {t(`${step}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
