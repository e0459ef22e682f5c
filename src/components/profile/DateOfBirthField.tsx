import { type ReactElement, type Ref, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type TextInput, View } from "react-native";

import { FieldError, Text, TextField } from "@/components/ui";
import type { TextFieldProps } from "@/components/ui/TextField";
import type { DateFields } from "@/helpers/profile/dateOfBirth";

const TWO_DIGIT_PATTERN = /^\d{2}$/;
const IOS_CONTENT_TYPES = {
  day: "birthdateDay",
  month: "birthdateMonth",
  year: "birthdateYear",
} as const;

interface DateOfBirthFieldProps {
  value: DateFields;
  onChange: (value: DateFields) => void;
  error?: string;
  /** Attached to the day input. */
  ref: Ref<TextInput>;
}

export function DateOfBirthField({
  value,
  onChange,
  error,
  ref,
}: DateOfBirthFieldProps): ReactElement {
  const { t } = useTranslation("profile");
  const monthRef = useRef<TextInput>(null);
  const yearRef = useRef<TextInput>(null);

  function getInputProps(part: keyof DateFields): TextFieldProps {
    return {
      label: t(`dateOfBirth.${part}`),
      isLabelHidden: true,
      accessibilityHint: error ?? t("dateOfBirth.label"),
      placeholder: t(`dateOfBirth.${part}`),
      value: value[part],
      isInvalid: error !== undefined,
      autoComplete: Platform.OS === "android" ? `birthdate-${part}` : undefined,
      textContentType: IOS_CONTENT_TYPES[part],
      keyboardType: "number-pad",
      returnKeyType: "done",
      className: part === "year" ? "flex-[1.3]" : "flex-1",
    };
  }

  return (
    <View className="gap-1.5">
      <Text variant="secondary" className="font-semibold">
        {t("dateOfBirth.label")}
      </Text>
      <View className="flex-row gap-2">
        <TextField
          {...getInputProps("day")}
          ref={ref}
          onChangeText={(day) => {
            onChange({ ...value, day });
            if (TWO_DIGIT_PATTERN.test(day) && value.month === "") monthRef.current?.focus();
          }}
        />
        <TextField
          {...getInputProps("month")}
          ref={monthRef}
          onChangeText={(month) => {
            onChange({ ...value, month });
            if (TWO_DIGIT_PATTERN.test(month) && value.year === "") yearRef.current?.focus();
          }}
        />
        <TextField
          {...getInputProps("year")}
          ref={yearRef}
          onChangeText={(year) => onChange({ ...value, year })}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
