import { CameraView } from "expo-camera";
import { isDevice } from "expo-device";
import type { ReactElement } from "react";

import { type CameraPreviewProps, type CameraService, createCamera } from "@/services/camera";

import { isBrowserPreview } from "../devConfig";
import { DrawnMouthPreview } from "./DrawnMouthPreview";

/** A webcam has too few pixels to magnify. */
const WEBCAM_MAGNIFICATION = 1;

const realCamera = isBrowserPreview ? createCamera(WEBCAM_MAGNIFICATION) : createCamera();

const drawnMouthCamera: CameraService = {
  getPermission: async () => "granted",
  requestPermission: async () => "granted",
  Preview: DrawnMouthPreview,
};

// The app reads the permission before it mounts a preview, so detectCamera has set this by then.
let detectedCamera = drawnMouthCamera;

async function detectCamera(): Promise<CameraService> {
  const hasCamera = isBrowserPreview ? await CameraView.isAvailableAsync() : isDevice;
  detectedCamera = hasCamera ? realCamera : drawnMouthCamera;
  return detectedCamera;
}

function DetectedPreview(props: CameraPreviewProps): ReactElement {
  return <detectedCamera.Preview {...props} />;
}

/** The real camera or, on a simulator and in a browser without a video input, the drawn mouths. */
export const devCamera: CameraService = {
  getPermission: async () => (await detectCamera()).getPermission(),
  requestPermission: async () => (await detectCamera()).requestPermission(),
  Preview: DetectedPreview,
};
