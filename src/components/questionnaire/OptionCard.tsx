import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import type { QuestionOption } from "@/api/generated";
import { SelectionMark, Text } from "@/components/ui";

interface OptionCardProps {
  option: QuestionOption;
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({ option, role, isSelected, onPress }: OptionCardProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className={twMerge(
        "flex-row items-center gap-3 rounded-xl active:opacity-70",
        // Border and padding total 16 in both states, so a selection moves nothing.
        isSelected
          ? "border-2 border-brand bg-brand-tint p-[14px]"
          : "border border-divider bg-card p-[15px]",
      )}
    >
      <View className="flex-1">
        <Text variant="label">{option.label}</Text>
        {option.description ? (
          <Text variant="secondary" color="muted">
            {option.description}
          </Text>
        ) : null}
      </View>
      <SelectionMark kind={role} isSelected={isSelected} />
    </Pressable>
  );
}
