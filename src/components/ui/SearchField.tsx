import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { useColors } from "@/hooks/ui/useColors";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Spinner } from "./Spinner";

interface SearchFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isBusy?: boolean;
}

export function SearchField({
  label,
  isBusy = false,
  className,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      className={twMerge(
        "flex-row items-center gap-2 rounded-full border border-outline bg-card pl-4 pr-1",
        className,
      )}
    >
      {isBusy ? <Spinner /> : <Icon name="search" size={20} color="muted" />}
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCorrect={false}
        returnKeyType="search"
        placeholderTextColor={colors.muted}
        selectionColor={colors.brandGraphic}
        className="min-h-12 min-w-0 flex-1 px-1 text-[16px] text-foreground"
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close"
          color="muted"
          label={t("actions.clearSearch")}
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}
