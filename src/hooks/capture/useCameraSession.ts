import type { CameraType } from "expo-camera";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";

/**
 * On Android, destroying a CameraView unbinds every camera, including that of a replacement which
 * was created in the same commit. The replacement therefore mounts after this delay.
 */
const RESTART_DELAY_MS = 100;

type CameraStatus = "stopped" | "restarting" | "starting" | "ready" | "unavailable";

export interface CameraSession {
  status: CameraStatus;
  isPreviewMounted: boolean;
  facing: CameraType;
  isLightOn: boolean;
  setStatus: (status: CameraStatus) => void;
  restartCamera: () => void;
  switchFacing: () => void;
  toggleLight: () => void;
}

/** The camera's settings and status. It is `stopped` while the screen is not focused. */
export function useCameraSession(): CameraSession {
  const [status, setStatus] = useState<CameraStatus>("stopped");
  const [facing, setFacing] = useState<CameraType>("front");
  const [isLightOn, setIsLightOn] = useState(false);

  useFocusEffect(
    useCallback(() => {
      setStatus("starting");
      return () => setStatus("stopped");
    }, []),
  );

  useEffect(() => {
    if (status !== "restarting") return;
    const timerId = setTimeout(() => setStatus("starting"), RESTART_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [status]);

  function restartCamera(): void {
    setStatus((currentStatus) => (currentStatus === "stopped" ? "stopped" : "restarting"));
  }

  function switchFacing(): void {
    setFacing(facing === "front" ? "back" : "front");
    restartCamera();
  }

  return {
    status,
    isPreviewMounted: status === "starting" || status === "ready",
    facing,
    isLightOn,
    setStatus,
    restartCamera,
    switchFacing,
    toggleLight: () => setIsLightOn(!isLightOn),
  };
}
