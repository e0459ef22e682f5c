import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";

import { computeCropRectangle, listResizeSteps } from "@/helpers/capture/cropGeometry";
import type { JpegFormat } from "@/helpers/capture/jpegFormats";

import type { Picture } from "./camera";

export interface PhotoCropper {
  /** Writes the square that the preview showed to a temporary JPEG, and returns its URI. */
  cropToSquare: (picture: Picture, format: JpegFormat) => Promise<string>;
}

function renderAndRelease(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

// A decoded frame holds about 50 MB of native memory, so each image is released explicitly.
export const nativePhotoCropper: PhotoCropper = {
  async cropToSquare({ uri, magnification }, { maxSidePx, quality }) {
    // The decoded size follows the EXIF orientation; the size that the camera reports may not.
    const frame = await renderAndRelease(ImageManipulator.manipulate(uri));
    const rectangle = computeCropRectangle(frame, magnification);
    const context = ImageManipulator.manipulate(frame).crop(rectangle);
    for (const sidePx of listResizeSteps(rectangle.width, maxSidePx)) {
      context.resize({ width: sidePx, height: sidePx });
    }
    const square = await renderAndRelease(context).finally(() => frame.release());
    const file = await square
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => square.release());
    return file.uri;
  },
};
