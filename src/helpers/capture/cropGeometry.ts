interface ImageSize {
  width: number;
  height: number;
}

export interface CropRectangle extends ImageSize {
  originX: number;
  originY: number;
}

/** Returns the centred square that an aspect-fill preview shows at `magnification`. */
export function computeCropRectangle(
  { width, height }: ImageSize,
  magnification: number,
): CropRectangle {
  const sidePx = Math.floor(Math.min(width, height) / magnification);
  return {
    originX: Math.floor((width - sidePx) / 2),
    originY: Math.floor((height - sidePx) / 2),
    width: sidePx,
    height: sidePx,
  };
}

/**
 * Returns the sides through which to reduce a square to `maxSidePx`. No step more than halves it,
 * because Android's bilinear filter aliases beyond that and would turn sensor noise into sharpness.
 */
export function listResizeSteps(sidePx: number, maxSidePx: number): number[] {
  return sidePx <= maxSidePx ? [] : [...listResizeSteps(sidePx, 2 * maxSidePx), maxSidePx];
}
