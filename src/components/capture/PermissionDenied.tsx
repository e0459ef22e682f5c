import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar, Screen } from "@/components/app";
import { StepHeader } from "@/components/questionnaire/StepHeader";
import { Button } from "@/components/ui";
import { returnToQuestions } from "@/hooks/capture/photoNavigation";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { showToast } from "@/stores/toastStore";

import { CameraErrorState } from "./CameraErrorState";

interface PermissionDeniedProps {
  isRequesting: boolean;
  onRetry: () => void;
}

/** Always offers both Settings and another request, as Android can misreport `canAskAgain`. */
export function PermissionDenied({ isRequesting, onRetry }: PermissionDeniedProps): ReactElement {
  const { t } = useTranslation("capture");
  useAnnouncement(t("denied.title"));

  function openAppSettings(): void {
    openSettings().catch(() => showToast(t("denied.settingsFailed"), "error"));
  }

  return (
    <Screen
      header={<StepHeader title={t("title")} onBack={returnToQuestions} />}
      footer={
        <ActionBar>
          <Button label={t("denied.openSettings")} icon="settings" onPress={openAppSettings} />
          <Button
            label={t("tryAgain")}
            variant="ghost"
            size="compact"
            isBusy={isRequesting}
            onPress={onRetry}
          />
        </ActionBar>
      }
    >
      <CameraErrorState reason="denied" />
    </Screen>
  );
}
