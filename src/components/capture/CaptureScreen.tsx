import { type ReactElement, useState } from "react";

import { hasCaptureStarted, listUnconfirmedSlots } from "@/helpers/capture/draftPhotos";
import { useCameraPermission } from "@/hooks/capture/useCameraPermission";
import { useActiveDraft } from "@/hooks/questionnaire/useActiveDraft";
import { ThemeScope } from "@/providers/ThemeScope";

import { CameraStep } from "./CameraStep";
import { CaptureIntro } from "./CaptureIntro";
import { PermissionDenied } from "./PermissionDenied";

export function CaptureScreen(): ReactElement | null {
  const { photos } = useActiveDraft();
  const { permission, isRequesting, requestPermission } = useCameraPermission();
  const [hasSeenIntro, setHasSeenIntro] = useState(hasCaptureStarted(photos));
  const [slot] = listUnconfirmedSlots(photos);

  if (!hasSeenIntro || permission === "undetermined") {
    return (
      <CaptureIntro
        isRequesting={isRequesting}
        onContinue={() => requestPermission({ onSettled: () => setHasSeenIntro(true) })}
      />
    );
  }
  if (permission === "denied")
    return <PermissionDenied isRequesting={isRequesting} onRetry={() => requestPermission()} />;
  if (permission === undefined || slot === undefined) return null;
  return (
    <ThemeScope scheme="dark">
      <CameraStep slot={slot} photo={photos[slot]} />
    </ThemeScope>
  );
}
