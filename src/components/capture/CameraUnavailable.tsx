import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar, Screen } from "@/components/app";
import { Button } from "@/components/ui";
import type { CameraSession } from "@/hooks/capture/useCameraSession";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { CameraErrorState } from "./CameraErrorState";

interface CameraUnavailableProps {
  header: ReactNode;
  session: CameraSession;
}

export function CameraUnavailable({ header, session }: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation("capture");
  useAnnouncement(t("unavailable.title"));
  return (
    <Screen
      header={header}
      footer={
        <ActionBar>
          <Button label={t("tryAgain")} icon="refresh" onPress={session.restartCamera} />
          <Button
            label={t(`controls.switchFrom.${session.facing}`)}
            variant="ghost"
            size="compact"
            onPress={session.switchFacing}
          />
        </ActionBar>
      }
    >
      <CameraErrorState reason="unavailable" />
    </Screen>
  );
}
