import {
  COMPACT_UPLOAD_FORMAT,
  MAX_UPLOAD_BYTES,
  SAMPLE_FORMAT,
  UPLOAD_FORMAT,
} from "@/helpers/capture/jpegFormats";
import { findQualityIssue, type QualityIssue } from "@/helpers/capture/photoQuality";
import { applyTimeout } from "@/helpers/timing/timers";
import type { CameraHandle, Picture } from "@/services/camera";
import type { Services } from "@/services/services";

export const CAPTURE_TIMEOUT_MS = 10_000;

type CaptureServices = Pick<Services, "haptics" | "photoCropper" | "photoFiles">;

interface CapturedPhoto {
  fileName: string;
  issue: QualityIssue | null;
}

/** On some Android phones takePictureAsync never settles. */
async function takePicture(
  { photoFiles }: CaptureServices,
  camera: CameraHandle,
): Promise<Picture> {
  const pendingPicture = camera.takePicture();
  try {
    return await applyTimeout(pendingPicture, CAPTURE_TIMEOUT_MS);
  } catch (error) {
    // A frame that arrives after the timeout must not stay on the phone.
    pendingPicture.then(({ uri }) => photoFiles.deleteTemporaryFile(uri)).catch(() => undefined);
    throw error;
  }
}

async function cropForUpload(
  { photoCropper, photoFiles }: CaptureServices,
  picture: Picture,
): Promise<string> {
  const uri = await photoCropper.cropToSquare(picture, UPLOAD_FORMAT);
  const { byteLength } = await photoFiles.readTemporaryFile(uri);
  if (byteLength <= MAX_UPLOAD_BYTES) return uri;
  photoFiles.deleteTemporaryFile(uri);
  return photoCropper.cropToSquare(picture, COMPACT_UPLOAD_FORMAT);
}

async function checkQuality(
  { photoCropper, photoFiles }: CaptureServices,
  uri: string,
): Promise<QualityIssue | null> {
  const sampleUri = await photoCropper.cropToSquare({ uri, magnification: 1 }, SAMPLE_FORMAT);
  try {
    return findQualityIssue(await photoFiles.readTemporaryFile(sampleUri));
  } finally {
    photoFiles.deleteTemporaryFile(sampleUri);
  }
}

/** Takes, crops, checks and stores one photo. No temporary file outlives the call. */
export async function capturePhoto(
  services: CaptureServices,
  camera: CameraHandle,
): Promise<CapturedPhoto> {
  const { haptics, photoFiles } = services;
  const picture = await takePicture(services, camera);
  // The user moves at this cue, so it follows the exposure and not the press.
  haptics.playCue("capture");
  const croppedUri = await cropForUpload(services, picture).finally(() =>
    photoFiles.deleteTemporaryFile(picture.uri),
  );
  try {
    const issue = await checkQuality(services, croppedUri);
    return { fileName: await photoFiles.storePhoto(croppedUri), issue };
  } finally {
    photoFiles.deleteTemporaryFile(croppedUri);
  }
}
