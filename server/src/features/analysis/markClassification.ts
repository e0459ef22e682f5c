import { z } from "zod";
import type { Box } from "./box.ts";
import type { RunModel } from "./inference.ts";
import type { PhotoSlot, ToothLevel } from "./photoAnalysis.ts";
import { resampleRegion, type RgbImage } from "./rgbImage.ts";
import { isMolar, type NumberedTooth } from "./toothNumbering.ts";

/** The long side of the training photos, so that tooth crops have the same level of detail. */
const MAX_REGION_SIDE_PX = 512;

// Chosen on the validation split. Molars have a lower threshold because most decay is on them.
const MOLAR_DECAY_THRESHOLD = 0.33;
const DECAY_THRESHOLD = 0.55;
const LESION_THRESHOLD = 0.75;
const CONCERN_THRESHOLD = 0.19;

export interface ScoredTooth extends NumberedTooth {
  /** Trained on phone photos, almost all of biting surfaces. */
  decayProbability: number;
  /** Trained on lesion outlines in mostly front and side views. */
  lesionProbability: number;
  cavityProbability: number;
}

const outputSchema = z.object({
  decay: z.array(z.number()),
  lesion: z.array(z.number()),
  cavity: z.array(z.number()),
});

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
  const { decay, lesion, cavity } = outputSchema.parse(
    await runModel({ model: "markClassifier", image: regionImage, boxCorners }),
  );
  return teeth.map((tooth, index) => ({
    ...tooth,
    decayProbability: decay[index]!,
    lesionProbability: lesion[index]!,
    cavityProbability: cavity[index]!,
  }));
}

export function selectLevel(tooth: ScoredTooth, slot: PhotoSlot): ToothLevel {
  // Two heads trained on different datasets must agree, which suppresses false concerns.
  if (tooth.cavityProbability * tooth.decayProbability >= CONCERN_THRESHOLD) return "concern";
  if (slot === "front") return tooth.lesionProbability >= LESION_THRESHOLD ? "watch" : "none";
  const threshold = isMolar(tooth.fdi) ? MOLAR_DECAY_THRESHOLD : DECAY_THRESHOLD;
  return tooth.decayProbability >= threshold ? "watch" : "none";
}
