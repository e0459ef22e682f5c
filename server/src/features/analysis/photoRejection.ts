import { encloseBoxes, getCenter, type Size } from "./box.ts";
import type { PhotoSlot, RejectionCode } from "./photoAnalysis.ts";
import type { RgbImage } from "./rgbImage.ts";
import type { Detection, ToothCandidate } from "./toothDetection.ts";
import { scoreIncisorsAtTop } from "./toothNumbering.ts";

const MIN_HIGHLIGHT_LUMA = 72;
const MIN_HIGHLIGHT_FRACTION = 0.05;
const MIN_SHARPNESS = 0.76;
const DERIVATIVE_STEP_PX = 2;
const MIN_SLOT_PROBABILITY = 0.3;
const UPRIGHT_LOG_ODDS = 3;
const MAX_ARCH_TILT_RADIANS = (65 * Math.PI) / 180;
const MIN_ARCH_OPENING_RADIANS = (80 * Math.PI) / 180;
const MAX_NO_MOUTH_PROBABILITY = 0.5;
/** Fewer teeth than this cannot be numbered reliably. */
const MIN_CONFIDENT_TOOTH_COUNT = 5;
const CONFIDENT_TOOTH_SCORE = 0.6;

function convertToLuma({ pixels, width, height }: RgbImage): Uint8Array {
  const luma = new Uint8Array(width * height);
  for (let index = 0; index < luma.length; index++) {
    luma[index] =
      0.299 * pixels[3 * index]! + 0.587 * pixels[3 * index + 1]! + 0.114 * pixels[3 * index + 2]!;
  }
  return luma;
}

/** Counts highlights, which are the teeth, so dark skin or a dark background has no effect. */
function isTooDark(luma: Uint8Array): boolean {
  let highlightCount = 0;
  for (const value of luma) if (value >= MIN_HIGHLIGHT_LUMA) highlightCount++;
  return highlightCount < MIN_HIGHLIGHT_FRACTION * luma.length;
}

/**
 * The ratio of second to first derivative magnitude between pixels `offset` indices apart. It is
 * independent of exposure and contrast: about 1.3 in focus, and lower with blur.
 */
function computeSharpness(luma: Uint8Array, { width, height }: Size, offset: number): number {
  let [gradientEnergy, curvatureEnergy] = [1, 1];
  for (let y = DERIVATIVE_STEP_PX; y < height - DERIVATIVE_STEP_PX; y++) {
    for (let x = DERIVATIVE_STEP_PX; x < width - DERIVATIVE_STEP_PX; x++) {
      const index = y * width + x;
      const backward = luma[index]! - luma[index - offset]!;
      const forward = luma[index + offset]! - luma[index]!;
      gradientEnergy += forward ** 2;
      curvatureEnergy += (forward - backward) ** 2;
    }
  }
  return Math.sqrt(curvatureEnergy / gradientEnergy);
}

/** Checks rows and columns separately, because camera shake blurs in one direction. */
function isBlurred(luma: Uint8Array, size: Size): boolean {
  const offsets = [DERIVATIVE_STEP_PX, DERIVATIVE_STEP_PX * size.width];
  return offsets.some((offset) => computeSharpness(luma, size, offset) < MIN_SHARPNESS);
}

/** The arch opens toward the widest angle, seen from its center, that holds no tooth. */
function isArchSideways(candidates: ToothCandidate[]): boolean {
  const boxes = candidates.map(({ box }) => box);
  const center = getCenter(encloseBoxes(boxes));
  const angles = boxes
    .map(getCenter)
    .map(({ x, y }) => Math.atan2(x - center.x, y - center.y))
    .sort((first, second) => first - second);
  const gaps = angles.map(
    (angle, index) => (angles[index + 1] ?? angles[0]! + 2 * Math.PI) - angle,
  );
  const widestGap = Math.max(...gaps);
  const openingAngle = angles[gaps.indexOf(widestGap)]! + widestGap / 2;
  // With both arches in view, the widest gap is a narrow one at a corner of the mouth.
  return (
    widestGap > MIN_ARCH_OPENING_RADIANS &&
    Math.abs(Math.sin(openingAngle)) > Math.sin(MAX_ARCH_TILT_RADIANS)
  );
}

/** Weighs the two jaws by the arch's orientation too, because most photos are upright. */
function computeSlotProbability(detection: Detection, slot: PhotoSlot): number {
  const { front, upper, lower } = detection.viewProbabilities;
  if (slot === "front") return front;
  // numberTeeth would misnumber a sideways arch.
  if (isArchSideways(detection.candidates)) return 0;
  const orientationLogOdds =
    UPRIGHT_LOG_ODDS * Math.tanh(scoreIncisorsAtTop(detection.candidates) / UPRIGHT_LOG_ODDS);
  const weights = { upper: upper * Math.exp(orientationLogOdds), lower };
  return ((upper + lower) * weights[slot]) / (weights.upper + weights.lower + Number.MIN_VALUE);
}

export function findRejectionCode(detection: Detection, slot: PhotoSlot): RejectionCode | null {
  const { regionImage, viewProbabilities, candidates } = detection;
  const luma = convertToLuma(regionImage);
  if (isTooDark(luma)) return "too_dark";
  if (viewProbabilities.noMouth > MAX_NO_MOUTH_PROBABILITY) return "no_mouth";
  // Blur hides teeth from the detector, so it is checked before the tooth count.
  if (isBlurred(luma, regionImage)) return "blurred";
  const confidentTeeth = candidates.filter(({ score }) => score >= CONFIDENT_TOOTH_SCORE);
  if (confidentTeeth.length < MIN_CONFIDENT_TOOTH_COUNT) return "no_mouth";
  if (computeSlotProbability(detection, slot) < MIN_SLOT_PROBABILITY) return "wrong_slot";
  return null;
}
