import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/api/apiError";
import { getErrorMessage } from "@/api/errorMessages";
import { Notice } from "@/components/ui";
import { useIsOnline } from "@/hooks/network/useIsOnline";
import { useSessionStore } from "@/stores/sessionStore";

/** Shows the offline state, the sign-in `error` or the last session's `endReason`, in that order. */
export function SignInNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation("auth");
  const isOnline = useIsOnline();
  const endReason = useSessionStore((state) => state.endReason);

  if (!isOnline) {
    return (
      <Notice
        isAlert
        tone="watch"
        icon="offline"
        title={t("offlineTitle")}
        message={t("offlineMessage")}
      />
    );
  }
  if (error) {
    const message = error instanceof ApiError ? getErrorMessage(error) : t("refused");
    return <Notice isAlert tone="concern" message={message} />;
  }
  if (endReason === "expired") {
    return <Notice isAlert icon="lock" title={t("expiredTitle")} message={t("expiredMessage")} />;
  }
  if (endReason === "accountDeleted")
    return <Notice isAlert tone="brand" message={t("accountDeleted")} />;
  return null;
}
