import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errorMessages";
import { ConfirmationSheet, Notice } from "@/components/ui";
import { useDeleteAccount } from "@/hooks/account/useDeleteAccount";

interface DeleteAccountSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({ isOpen, onClose }: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation("more", { keyPrefix: "deleteAccount" });
  const { mutate: deleteAccount, reset: resetError, isPending, error } = useDeleteAccount();
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={() => {
        resetError();
        onClose();
      }}
      onConfirm={deleteAccount}
      icon="delete"
      tone="concern"
      title={t("title")}
      message={t("message")}
      confirmLabel={t("confirm")}
      cancelLabel={t("cancel")}
      isBusy={isPending}
      error={error ? t("failed", { reason: getErrorMessage(error) }) : undefined}
    >
      {!error && <Notice tone="neutral" icon="mail" message={t("sentEmailNote")} />}
    </ConfirmationSheet>
  );
}
