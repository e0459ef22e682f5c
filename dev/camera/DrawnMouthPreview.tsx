import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import { type ReactElement, useImperativeHandle } from "react";
import { StyleSheet } from "react-native";

import type { PhotoSlot } from "@/api/generated";
import { listUnconfirmedSlots } from "@/helpers/capture/draftPhotos";
import { useActiveDraft } from "@/hooks/questionnaire/useActiveDraft";
import type { CameraPreviewProps, Picture } from "@/services/camera";

const MOUTH_ASSETS: Record<PhotoSlot, number> = {
  front: require("../../server/dev/mouths/front.jpg"),
  upper: require("../../server/dev/mouths/upper.jpg"),
  lower: require("../../server/dev/mouths/lower.jpg"),
};

/** Writes a copy, because the app deletes each picture once it is cropped. */
async function createPicture(slot: PhotoSlot): Promise<Picture> {
  const image = await Image.loadAsync(MOUTH_ASSETS[slot]);
  // In a browser the loaded image is already a copy, at a blob URL.
  if ("uri" in image) return { uri: String(image.uri), magnification: 1 };

  const renderedImage = await ImageManipulator.manipulate(image).renderAsync();
  return { uri: (await renderedImage.saveAsync()).uri, magnification: 1 };
}

/** Stands in for the camera: it shows and returns a drawn mouth for the current slot. */
export function DrawnMouthPreview({ ref, onReady, onError }: CameraPreviewProps): ReactElement {
  const [slot = "front"] = listUnconfirmedSlots(useActiveDraft().photos);
  useImperativeHandle(ref, () => ({ takePicture: () => createPicture(slot) }));
  return (
    <Image
      accessibilityLabel="Drawn mouth"
      source={MOUTH_ASSETS[slot]}
      style={StyleSheet.absoluteFill}
      onLoad={onReady}
      onError={onError}
    />
  );
}
