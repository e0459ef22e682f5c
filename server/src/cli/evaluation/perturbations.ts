import sharp from "sharp";
import type { Point } from "../../features/analysis/box.ts";

const SKIN_COLOR = "#b98a70";
const JPEG_OPTIONS = { quality: 95 };

export interface PerturbedPhoto {
  upload: Buffer;
  /** Maps a point of `upload` to the source photo. Absent when the geometry is unchanged. */
  mapToSource?: (point: Point) => Point;
}

export type Perturbation = (path: string) => Promise<PerturbedPhoto>;

/** Scales every channel to 20%. */
export async function darkenPhoto(path: string): Promise<PerturbedPhoto> {
  return { upload: await sharp(path).linear(0.2, 0).jpeg(JPEG_OPTIONS).toBuffer() };
}

/** Applies a Gaussian blur whose sigma is 1% of the long side. */
export async function blurPhoto(path: string): Promise<PerturbedPhoto> {
  const { width, height } = await sharp(path).metadata();
  const sigma = 0.01 * Math.max(width, height);
  return { upload: await sharp(path).blur(sigma).jpeg(JPEG_OPTIONS).toBuffer() };
}

/** Scales red, green and blue to 60%, 50% and 38%. */
export async function dimPhoto(path: string): Promise<PerturbedPhoto> {
  const image = sharp(path).linear([0.6, 0.5, 0.38], [0, 0, 0]);
  return { upload: await image.jpeg(JPEG_OPTIONS).toBuffer() };
}

export async function rotatePhoto(path: string, degrees: number): Promise<PerturbedPhoto> {
  const { width, height } = await sharp(path).metadata();
  const { data, info } = await sharp(path)
    .rotate(degrees, { background: SKIN_COLOR })
    .jpeg(JPEG_OPTIONS)
    .toBuffer({ resolveWithObject: true });
  const radians = (degrees * Math.PI) / 180;
  return {
    upload: data,
    mapToSource: (point) => {
      const [x, y] = [point.x - info.width / 2, point.y - info.height / 2];
      return {
        x: width / 2 + x * Math.cos(radians) + y * Math.sin(radians),
        y: height / 2 - x * Math.sin(radians) + y * Math.cos(radians),
      };
    },
  };
}

/** Centers the photo in a skin-colored square, of which its long side spans 40%. */
export async function padPhoto(path: string): Promise<PerturbedPhoto> {
  const { width, height } = await sharp(path).metadata();
  const side = Math.max(width, height) / 0.4;
  const [left, top] = [Math.round((side - width) / 2), Math.round((side - height) / 2)];
  const upload = await sharp(path)
    .extend({ left, top, right: left, bottom: top, background: SKIN_COLOR })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
  return { upload, mapToSource: ({ x, y }) => ({ x: x - left, y: y - top }) };
}
