import { decode } from "jpeg-js";

import type { RejectionCode } from "@/api/generated";

export type QualityIssue = Extract<RejectionCode, "too_dark" | "blurred">;

// Calibrated for SAMPLE_FORMAT with `npm run bench:photos`.
const HIGHLIGHT_LUMA = 72;
const MIN_HIGHLIGHT_FRACTION = 0.05;
const MIN_SHARPNESS = 0.35;

function convertToLuma(rgb: Uint8Array): Uint8Array {
  const luma = new Uint8Array(rgb.length / 3);
  for (let index = 0; index < luma.length; index++) {
    luma[index] =
      0.299 * rgb[3 * index]! + 0.587 * rgb[3 * index + 1]! + 0.114 * rgb[3 * index + 2]!;
  }
  return luma;
}

/** The highlights are the teeth. A mean would also fall with darker skin or a wide-open mouth. */
function computeHighlightFraction(luma: Uint8Array): number {
  return luma.filter((pixelLuma) => pixelLuma >= HIGHLIGHT_LUMA).length / luma.length;
}

/**
 * Returns the RMS ratio of the second to the first derivative between pixels `stride` apart. It
 * falls as edges widen, and does not depend on exposure or contrast.
 */
function computeSharpness(luma: Uint8Array, width: number, stride: number): number {
  let firstDerivativeEnergy = 1;
  let secondDerivativeEnergy = 0;
  for (let rowStart = width; rowStart < luma.length - width; rowStart += width) {
    for (let index = rowStart + 1; index < rowStart + width - 1; index++) {
      const previousLuma = luma[index - stride]!;
      const nextLuma = luma[index + stride]!;
      const firstDerivative = nextLuma - previousLuma;
      const secondDerivative = nextLuma + previousLuma - 2 * luma[index]!;
      firstDerivativeEnergy += firstDerivative * firstDerivative;
      secondDerivativeEnergy += secondDerivative * secondDerivative;
    }
  }
  return Math.sqrt(secondDerivativeEnergy / firstDerivativeEnergy);
}

/** Checks `sampleJpeg`, a copy of the photo in SAMPLE_FORMAT. Returns null when it is usable. */
export function findQualityIssue(sampleJpeg: Uint8Array): QualityIssue | null {
  const { data, width } = decode(sampleJpeg, { useTArray: true, formatAsRGBA: false });
  const luma = convertToLuma(data);
  if (computeHighlightFraction(luma) < MIN_HIGHLIGHT_FRACTION) return "too_dark";

  // Camera shake blurs along one axis only.
  const sharpness = Math.min(
    computeSharpness(luma, width, 1),
    computeSharpness(luma, width, width),
  );
  return sharpness < MIN_SHARPNESS ? "blurred" : null;
}
