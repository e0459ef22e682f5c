import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      icon="alert"
      tone="concern"
      title={title ?? t("states.errorTitle")}
      description={message}
      action={{
        label: t("actions.retry"),
        icon: "refresh",
        onPress: () => onRetry(),
      }}
    />
  );
}
