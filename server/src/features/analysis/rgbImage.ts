import sharp from "sharp";
import type { Box, Size } from "./box.ts";

export interface RgbImage extends Size {
  /** Interleaved 8-bit RGB in row-major order. */
  pixels: Uint8Array;
}

export async function decodeImage(jpeg: Buffer): Promise<RgbImage> {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function getFrame({ width, height }: Size): Box {
  return { x: 0, y: 0, width, height };
}

/** Stretches `region`, which must have integer coordinates inside `image`, to `size`. */
export async function resampleRegion(image: RgbImage, region: Box, size: Size): Promise<RgbImage> {
  const pixels = await sharp(image.pixels, {
    raw: { width: image.width, height: image.height, channels: 3 },
  })
    .extract({ left: region.x, top: region.y, width: region.width, height: region.height })
    .resize(size.width, size.height, { fit: "fill", kernel: "cubic" })
    .raw()
    .toBuffer();
  return { pixels, ...size };
}
