import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { FieldError } from "./FieldError";
import { SelectionMark } from "./SelectionMark";
import { Text } from "./Text";

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function Checkbox({ label, isChecked, onChange, error }: CheckboxProps): ReactElement {
  return (
    <View>
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        className="min-h-11 flex-row gap-3 py-2.5 active:opacity-70"
      >
        <SelectionMark kind="checkbox" isSelected={isChecked} />
        <Text variant="secondary" className="flex-1 pt-0.5">
          {label}
        </Text>
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}
