import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import type { QuestionOption } from "@/api/generated";
import { SelectionMark, Text } from "@/components/ui";
import { useIsShortScreen } from "@/hooks/ui/useIsShortScreen";

interface OptionCardProps {
  option: QuestionOption;
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({ option, role, isSelected, onPress }: OptionCardProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className={twMerge(
        "flex-row items-center gap-3 rounded-xl active:opacity-70",
        // The padding offsets the wider border, so a selection moves nothing.
        isSelected
          ? "border-2 border-brand bg-brand-tint px-[14px]"
          : "border border-divider bg-card px-[15px] py-px",
      )}
    >
      <View className={isShortScreen ? "flex-1 py-2" : "flex-1 py-3.5"}>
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
