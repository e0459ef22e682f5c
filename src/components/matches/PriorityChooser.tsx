import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import type { Priority, Treatment } from "@/api/generated";
import { Card, Icon, type IconName, SectionHeading, SelectionMark, Text } from "@/components/ui";
import { useIsLargeText } from "@/hooks/ui/useIsLargeText";

const OPTIONS: { priority: Priority; icon: IconName }[] = [
  { priority: "nhs", icon: "shieldHealth" },
  { priority: "distance", icon: "distance" },
  { priority: "rating", icon: "star" },
  { priority: "treatment", icon: "tooth" },
];

interface PriorityChooserProps {
  selectedPriority: Priority;
  treatment?: Treatment;
  onSelect: (priority: Priority) => void;
}

export function PriorityChooser({
  selectedPriority,
  treatment,
  onSelect,
}: PriorityChooserProps): ReactElement {
  const { t } = useTranslation("matches", { keyPrefix: "priority" });
  const isLargeText = useIsLargeText();
  return (
    <>
      <SectionHeading title={t("title")} description={t("description")} />
      <View role="radiogroup" aria-label={t("title")} className="flex-row flex-wrap gap-2">
        {OPTIONS.map(({ priority, icon }) => {
          const isSelected = priority === selectedPriority;
          return (
            <Card
              key={priority}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(priority)}
              className={twMerge(
                "grow gap-2 p-3",
                isLargeText ? "w-full" : "w-2/5",
                isSelected && "border-2 border-brand bg-brand-tint p-[11px]",
              )}
            >
              <View className="flex-row justify-between">
                <Icon name={icon} size={24} color={isSelected ? "brand" : "muted"} />
                <SelectionMark kind="radio" isSelected={isSelected} />
              </View>
              <View>
                <Text variant="label">{t(`options.${priority}`)}</Text>
                <Text variant="secondary" color={isSelected ? "brand" : "muted"}>
                  {priority === "treatment" && treatment ? treatment : t(`hints.${priority}`)}
                </Text>
              </View>
            </Card>
          );
        })}
      </View>
    </>
  );
}
