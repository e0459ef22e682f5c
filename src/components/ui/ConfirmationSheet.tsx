import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import type { IconName } from "./iconSymbols";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";
import { SheetHeading } from "./SheetHeading";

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
      <SheetHeading icon={icon} tone={tone} title={title} message={message} />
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
