import { StatusBar } from "expo-status-bar";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";

import type { PhotoSlot } from "@/api/generated";
import { ActionBar, Screen } from "@/components/app";
import { StepHeader } from "@/components/questionnaire/StepHeader";
import { type DraftPhoto, PHOTO_SLOTS } from "@/helpers/capture/draftPhotos";
import { returnFromSlot } from "@/hooks/capture/photoNavigation";
import { useCameraSession } from "@/hooks/capture/useCameraSession";
import { useShutter } from "@/hooks/capture/useShutter";
import type { CameraHandle } from "@/services/camera";
import { useServices } from "@/services/services";

import { CameraControls } from "./CameraControls";
import { CameraUnavailable } from "./CameraUnavailable";
import { GuideOverlay } from "./GuideOverlay";
import { ReviewActions } from "./ReviewActions";
import { ReviewOverlay } from "./ReviewOverlay";
import { SlotHeading } from "./SlotHeading";
import { Viewfinder } from "./Viewfinder";

interface CameraStepProps {
  slot: PhotoSlot;
  photo: DraftPhoto;
}

/** Takes and reviews one photo. The camera stays mounted under the review, so a retake is instant. */
export function CameraStep({ slot, photo }: CameraStepProps): ReactElement {
  const { t } = useTranslation("capture");
  const { camera } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const session = useCameraSession();
  const shutter = useShutter(cameraRef, slot, session.restartCamera);
  const slotIndex = PHOTO_SLOTS.indexOf(slot);
  const { fileName, issue } = photo;

  function goBack(): void {
    if (shutter.status === "countingDown") shutter.pressShutter();
    else if (shutter.status !== "capturing") returnFromSlot(slot);
  }

  const header = (
    <>
      {session.status !== "stopped" && <StatusBar style="light" />}
      <StepHeader
        title={t("photoNumber", { number: slotIndex + 1, total: PHOTO_SLOTS.length })}
        progress={{ index: slotIndex, count: PHOTO_SLOTS.length }}
        onBack={goBack}
      />
    </>
  );
  if (session.status === "unavailable" && fileName === null)
    return <CameraUnavailable header={header} session={session} />;

  return (
    <Screen
      header={header}
      footer={
        <ActionBar className="border-t-0 bg-page">
          {fileName === null ? (
            <CameraControls session={session} shutter={shutter} />
          ) : (
            <ReviewActions slot={slot} photo={photo} />
          )}
        </ActionBar>
      }
      contentClassName="pb-0"
    >
      <SlotHeading slot={slot} photo={photo} />
      <Viewfinder tone={fileName !== null && issue ? "watch" : "brand"}>
        {session.isPreviewMounted && (
          <camera.Preview
            ref={cameraRef}
            facing={session.facing}
            isLightOn={session.isLightOn && session.status === "ready" && fileName === null}
            onReady={() => session.setStatus("ready")}
            onError={() => session.setStatus("unavailable")}
          />
        )}
        {fileName === null ? (
          <GuideOverlay
            slot={slot}
            previousIssue={issue}
            isCameraReady={session.status === "ready"}
            shutter={shutter}
          />
        ) : (
          <ReviewOverlay slot={slot} fileName={fileName} issue={issue} />
        )}
      </Viewfinder>
    </Screen>
  );
}
