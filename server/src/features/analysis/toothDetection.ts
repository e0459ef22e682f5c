import { z } from "zod";
import {
  type Box,
  computeIntersectionOverUnion,
  encloseBoxes,
  getArea,
  getCenter,
  intersectBoxes,
} from "./box.ts";
import type { RunModel } from "./inference.ts";
import type { PhotoSlot } from "./photoAnalysis.ts";
import { getFrame, resampleRegion, type RgbImage } from "./rgbImage.ts";

const INPUT_SIZE = { width: 256, height: 192 };
const TOOTH_TYPE_COUNT = 7;
const MIN_TOOTH_SCORE = 0.37;
const MAX_OVERLAP = 0.4;
const REGION_MARGIN = 1.15;
const MAX_PASS_COUNT = 3;
/** Another pass is run only if it changes the region by more than this. */
const CONVERGED_REGION_OVERLAP = 0.8;

export interface ToothCandidate {
  box: Box;
  score: number;
  /** Index 0 is the central incisor; index 6 is the second or third molar. */
  typeProbabilities: number[];
  /** Meaningful in front views only. */
  upperJawProbability: number;
}

export interface Detection {
  /** The part of the photo that the detector saw, and its pixels at the detector's input size. */
  region: Box;
  regionImage: RgbImage;
  candidates: ToothCandidate[];
  viewProbabilities: Record<PhotoSlot | "noMouth", number>;
}

const quadrupleSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const outputSchema = z.object({
  scores: z.array(z.number()),
  boxes: z.array(z.number()),
  types: z.array(z.number()),
  jaws: z.array(z.number()),
  views: quadrupleSchema,
});

function decodeBox(corners: number[], region: Box): Box {
  const [left, top, right, bottom] = quadrupleSchema.parse(corners);
  return intersectBoxes(region, {
    x: region.x + left * region.width,
    y: region.y + top * region.height,
    width: (right - left) * region.width,
    height: (bottom - top) * region.height,
  });
}

/** Non-maximum suppression. `candidates` must be in descending score order. */
function suppressDuplicates(candidates: ToothCandidate[]): ToothCandidate[] {
  const kept: ToothCandidate[] = [];
  for (const candidate of candidates) {
    if (kept.every(({ box }) => computeIntersectionOverUnion(box, candidate.box) < MAX_OVERLAP)) {
      kept.push(candidate);
    }
  }
  return kept;
}

async function detectInRegion(
  runModel: RunModel,
  image: RgbImage,
  region: Box,
): Promise<Detection> {
  const regionImage = await resampleRegion(image, region, INPUT_SIZE);
  const output = outputSchema.parse(await runModel({ model: "toothDetector", image: regionImage }));
  const candidates = output.scores
    .map((score, index) => ({
      box: decodeBox(output.boxes.slice(4 * index, 4 * (index + 1)), region),
      score,
      typeProbabilities: output.types.slice(
        TOOTH_TYPE_COUNT * index,
        TOOTH_TYPE_COUNT * (index + 1),
      ),
      upperJawProbability: output.jaws[index]!,
    }))
    .filter(({ score, box }) => score >= MIN_TOOTH_SCORE && getArea(box) > 0);
  const [front, upper, lower, noMouth] = output.views;
  return {
    region,
    regionImage,
    candidates: suppressDuplicates(candidates),
    viewProbabilities: { front, upper, lower, noMouth },
  };
}

/** Bounds the teeth with the margin and aspect ratio limits that the detector was trained on. */
function computeMouthRegion(candidates: ToothCandidate[], frame: Box): Box {
  const bounds = encloseBoxes(candidates.map(({ box }) => box));
  const center = getCenter(bounds);
  const width = Math.ceil(REGION_MARGIN * Math.max(bounds.width, 0.7 * bounds.height));
  const height = Math.ceil(REGION_MARGIN * Math.max(bounds.height, 0.45 * bounds.width));
  const x = Math.round(center.x - width / 2);
  const y = Math.round(center.y - height / 2);
  return intersectBoxes(frame, { x, y, width, height });
}

/** Detects in the whole frame, then in a crop around the teeth, so a small mouth is magnified. */
export async function detectTeeth(runModel: RunModel, image: RgbImage): Promise<Detection> {
  const frame = getFrame(image);
  let detection = await detectInRegion(runModel, image, frame);
  for (let pass = 1; pass < MAX_PASS_COUNT && detection.candidates.length > 0; pass++) {
    const region = computeMouthRegion(detection.candidates, frame);
    if (computeIntersectionOverUnion(region, detection.region) > CONVERGED_REGION_OVERLAP) break;
    detection = await detectInRegion(runModel, image, region);
  }
  return detection;
}
