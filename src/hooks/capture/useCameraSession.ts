import type { CameraType } from "expo-camera";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

type CameraStatus = "stopped" | "starting" | "ready" | "unavailable";

export interface CameraSession {
  /** The preview's React key. A new one mounts a new camera, which reports its own readiness. */
  previewKey: number;
  status: CameraStatus;
  facing: CameraType;
  isLightOn: boolean;
  setStatus: (status: CameraStatus) => void;
  restartCamera: () => void;
  switchFacing: () => void;
  toggleLight: () => void;
}

/** The camera's settings and status. It is `stopped` while the screen is not focused. */
export function useCameraSession(): CameraSession {
  const [previewKey, setPreviewKey] = useState(0);
  const [status, setStatus] = useState<CameraStatus>("stopped");
  const [facing, setFacing] = useState<CameraType>("front");
  const [isLightOn, setIsLightOn] = useState(false);

  useFocusEffect(
    useCallback(() => {
      setStatus("starting");
      return () => setStatus("stopped");
    }, []),
  );

  function restartCamera(): void {
    setStatus((currentStatus) => (currentStatus === "stopped" ? "stopped" : "starting"));
    setPreviewKey((currentKey) => currentKey + 1);
  }

  function switchFacing(): void {
    setFacing(facing === "front" ? "back" : "front");
    restartCamera();
  }

  return {
    previewKey,
    status,
    facing,
    isLightOn,
    setStatus,
    restartCamera,
    switchFacing,
    toggleLight: () => setIsLightOn(!isLightOn),
  };
}
