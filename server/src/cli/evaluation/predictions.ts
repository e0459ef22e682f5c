import { readFile } from "node:fs/promises";
import { analyzeUpload } from "../../features/analysis/analyzeUpload.ts";
import { type Box, computeIntersectionOverUnion } from "../../features/analysis/box.ts";
import type { PhotoAnalyzer, ToothLevel } from "../../features/analysis/photoAnalysis.ts";
import type { LabelledPhoto } from "./labelledPhotos.ts";

const MIN_MATCH_OVERLAP = 0.4;

export interface PredictedTooth {
  fdi: number;
  box: Box;
  level: ToothLevel;
}

/** Returns the teeth from the first of `photo.slots` that is accepted, or null if none is. */
export async function predictTeeth(
  analyzer: PhotoAnalyzer,
  photo: LabelledPhoto,
  perturbedUpload?: Buffer,
): Promise<PredictedTooth[] | null> {
  const upload = perturbedUpload ?? (await readFile(photo.path));
  for (const slot of photo.slots) {
    const { rejectionCode, teeth } = await analyzeUpload(analyzer, upload, slot);
    if (rejectionCode === null) {
      return teeth.map(({ fdi, level, boundingBox: [x, y, width, height] }) => ({
        fdi,
        level,
        box: { x, y, width, height },
      }));
    }
  }
  return null;
}

/** Pairs label boxes with teeth one to one, greedily by descending intersection over union. */
export function matchTeeth(labelBoxes: Box[], teeth: PredictedTooth[]): Map<Box, PredictedTooth> {
  const pairs = labelBoxes
    .flatMap((box) =>
      teeth.map((tooth) => ({ box, tooth, overlap: computeIntersectionOverUnion(box, tooth.box) })),
    )
    .filter(({ overlap }) => overlap >= MIN_MATCH_OVERLAP)
    .sort((first, second) => second.overlap - first.overlap);
  const matches = new Map<Box, PredictedTooth>();
  for (const { box, tooth } of pairs) {
    if (!matches.has(box) && ![...matches.values()].includes(tooth)) matches.set(box, tooth);
  }
  return matches;
}
