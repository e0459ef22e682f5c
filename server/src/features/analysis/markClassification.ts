import { z } from "zod";
import type { Box } from "./box.ts";
import type { RunModel } from "./inference.ts";
import type { ToothLevel } from "./photoAnalysis.ts";
import { resampleRegion, type RgbImage } from "./rgbImage.ts";
import type { NumberedTooth } from "./toothNumbering.ts";

/** The long side of the training photos, so that tooth crops have the same level of detail. */
const MAX_REGION_SIDE_PX = 512;
const WATCH_THRESHOLD = 0.5;
const CONCERN_THRESHOLD = 0.5;

export interface ScoredTooth extends NumberedTooth {
  markProbability: number;
  cavityProbability: number;
}

const outputSchema = z.object({ marks: z.array(z.number()), cavities: z.array(z.number()) });

/** `teeth` must be non-empty and lie in `region`. The model crops each tooth itself. */
export async function scoreMarks(
  runModel: RunModel,
  image: RgbImage,
  region: Box,
  teeth: NumberedTooth[],
): Promise<ScoredTooth[]> {
  const scale = Math.min(1, MAX_REGION_SIDE_PX / Math.max(region.width, region.height));
  const regionImage = await resampleRegion(image, region, {
    width: Math.ceil(scale * region.width),
    height: Math.ceil(scale * region.height),
  });
  const boxCorners = teeth.map(({ box }) => [
    (box.x - region.x) / region.width,
    (box.y - region.y) / region.height,
    (box.x + box.width - region.x) / region.width,
    (box.y + box.height - region.y) / region.height,
  ]);
  const { marks, cavities } = outputSchema.parse(
    await runModel({ model: "markClassifier", image: regionImage, boxCorners }),
  );
  return teeth.map((tooth, index) => ({
    ...tooth,
    markProbability: marks[index]!,
    cavityProbability: cavities[index]!,
  }));
}

export function selectLevel({ markProbability, cavityProbability }: ScoredTooth): ToothLevel {
  if (markProbability < WATCH_THRESHOLD) return "none";
  return cavityProbability < CONCERN_THRESHOLD ? "watch" : "concern";
}
