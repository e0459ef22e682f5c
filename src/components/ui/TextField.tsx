import { type ReactElement, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { useColors } from "@/hooks/ui/useColors";

import { FieldError } from "./FieldError";
import { Text } from "./Text";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only, for a field under its own heading. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Marks the border without a message, for a field that shares one with its group. */
  isInvalid?: boolean;
  /** Shows a character counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  isInvalid = Boolean(error),
  characterLimit,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = inputProps.value?.length ?? 0;
  return (
    <View className={twMerge("gap-1.5", className)}>
      {!isLabelHidden && (
        <Text aria-hidden variant="secondary" className="font-semibold">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.muted}
        selectionColor={colors.brandGraphic}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        className={twMerge(
          // A line height misaligns single-line inputs on iOS, so only the font size is set.
          "min-h-[52px] rounded-xl border border-outline bg-card px-4 py-3 text-[16px] text-foreground",
          inputProps.multiline && "max-h-48 min-h-32 leading-6",
          isFocused && "border-2 border-brand px-[15px] py-[11px]",
          isInvalid && "border-concern",
        )}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {Boolean(error ?? hint ?? characterLimit) && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="secondary" color="muted">
                {hint}
              </Text>
            )}
          </View>
          {characterLimit !== undefined && (
            <Text variant="secondary" color={characterCount > characterLimit ? "concern" : "muted"}>
              {`${characterCount} / ${characterLimit}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
