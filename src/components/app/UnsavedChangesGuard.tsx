import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/ui";

/** Asks for confirmation before Back, Android Back or the iOS swipe removes the screen. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function dispatchBlockedAction(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={dispatchBlockedAction}
      icon="edit"
      tone="concern"
      title={t("unsavedChanges.title")}
      message={t("unsavedChanges.message")}
      confirmLabel={t("unsavedChanges.confirm")}
      cancelLabel={t("unsavedChanges.cancel")}
    />
  );
}
