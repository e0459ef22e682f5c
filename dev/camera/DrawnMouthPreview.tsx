import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { type ReactElement, useImperativeHandle } from "react";
import { StyleSheet } from "react-native";

import { listUnconfirmedSlots } from "@/helpers/capture/draftPhotos";
import { useActiveDraft } from "@/hooks/questionnaire/useActiveDraft";
import type { CameraPreviewProps } from "@/services/camera";

import { isBrowserPreview, standInUrl } from "../devConfig";

async function downloadTemporaryFile(url: string): Promise<string> {
  if (isBrowserPreview) return URL.createObjectURL(await (await fetch(url)).blob());
  return (await File.downloadFileAsync(url, Paths.cache, { idempotent: true })).uri;
}

/** Stands in for the camera: it shows and returns a drawn mouth for the current slot. */
export function DrawnMouthPreview({ ref, onReady, onError }: CameraPreviewProps): ReactElement {
  const [slot = "front"] = listUnconfirmedSlots(useActiveDraft().photos);
  const mouthUrl = `${standInUrl}/mouths/${slot}.jpg`;
  useImperativeHandle(ref, () => ({
    takePicture: async () => ({ uri: await downloadTemporaryFile(mouthUrl), magnification: 1 }),
  }));
  return (
    <Image
      accessibilityLabel="Drawn mouth"
      source={{ uri: mouthUrl }}
      style={StyleSheet.absoluteFill}
      onLoad={onReady}
      onError={onError}
    />
  );
}
