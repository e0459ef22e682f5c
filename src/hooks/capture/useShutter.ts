import { useMutation } from "@tanstack/react-query";
import { type RefObject, useState } from "react";

import type { PhotoSlot } from "@/api/generated";
import type { CameraHandle } from "@/services/camera";
import { type Services, useServices } from "@/services/services";
import { getDraft, updateDraftPhoto } from "@/stores/reportDraftStore";

import { capturePhoto } from "./capturePhoto";
import { useCountdown } from "./useCountdown";

export interface Shutter {
  status: "idle" | "countingDown" | "capturing" | "failed";
  remainingSeconds: number | null;
  isTimerOn: boolean;
  toggleTimer: () => void;
  /** Takes the photo, or starts or cancels the countdown when the timer is on. */
  pressShutter: () => void;
}

async function captureSlot(
  services: Services,
  cameraRef: RefObject<CameraHandle | null>,
  slot: PhotoSlot,
): Promise<void> {
  if (!cameraRef.current) return;
  const { fileName, issue } = await capturePhoto(services, cameraRef.current);
  // The user has left the screen, and may have discarded the draft or signed out.
  if (!cameraRef.current) return services.photoFiles.deletePhoto(fileName);

  const rejectionCount = getDraft().photos[slot].rejectionCount + (issue ? 1 : 0);
  updateDraftPhoto(slot, { fileName, issue, rejectionCount });
  if (issue) services.haptics.playCue("warning");
}

export function useShutter(
  cameraRef: RefObject<CameraHandle | null>,
  slot: PhotoSlot,
  onFailure: () => void,
): Shutter {
  const services = useServices();
  const [isTimerOn, setIsTimerOn] = useState(false);
  const capture = useMutation({
    mutationFn: () => captureSlot(services, cameraRef, slot),
    onError: onFailure,
  });
  const { remainingSeconds, startCountdown, cancelCountdown } = useCountdown(capture.mutate);

  function getStatus(): Shutter["status"] {
    if (remainingSeconds !== null) return "countingDown";
    if (capture.isPending) return "capturing";
    return capture.isError ? "failed" : "idle";
  }

  function pressShutter(): void {
    if (remainingSeconds !== null) cancelCountdown();
    else if (isTimerOn) startCountdown();
    else capture.mutate();
  }

  return {
    status: getStatus(),
    remainingSeconds,
    isTimerOn,
    toggleTimer: () => setIsTimerOn(!isTimerOn),
    pressShutter,
  };
}
