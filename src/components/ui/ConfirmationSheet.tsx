import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "./Button";
import { IconDisc } from "./IconDisc";
import type { IconName } from "./iconSymbols";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface ConfirmationSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: "brand" | "concern";
  isBusy?: boolean;
  error?: string;
  children?: ReactNode;
}

export function ConfirmationSheet({
  isOpen,
  onClose,
  onConfirm,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  tone = "brand",
  isBusy = false,
  error,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTitleHidden isDismissible={!isBusy}>
      <View className="items-center gap-2 pb-1">
        <IconDisc icon={icon} tone={tone} size="large" />
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
      {error ? <Notice isAlert tone="concern" message={error} /> : null}
      <Button label={confirmLabel} tone={tone} isBusy={isBusy} onPress={() => onConfirm()} />
      <Button
        label={cancelLabel ?? t("actions.cancel")}
        variant="soft"
        tone="neutral"
        isDisabled={isBusy}
        onPress={() => onClose()}
      />
    </Sheet>
  );
}
